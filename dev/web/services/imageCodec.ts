import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { getImageRect, limitSize, type ImageCodec } from '@surimono/renderer';
import { premultiplyImageData, readImageData, transformColors } from './imageData';

/** Copying in bands stays within the CPU cache and avoids two more full-size buffers. */
const BAND_ROW_COUNT = 64;

function createContext(width: number, height: number) {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

function createImage(imageData: ImageData) {
  const { width, height } = imageData;
  const pixels = premultiplyImageData(imageData);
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
    return createImage(context.getImageData(0, 0, width, height));
  },

  applyColorMatrix(image, matrix) {
    const imageData = readImageData(image, getImageRect(image));
    transformColors(imageData, matrix);
    return createImage(imageData);
  },

  async encodeImage(image, format, quality = 100) {
    const { w, h } = getImageRect(image);
    const context = createContext(w, h);
    for (let y = 0; y < h; y += BAND_ROW_COUNT) {
      const band = { x: 0, y, w, h: Math.min(BAND_ROW_COUNT, h - y) };
      context.putImageData(readImageData(image, band), 0, y);
    }
    const blob = await context.canvas.convertToBlob({
      type: `image/${format}`,
      quality: quality / 100,
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
