import { INK, WHITE } from '../../../materials/colors';
import { createLabel, SOFT_SHADOW } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A full photo with a centered title and a script line above it. */
export const TRAVEL_VLOG = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'vlog-solo-camp',
      titles: ['Solo camp vlog', 'ソロキャンプVlog'],
      tags: 'vlog camp outdoor night キャンプ アウトドア 夜 写真',
      script: 'Solo camp',
      heading: '星の下で、ひとり。',
      caption: '焚き火の音だけの一泊二日',
      photo: { query: 'tent stars', photoFocus: { y: 1 }, imageKey: 'image/forest-night' },
      displayFont: 'zen-old-mincho-900',
      scriptFont: 'yellowtail-400',
      accent: '#FFC863',
      shadeColor: '#00000014',
    },
    {
      key: 'vlog-island',
      titles: ['Island trip vlog', '南の島の旅Vlog'],
      tags: 'vlog travel summer island 旅行 夏 南国 写真',
      script: 'Island vlog',
      heading: '南の島で3泊4日',
      caption: '予算5万円のよくばり旅',
      photo: { query: 'feet green coast', imageKey: 'image/water-pool' },
      displayFont: 'zen-maru-gothic-900',
      scriptFont: 'pacifico-400',
      accent: '#FFF06B',
      shadeColor: '#00456E40',
    },
    {
      key: 'vlog-morning',
      titles: ['Morning routine vlog', '朝のルーティンVlog'],
      tags: 'vlog morning routine lifestyle 朝活 ルーティン 暮らし 写真',
      script: 'Morning routine',
      heading: '5時起きの休日',
      caption: '朝日を見るために、早起きしました',
      photo: { query: 'golden sunrise valley', imageKey: 'image/sky-sunset' },
      displayFont: 'kaisei-opti-700',
      scriptFont: 'homemade-apple-400',
      accent: '#FFFFFF',
      shadeColor: '#6B240040',
    },
  ],
  draw(canvas, variant) {
    const { displayFont } = variant;
    canvas.setBackground(INK);
    canvas.addPhoto(variant.photo, canvas.bounds);
    canvas.addRect(canvas.bounds, variant.shadeColor);
    canvas.addRect([32, 32, 1216, 656], null, {
      cornerRadius: 0.04,
      stroke: { color: WHITE, width: 4 },
    });
    canvas.addText(variant.script, [320, 110, 640, 120], variant.scriptFont, variant.accent, {
      rotation: -5,
    });
    canvas.addText(variant.heading, [110, 265, 1060, 160], displayFont, WHITE, {
      effects: SOFT_SHADOW,
    });
    canvas.addText(variant.caption, [290, 465, 700, 50], displayFont, INK, {
      letterSpacing: 0.08,
      effects: createLabel(WHITE, 0.3),
    });
  },
});
