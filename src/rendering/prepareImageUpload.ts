import { isFileTruncated } from '@surimono/contracts/fileTruncation';
import { detectFileType, FILE_TYPES } from '@surimono/contracts/fileTypes';
import {
  MAX_IMAGE_EDGE_PX,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_PIXELS,
} from '@surimono/contracts/uploads';
import type { SizePx } from '@surimono/document';
import type { ImageCodec, ImageLease } from '@surimono/renderer';
import { imageSize } from 'image-size';
import { RequestError } from '@/api/RequestError';
import type { PickedFile } from '@/platform/PlatformServices';

const JPEG_QUALITY = 92;
const WEBP_QUALITY = 95;
/** EXIF orientations from this one to 8 exchange width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

export interface PreparedUpload {
  bytes: Uint8Array;
  /** Upright. Null for a file that only the server can decode. */
  size: SizePx | null;
}

function rejectCorruptFile(cause: unknown): never {
  throw new RequestError('file_corrupt', `Cannot read the file: ${String(cause)}`);
}

function readUprightSize(bytes: Uint8Array): SizePx {
  try {
    const { width, height, orientation = 1 } = imageSize(bytes);
    return orientation < FIRST_TRANSPOSED_ORIENTATION
      ? { width, height }
      : { width: height, height: width };
  } catch (error) {
    rejectCorruptFile(error);
  }
}

/** Encodes with alpha: as PNG, or as WebP where that would exceed the upload limit. */
export async function encodeWithAlpha(codec: ImageCodec, image: ImageLease['image']) {
  const bytes = await codec.encodeImage(image, 'png');
  return bytes.length > MAX_UPLOAD_BYTES ? codec.encodeImage(image, 'webp', WEBP_QUALITY) : bytes;
}

/**
 * Checks a file as the server would, without decoding it, and reduces an image that exceeds
 * `MAX_IMAGE_EDGE_PX`. A smaller image keeps its bytes, and with them its color profile.
 */
export async function prepareImageUpload(
  codec: ImageCodec,
  file: Pick<PickedFile, 'sizeBytes' | 'readBytes'>,
): Promise<PreparedUpload> {
  if (file.sizeBytes > MAX_UPLOAD_BYTES) {
    throw new RequestError(
      'file_too_large',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_UPLOAD_BYTES}`,
    );
  }
  const bytes = await file.readBytes();
  if (bytes.length === 0) {
    throw new RequestError('file_empty', 'The file is empty');
  }
  const fileType = detectFileType(bytes);
  if (!fileType) {
    throw new RequestError(
      'unsupported_file_type',
      `The file is not one of: ${FILE_TYPES.join(', ')}`,
    );
  }
  if (isFileTruncated(bytes, fileType)) {
    rejectCorruptFile(`${fileType} data ends early`);
  }
  if (fileType === 'pdf') {
    return { bytes, size: null };
  }

  const { width, height } = readUprightSize(bytes);
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new RequestError(
      'too_many_pixels',
      `${width}×${height} pixels exceeds ${MAX_UPLOAD_PIXELS}`,
    );
  }
  if (fileType === 'heic') {
    return { bytes, size: null };
  }
  if (Math.max(width, height) <= MAX_IMAGE_EDGE_PX) {
    return { bytes, size: { width, height } };
  }

  // Decoding applies the orientation and converts to sRGB, so the result needs no metadata.
  const image = await codec.decodeImage(bytes, MAX_IMAGE_EDGE_PX).catch(rejectCorruptFile);
  try {
    return {
      bytes: await (fileType === 'jpeg'
        ? codec.encodeImage(image, 'jpeg', JPEG_QUALITY)
        : encodeWithAlpha(codec, image)),
      size: { width: image.width(), height: image.height() },
    };
  } finally {
    image.dispose();
  }
}
