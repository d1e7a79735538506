import { defineComposition } from '../../defineComposition';

/** An off-center picture with wide margins and a quiet vertical title. */
export const EXHIBITION_POSTER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'photo-exhibition',
      titles: ['Photo exhibition', '写真展のご案内'],
      tags: 'exhibition gallery photo minimal 写真展 個展 ギャラリー シンプル',
      heading: '白い息、青い影',
      lead: 'おなまえ 写真展',
      dates: '2.11 THU — 2.21 SUN',
      details: 'ギャラリー余白　12:00–19:00　入場無料',
      photo: { query: 'snowy ridge', imageKey: 'image/forest-winter', photoFocus: { x: 0.42 } },
      displayFont: 'shippori-mincho-b1-400',
      dateFont: 'marcellus-400',
      background: '#F6F6F3',
      textColor: '#1A2733',
    },
    {
      key: 'marbling-exhibition',
      titles: ['Graduate art show', '卒業制作展のご案内'],
      tags: 'exhibition art school poster 展示 卒展 アート ポスター',
      heading: 'まざる、うまれる',
      lead: '造形学科 卒業制作展',
      dates: '3.5 FRI — 3.9 TUE',
      details: '本館アトリエ棟　10:00–18:00　予約不要',
      photo: { imageKey: 'image/marbling-indigo' },
      displayFont: 'zen-kaku-gothic-new-900',
      dateFont: 'space-grotesk-700',
      background: '#E5482D',
      textColor: '#FFFFFF',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPhoto(variant.photo, [0, 80, 800, 920]);
    canvas.addVerticalText(variant.heading, [875, 80, 130, 920], displayFont, textColor, {
      letterSpacing: 0.1,
    });
    canvas.addLeftText(variant.lead, [80, 1060, 720, 48], displayFont, textColor, {
      letterSpacing: 0.2,
    });
    canvas.addLeftText(variant.dates, [80, 1128, 920, 92], variant.dateFont, textColor);
    canvas.addLeftText(variant.details, [80, 1240, 920, 34], displayFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
