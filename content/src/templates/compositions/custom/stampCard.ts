import { defineComposition } from '../../defineComposition';

/** A 91 × 55 mm loyalty card at 300 dpi with ten spaces. */
export const STAMP_CARD = defineComposition({
  formatKey: 'custom',
  size: [1075, 650],
  variants: [
    {
      key: 'stamp-card-coffee',
      titles: ['Coffee stamp card', '珈琲店のスタンプカード'],
      tags: 'loyalty stamp cafe スタンプカード ポイントカード カフェ 珈琲',
      heading: 'Coffee Card',
      shop: '焙煎所 まめまめ',
      terms: '1杯ごとにスタンプ1個。10杯目はサービスです',
      art: 'food/coffee',
      spaceKey: 'shape/circle',
      displayFont: 'calistoga-400',
      bodyFont: 'zen-kaku-gothic-new-700',
      background: '#4A2E20',
      spaceColor: '#F5E9D3',
      textColor: '#F5E9D3',
    },
    {
      key: 'stamp-card-chores',
      titles: ['Reward chart', 'おてつだいカード'],
      tags: 'kids reward stamp ごほうび シール台紙 子ども お手伝い',
      heading: 'おてつだいカード',
      shop: 'おなまえ',
      terms: 'ぜんぶ たまったら、すきなおやつと こうかん！',
      art: 'food/doughnut',
      spaceKey: 'shape/flower',
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#A9E0D5',
      spaceColor: '#FFFFFF',
      textColor: '#17544D',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addLeftText(variant.heading, [70, 55, 580, 92], variant.displayFont, textColor);
    canvas.addRightText(variant.shop, [690, 90, 315, 38], bodyFont, textColor);
    for (let index = 0; index < 10; index++) {
      canvas.addArt(
        [variant.spaceKey, variant.spaceColor],
        [70 + (index % 5) * 193, 180 + Math.floor(index / 5) * 180, 163, 163],
        { locked: true },
      );
    }
    canvas.addArt(variant.art, [868, 385, 110, 110]);
    canvas.addText(variant.terms, [70, 558, 935, 36], bodyFont, textColor, { letterSpacing: 0.08 });
  },
});
