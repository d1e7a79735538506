import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { getImageRect, limitSize, type ImageCodec } from '@surimono/renderer';
import { premultiplyImageData, readImageData } from './imageData';

function createContext(width: number, height: number) {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

/** The browser's codecs, which are several times faster than CanvasKit's WebAssembly ones. */
export const imageCodec: ImageCodec = {
  async decodeImage(bytes, maxSidePx) {
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    const { width, height } = limitSize(bitmap, maxSidePx);
    const context = createContext(width, height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const pixels = premultiplyImageData(context.getImageData(0, 0, width, height));
    const alphaType = pixels.isOpaque ? AlphaType.Opaque : AlphaType.Premul;
    const image = Skia.Image.MakeImage(
      { width, height, colorType: ColorType.RGBA_8888, alphaType },
      Skia.Data.fromBytes(pixels.bytes),
      width * 4,
    );
    if (!image) {
      throw new Error(`Cannot allocate a ${width}×${height} image`);
    }
    return image;
  },

  async encodeImage(image, format, quality = 100) {
    const context = createContext(image.width(), image.height());
    context.putImageData(readImageData(image, getImageRect(image)), 0, 0);
    const blob = await context.canvas.convertToBlob({
      type: `image/${format}`,
      quality: quality / 100,
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
