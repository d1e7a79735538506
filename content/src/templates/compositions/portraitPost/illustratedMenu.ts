import { INK, WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** Four dishes with their prices in a ruled grid, under a shop sign. */
export const ILLUSTRATED_MENU = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'menu-kissaten',
      titles: ['Coffee shop menu', '喫茶店のメニュー表'],
      tags: 'menu cafe price-list retro メニュー 喫茶店 カフェ 価格表 レトロ',
      heading: '喫茶 ひだまり',
      lead: 'COFFEE & SWEETS',
      footer: 'お飲みものとセットで100円引き',
      pattern: ['pattern/stripes', '#FBF3E0'],
      items: [
        ['food/coffee', 'ブレンド珈琲　480円'],
        ['food/pancakes', 'ホットケーキ　650円'],
        ['food/shortcake', 'いちごショート　580円'],
        ['food/toast', '厚切りトースト　400円'],
      ],
      displayFont: 'kaisei-decol-700',
      bodyFont: 'kaisei-opti-700',
      background: '#1F6B52',
      panelColor: '#FBF3E0',
      accent: '#1F6B52',
    },
    {
      key: 'menu-diner',
      titles: ['Noodle shop menu', '町中華のメニュー表'],
      tags: 'menu ramen restaurant price-list メニュー 中華 ラーメン 餃子 食堂',
      heading: '中華 まんぷく軒',
      lead: '早い・うまい・腹いっぱい',
      footer: 'ランチは大盛り無料です',
      pattern: ['pattern/raimon', '#F7CE46'],
      items: [
        ['food/ramen', '中華そば　750円'],
        ['food/gyoza', '焼き餃子　380円'],
        ['food/curry', '名物カレー　700円'],
        ['food/beer', '生ビール　500円'],
      ],
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      background: '#C92A22',
      panelColor: '#FFE9A0',
      accent: '#C92A22',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 90);
    canvas.addRect([48, 48, 984, 1254], variant.panelColor, {
      stroke: { color: accent, width: 8 },
    });
    canvas.addText(variant.lead, [200, 104, 680, 36], bodyFont, INK, { letterSpacing: 0.3 });
    canvas.addText(variant.heading, [120, 150, 840, 130], variant.displayFont, accent);
    for (const y of [315, 745]) {
      canvas.addRect([100, y, 880, 4], accent);
    }
    canvas.addRect([538, 345, 4, 800], accent);
    variant.items.forEach(([art, label], index) => {
      const x = 100 + (index % 2) * 450;
      const y = 355 + Math.floor(index / 2) * 430;
      canvas.addArt(art, [x + 45, y, 340, 280]);
      canvas.addText(label, [x + 10, y + 310, 410, 40], bodyFont, INK);
    });
    canvas.addPill(variant.footer, [200, 1182, 680, 76], bodyFont, WHITE, accent);
  },
});
