import { collectGraphemes } from 'unicode-segmenter/grapheme';

const LINE_SEPARATOR_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|\u3099|\u309a/;
const WHITESPACE_PATTERN = /^\s+$/;
/** Control and format characters, and variation selectors. */
const INVISIBLE_PATTERN = /^[\p{Cc}\p{Cf}\p{Variation_Selector}]+$/u;
/** Hebrew, Arabic and the other blocks that need bidirectional layout. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Splits `text` into graphemes, with every line separator as `\n`. Only
 * graphemes with a combining mark are composed, because NFC would replace
 * compatibility ideographs, which names use, with their standard forms.
 */
export function splitIntoGraphemes(text: string): string[] {
  return collectGraphemes(text.replace(LINE_SEPARATOR_PATTERN, '\n').replace(/\t/g, ' ')).map(
    grapheme => (COMBINING_MARK_PATTERN.test(grapheme) ? grapheme.normalize('NFC') : grapheme),
  );
}

export function isWhitespace(text: string): boolean {
  return WHITESPACE_PATTERN.test(text);
}

export function isInvisibleCharacter(text: string): boolean {
  return INVISIBLE_PATTERN.test(text);
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

export function isVariationSelector(codePoint: number): boolean {
  return (
    (codePoint >= 0xfe00 && codePoint <= 0xfe0f) || (codePoint >= 0xe0100 && codePoint <= 0xe01ef)
  );
}
