import { defineComposition } from '../../defineComposition';

/** A formal gift wrapper: an inscription, a mizuhiki cord and the giver's name. */
export const GIFT_WRAP = defineComposition({
  formatKey: 'polybag-190x250',
  size: [1000, 1250],
  variants: [
    {
      key: 'bag-noshi-thanks',
      titles: ['Formal thank-you bag', 'のし風の御礼袋'],
      tags: 'gift thanks japanese formal のし 御礼 粗品 水引 和風',
      colour: 'White',
      inscription: '御礼',
      name: 'おなまえ',
      cord: 'japan/mizuhiki-bow',
      displayFont: 'yuji-syuku-400',
      textColor: '#1F1D22',
      motifs: [
        ['japan/orizuru', [730, 110, 210, 140]],
        ['seal/kansha', [100, 1000, 105, 180]],
      ],
    },
    {
      key: 'bag-lucky',
      titles: ['Lucky bag', '新春の福袋'],
      tags: 'lucky-bag new-year sale 福袋 初売り 正月 和風',
      colour: 'White',
      formatKey: 'polybag-240x300',
      inscription: '福袋',
      name: '開運招福',
      cord: 'japan/mizuhiki-plum',
      displayFont: 'zen-old-mincho-900',
      textColor: '#C4231F',
      motifs: [
        ['japan/matsu', [50, 150, 290, 176]],
        ['japan/sensu', [660, 150, 290, 176]],
        ['japan/daruma', [90, 900, 230, 262]],
        ['mascot/sheep', [660, 910, 270, 250]],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addArt(variant.cord, [40, 450, 920, 440]);
    canvas.addMotifs(variant.motifs);
    canvas.addVerticalText(variant.inscription, [380, 40, 240, 400], displayFont, textColor, {
      align: 'center',
    });
    canvas.addVerticalText(variant.name, [450, 890, 100, 320], displayFont, textColor, {
      align: 'center',
    });
  },
});
