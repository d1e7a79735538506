import { defineComposition } from '../../defineComposition';

/** A 100 × 148 mm greeting at 300 dpi: arched words over a mascot on a disc. */
export const POSTCARD = defineComposition({
  formatKey: 'custom',
  size: [1181, 1748],
  variants: [
    {
      key: 'postcard-year-of-sheep',
      titles: ['Year of the Sheep card', 'ひつじ年の年賀状'],
      tags: 'new-year postcard sheep 年賀状 はがき 未年 ひつじ 正月',

      arch: 'HAPPY NEW YEAR',
      heading: 'あけまして\nおめでとう',
      message: 'ふわふわ あたたかな一年になりますように\n令和九年 元旦',
      art: 'mascot/sheep',
      pattern: ['pattern/ichimatsu', '#C79A3C'],
      displayFont: 'kaisei-decol-700',
      archFont: 'young-serif-400',
      background: '#FBF3E2',
      discColor: '#D23B32',
      textColor: '#3A2622',
      motifs: [
        ['japan/matsu', [60, 880, 330, 200]],
        [
          ['japan/ume', '#F2A0B2', '#FFFFFF'],
          [880, 890, 190, 185],
        ],
        ['japan/mist', [880, 620, 260, 102]],
      ],
    },
    {
      key: 'postcard-midwinter',
      titles: ['Midwinter greeting card', '寒中見舞い'],
      tags: 'winter postcard penguin 寒中見舞い はがき 冬 ペンギン',
      arch: 'WARM WINTER WISHES',
      heading: '寒中お見舞い\n申し上げます',
      message: '寒い日が続きます\nどうぞあたたかくしてお過ごしください',
      art: 'mascot/penguin',
      pattern: ['pattern/chevron', '#FFFFFF'],
      displayFont: 'kiwi-maru-400',
      archFont: 'josefin-sans-700',
      background: '#C9E3F2',
      discColor: '#FFFFFF',
      textColor: '#1D3A63',
      motifs: [
        [
          ['sparkle/snowflake', '#FFFFFF'],
          [60, 900, 170, 195],
        ],
        [['sparkle/snowflake', '#6FA9D1'], [900, 860, 150, 172], { rotation: 15 }],
      ],
    },
    {
      key: 'postcard-moving',
      titles: ['We have moved card', '引っ越しのお知らせ'],
      tags: 'moving postcard cat 引っ越し はがき あいさつ 猫',
      arch: 'WE HAVE MOVED',
      heading: '引っ越し\nしました',
      message: '日当たりのいい部屋です\nお近くにお越しの際は ぜひお立ち寄りください',
      art: 'mascot/sleeping-tabby',
      pattern: ['pattern/bricks', '#D9825B'],
      displayFont: 'yusei-magic-400',
      archFont: 'londrina-solid-900',
      background: '#FFF9EC',
      discColor: '#BFDDB0',
      textColor: '#3F4A2E',
      motifs: [
        ['botanical/tulip', [130, 820, 140, 264]],
        [
          ['botanical/tulip', '#35704F', '#F8C53A'],
          [910, 820, 140, 264],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.setBackground(variant.background);
    for (const y of [0, 1664]) {
      canvas.addPattern(variant.pattern, [0, y, 1181, 84], 84);
    }
    canvas.addCircle([590, 690, 380], variant.discColor);
    canvas.addRingText(variant.arch, [590, 690, 455], variant.archFont, textColor, {
      fontSize: 78,
      letterSpacing: 0.1,
      maxArc: 116,
    });
    canvas.addMotifs(variant.motifs);
    canvas.addArt(variant.art, [310, 425, 560, 530]);
    canvas.addText(variant.heading, [150, 1125, 881, 310], displayFont, textColor, {
      lineHeight: 1.25,
      letterSpacing: 0.08,
    });
    canvas.addText(variant.message, [130, 1475, 921, 120], displayFont, textColor, {
      lineHeight: 1.7,
    });
  },
});
