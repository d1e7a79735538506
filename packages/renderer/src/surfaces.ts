import type { Rect, SizePx } from '@surimono/document';
import { withDrawContext, type DrawContext, type SkiaApi } from './drawContext';
import type { SkImage, SkSurface } from './skiaTypes';

export const BYTES_PER_PIXEL = 4;

export class SurfaceAllocationError extends Error {
  constructor({ width, height }: SizePx) {
    super(`Cannot allocate a ${width}×${height} surface`);
    this.name = 'SurfaceAllocationError';
  }
}

/** Creates a transparent CPU surface. Its snapshots can be drawn on any thread. */
export function createSurface(skia: SkiaApi, size: SizePx): SkSurface {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new SurfaceAllocationError(size);
  }
  return surface;
}

/**
 * Returns what `draw` draws as an image, which the caller disposes.
 * `pixelRect` has integer edges, in the drawing's coordinates multiplied by `scale`.
 */
export function rasterizeRegion(
  skia: SkiaApi,
  pixelRect: Rect,
  scale: number,
  draw: (context: DrawContext) => void,
): SkImage {
  const surface = createSurface(skia, { width: pixelRect.w, height: pixelRect.h });
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-pixelRect.x, -pixelRect.y);
    canvas.scale(scale, scale);
    withDrawContext({ skia, canvas, scale }, draw);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function getImageByteCount(image: SkImage): number {
  return image.width() * image.height() * BYTES_PER_PIXEL;
}
