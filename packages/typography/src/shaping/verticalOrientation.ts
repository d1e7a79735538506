/** The blocks of Unicode Standard Annex 50 that are upright or have a vertical form. */
const UPRIGHT_RANGES: readonly (readonly [number, number])[] = [
  [0x1100, 0x11ff], // Hangul Jamo
  [0x2100, 0x218f], // Letterlike symbols and number forms
  [0x2300, 0x23ff], // Technical symbols
  [0x2460, 0x24ff], // Enclosed alphanumerics
  [0x25a0, 0x2767], // Shapes, symbols and dingbats
  [0x2776, 0x2793], // Circled digits
  [0x2795, 0x2797], // Heavy arithmetic signs
  [0x2b12, 0x2b59], // Shapes
  [0x2e80, 0xa4cf], // CJK punctuation, kana and ideographs
  [0xac00, 0xd7ff], // Hangul
  [0xe000, 0xfaff], // Private use and compatibility ideographs
  [0xfe10, 0xfe6f], // Vertical and small forms
  [0xff01, 0xff60], // Full-width forms
  [0xffe0, 0xffe7], // Full-width signs
  [0x1f000, 0x3ffff], // Emoji and supplementary ideographs
];

/** Upright symbols outside `UPRIGHT_RANGES`, dashes and leaders, and emoji sequences. */
const UPRIGHT_PATTERN = /[§©®±¼½¾×÷†‡‰※‼⁇⁈⁉∞∴∵➰➿―‥…]|\ufe0f|\u20e3/;
const ROTATED_FALLBACK_PATTERN = /^[〈-】〔-〟〰゠ー（）－：-＞［］＿｛-｠￣―‥…]/;
const COMMA_OR_PERIOD_PATTERN = /^[、。，．]/;
const SMALL_KANA_PATTERN = /^[ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ-ㇿ]/;

const PUNCTUATION_SHIFT_EM = 0.6;
const SMALL_KANA_SHIFT_EM = 0.1;

/** Whether `grapheme` takes a cell of its own in a vertical line, instead of joining a rotated run. */
export function isUpright(grapheme: string): boolean {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  return (
    UPRIGHT_RANGES.some(range => codePoint >= range[0] && codePoint <= range[1]) ||
    UPRIGHT_PATTERN.test(grapheme)
  );
}

/** Whether `grapheme` is rotated when its font has no vertical form of it. */
export function isRotatedWithoutVerticalForm(grapheme: string): boolean {
  return ROTATED_FALLBACK_PATTERN.test(grapheme);
}

/** Returns how far `grapheme` moves up and right, in em units, when its font has no vertical form. */
export function getShiftWithoutVerticalForm(grapheme: string): number {
  if (COMMA_OR_PERIOD_PATTERN.test(grapheme)) {
    return PUNCTUATION_SHIFT_EM;
  }
  return SMALL_KANA_PATTERN.test(grapheme) ? SMALL_KANA_SHIFT_EM : 0;
}
