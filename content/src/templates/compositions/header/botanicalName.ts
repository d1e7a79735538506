import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A name in the open middle of a soft texture, with foliage at both ends. */
export const BOTANICAL_NAME = defineComposition({
  formatKey: 'header',
  size: [1500, 500],
  variants: [
    {
      key: 'header-florist',
      titles: ['Florist header', '花屋さんのヘッダー'],
      tags: 'flower shop natural profile 花屋 ナチュラル ミモザ お店',
      heading: 'Hanakago',
      lead: 'FLOWER & GREEN',
      caption: '季節の花を、一輪から。',
      imageKey: 'image/washi-natural',
      largeArt: 'botanical/mimosa',
      smallArt: ['botanical/eucalyptus', '#6E9B86'],
      displayFont: 'yeseva-one-400',
      bodyFont: 'shippori-mincho-b1-800',
      textColor: '#35503C',
    },
    {
      key: 'header-spa',
      titles: ['Spa header', 'リラクゼーションのヘッダー'],
      tags: 'spa salon elegant profile サロン 癒やし 高級 ボタニカル',
      heading: 'NEMURI',
      lead: 'HEAD SPA',
      caption: '完全予約制の、眠れるヘッドスパ',
      imageKey: 'image/gradient-midnight',
      largeArt: ['botanical/palm', '#2E8C7A'],
      smallArt: ['botanical/fern', '#D8B768'],
      displayFont: 'marcellus-400',
      bodyFont: 'zen-kaku-gothic-new-400',
      textColor: '#F6E9C4',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(WHITE);
    canvas.addTexture(variant.imageKey);
    canvas.addArt(variant.largeArt, [-40, 70, 440, 460]);
    canvas.addArt(variant.smallArt, [230, 300, 150, 250], { rotation: 28 });
    canvas.addArt(variant.largeArt, [1100, -30, 440, 460], { rotation: 180 });
    canvas.addArt(variant.smallArt, [1120, -50, 150, 250], { rotation: 208 });
    canvas.addText(variant.lead, [520, 125, 460, 28], bodyFont, textColor, { letterSpacing: 0.4 });
    canvas.addText(variant.heading, [440, 175, 620, 130], variant.displayFont, textColor, {
      letterSpacing: 0.06,
    });
    canvas.addText(variant.caption, [480, 335, 540, 36], bodyFont, textColor, {
      letterSpacing: 0.2,
    });
  },
});
