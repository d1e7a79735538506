import { INK } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** Vertical menu strips hung on a wall, read from the right. */
export const MENU_STRIPS = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'izakaya-specials',
      titles: ['Izakaya specials', '居酒屋の短冊メニュー'],
      tags: 'menu izakaya restaurant メニュー 居酒屋 おすすめ お品書き 縦書き',
      heading: '本日のおすすめ',
      items: [
        ['刺身盛り', '980円'],
        ['だし巻き玉子', '520円'],
        ['もつ煮込み', '480円'],
        ['あじフライ', '550円'],
        ['焼きおにぎり', '300円'],
      ],
      imageKey: 'image/wood-walnut',
      art: 'food/beer',
      displayFont: 'yuji-syuku-400',
      bodyFont: 'zen-old-mincho-900',
      headingColor: '#FFF6DF',
      paperColor: '#FFF3CF',
      accent: '#C4291F',
    },
    {
      key: 'wagashi-spring',
      titles: ['Spring sweets list', '春の和菓子のお品書き'],
      tags: 'menu sweets spring 和菓子 お品書き 春 メニュー 縦書き',
      heading: '春のお菓子',
      items: [
        ['さくら餅', '220円'],
        ['いちご大福', '320円'],
        ['花見だんご', '180円'],
        ['うぐいす餅', '220円'],
        ['よもぎ饅頭', '200円'],
      ],
      imageKey: 'image/washi-matcha',
      art: 'food/matcha',
      displayFont: 'kaisei-decol-700',
      bodyFont: 'zen-maru-gothic-700',
      headingColor: '#243A1E',
      paperColor: '#FFFBF6',
      accent: '#C9557A',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, accent } = variant;
    canvas.setBackground(variant.paperColor);
    canvas.addTexture(variant.imageKey);
    canvas.addVerticalText(
      variant.heading,
      [1350, 80, 160, 545],
      displayFont,
      variant.headingColor,
    );
    canvas.addArt(variant.art, [1345, 655, 170, 170]);
    variant.items.forEach(([name, price], index) => {
      const x = 1060 - index * 245;
      canvas.addRect([x, 80, 210, 740], variant.paperColor, {
        stroke: { color: accent, width: 12 },
      });
      canvas.addVerticalText(name, [x + 45, 120, 120, 570], displayFont, INK, {
        fontSize: 94,
        effects: createOutline(0.01, INK),
      });
      canvas.addText(price, [x + 22, 720, 166, 62], variant.bodyFont, accent);
    });
  },
});
