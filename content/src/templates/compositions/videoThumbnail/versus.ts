import { INK, WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** Two rivals on a split background. */
export const VERSUS = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'versus-breakfast',
      titles: ['Rice or bread', 'ごはん派 対 パン派'],
      tags: 'versus comparison food 対決 比較 朝ごはん 企画',
      heading: '朝ごはん頂上決戦',
      sides: [
        ['food/onigiri', 'ごはん派', '#E5392D'],
        ['food/toast', 'パン派', '#1E6FD9'],
      ],
      displayFont: 'dela-gothic-one-400',
      versusFont: 'bangers-400',
    },
    {
      key: 'versus-pets',
      titles: ['Dogs or cats', '犬派 対 猫派'],
      tags: 'versus comparison pet 対決 比較 犬 猫 アンケート',
      heading: '100人に聞いてみた',
      sides: [
        ['mascot/shiba', 'いぬ派', '#1FA98C'],
        ['mascot/calico', 'ねこ派', '#EE5F98'],
      ],
      displayFont: 'm-plus-rounded-1c-900',
      versusFont: 'luckiest-guy-400',
    },
  ],
  draw(canvas, variant) {
    const { displayFont } = variant;
    canvas.setBackground(INK);
    variant.sides.forEach(([art, label, color], index) => {
      const x = index * 640;
      canvas.addRect([x, 0, 640, 720], color);
      canvas.addArt(['manga/sunburst', WHITE], [x, 80, 640, 640], { opacity: 0.16, locked: true });
      canvas.addArt(art, [x + 100 + index * 60, 195, 380, 350], { rotation: index === 0 ? -6 : 6 });
      canvas.addText(label, [x + 60 + index * 60, 560, 460, 126], displayFont, WHITE, {
        effects: createOutline(0.09, INK),
      });
    });
    canvas.addRect([0, 0, 1280, 156], INK);
    canvas.addText(variant.heading, [80, 18, 1120, 120], displayFont, WHITE, {
      letterSpacing: 0.06,
    });
    canvas.addArt(['badge/starburst', '#FFE14A'], [500, 260, 280, 280]);
    canvas.addText('VS', [550, 320, 180, 170], variant.versusFont, INK, { rotation: -8 });
  },
});
