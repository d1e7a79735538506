import { defineComposition } from '../../defineComposition';

/** A rectangular picture with an editorial caption. */
export const PHOTO_PRINT = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-photo-sky',
      titles: ['Summer sky photo tee', '夏空のフォトT'],
      tags: 'photo sky summer simple フォトT 写真 空 夏 シンプル',
      colour: 'White',
      heading: 'Endless August',
      note: '夏休みは終わらない',
      caption: '35°N 139°E　2027.08　午後二時の空',
      imageKey: 'image/sky-summer',
      displayFont: 'dm-serif-display-400-italic',
      bodyFont: 'zen-kaku-gothic-new-700',
      textColor: '#14418F',
    },
    {
      key: 'tee-photo-city',
      titles: ['Twilight city photo tee', '夕暮れの街のフォトT'],
      tags: 'photo city street night フォトT 写真 街 ストリート',
      colour: 'Black',
      heading: 'MAGIC HOUR CITY',
      note: '夜まで、あと少し',
      caption: 'TOKYO 18:47　屋上から見た街',
      imageKey: 'image/city-twilight',
      displayFont: 'anton-400',
      bodyFont: 'shippori-mincho-b1-800',
      textColor: '#FFD9CF',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.addPhoto({ imageKey: variant.imageKey }, [70, 40, 750, 860]);
    canvas.addVerticalText(variant.note, [855, 40, 76, 860], bodyFont, textColor, {
      letterSpacing: 0.25,
    });
    canvas.addLeftText(variant.heading, [70, 925, 860, 140], variant.displayFont, textColor);
    canvas.addLeftText(variant.caption, [72, 1085, 750, 38], bodyFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
