import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** One word repeated in outline behind a large product. */
export const REPEATED_HEADLINE = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'strawberry-fair',
      titles: ['Strawberry fair', 'いちごフェア'],
      tags: 'strawberry sweets spring fair いちご スイーツ 春 期間限定',

      word: 'BERRY',
      heading: 'いちごフェア',
      details: '1.15 (金) から 3.14 (日) まで',
      badge: '期間\n限定',
      art: 'food/strawberry',
      displayFont: 'titan-one-400',
      bodyFont: 'zen-maru-gothic-900',
      background: '#F9B6C6',
      wordColor: '#FFFFFF',
      accent: '#C81F3D',
    },
    {
      key: 'lemonade-launch',
      titles: ['Lemonade launch', '自家製レモネード'],
      tags: 'lemon drink summer launch レモン ドリンク 夏 新発売',
      word: 'LEMON',
      heading: '生レモネード',
      details: '6.1 (火) から　一杯 550円',
      badge: '新発売',
      art: 'food/lemon',
      displayFont: 'archivo-black-400',
      bodyFont: 'm-plus-1p-900',
      background: '#58BFE8',
      wordColor: '#FFF27A',
      accent: '#123F8C',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, accent, wordColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addText(
      Array(5).fill(variant.word).join('\n'),
      [50, 130, 980, 1240],
      variant.displayFont,
      wordColor,
      { lineHeight: 0.95, effects: { ...createOutline(0.032, wordColor), hollow: true } },
    );
    canvas.addArt(variant.art, [170, 370, 740, 780], { rotation: 10 });
    addPriceBadge(canvas, variant.badge, [210, 1150, 140], {
      badge: ['badge/wavy', WHITE],
      fontId: bodyFont,
      textColor: accent,
    });
    canvas.addRect([0, 1400, 1080, 520], accent);
    canvas.addText(variant.heading, [80, 1470, 920, 170], bodyFont, WHITE);
    canvas.addText(variant.details, [120, 1665, 840, 58], bodyFont, WHITE, { letterSpacing: 0.06 });
  },
});
