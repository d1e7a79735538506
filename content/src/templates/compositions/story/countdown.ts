import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A giant number of days on a disc, between two tilted bands. */
export const COUNTDOWN = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'countdown-live',
      titles: ['Concert countdown', 'ライブまであと3日'],
      tags: 'countdown live oshi music カウントダウン ライブ 推し活 告知',
      ticker: 'ONE-MAN LIVE ★ ONE-MAN LIVE ★ ONE-MAN LIVE',
      heading: 'ワンマンライブまで',
      count: '3',
      date: '6.26 SAT 18:00',
      action: 'チケットのこりわずか',
      pattern: ['pattern/lightning', '#FF6AA9'],
      displayFont: 'bowlby-one-sc-400',
      bodyFont: 'dela-gothic-one-400',
      background: '#F5348B',
      discColor: '#FFE83D',
      textColor: '#1A1433',
      headingColor: '#FFFFFF',
      motifs: [
        [
          ['sparkle/trio', '#FFFFFF'],
          [860, 550, 170, 190],
        ],
        [['sparkle/notes', '#FFFFFF'], [30, 1220, 190, 150], { rotation: -12 }],
      ],
    },
    {
      key: 'countdown-opening',
      titles: ['Shop opening countdown', 'オープンまであと5日'],
      tags: 'countdown opening shop doughnut カウントダウン オープン お店 ドーナツ',
      ticker: 'NEW OPEN ● NEW OPEN ● NEW OPEN ● NEW OPEN',
      heading: 'ドーナツ店の開店まで',
      count: '5',
      date: '4.24 SAT 10:00',
      action: '先着100名さまにおまけ',
      pattern: ['pattern/sprinkles', '#FFFFFF', '#FFF0A8', '#FFFFFF', '#F9B9CB'],
      displayFont: 'caprasimo-400',
      bodyFont: 'mochiy-pop-one-400',
      background: '#7ED0C5',
      discColor: '#FFF8EA',
      textColor: '#5A301F',
      headingColor: '#5A301F',
      motifs: [
        ['food/doughnut', [770, 560, 270, 270]],
        [
          ['food/doughnut', '#33262A', '#DE9A4A', '#6B3A22', '#FFFFFF', '#F8C53A'],
          [40, 1100, 270, 270],
        ],
      ],
    },
    {
      key: 'countdown-halloween',
      titles: ['Halloween countdown', 'ハロウィンまであと7日'],
      tags: 'countdown halloween party autumn カウントダウン ハロウィン 仮装 秋',
      ticker: 'TRICK OR TREAT ★ TRICK OR TREAT ★ TRICK OR TREAT',
      heading: '仮装パーティーまで',
      count: '7',
      date: '10.31 SUN 17:00',
      action: 'いちばんの仮装に賞品あり',
      pattern: ['pattern/stars', '#6A45A8'],
      displayFont: 'spicy-rice-400',
      bodyFont: 'kaisei-decol-700',
      background: '#4A2A85',
      discColor: '#FF9626',
      textColor: '#1C1030',
      headingColor: '#FFFFFF',
      motifs: [
        ['mascot/ghost', [760, 550, 290, 270], { rotation: 14 }],
        [
          ['sparkle/moon', '#FFE27A'],
          [60, 1150, 190, 200],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, discColor, headingColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 360, { opacity: 0.55 });
    for (const y of [170, 1690]) {
      canvas.addRect([-60, y, 1200, 100], textColor, { rotation: -6 });
      canvas.addText(variant.ticker, [10, y + 20, 1060, 60], displayFont, discColor, {
        rotation: -6,
      });
    }
    canvas.addText(variant.heading, [80, 400, 920, 116], bodyFont, headingColor);
    canvas.addCircle([540, 960, 390], discColor);
    canvas.addMotifs(variant.motifs);
    canvas.addVerticalText('あと', [200, 830, 110, 220], bodyFont, textColor);
    canvas.addText(variant.count, [325, 650, 430, 620], displayFont, textColor, {
      fontSize: 600,
      lineHeight: 1,
    });
    canvas.addText('日', [745, 1010, 120, 130], bodyFont, textColor);
    canvas.addText(variant.date, [160, 1390, 760, 96], displayFont, headingColor);
    canvas.addPill(variant.action, [200, 1510, 680, 92], bodyFont, textColor, WHITE);
  },
});
