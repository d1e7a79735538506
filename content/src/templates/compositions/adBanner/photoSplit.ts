import { defineComposition } from '../../defineComposition';

/** A photo cut by a slanted panel that carries the offer. */
export const PHOTO_SPLIT = defineComposition({
  formatKey: 'ad-banner',
  size: [1200, 628],
  variants: [
    {
      key: 'ad-early-booking',
      titles: ['Early booking offer', '夏旅の早割'],
      tags: 'travel summer booking photo 旅行 早割 夏休み 海 写真',
      lead: '60日前までのご予約で',
      heading: '夏旅 早割',
      offer: '最大 30% OFF',
      action: 'プランをさがす',
      photo: { query: 'beach aerial', imageKey: 'image/beach-turquoise' },
      displayFont: 'm-plus-1p-900',
      panelColor: '#FFFFFF',
      textColor: '#0C4466',
      accent: '#E5482B',
    },
    {
      key: 'ad-snow-pass',
      titles: ['Season lift pass', 'シーズン券の販売'],
      tags: 'ski snow winter photo スキー 雪山 冬 シーズン券 写真',
      lead: 'この冬は、何度でも。',
      heading: 'シーズン券',
      offer: '早期 39,800円',
      action: '購入はこちら',
      photo: { query: 'snowy ridge', imageKey: 'image/forest-winter', photoFocus: { x: 0.4 } },
      displayFont: 'zen-kaku-gothic-new-900',
      panelColor: '#10233F',
      textColor: '#FFFFFF',
      accent: '#7FE0FF',
    },
    {
      key: 'ad-autumn-inn',
      titles: ['Autumn hot spring stay', '秋の温泉宿'],
      tags: 'onsen inn autumn travel 温泉 旅館 秋 紅葉 写真',
      lead: '山あいの宿で、なにもしない贅沢',
      heading: '秋の湯ごもり',
      offer: '一泊二食 14,300円',
      action: '空室を見る',
      photo: { query: 'mountains evening light', imageKey: 'image/forest-autumn' },
      displayFont: 'zen-old-mincho-900',
      panelColor: '#4A1D18',
      textColor: '#FFF6E6',
      accent: '#F0C66E',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, panelColor, accent } = variant;
    canvas.setBackground(panelColor);
    canvas.addPhoto(variant.photo, [0, 0, 660, 628]);
    canvas.addRect([590, -60, 200, 760], panelColor, { rotation: 9 });
    canvas.addText(variant.lead, [680, 105, 460, 38], displayFont, textColor);
    canvas.addText(variant.heading, [670, 170, 480, 130], displayFont, textColor);
    canvas.addText(variant.offer, [680, 315, 460, 76], displayFont, accent);
    canvas.addPill(variant.action, [720, 445, 380, 78], displayFont, panelColor, accent);
  },
});
