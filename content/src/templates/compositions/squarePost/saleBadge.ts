import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A large discount on a round badge over a pattern. */
export const SALE_BADGE = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'summer-sale',
      titles: ['Summer sale', 'サマーセール'],
      tags: 'sale summer shop discount セール 夏 お店 割引',
      heading: 'SUMMER SALE',
      lead: '夏物アイテム 最大',
      amount: '50',
      unit: '%\nOFF',
      period: '7.16 FRI – 7.25 SUN',
      displayFont: 'lilita-one-400',
      bodyFont: 'zen-maru-gothic-900',
      background: '#1546C8',
      badgeColor: '#FFE14A',
      textColor: '#1546C8',
      accent: '#F0412D',
      pattern: ['pattern/waves', '#4F7BEA'],
      badgeKey: 'badge/wavy',
      motifs: [
        [
          ['botanical/palm', '#2FD0A5'],
          [-90, 790, 340, 340],
        ],
        [['botanical/palm', '#2FD0A5'], [830, -60, 330, 330], { rotation: 180 }],
      ],
    },
    {
      key: 'autumn-thanks-sale',
      titles: ['Autumn thank-you sale', '秋の大感謝祭'],
      tags: 'sale autumn points shop セール 秋 紅葉 ポイント 和風',
      heading: '秋の大感謝祭',
      lead: '三日間かぎり ポイント',
      amount: '10',
      unit: '倍',
      period: '10月22日(金)〜10月24日(日)',
      displayFont: 'kaisei-opti-700',
      bodyFont: 'zen-old-mincho-900',
      background: '#7E1F23',
      badgeColor: '#FBF0DA',
      textColor: '#3B2018',
      accent: '#C9372B',
      pattern: ['pattern/shippo', '#A2452F'],
      badgeKey: 'shape/circle',
      motifs: [
        [['japan/momiji', '#EE8434'], [20, 790, 250, 250], { rotation: -20 }],
        ['japan/ginkgo', [810, 50, 230, 230], { rotation: 24 }],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 180);
    canvas.addArt([variant.badgeKey, variant.badgeColor], [60, 60, 960, 960]);
    canvas.addMotifs(variant.motifs);
    canvas.addRingText(variant.heading, [540, 555, 345], displayFont, textColor, {
      fontSize: 96,
      letterSpacing: 0.06,
      maxArc: 112,
    });
    canvas.addText(variant.lead, [345, 372, 390, 48], bodyFont, textColor);
    canvas.addText(variant.amount, [220, 410, 450, 370], displayFont, accent, { lineHeight: 1 });
    canvas.addLeftText(variant.unit, [680, 510, 180, 230], displayFont, accent, {
      lineHeight: 0.95,
    });
    canvas.addPill(variant.period, [280, 785, 520, 82], bodyFont, WHITE, textColor);
  },
});
