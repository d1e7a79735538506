import { z } from 'zod';

const FULL_WIDTH_ASCII = /[！-～]/g;
/** Hyphens, dashes, the minus sign and the prolonged sound marks that a Japanese IME emits for "-". */
const HYPHEN_VARIANTS = /[\u2010-\u2015\u2212\u30fc\uff70]/g;

/**
 * Converts full-width ASCII and hyphen variants to ASCII and trims the result.
 * NFKC is limited to that range because it would also turn "①" and "²" into digits.
 */
export function convertToHalfWidth(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, character => character.normalize('NFKC'))
    .replace(HYPHEN_VARIANTS, '-')
    .trim();
}

/** Returns the digits of a code typed with spaces or hyphens, or null for any other character. */
export function parseDigits(text: string): string | null {
  const digits = convertToHalfWidth(text).replace(/[\s-]/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** Parses a non-negative decimal integer, with optional thousands separators. "0.1" and "1e1" give null. */
export function parseInteger(text: string): number | null {
  const halfWidthText = convertToHalfWidth(text);
  if (!/^(\d{1,15}|\d{1,3}(,\d{3}){1,4})$/.test(halfWidthText)) {
    return null;
  }
  return Number(halfWidthText.replace(/,/g, ''));
}

/** Returns the 7 digits of a Japanese postal code, or null. */
export function parsePostalCode(text: string): string | null {
  const digits = parseDigits(text.replace(/^\s*〒/, ''));
  return digits?.length === 7 ? digits : null;
}

/** Returns a Japanese phone number as 10 or 11 digits with the trunk prefix 0, or null. */
export function parsePhoneNumber(text: string): string | null {
  const nationalText = convertToHalfWidth(text)
    .replace(/[\s()-]/g, '')
    .replace(/^\+810?/, '0');
  return /^0[1-9]\d{8,9}$/.test(nationalText) ? nationalText : null;
}

/** Creates a schema that converts typed text with `parse` and fails with `message` on null. */
export function createTextInputSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

/** Creates a form-field schema that converts typed text to an integer in `[minimum, maximum]`. */
export function createIntegerInputSchema(minimum: number, maximum: number) {
  return createTextInputSchema(parseInteger, 'Expected a decimal integer').pipe(
    z.int().min(minimum).max(maximum),
  );
}
