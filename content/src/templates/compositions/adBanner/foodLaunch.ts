import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A dish on a big disc, with a tagline, a name and a button. */
export const FOOD_LAUNCH = defineComposition({
  formatKey: 'ad-banner',
  size: [1200, 628],
  variants: [
    {
      key: 'ad-curry',
      titles: ['Summer curry launch', '夏のスパイスカレー'],
      tags: 'food curry restaurant launch カレー 飲食店 新発売 夏',
      lead: '12種のスパイスが香る',
      heading: '夏カレー、\nはじまる。',
      action: 'メニューを見る',
      price: '980円',
      art: 'food/curry',
      pattern: ['pattern/moroccan', '#F7B21E'],
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      background: '#FFC933',
      discColor: '#0F6B55',
      textColor: '#3A1C0C',
      accent: '#D6361F',
    },
    {
      key: 'ad-matcha',
      titles: ['Matcha fair', '抹茶フェア'],
      tags: 'food matcha tea fair 抹茶 和カフェ フェア 期間限定',
      lead: '石臼挽きの、深い香り',
      heading: '濃い抹茶、\nそろいました。',
      action: 'フェアの詳細へ',
      price: '期間\n限定',
      art: 'food/matcha',
      pattern: ['pattern/shippo', '#2F5A38'],
      displayFont: 'shippori-mincho-b1-800',
      bodyFont: 'zen-old-mincho-900',
      background: '#21452B',
      discColor: '#C9D99A',
      textColor: '#FBF6E4',
      accent: '#9A6F1B',
    },
    {
      key: 'ad-gyoza',
      titles: ['Gyoza by post', '餃子のお取り寄せ'],
      tags: 'food gyoza online-shop 餃子 お取り寄せ 通販 送料無料',
      lead: 'お店の味を、冷凍でお届け',
      heading: 'パリッと、\nじゅわっと。',
      action: 'いますぐ注文',
      price: '送料\n無料',
      art: 'food/gyoza',
      pattern: ['pattern/raimon', '#F6E6C8'],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#FFF6E3',
      discColor: '#D2302A',
      textColor: '#33201A',
      accent: '#1F4C8F',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 120);
    canvas.addCircle([980, 330, 350], variant.discColor);
    canvas.addArt(variant.art, [730, 120, 420, 420], { rotation: -5 });
    addPriceBadge(canvas, variant.price, [720, 112, 84], {
      badge: ['badge/wavy', accent],
      fontId: bodyFont,
      textColor: WHITE,
    });
    canvas.addLeftText(variant.lead, [64, 90, 540, 44], bodyFont, textColor, {
      letterSpacing: 0.06,
    });
    canvas.addLeftText(variant.heading, [60, 155, 535, 280], variant.displayFont, textColor, {
      lineHeight: 1.25,
    });
    canvas.addPill(variant.action, [60, 470, 400, 80], bodyFont, WHITE, accent);
  },
});
