import { MAX_QR_URL_LENGTH } from '@surimono/document';

/** Returns `#RRGGBB` or `#RRGGBBAA` for 3, 6 or 8 hexadecimal digits, half or full width; else null. */
export function parseHexColor(text: string): string | null {
  const match = /^#?([0-9A-F]{3}|[0-9A-F]{6}|[0-9A-F]{8})$/.exec(
    text.normalize('NFKC').trim().toUpperCase(),
  );
  const digits = match?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns the value of a plain decimal, also as a Japanese keyboard types it (`ー１。５`); else null. */
export function parseDecimal(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/^[ー−]/, '-')
    .replace('。', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

/** Returns an http(s) URL that fits a QR code, adding `https://` when the scheme is missing; else null. */
export function parseWebUrl(text: string): string | null {
  const trimmed = text.trim();
  // Full-width characters are significant in a path, so only a full-width host is normalized.
  const hasAsciiHost = /^(https?:\/\/)?[\w.-]+\.[\w:-]+([/?#]|$)/i.test(trimmed);
  const address = hasAsciiHost ? trimmed : trimmed.normalize('NFKC');
  const url = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  const isValid = /^https?:\/\/[^\s/?#:@.]+(\.[^\s/?#:@.]+)+(:\d+)?([/?#]\S*)?$/i.test(url);
  return isValid && url.length <= MAX_QR_URL_LENGTH ? url : null;
}
