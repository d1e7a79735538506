import { defineComposition } from '../../defineComposition';

/** A single-ink motif over a word in script. */
export const FINE_LINE = defineComposition({
  formatKey: 'tattoo-75x75',
  size: [1000, 1000],
  variants: [
    {
      key: 'tattoo-moon-script',
      titles: ['Moon and script', '月とレタリング'],
      tags: 'moon lettering minimal 月 筆記体 シンプル おしゃれ',
      word: 'moonlit',
      caption: '夜を味方に',
      artKey: 'sparkle/moon',
      dividerKey: 'divider/stars',
      displayFont: 'great-vibes-400',
      bodyFont: 'shippori-mincho-b1-800',
      inkColor: '#1C1F3A',
    },
    {
      key: 'tattoo-olive-script',
      titles: ['Olive sprig and script', 'オリーブとレタリング'],
      tags: 'botanical lettering minimal 植物 筆記体 シンプル ナチュラル',
      word: 'breathe',
      caption: 'ゆっくりでいい',
      artKey: 'botanical/olive',
      dividerKey: 'divider/heart',
      displayFont: 'sacramento-400',
      bodyFont: 'kiwi-maru-400',
      inkColor: '#24402F',
    },
  ],
  draw(canvas, variant) {
    const { inkColor } = variant;
    canvas.addArt([variant.artKey, inkColor], [250, 60, 500, 400]);
    canvas.addText(variant.word, [100, 470, 800, 280], variant.displayFont, inkColor);
    canvas.addArt([variant.dividerKey, inkColor], [220, 745, 560, 76]);
    canvas.addText(variant.caption, [220, 850, 560, 72], variant.bodyFont, inkColor, {
      letterSpacing: 0.25,
    });
  },
});
