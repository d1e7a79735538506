import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A coupon with its value, its terms and a code. */
export const COUPON = defineComposition({
  formatKey: 'ad-banner',
  size: [1200, 628],
  variants: [
    {
      key: 'coupon-first-order',
      titles: ['First order coupon', '初回限定クーポン'],
      tags: 'coupon discount online-shop クーポン 割引 初回 通販',
      lead: 'はじめてのお買いもの限定',
      amount: '¥500 OFF',
      terms: 'コード HELLO500　4.30 (金) まで',
      stub: 'クーポン',
      pattern: 'pattern/memphis',
      displayFont: 'lilita-one-400',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#FFF4D6',
      accent: '#E23463',
    },
    {
      key: 'coupon-rainy-day',
      titles: ['Rainy day coupon', '雨の日クーポン'],
      tags: 'coupon rain shop june クーポン 雨の日 梅雨 お店',
      lead: '雨の日のご来店、ありがとう',
      amount: '10% OFF',
      terms: 'お会計のときに、この画面をお見せください',
      stub: '雨の日割',
      pattern: 'pattern/raindrops',
      displayFont: 'fraunces-900',
      bodyFont: 'zen-maru-gothic-700',
      background: '#E8F3FB',
      accent: '#2A55A5',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 300);
    canvas.addRect([130, 80, 940, 468], WHITE, { locked: true });
    canvas.addArt(['badge/ticket', accent], [70, 73, 1060, 482]);
    canvas.addText(variant.lead, [200, 165, 600, 46], bodyFont, WHITE, { letterSpacing: 0.06 });
    canvas.addText(variant.amount, [195, 218, 610, 170], variant.displayFont, WHITE);
    canvas.addPill(variant.terms, [185, 402, 630, 62], bodyFont, accent, WHITE);
    canvas.addVerticalText(variant.stub, [960, 150, 90, 330], bodyFont, WHITE, { align: 'center' });
  },
});
