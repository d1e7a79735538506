import type { FileType } from '@surimono/contracts/fileTypes';
import { MAX_UPLOAD_PIXELS } from '@surimono/contracts/uploads';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError';
import { limitLongEdge } from '../media/renditions';
import { type DecodedImage, readPixels } from './decodedImage';
import { decodeHeic } from './decodeHeic';
import { renderFirstPdfPage } from './renderPdf';

/** Decodes a file to at most `maxEdgePx` per side, checking its pixel count from the header first. */
export async function decodeImage(
  bytes: Uint8Array,
  fileType: FileType,
  maxEdgePx: number,
): Promise<DecodedImage> {
  function rejectCorruptFile(): never {
    throw new ApiError('file_corrupt', `The ${fileType} file is corrupt`);
  }

  if (fileType === 'pdf') {
    return { ...(await renderFirstPdfPage(bytes, maxEdgePx)), channels: 4 };
  }

  // Some phone cameras write JPEG files that decode correctly with a warning.
  const file = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const metadata = await file.metadata().catch(rejectCorruptFile);
  const { width, height } = metadata;
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'too_many_pixels',
      `${width}x${height} pixels exceeds the limit of ${MAX_UPLOAD_PIXELS / 1e6} megapixels`,
    );
  }
  const image =
    fileType === 'heic'
      ? await decodeHeic(bytes, metadata, maxEdgePx).catch(rejectCorruptFile)
      : file;
  if (metadata.hasProfile) {
    // Without an output profile, sharp leaves a profiled 16-bit image in its P3 working space.
    image.withIccProfile('srgb', { attach: false });
  }
  return readPixels(limitLongEdge(image, maxEdgePx)).catch(rejectCorruptFile);
}
