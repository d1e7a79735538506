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
