import { INK, WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** The cover of a carousel: a two-line headline and a count on an outlined card. */
export const TIPS_COVER = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'tips-breakfast',
      titles: ['Seven quick breakfasts', '時短朝ごはん7選'],
      tags: 'recipe tips cover breakfast レシピ まとめ 表紙 朝ごはん',
      lead: 'ねぼうした日も5分で完成',
      heading: 'がんばらない\n朝ごはん',
      count: '7',
      unit: '選',
      displayFont: 'zen-maru-gothic-900',
      numeralFont: 'caprasimo-400',
      background: '#F9CF4A',
      accent: '#E4552D',
      highlight: '#FDE9A6',
      pattern: ['pattern/gingham', '#FFFFFF'],
      motifs: [
        ['food/toast', [570, 630, 260, 260], { rotation: -10 }],
        ['food/fried-egg', [750, 760, 220, 200], { rotation: 10 }],
      ],
    },
    {
      key: 'tips-first-event',
      titles: ['First booth checklist', '初サークル参加の持ち物'],
      tags: 'doujin event tips cover 同人 即売会 持ち物 まとめ 表紙',
      lead: 'はじめてのサークル参加',
      heading: '忘れると困る\n持ち物リスト',
      count: '12',
      unit: '点',
      displayFont: 'm-plus-1p-900',
      numeralFont: 'anton-400',
      background: '#3D7FD9',
      accent: '#1F58B5',
      highlight: '#CFE6FB',
      pattern: ['pattern/grid', '#A9CBF5'],
      motifs: [
        ['retro/books', [600, 770, 260, 190]],
        ['mascot/snow-tit', [655, 615, 195, 160]],
      ],
    },
    {
      key: 'tips-sleep',
      titles: ['Habits for better sleep', 'ぐっすり眠る夜習慣'],
      tags: 'lifestyle sleep tips cover 暮らし 睡眠 習慣 まとめ 表紙',
      lead: '今夜からまねしたい',
      heading: 'ぐっすり眠る\n夜の習慣',
      count: '5',
      unit: '選',
      displayFont: 'kaisei-opti-700',
      numeralFont: 'abril-fatface-400',
      background: '#38386E',
      accent: '#6552B0',
      highlight: '#E3DCF7',
      pattern: ['pattern/stars', '#F7D774'],
      motifs: [
        ['mascot/sleeping-tabby', [570, 715, 380, 217]],
        [
          ['sparkle/moon', '#F2BE3C'],
          [600, 630, 90, 90],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 180, { opacity: 0.7 });
    canvas.addRect([70, 110, 940, 890], WHITE, {
      cornerRadius: 0.05,
      stroke: { color: INK, width: 7 },
    });
    canvas.addPill(variant.lead, [190, 62, 700, 100], displayFont, WHITE, accent);
    for (const y of [325, 510]) {
      canvas.addRect([135, y, 810, 56], variant.highlight);
    }
    canvas.addText(variant.heading, [130, 210, 820, 380], displayFont, INK);
    canvas.addText(variant.count, [135, 615, 265, 335], variant.numeralFont, accent, {
      fontSize: 350,
      lineHeight: 1,
      align: 'end',
    });
    canvas.addText(variant.unit, [408, 780, 120, 120], displayFont, INK);
    canvas.addMotifs(variant.motifs);
  },
});
