import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** Five panels of different patterns behind a name plate. */
export const PATTERN_PANELS = defineComposition({
  formatKey: 'header',
  size: [1500, 500],
  variants: [
    {
      key: 'header-wagara',
      titles: ['Japanese patterns header', '和柄づくしのヘッダー'],
      tags: 'japanese pattern kimono profile 和柄 和風 着物 プロフィール',
      heading: 'きもの日和',
      caption: 'ふだん着の着物と、和の小もの',
      tileWidth: 100,
      panels: [
        ['pattern/seigaiha', '#1F3F6B', '#F6EEDC'],
        ['pattern/asanoha', '#C23A30', '#F6EEDC'],
        ['pattern/shippo', '#1F3F6B', '#D6AE58'],
        ['pattern/yagasuri', '#2F6650', '#F6EEDC'],
        ['pattern/kikko', '#C79A3C', '#F6EEDC'],
      ],
      displayFont: 'kaisei-opti-700',
      bodyFont: 'shippori-mincho-b1-800',
      textColor: '#23202B',
      cornerRadius: 0,
    },
    {
      key: 'header-patchwork',
      titles: ['Patchwork header', 'パッチワークのヘッダー'],
      tags: 'handmade pattern cute profile ハンドメイド 布小物 かわいい プロフィール',
      heading: 'Chiku Chiku',
      caption: 'はぎれでつくる、ちいさな布小物',
      tileWidth: 150,
      panels: [
        ['pattern/cherries', '#FFF3DC', '#3E8A5A'],
        ['pattern/gingham', '#FFFFFF', '#F08FA8'],
        ['pattern/polka-dots', '#F6C94E', '#FFFFFF'],
        ['pattern/daisies', '#7FBFE0', '#FFFFFF'],
        ['pattern/pinwheels', '#FFF3DC', '#8DBF8C'],
      ],
      displayFont: 'chewy-400',
      bodyFont: 'zen-maru-gothic-700',
      textColor: '#B23A55',
      cornerRadius: 0.5,
    },
  ],
  draw(canvas, variant) {
    const { textColor, cornerRadius } = variant;
    canvas.setBackground(WHITE);
    variant.panels.forEach(([patternKey, backgroundColor, patternColor], index) => {
      canvas.addRect([index * 300, 0, 300, 500], backgroundColor);
      canvas.addPattern([patternKey, patternColor], [index * 300, 0, 300, 500], variant.tileWidth);
    });
    canvas.addRect([400, 120, 700, 260], '#FFFBF2', { cornerRadius });
    canvas.addRect([414, 134, 672, 232], null, {
      cornerRadius,
      stroke: { color: textColor, width: 3 },
    });
    canvas.addText(variant.heading, [480, 168, 540, 108], variant.displayFont, textColor, {
      letterSpacing: 0.08,
    });
    canvas.addText(variant.caption, [500, 294, 500, 32], variant.bodyFont, textColor, {
      letterSpacing: 0.1,
    });
  },
});
