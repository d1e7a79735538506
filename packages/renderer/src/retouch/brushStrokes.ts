import type { Point, SizePx } from '@surimono/document';
import type { DrawContext, SkiaApi } from '../drawContext';
import { createStrokePaint } from '../paints';
import {
  BLEND_DESTINATION_OUT,
  BLEND_SOURCE,
  FILTER_LINEAR,
  MIPMAP_NONE,
  TILE_CLAMP,
} from '../skiaEnums';
import type { SkImage } from '../skiaTypes';
import { rasterizeRegion } from '../surfaces';

/** Positions and widths are in pixels of the full-resolution image. */
export interface BrushStroke {
  mode: 'erase' | 'restore';
  widthPx: number;
  points: [Point, ...Point[]];
}

/** Both images are stretched to `size`, so either may have a lower resolution. */
export interface RetouchSources {
  size: SizePx;
  image: SkImage;
  /** What a `restore` stroke paints. */
  originalImage: SkImage;
}

export function drawBrushStroke(
  context: DrawContext,
  { size, originalImage }: RetouchSources,
  { mode, widthPx, points }: BrushStroke,
): void {
  const { skia, canvas, trackResource } = context;
  const paint = createStrokePaint(context, '#000000', { width: widthPx });
  paint.setBlendMode(mode === 'erase' ? BLEND_DESTINATION_OUT : BLEND_SOURCE);
  if (mode === 'restore') {
    const matrix = trackResource(skia.Matrix());
    matrix.scale(size.width / originalImage.width(), size.height / originalImage.height());
    paint.setShader(
      trackResource(
        originalImage.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE, matrix),
      ),
    );
  }
  // The first line has no length, which makes a tap draw a dot.
  const builder = trackResource(skia.PathBuilder.Make());
  builder.moveTo(points[0].x, points[0].y);
  points.forEach(({ x, y }) => builder.lineTo(x, y));
  canvas.drawPath(trackResource(builder.build()), paint);
}

export function drawRetouchedImage(
  context: DrawContext,
  sources: RetouchSources,
  strokes: readonly BrushStroke[],
): void {
  const { canvas } = context;
  const { size, image } = sources;
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
  canvas.restore();
  strokes.forEach(stroke => drawBrushStroke(context, sources, stroke));
}

/** Applies `strokes` at full resolution. The caller disposes the result. */
export function renderRetouchedImage(
  skia: SkiaApi,
  sources: RetouchSources,
  strokes: readonly BrushStroke[],
): SkImage {
  const rect = { x: 0, y: 0, w: sources.size.width, h: sources.size.height };
  return rasterizeRegion(skia, rect, 1, context => drawRetouchedImage(context, sources, strokes));
}
