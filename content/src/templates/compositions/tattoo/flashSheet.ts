import { defineComposition } from '../../defineComposition';

/** Six motifs and a phrase, spaced for cutting apart. */
export const FLASH_SHEET = defineComposition({
  formatKey: 'tattoo-100x148',
  size: [1000, 1480],
  variants: [
    {
      key: 'tattoo-festival-set',
      titles: ['Summer festival set', '夏祭りセット'],
      tags: 'summer festival goldfish sheet 夏祭り 金魚 花火 浴衣 セット',
      phrase: '夏、まっさかり',
      arts: [
        'japan/kingyo',
        ['japan/fireworks', '#D6286E', '#E0561B', '#7A3FB8'],
        'japan/uchiwa',
        'japan/asagao',
        'food/watermelon',
        'seal/matsuri',
      ],
      displayFont: 'yuji-boku-400',
      textColor: '#1F3F6B',
    },
    {
      key: 'tattoo-animal-set',
      titles: ['Animal friends set', 'どうぶつセット'],
      tags: 'animal kids party sheet 動物 子ども パーティー セット',
      phrase: 'なかよしだよ',
      arts: [
        'mascot/calico',
        'mascot/shiba',
        'mascot/whale',
        'mascot/rabbit',
        'mascot/penguin',
        'mascot/snow-tit',
      ],
      displayFont: 'mochiy-pop-one-400',
      textColor: '#D23B32',
    },
    {
      key: 'tattoo-sparkle-set',
      titles: ['Festival sparkle set', 'フェスのきらきらセット'],
      tags: 'festival sparkle butterfly sheet フェス キラキラ 蝶 平成 セット',
      formatKey: 'tattoo-148x210',
      phrase: 'Main Character',
      arts: [
        ['sparkle/orbit', '#6A3FD6'],
        ['solid/butterfly', '#E0348A'],
        ['ribbon/thin-bow', '#E0348A'],
        ['sparkle/shooting-star', '#1F7FD6'],
        ['sparkle/outline', '#1F7FD6'],
        ['frame/heart-line', '#6A3FD6'],
      ],
      displayFont: 'unifrakturcook-700',
      textColor: '#2A1A5E',
    },
  ],
  draw(canvas, variant) {
    variant.arts.forEach((art, index) => {
      canvas.addArt(art, [90 + (index % 2) * 460, 60 + Math.floor(index / 2) * 400, 360, 350]);
    });
    canvas.addText(variant.phrase, [70, 1270, 860, 150], variant.displayFont, variant.textColor);
  },
});
