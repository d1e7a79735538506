import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A vertical brush motto and a seal over a landscape. */
export const BRUSH_MOTTO = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'wallpaper-still-water',
      titles: ['Calm mind wallpaper', '明鏡止水の壁紙'],
      tags: 'calligraphy motto ink zen 筆文字 四字熟語 水墨画 座右の銘 待ち受け',
      wordKey: 'word/meikyo-shisui-vertical',
      message: 'あわてず、さわがず、ひとつずつ。',
      imageKey: 'image/washi-natural',
      sealKey: 'seal/ichigo-ichie',
      bodyFont: 'shippori-mincho-b1-800',
      textColor: '#1C1B1D',
      motifs: [
        [
          ['brush/sun', '#D6452F'],
          [560, 860, 620, 620],
        ],
        [
          ['japan/wave-crests', '#27466F'],
          [-200, 2500, 860, 301],
        ],
        [
          ['japan/wave-crests', '#27466F'],
          [660, 2500, 860, 301],
        ],
      ],
    },
    {
      key: 'wallpaper-blossoms',
      titles: ['Night blossoms wallpaper', '花鳥風月の壁紙'],
      tags: 'calligraphy sakura moon night 筆文字 四字熟語 夜桜 和風 待ち受け',
      wordKey: 'word/kacho-fugetsu-vertical',
      message: 'うつくしいものに、気づける日を。',
      imageKey: 'image/washi-indigo',
      sealKey: 'seal/fuku',
      bodyFont: 'zen-old-mincho-400',
      textColor: '#F5E5B8',
      motifs: [
        [
          ['japan/moon-clouds', '#E6C46A', '#6B5B8F'],
          [860, 720, 450, 285],
        ],
        [
          ['japan/sakura-branch', '#B08A5A'],
          [-80, 2340, 800, 415],
        ],
        ['japan/sakura-shower', [830, 1900, 440, 440]],
      ],
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.setBackground(WHITE);
    canvas.addTexture(variant.imageKey);
    canvas.addMotifs(variant.motifs);
    canvas.addArt([variant.wordKey, textColor], [455, 950, 380, 1360]);
    canvas.addVerticalText(variant.message, [270, 1060, 64, 1000], variant.bodyFont, textColor, {
      letterSpacing: 0.1,
    });
    canvas.addArt(variant.sealKey, [242, 2110, 120, 120]);
  },
});
