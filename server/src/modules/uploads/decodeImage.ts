import { MAX_UPLOAD_PIXELS } from '@surimono/contracts/uploads';
import sharp, { type OutputInfo } from 'sharp';
import { createThreadError } from '../../http/apiError';
import { limitLongEdge } from '../media/renditions';
import type { FileType } from './fileTypes';

/** Upright 8-bit sRGB pixels; with four channels, the last is straight alpha. */
export interface DecodedImage extends Pick<OutputInfo, 'width' | 'height' | 'channels'> {
  pixels: Buffer;
}

/** Decodes a file to at most `maxEdgePx` per side, checking its pixel count from the header first. */
export async function decodeImage(
  bytes: Uint8Array,
  fileType: FileType,
  maxEdgePx: number,
): Promise<DecodedImage> {
  function rejectCorruptFile(): never {
    throw createThreadError('file_corrupt', `The ${fileType} file is truncated or corrupt`);
  }

  // Some phone cameras write JPEG files that decode correctly with a warning.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height, hasProfile } = await image.metadata().catch(rejectCorruptFile);
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw createThreadError(
      'too_many_pixels',
      `${width}x${height} pixels exceeds the limit of ${MAX_UPLOAD_PIXELS / 1e6} megapixels`,
    );
  }
  if (hasProfile) {
    // Without an output profile, sharp leaves a profiled 16-bit image in its P3 working space.
    image.withIccProfile('srgb', { attach: false });
  }
  const { data, info } = await limitLongEdge(image, maxEdgePx)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptFile);
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}
