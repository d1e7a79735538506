import type { SizePx } from '@surimono/document';
import type { ApplyColorMatrix, SkiaApi } from './drawContext';
import { FILTER_LINEAR, IMAGE_FORMATS, MIPMAP_NEAREST } from './skiaEnums';
import type { SkImage } from './skiaTypes';
import { rasterizeRegion } from './surfaces';

export type ImageFormat = keyof typeof IMAGE_FORMATS;

export interface ImageCodec {
  /** Decodes into CPU memory, reduced so that the longer side is at most `maxSidePx`. */
  decodeImage(bytes: Uint8Array, maxSidePx: number): Promise<SkImage>;
  /** `quality` runs from 0 to 100; PNG ignores it. */
  encodeImage(image: SkImage, format: ImageFormat, quality?: number): Promise<Uint8Array>;
  /** Provided where it is faster than Skia's color filter, which has no SIMD in WebAssembly. */
  applyColorMatrix?: ApplyColorMatrix;
}

/** Reduces `size` proportionally so that its longer side is at most `maxSidePx`. */
export function limitSize({ width, height }: SizePx, maxSidePx: number): SizePx {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function encodeSkiaImage(image: SkImage, format: ImageFormat, quality?: number): Uint8Array {
  'worklet';
  const bytes = image.encodeToBytes(IMAGE_FORMATS[format], quality);
  // Native Skia returns null on failure, which its types omit.
  if (!bytes) {
    throw new Error(`Cannot encode a ${image.width()}×${image.height()} image as ${format}`);
  }
  return bytes;
}

/** Creates a codec on Skia's own PNG, JPEG and WebP support. */
export function createSkiaImageCodec(skia: SkiaApi): ImageCodec {
  return {
    async decodeImage(bytes, maxSidePx) {
      const data = skia.Data.fromBytes(bytes);
      const lazyImage = skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      if (!lazyImage) {
        throw new Error(`Cannot decode an image of ${bytes.length} bytes`);
      }
      // Skia decodes lazily and may do so again on every draw; drawing once fixes the pixels.
      const sourceSize = { width: lazyImage.width(), height: lazyImage.height() };
      const { width, height } = limitSize(sourceSize, maxSidePx);
      try {
        return rasterizeRegion(skia, { x: 0, y: 0, w: width, h: height }, 1, ({ canvas }) => {
          canvas.scale(width / sourceSize.width, height / sourceSize.height);
          canvas.drawImageOptions(lazyImage, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST);
        });
      } finally {
        lazyImage.dispose();
      }
    },
    encodeImage: async (image, format, quality) => encodeSkiaImage(image, format, quality),
  };
}
