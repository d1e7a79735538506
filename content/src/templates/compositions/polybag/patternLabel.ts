import { defineComposition } from '../../defineComposition';

/** A shop's round label on a pattern that runs through the bleed. */
export const PATTERN_LABEL = defineComposition({
  formatKey: 'polybag-240x300',
  size: [1000, 1250],
  variants: [
    {
      key: 'bag-cake-shop',
      titles: ['Cake shop bag', '洋菓子店のショップ袋'],
      tags: 'shop cake sweets retro ショッパー 洋菓子 ケーキ レトロ',
      colour: 'White',
      name: 'いちご洋菓子店',
      arch: 'PATISSERIE ICHIGO',
      caption: '水平にお持ちください',
      art: 'food/shortcake',
      pattern: ['pattern/gingham', '#E0453F'],
      tileWidth: 125,
      labelKey: 'badge/wavy',
      displayFont: 'kaisei-decol-700',
      archFont: 'young-serif-400',
      labelColor: '#B8231F',
      textColor: '#FFF6E0',
    },
    {
      key: 'bag-tea-shop',
      titles: ['Tea shop bag', 'お茶屋さんのショップ袋'],
      tags: 'shop tea japanese pattern ショッパー お茶 和柄 おみやげ',
      colour: 'White',
      formatKey: 'polybag-190x250',
      name: '茶舗 あさつゆ',
      arch: 'JAPANESE GREEN TEA',
      caption: '一服の、しあわせ',
      art: 'food/matcha',
      pattern: ['pattern/hana-shippo', '#2F6647', '#C79A3C'],
      tileWidth: 200,
      labelKey: 'shape/octagon',
      displayFont: 'zen-old-mincho-900',
      archFont: 'marcellus-400',
      labelColor: '#1B3D2A',
      textColor: '#F6EED6',
    },
    {
      key: 'bag-variety-shop',
      titles: ['Variety shop bag', '雑貨店のショップ袋'],
      tags: 'shop cute daisy rabbit ショッパー 雑貨 花柄 うさぎ',
      colour: 'Clear',
      formatKey: 'polybag-190x250',
      name: 'ざっかの みみ',
      arch: 'LITTLE HAPPY THINGS',
      caption: 'また あそびにきてね',
      art: 'mascot/rabbit',
      pattern: ['pattern/daisies', '#5FA8E0', '#F8C53A'],
      tileWidth: 420,
      labelKey: 'shape/circle',
      displayFont: 'mochiy-pop-one-400',
      archFont: 'fredoka-700',
      labelColor: '#FFE98F',
      textColor: '#1F4F8F',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addPattern(variant.pattern, [-30, -65, 1060, 1380], variant.tileWidth);
    canvas.addArt([variant.labelKey, variant.labelColor], [80, 205, 840, 840]);
    canvas.addRingText(variant.arch, [500, 640, 290], variant.archFont, textColor, {
      fontSize: 48,
      letterSpacing: 0.1,
      maxArc: 116,
    });
    canvas.addArt(variant.art, [330, 420, 340, 285]);
    canvas.addText(variant.name, [220, 730, 560, 92], displayFont, textColor);
    canvas.addText(variant.caption, [320, 845, 360, 40], displayFont, textColor, {
      letterSpacing: 0.08,
    });
  },
});
