import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** An invitation on an arched card, with sprigs at two corners. */
export const INVITATION = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'wedding-announcement',
      titles: ['Wedding announcement', '結婚のご報告'],
      tags: 'wedding announcement elegant 結婚 報告 ウェディング ミモザ 上品',
      heading: 'Just\nMarried',
      lead: '結婚しました',
      message: 'これからは ふたりで\n笑顔の多い家庭を\nつくってまいります',
      date: '2027.3.8',
      imageKey: 'image/watercolor-meadow',
      displayFont: 'great-vibes-400',
      bodyFont: 'shippori-mincho-b1-400',
      textColor: '#37452F',
      accent: '#9A7422',
      motifs: [
        ['botanical/mimosa', [-10, 1400, 350, 415]],
        ['botanical/mimosa', [730, 140, 330, 390], { rotation: 190 }],
      ],
    },
    {
      key: 'mothers-day',
      titles: ['Mother’s Day message', '母の日のメッセージ'],
      tags: 'mothers-day thanks flower 母の日 ありがとう 花 メッセージ',
      heading: 'Thanks,\nMum',
      lead: 'お母さんへ',
      message: 'いつも味方でいてくれて\nありがとう。\nこんど、ごはんに行こうね。',
      date: '2027.5.9',
      imageKey: 'image/watercolor-blush',
      displayFont: 'dm-serif-display-400-italic',
      bodyFont: 'zen-kurenaido-400',
      textColor: '#5B3038',
      accent: '#C73A5A',
      motifs: [
        ['botanical/tulip', [70, 1410, 190, 360], { rotation: -10 }],
        [['botanical/tulip', '#35704F', '#F58FAA'], [820, 1410, 190, 360], { rotation: 10 }],
        [
          ['ribbon/thin-bow', '#C73A5A'],
          [430, 210, 220, 200],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent } = variant;
    canvas.setBackground(WHITE);
    canvas.addTexture(variant.imageKey);
    canvas.addRect([130, 260, 820, 1420], '#FFFDF8', {
      cornerRadius: 0.5,
      stroke: { color: accent, width: 3 },
      locked: true,
    });
    canvas.addMotifs(variant.motifs);
    canvas.addText(variant.heading, [220, 500, 640, 400], variant.displayFont, accent, {
      lineHeight: 1.05,
    });
    canvas.addText(variant.lead, [240, 950, 600, 72], bodyFont, textColor, { letterSpacing: 0.25 });
    canvas.addArt(['divider/diamond', accent], [340, 1065, 400, 24]);
    canvas.addText(variant.message, [240, 1130, 600, 230], bodyFont, textColor, {
      lineHeight: 1.9,
    });
    canvas.addText(variant.date, [390, 1420, 300, 54], bodyFont, accent, { letterSpacing: 0.15 });
  },
});
