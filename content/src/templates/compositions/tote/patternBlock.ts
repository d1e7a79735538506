import { defineComposition } from '../../defineComposition';

/** A square of pattern with a vertical title slip, like a bound book. */
export const PATTERN_BLOCK = defineComposition({
  formatKey: 'tote-240x250',
  size: [1000, 1000],
  variants: [
    {
      key: 'tote-seigaiha',
      titles: ['Calm waves tote', '青海波のトート'],
      tags: 'japanese pattern wave 和柄 青海波 和風 藍染め',
      colour: 'Navy',
      title: '日々是好日',
      pattern: ['pattern/seigaiha', '#F6EFDD'],
      tileWidth: 225,
      symbol: ['japan/chidori', '#C9372B'],
      displayFont: 'yuji-syuku-400',
      slipColor: '#F6EFDD',
      textColor: '#1F2A48',
    },
    {
      key: 'tote-museum',
      titles: ['Museum shop tote', '幾何学のミュージアムトート'],
      tags: 'geometric pattern art museum 幾何学 アート 美術館 モダン',
      colour: 'Natural',
      formatKey: 'tote-280x250',
      title: 'まると四角',
      pattern: 'pattern/bauhaus',
      tileWidth: 600,
      symbol: ['shape/circle', '#F8C53A'],
      displayFont: 'zen-kaku-gothic-new-900',
      slipColor: '#1F1D22',
      textColor: '#FFFFFF',
    },
    {
      key: 'tote-yagasuri',
      titles: ['Taisho romance tote', '矢絣のハイカラトート'],
      tags: 'japanese pattern retro 和柄 矢絣 大正ロマン レトロ',
      colour: 'Natural',
      formatKey: 'tote-220x180',
      title: 'ハイカラ気分',
      pattern: ['pattern/yagasuri', '#6B2A5E'],
      tileWidth: 225,
      symbol: ['japan/ume', '#F7D9A0', '#A82330'],
      displayFont: 'kaisei-decol-700',
      slipColor: '#A82330',
      textColor: '#FFF6E3',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addPattern(variant.pattern, [50, 50, 900, 900], variant.tileWidth);
    canvas.addRect([660, 50, 220, 730], variant.slipColor);
    canvas.addRect([678, 68, 184, 694], null, { stroke: { color: textColor, width: 5 } });
    canvas.addVerticalText(variant.title, [705, 100, 130, 530], variant.displayFont, textColor, {
      align: 'center',
    });
    canvas.addArt(variant.symbol, [725, 648, 90, 90]);
  },
});
