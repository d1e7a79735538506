import { FilterType, Transformer } from '@napi-rs/image';
import { RENDITION_EDGE_PX } from '@surimono/contracts/uploads';
import { encodeRenditions, limitLongEdge, type Renditions } from '../media/renditions';
import { type DecodedImage, openPixels, readPixels } from './decodedImage';

export interface ProcessedUpload {
  bytes: Uint8Array;
  extension: string;
  widthPx: number;
  heightPx: number;
  isBlank: boolean;
  renditions: Renditions;
}

/**
 * sharp offers only no row filter, which makes photos large, or a trial of all five on every row.
 * One fixed filter gives the same size in 40% of the time, but its encoder takes only RGBA.
 */
function encodePng(image: DecodedImage): Promise<Buffer> {
  const { pixels, width, height, channels } = image;
  return channels === 4
    ? Transformer.fromRgbaPixels(pixels, width, height).png({ filterType: FilterType.Up })
    : openPixels(image).png({ compressionLevel: 3, adaptiveFiltering: true }).toBuffer();
}

const ENCODERS = {
  jpg: (image: DecodedImage) =>
    openPixels(image).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer(),
  png: encodePng,
  webp: (image: DecodedImage) => openPixels(image).webp({ quality: 95, effort: 2 }).toBuffer(),
};

export type StoredExtension = keyof typeof ENCODERS;
export const STORED_EXTENSIONS = Object.keys(ENCODERS);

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
  // Every rendition starts from the largest one, so the full image is resampled only once.
  const proxy = await readPixels(limitLongEdge(openPixels(image), RENDITION_EDGE_PX.proxy));
  return {
    isBlank: isFullyTransparent(image),
    renditions: await encodeRenditions(openPixels(proxy)),
  };
}

/** Encodes an image with its renditions. Raw pixels carry no metadata, so none is stored. */
export async function encodeUpload(
  image: DecodedImage,
  extension: StoredExtension,
): Promise<ProcessedUpload> {
  const [bytes, derivedData] = await Promise.all([
    ENCODERS[extension](image),
    createDerivedData(image),
  ]);
  return { ...derivedData, bytes, extension, widthPx: image.width, heightPx: image.height };
}
