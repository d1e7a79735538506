import { defineComposition } from '../../defineComposition';

/** A brush greeting down the right side, beside a seasonal scene on a patterned band. */
export const SEASONAL_GREETING = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'new-year-sunrise',
      titles: ['New Year sunrise', '初日の出の年賀'],
      tags: 'new-year greeting fuji 年賀状 正月 富士山 あいさつ 和風',
      heading: '謹賀新年',
      message: '旧年中はお世話になりました\n本年もどうぞよろしく\nお願い申し上げます',
      date: '2027 元旦',
      displayFont: 'yuji-syuku-400',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#F8F0DF',
      textColor: '#22201F',
      bandColor: '#1F3F6B',
      pattern: ['pattern/seigaiha', '#F8F0DF'],
      motifs: [
        ['japan/fuji-sunrise', [30, 490, 725, 432]],
        ['japan/mist', [-50, 300, 280, 110]],
        ['seal/hitsuji', [80, 140, 96, 96]],
      ],
    },
    {
      key: 'midsummer-goldfish',
      titles: ['Midsummer greeting', '金魚の暑中見舞い'],
      tags: 'summer greeting goldfish 暑中見舞い 夏 金魚 あいさつ 和風',
      heading: '暑中御見舞',
      message: '暑い日が続いておりますが\nお変わりありませんか\nどうぞご自愛ください',
      date: '2027 盛夏',
      displayFont: 'yuji-mai-400',
      bodyFont: 'kiwi-maru-400',
      background: '#E4F3F6',
      textColor: '#17466E',
      bandColor: '#3E8FC4',
      pattern: ['pattern/amime', '#E4F3F6'],
      motifs: [
        [
          ['japan/stream', '#9CCFE6'],
          [-40, 650, 760, 235],
        ],
        ['japan/kingyo', [90, 440, 320, 380], { rotation: 12 }],
        [['japan/kingyo', '#41597A', '#1D2C44'], [480, 620, 200, 240], { rotation: -85 }],
        ['sparkle/bubbles', [130, 270, 130, 130]],
      ],
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addRect([0, 920, 1080, 160], variant.bandColor);
    canvas.addPattern(variant.pattern, [0, 920, 1080, 160], 135);
    canvas.addMotifs(variant.motifs);
    canvas.addVerticalText(variant.heading, [790, 70, 220, 780], variant.displayFont, textColor);
    canvas.addVerticalText(variant.message, [560, 84, 190, 400], bodyFont, textColor, {
      lineHeight: 1.9,
    });
    canvas.addLeftText(variant.date, [80, 80, 320, 42], bodyFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
