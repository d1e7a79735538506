import type { Rect, SizePx } from '@surimono/document';
import { ALPHA_PREMULTIPLIED, ALPHA_UNPREMULTIPLIED, COLOR_RGBA_8888 } from './skiaEnums';
import type { SkCanvas, SkImage } from './skiaTypes';

/** Rows of 8-bit RGBA, top first. */
export interface RgbaPixels extends SizePx {
  data: Uint8Array;
}

/** Copies `rect`, which must have integer edges and lie within `source`. */
export function readPixels(
  source: SkImage | SkCanvas,
  { x, y, w: width, h: height }: Rect,
  { premultiplied = false } = {},
): RgbaPixels {
  const data = source.readPixels(x, y, {
    width,
    height,
    colorType: COLOR_RGBA_8888,
    alphaType: premultiplied ? ALPHA_PREMULTIPLIED : ALPHA_UNPREMULTIPLIED,
  });
  if (!data) {
    throw new Error(`Cannot read ${width}×${height} pixels at (${x}, ${y})`);
  }
  return { data: data as Uint8Array, width, height };
}

export function getImageRect(image: SkImage): Rect {
  return { x: 0, y: 0, w: image.width(), h: image.height() };
}
