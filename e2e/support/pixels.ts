import sharp from 'sharp';

/** Decodes an image or a screenshot for pixel assertions. */
export async function decodePixels(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data,
    width: info.width,
    height: info.height,
    /** Returns `[red, green, blue, alpha]`. */
    getPixel(x: number, y: number) {
      const offset = 4 * (Math.round(y) * info.width + Math.round(x));
      return [...data.subarray(offset, offset + 4)];
    },
  };
}
