import { defineComposition } from '../../defineComposition';

/** Six labeled illustrations, like a page of a field guide. */
export const SPECIMEN_GRID = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-favourite-foods',
      titles: ['Favourite foods tee', 'すきなたべもの図鑑T'],
      tags: 'food chart cute 食べ物 図鑑 グルメ かわいい',
      colour: 'Natural',
      heading: 'すきなたべもの',
      caption: 'A FIELD GUIDE TO MY APPETITE',
      items: [
        ['food/onigiri', 'おにぎり'],
        ['food/ramen', 'ラーメン'],
        ['food/sushi', 'おすし'],
        ['food/curry', 'カレー'],
        ['food/gyoza', 'ぎょうざ'],
        ['food/fried-egg', 'めだまやき'],
      ],
      displayFont: 'zen-maru-gothic-900',
      captionFont: 'josefin-sans-700',
      textColor: '#B5301F',
    },
    {
      key: 'tee-lucky-charms',
      titles: ['Lucky charms tee', '縁起物づくしT'],
      tags: 'lucky japanese souvenir 縁起物 和風 おみやげ だるま',
      colour: 'White',
      heading: '縁起物づくし',
      caption: 'LUCKY CHARMS OF JAPAN',
      items: [
        ['japan/daruma', '達磨'],
        ['japan/sensu', '末広'],
        ['japan/hyotan', '瓢箪'],
        ['japan/matsu', '松'],
        ['japan/temari', '手毬'],
        ['japan/orizuru', '折鶴'],
      ],
      displayFont: 'zen-old-mincho-900',
      captionFont: 'cinzel-700',
      textColor: '#22201F',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addText(variant.heading, [60, 40, 880, 140], displayFont, textColor, {
      letterSpacing: 0.06,
    });
    for (const y of [205, 975]) {
      canvas.addRect([50, y, 900, 8], textColor);
    }
    variant.items.forEach(([art, label], index) => {
      const x = 50 + (index % 3) * 310;
      const y = 255 + Math.floor(index / 3) * 360;
      canvas.addArt(art, [x + 10, y, 260, 245]);
      canvas.addText(label, [x, y + 265, 280, 50], displayFont, textColor);
    });
    canvas.addText(variant.caption, [60, 1010, 880, 54], variant.captionFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
