import sharp, { type OutputInfo, type Sharp } from 'sharp';

/** Upright 8-bit sRGB pixels; with four channels, the last is straight alpha. */
export interface DecodedImage extends Pick<OutputInfo, 'width' | 'height' | 'channels'> {
  pixels: Uint8Array;
}

export async function readPixels(image: Sharp): Promise<DecodedImage> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}

export function openPixels({ pixels, ...raw }: DecodedImage): Sharp {
  return sharp(pixels, { raw });
}
