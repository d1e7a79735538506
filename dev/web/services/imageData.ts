import type { Rect } from '@surimono/document';
import { readPixels } from '@surimono/renderer';

/** Copies Skia pixels for a 2D canvas. CanvasKit's own unpremultiplying read is 15 times slower. */
export function readImageData(source: Parameters<typeof readPixels>[0], rect: Rect): ImageData {
  const { data, width, height } = readPixels(source, rect, { premultiplied: true });
  const channels = new Uint8ClampedArray(data.buffer as ArrayBuffer, data.byteOffset, data.length);
  for (let offset = 0; offset < channels.length; offset += 4) {
    const alpha = channels[offset + 3]!;
    if (alpha !== 255 && alpha !== 0) {
      const factor = 255 / alpha;
      channels[offset]! *= factor;
      channels[offset + 1]! *= factor;
      channels[offset + 2]! *= factor;
    }
  }
  return new ImageData(channels, width, height);
}

/** Premultiplies in place, and reports whether every pixel is opaque, which Skia draws faster. */
export function premultiplyImageData({ data: channels }: ImageData) {
  let isOpaque = true;
  for (let offset = 0; offset < channels.length; offset += 4) {
    const alpha = channels[offset + 3]!;
    if (alpha !== 255) {
      isOpaque = false;
      const factor = alpha / 255;
      channels[offset]! *= factor;
      channels[offset + 1]! *= factor;
      channels[offset + 2]! *= factor;
    }
  }
  return { bytes: new Uint8Array(channels.buffer), isOpaque };
}

/** Applies a row-major 4×5 color matrix in place, as Skia's matrix color filter does. */
export function transformColors({ data: channels }: ImageData, matrix: readonly number[]): void {
  const weights = Float64Array.from(matrix);
  for (let offset = 0; offset < channels.length; offset += 4) {
    const red = channels[offset]!;
    const green = channels[offset + 1]!;
    const blue = channels[offset + 2]!;
    const alpha = channels[offset + 3]!;
    for (let channel = 0; channel < 4; channel++) {
      const row = channel * 5;
      channels[offset + channel] =
        weights[row]! * red +
        weights[row + 1]! * green +
        weights[row + 2]! * blue +
        weights[row + 3]! * alpha +
        weights[row + 4]! * 255;
    }
  }
}
