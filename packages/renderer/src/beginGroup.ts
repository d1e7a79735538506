import type { Rect } from '@surimono/document';
import type { DrawContext } from './drawContext';
import type { SkPaint } from './skiaTypes';

/** Redirects drawing within `bounds` to an offscreen layer, which `restore` composites with `paint`. */
export function beginGroup(
  { skia, canvas, trackResource }: DrawContext,
  { x, y, w, h }: Rect,
  paint?: SkPaint,
): void {
  // The native binding frees its copy of a plain rectangle before Skia reads it.
  canvas.saveLayer(paint, trackResource(skia.XYWHRect(x, y, w, h)));
}
