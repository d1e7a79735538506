import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** Twelve badges on one sheet, a row of three for each cheer. */
export const TEAM_SHEET = defineComposition({
  formatKey: 'tattoo-210x297',
  size: [1000, 1414],
  variants: [
    {
      key: 'tattoo-sports-day',
      titles: ['Sports day class sheet', '体育祭のクラスシート'],
      tags: 'school sports-day team sheet 体育祭 運動会 クラス おそろい',
      rows: [
        ['shape/heart', '#E0263C', '紅組'],
        ['badge/starburst', '#1F1D22', '優勝'],
        ['shape/plum', '#E0263C', '全力'],
        ['badge/shield', '#1F3F8F', '3-2'],
      ],
      displayFont: 'm-plus-1p-900',
    },
    {
      key: 'tattoo-wedding-party',
      titles: ['Wedding party sheet', 'ウェディングパーティーのシート'],
      tags: 'wedding party guest sheet 結婚式 二次会 パーティー おそろい',
      rows: [
        ['badge/scalloped', '#C2416B', 'Team\nBride'],
        ['badge/hexagon', '#22406B', 'Team\nGroom'],
        ['shape/quatrefoil', '#2F6B55', 'Family'],
        ['shape/heart', '#8F6410', 'Cheers'],
      ],
      displayFont: 'oleo-script-700',
    },
  ],
  draw(canvas, variant) {
    variant.rows.forEach(([shapeKey, color, text], rowIndex) => {
      const y = 60 + rowIndex * 335;
      for (const x of [45, 360, 675]) {
        canvas.addArt([shapeKey, color], [x, y, 280, 280]);
        canvas.addText(text, [x + 56, y + 70, 168, 126], variant.displayFont, WHITE, {
          lineHeight: 1,
        });
      }
    });
  },
});
