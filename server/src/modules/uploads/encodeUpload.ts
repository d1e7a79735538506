import sharp, { type Sharp } from 'sharp';
import { encodeRenditions, type Renditions } from '../media/renditions';
import type { DecodedImage } from './decodeImage';

export interface ProcessedUpload {
  bytes: Uint8Array;
  extension: string;
  widthPx: number;
  heightPx: number;
  isBlank: boolean;
  renditions: Renditions;
}

const ENCODERS = {
  jpg: (image: Sharp) => image.jpeg({ quality: 92, chromaSubsampling: '4:4:4' }),
  png: (image: Sharp) => image.png({ compressionLevel: 3, adaptiveFiltering: true }),
  webp: (image: Sharp) => image.webp({ quality: 95, effort: 0 }),
};

export type StoredExtension = keyof typeof ENCODERS;

export function isFullyTransparent({ pixels, channels }: DecodedImage): boolean {
  if (channels !== 4) {
    return false;
  }
  for (let offset = 3; offset < pixels.length; offset += 4) {
    if (pixels[offset] !== 0) {
      return false;
    }
  }
  return true;
}

/** Returns what is stored beside an image's own file. */
export async function createDerivedData(image: DecodedImage) {
  const { pixels, ...raw } = image;
  return {
    isBlank: isFullyTransparent(image),
    renditions: await encodeRenditions(sharp(pixels, { raw })),
  };
}

/** Encodes an image with its renditions. Raw pixels carry no metadata, so none is stored. */
export async function encodeUpload(
  image: DecodedImage,
  extension: StoredExtension,
): Promise<ProcessedUpload> {
  const { pixels, ...raw } = image;
  const [bytes, derivedData] = await Promise.all([
    ENCODERS[extension](sharp(pixels, { raw })).toBuffer(),
    createDerivedData(image),
  ]);
  return { ...derivedData, bytes, extension, widthPx: raw.width, heightPx: raw.height };
}
