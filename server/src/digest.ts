import { hash } from 'node:crypto';

/** Returns the SHA-256 of `data` in hexadecimal. */
export function computeDigest(data: string | Buffer): string {
  return hash('sha256', data);
}
