import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp, { type Color } from 'sharp';

export function createSolidImage(width: number, height: number, background: Color = '#D41F6B') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createPng(width = 16, height = 12, background?: Color) {
  return createSolidImage(width, height, background).png().toBuffer();
}

/** Returns the stored `[red, green, blue, alpha]` values, ignoring any color profile. */
export async function readPixel(bytes: Uint8Array, left: number, top: number) {
  const pixel = await sharp(bytes, { ignoreIcc: true })
    .extract({ left, top, width: 1, height: 1 })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return [...pixel];
}

export function createNoise(side: number) {
  return sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
}

export async function createPngWithDeclaredSize(side: number) {
  const bytes = await createPng();
  bytes.writeUInt32BE(side, 16);
  bytes.writeUInt32BE(side, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

/** An 800×600 photo of a disc, 200 px in radius, at the center of a plain backdrop. */
export function createSubjectPhoto(subjectColor: string, backdropColor: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${backdropColor}"/>
    <circle cx="400" cy="300" r="200" fill="${subjectColor}"/></svg>`;
  return sharp(Buffer.from(svg)).blur(1).jpeg({ quality: 95 }).toBuffer();
}
