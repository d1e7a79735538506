import { INK, WHITE } from '../../../materials/colors';
import { createExtrusion } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A game title over a retro dialog box, with an episode number. */
export const GAME_DIALOG = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'gameplay-retro',
      titles: ['Retro game playthrough', 'レトロゲーム実況'],
      tags: 'game stream retro pixel ゲーム実況 レトロ ドット 耐久',
      heading: 'クリアするまで\n寝ません',
      message: '▶ たたかう　　にげる　　ねる',
      episode: '#01',
      imageKey: 'image/neon-grid-green',
      art: ['line/alien-monster', '#FFF04D'],
      displayFont: 'dela-gothic-one-400',
      accent: '#FFF04D',
    },
    {
      key: 'gameplay-horror',
      titles: ['Horror game playthrough', 'ホラーゲーム実況'],
      tags: 'game stream horror ghost ゲーム実況 ホラー おばけ 初見',
      heading: 'この森、\nなにかいる',
      message: 'うしろから　あしおとが　する…',
      episode: '#04',
      imageKey: 'image/forest-night',
      art: 'mascot/ghost',
      displayFont: 'noto-serif-jp-900',
      accent: '#FF5252',
    },
  ],
  draw(canvas, variant) {
    canvas.setBackground(INK);
    canvas.addPhoto({ imageKey: variant.imageKey }, canvas.bounds);
    canvas.addRect(canvas.bounds, '#00000040');
    canvas.addArt(variant.art, [950, 190, 280, 280], { rotation: 8 });
    canvas.addLeftText(variant.heading, [60, 80, 870, 390], variant.displayFont, WHITE, {
      lineHeight: 1.2,
      effects: createExtrusion(INK),
    });
    canvas.addRightText(variant.episode, [960, 56, 260, 84], 'press-start-2p-400', variant.accent);
    canvas.addRect([60, 520, 1160, 150], '#0A0A0C', {
      cornerRadius: 0.08,
      stroke: { color: WHITE, width: 8 },
    });
    canvas.addLeftText(variant.message, [110, 558, 1060, 74], 'dotgothic16-400', WHITE);
  },
});
