import { defineComposition } from '../../defineComposition';

/** A photo seen through two lines of heavy lettering. */
export const PHOTO_LETTERING = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'lettering-summer',
      titles: ['Summer trip lettering', '写真で文字抜き・夏旅'],
      tags: 'mask photo summer travel 文字抜き マスク 写真 夏 旅行',
      heading: '夏旅\n日和',
      lead: 'SUMMER DIARY',
      date: '2027.08',
      caption: '予定を決めずに、水のきれいなほうへ。',
      photo: { query: 'islets lake', imageKey: 'image/water-deep' },
      displayFont: 'm-plus-1p-900',
      bodyFont: 'zen-kaku-gothic-new-700',
      lineHeight: 1,
      background: '#FFF8E7',
      textColor: '#0B5878',
    },
    {
      key: 'lettering-night',
      titles: ['Night drive lettering', '写真で文字抜き・夜景'],
      tags: 'mask photo night city 文字抜き マスク 写真 夜景 ドライブ',
      heading: 'AFTER\nDARK\nDRIVE',
      lead: 'CITY LIGHTS',
      date: '2027.11',
      caption: '眠らない街を、遠回りして帰る。',
      photo: { query: 'city lights neon', imageKey: 'image/gradient-neon' },
      displayFont: 'passion-one-900',
      bodyFont: 'm-plus-1p-700',
      lineHeight: 0.72,
      background: '#F3F1EC',
      textColor: '#14202B',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    const maskSourceLayerId = canvas.addText(
      variant.heading,
      [70, 140, 940, 795],
      variant.displayFont,
      textColor,
      { lineHeight: variant.lineHeight },
    );
    canvas.addPhoto(variant.photo, [50, 110, 980, 860], { maskSourceLayerId });
    canvas.addLeftText(variant.lead, [70, 60, 560, 38], bodyFont, textColor, {
      letterSpacing: 0.25,
    });
    canvas.addRightText(variant.date, [710, 60, 300, 38], bodyFont, textColor, {
      letterSpacing: 0.25,
    });
    canvas.addText(variant.caption, [70, 980, 940, 42], bodyFont, textColor, {
      letterSpacing: 0.2,
    });
  },
});
