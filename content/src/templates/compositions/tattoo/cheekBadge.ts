import { WHITE } from '../../../materials/colors';
import { createExtrusion } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A few outlined characters on a bordered shape, for a cheek or a hand. */
export const CHEEK_BADGE = defineComposition({
  formatKey: 'tattoo-50x50',
  size: [1000, 1000],
  variants: [
    {
      key: 'tattoo-oshi-heart',
      titles: ['Oshi heart', '推しハート'],
      tags: 'oshi heart live face 推し活 ハート ライブ フェイスシール',
      text: '推し',
      textBox: [270, 335, 460, 270],
      shapeKey: 'shape/heart',
      colors: ['#FF8AB8', '#EC2874'],
      displayFont: 'mochiy-pop-one-400',
      outlineColor: '#8E1042',
      motifs: [
        [
          ['sparkle/trio', '#8E1042'],
          [750, 680, 190, 212],
        ],
        [['sparkle/hearts', '#EC2874'], [60, 700, 190, 185], { flipX: true }],
        [
          ['sparkle/single', '#FFFFFF'],
          [195, 255, 80, 105],
        ],
      ],
    },
    {
      key: 'tattoo-victory',
      titles: ['Victory badge', '必勝バッジ'],
      tags: 'sports cheer star face 応援 体育祭 観戦 フェイスシール',
      text: '必勝',
      textBox: [250, 370, 500, 270],
      shapeKey: 'badge/starburst',
      colors: ['#3FA9F5', '#1A45C9'],
      displayFont: 'm-plus-1p-900',
      outlineColor: '#0C2168',
      motifs: [
        [['badge/crown', '#FFD83D'], [415, 240, 170, 125], { rotation: -6 }],
        [['shape/star', '#FFD83D'], [470, 660, 90, 87], { rotation: -6 }],
      ],
    },
    {
      key: 'tattoo-festival-plum',
      titles: ['Festival blossom', '祭の梅もよう'],
      tags: 'festival dance flower face 祭り よさこい 梅 フェイスシール',
      text: '祭',
      textBox: [300, 330, 400, 400],
      shapeKey: 'shape/plum',
      colors: ['#F4683C', '#CE2222'],
      displayFont: 'zen-old-mincho-900',
      outlineColor: '#4A1012',
      motifs: [
        [
          ['sparkle/single', '#FFD83D'],
          [460, 205, 80, 105],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { shapeKey, outlineColor } = variant;
    canvas.addArt([shapeKey, outlineColor], [55, 55, 890, 890]);
    canvas.addArt([shapeKey, WHITE], [85, 88, 830, 830]);
    const maskSourceLayerId = canvas.addArt(shapeKey, [125, 132, 750, 750]);
    canvas.addGradient([125, 132, 750, 750], variant.colors, { maskSourceLayerId });
    canvas.addMotifs(variant.motifs);
    canvas.addText(variant.text, variant.textBox, variant.displayFont, WHITE, {
      rotation: -6,
      effects: createExtrusion(outlineColor, 0.04),
    });
  },
});
