import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** An A6 table card at 300 dpi for one item and its price. */
export const PRICE_CARD = defineComposition({
  formatKey: 'custom',
  size: [1748, 1240],
  variants: [
    {
      key: 'price-card-keyring',
      titles: ['Booth price card', '即売会の値札'],
      tags: 'price-tag booth doujin goods 値札 ポップ 即売会 グッズ 設営',
      lead: '本日の新作',
      heading: 'しばいぬ\nキーホルダー',
      details: '全3種・約6cm・両面印刷',
      price: '¥600',
      art: 'mascot/shiba',
      pattern: ['pattern/karakusa', '#FFFFFF'],
      displayFont: 'm-plus-rounded-1c-900',
      priceFont: 'titan-one-400',
      background: '#2F7D55',
      textColor: '#26332B',
      accent: '#D6382C',
    },
    {
      key: 'price-card-lemons',
      titles: ['Market price card', 'マルシェのPOP'],
      tags: 'price-tag market fruit 値札 ポップ マルシェ 直売 手書き',
      lead: 'けさ採れました',
      heading: '島そだちの\n完熟レモン',
      details: 'はちみつ漬けにおすすめ',
      price: '3個 380円',
      art: 'food/lemon',
      pattern: ['pattern/stripes', '#FFFFFF'],
      displayFont: 'yusei-magic-400',
      priceFont: 'mochiy-pop-one-400',
      background: '#F7CF3A',
      textColor: '#3A3320',
      accent: '#1F6FA8',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 190, { opacity: 0.6 });
    canvas.addRect([90, 90, 1568, 1060], '#FFFDF7', { cornerRadius: 0.06 });
    canvas.addArt(variant.art, [160, 290, 580, 660], { rotation: -6 });
    canvas.addPill(variant.lead, [810, 180, 560, 112], displayFont, WHITE, accent);
    canvas.addLeftText(variant.heading, [810, 330, 770, 330], displayFont, textColor, {
      lineHeight: 1.2,
    });
    canvas.addLeftText(variant.details, [814, 685, 760, 60], displayFont, textColor);
    canvas.addLeftText(variant.price, [810, 790, 770, 280], variant.priceFont, accent);
  },
});
