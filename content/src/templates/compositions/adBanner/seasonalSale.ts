import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A centered sale title between two mirrored ornaments. */
export const SEASONAL_SALE = defineComposition({
  formatKey: 'ad-banner',
  size: [1200, 628],
  variants: [
    {
      key: 'ad-new-year-sale',
      isNew: true,
      titles: ['New Year sale', '新春初売り'],
      tags: 'sale new-year lucky-bag 初売り 正月 福袋 セール 和風',
      lead: '福袋も、数量限定でご用意',
      heading: '新春初売',
      period: '1.2 (土) 朝10時から',
      imageKey: 'image/washi-red',
      ornament: 'japan/kadomatsu',
      crest: ['japan/mizuhiki-plum', '#F0CF7A', '#FFFFFF'],
      displayFont: 'yuji-syuku-400',
      bodyFont: 'zen-old-mincho-900',
      background: '#8F1D1D',
      accent: '#F7DE96',
    },
    {
      key: 'ad-black-friday',
      titles: ['Black Friday', 'ブラックフライデー'],
      tags: 'sale black-friday gold セール ブラックフライデー 高級 黒',
      lead: '年に一度、全品が最大半額',
      heading: 'BLACK FRIDAY',
      period: '11.26 (金) 0時スタート',
      imageKey: 'image/facets-graphite',
      ornament: ['sparkle/stardust', '#E3BF6A'],
      crest: ['ribbon/bow', '#C8202F'],
      displayFont: 'anton-400',
      bodyFont: 'noto-sans-jp-700',
      background: '#131316',
      accent: '#E9C873',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addTexture(variant.imageKey);
    canvas.addRect([24, 24, 1152, 580], null, { stroke: { color: accent, width: 3 } });
    canvas.addArt(variant.ornament, [50, 320, 195, 265]);
    canvas.addArt(variant.ornament, [955, 320, 195, 265], { flipX: true });
    canvas.addArt(variant.crest, [470, 50, 260, 98]);
    canvas.addText(variant.lead, [300, 168, 600, 42], bodyFont, WHITE, { letterSpacing: 0.15 });
    canvas.addText(variant.heading, [230, 225, 740, 205], variant.displayFont, ['#FFF8DC', accent]);
    canvas.addPill(variant.period, [350, 465, 500, 78], bodyFont, variant.background, accent);
  },
});
