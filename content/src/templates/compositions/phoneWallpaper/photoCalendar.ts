import { defineComposition } from '../../defineComposition';
import { addCalendar } from '../../parts/addCalendar';

/** A photo that fades into a month's calendar. */
export const PHOTO_CALENDAR = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'wallpaper-july',
      titles: ['July calendar wallpaper', '7月のカレンダー壁紙'],
      tags: 'calendar summer sea photo カレンダー 夏 海 写真 待ち受け',
      month: 7,
      heading: 'July',
      photo: { query: 'islets lake', imageKey: 'image/sea-summer', photoFocus: { x: 0.56 } },
      displayFont: 'dm-serif-display-400-italic',
      bodyFont: 'zen-kaku-gothic-new-700',
      background: '#0A5573',
      textColor: '#FFFFFF',
      accent: '#FFE08A',
    },
    {
      key: 'wallpaper-march',
      titles: ['March calendar wallpaper', '3月のカレンダー壁紙'],
      tags: 'calendar spring sakura カレンダー 春 桜 待ち受け',
      month: 3,
      heading: '弥生',
      photo: { imageKey: 'image/sakura-sky', imageFocus: { x: 0 } },
      displayFont: 'yuji-syuku-400',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#FFF6F4',
      textColor: '#5A3A42',
      accent: '#CF3F6E',
    },
  ],
  draw(canvas, variant) {
    const { month, bodyFont, textColor, background } = variant;
    canvas.setBackground(background);
    canvas.addPhoto(variant.photo, [0, 0, 1290, 1800]);
    canvas.addGradient([0, 1300, 1290, 504], [`${background}00`, background]);
    canvas.addLeftText(variant.heading, [190, 1560, 560, 220], variant.displayFont, textColor);
    canvas.addRightText(`2027 / ${month}`, [780, 1690, 320, 60], bodyFont, variant.accent, {
      letterSpacing: 0.1,
    });
    addCalendar(canvas, [150, 1830, 990, 660], {
      month,
      fontId: bodyFont,
      textColor,
      sundayColor: variant.accent,
    });
  },
});
