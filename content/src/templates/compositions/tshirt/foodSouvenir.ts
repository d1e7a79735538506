import { defineComposition } from '../../defineComposition';

/** A dish on a colored shape under arched lettering, like a shop's souvenir shirt. */
export const FOOD_SOUVENIR = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-ramen',
      titles: ['Ramen lover tee', '中華そばT'],
      tags: 'ramen food retro ラーメン 町中華 グルメ レトロ',
      colour: 'Black',
      heading: '中華そば大盛',
      script: 'RAMEN CLUB',
      rightNote: '麺かため',
      leftNote: '味こいめ',
      art: 'food/ramen',
      artBox: [255, 350, 490, 480],
      backdrop: ['shape/octagon', '#FBEFD0'],
      displayFont: 'm-plus-1p-900',
      scriptFont: 'bowlby-one-sc-400',
      textColor: '#FFD23D',
      accent: '#F2503F',
    },
    {
      key: 'tee-cream-soda',
      titles: ['Cream soda tee', 'クリームソーダT'],
      tags: 'cafe retro drink cute 喫茶 レトロ クリームソーダ かわいい',
      colour: 'White',

      heading: 'クリームソーダ',
      script: 'Melon Float',
      rightNote: '純喫茶の',
      leftNote: 'ときめき',
      art: 'food/cream-soda',
      artBox: [330, 240, 340, 720],
      backdrop: ['shape/flower', '#F8B9C6'],
      displayFont: 'mochiy-pop-one-400',
      scriptFont: 'lobster-400',
      textColor: '#148457',
      accent: '#D7372F',
    },
    {
      key: 'tee-pudding',
      titles: ['Firm pudding tee', 'かためプリン派T'],
      tags: 'pudding sweets retro プリン スイーツ 喫茶 レトロ',
      colour: 'Natural',
      heading: 'かためプリン派',
      script: 'Custard Pudding',
      rightNote: 'カラメル',
      leftNote: 'にがめで',
      art: ['food/pudding', '#33262A', '#FFFFFF'],
      artBox: [270, 330, 460, 510],
      backdrop: ['badge/scalloped', '#3F86C4'],
      displayFont: 'kaisei-decol-700',
      scriptFont: 'oleo-script-700',
      textColor: '#6B3418',
      accent: '#1F5C99',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.addArt(variant.backdrop, [160, 260, 680, 680]);
    canvas.addArt(variant.art, variant.artBox);
    canvas.addRingText(variant.heading, [500, 800, 690], displayFont, textColor, {
      fontSize: 150,
      maxArc: 74,
    });
    canvas.addVerticalText(variant.rightNote, [865, 440, 76, 340], displayFont, accent, {
      align: 'center',
      letterSpacing: 0.12,
    });
    canvas.addVerticalText(variant.leftNote, [59, 440, 76, 340], displayFont, accent, {
      align: 'center',
      letterSpacing: 0.12,
    });
    canvas.addText(variant.script, [110, 980, 780, 150], variant.scriptFont, textColor);
  },
});
