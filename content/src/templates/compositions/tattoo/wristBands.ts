import { defineComposition } from '../../defineComposition';

/** Strips of pattern and lettering that wrap around a wrist. */
export const WRIST_BANDS = defineComposition({
  formatKey: 'tattoo-148x210',
  size: [1000, 1420],
  variants: [
    {
      key: 'tattoo-wagara-bands',
      titles: ['Japanese pattern bands', '和柄のリストバンド'],
      tags: 'japanese pattern bracelet dance 和柄 よさこい 祭り 腕',
      bands: [
        ['pattern/seigaiha', '#1F3F6B', '波に乗れ、風になれ'],
        ['pattern/kanoko', '#C22E28', '踊る阿呆に福きたる'],
        ['pattern/bishamon-kikko', '#1F1D22', '一心不乱に舞い踊れ'],
        ['pattern/yagasuri', '#5E2F86', '放たれた矢のごとく'],
      ],
      tileWidth: 112,
      displayFont: 'yuji-syuku-400',
    },
    {
      key: 'tattoo-rock-bands',
      titles: ['Rock festival bands', '夏フェスのリストバンド'],
      tags: 'festival rock bracelet music フェス ロック ライブ 腕',
      bands: [
        ['pattern/ichimatsu', '#1F1D22', 'TURN IT UP LOUD'],
        ['pattern/chevron', '#D6246E', 'FRONT ROW FOREVER'],
        ['pattern/diagonal-stripes', '#1749C4', 'ONE MORE SONG'],
        ['pattern/truchet', '#0B7A5C', 'SUMMER OF 2027'],
      ],
      tileWidth: 150,
      displayFont: 'permanent-marker-400',
    },
  ],
  draw(canvas, variant) {
    variant.bands.forEach(([patternKey, color, phrase], index) => {
      const y = 60 + index * 335;
      canvas.addPattern([patternKey, color], [51, y, 898, 146], variant.tileWidth);
      canvas.addText(phrase, [60, y + 185, 880, 100], variant.displayFont, color, {
        letterSpacing: 0.08,
      });
    });
  },
});
