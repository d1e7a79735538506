import { getShapePathData, type ShapeLayer } from '@surimono/document';
import type { DrawContext } from '../drawContext';
import { createColorPaint, createFillPaint, createStrokePaint } from '../paints';
import { getPath } from '../pathCache';
import { convertToSkRect, getLocalRect } from '../rects';

/** Keeps the points of a star sharp. */
export const SHAPE_MITER_LIMIT = 4;

export function drawShape(context: DrawContext, layer: ShapeLayer): void {
  const { canvas } = context;
  const frame = getLocalRect(layer);
  if (layer.shape === 'qrCode' && layer.qrBackgroundColor) {
    canvas.drawRect(convertToSkRect(frame), createColorPaint(context, layer.qrBackgroundColor));
  }
  const path = getPath(context, getShapePathData(layer));
  if (layer.fill) {
    canvas.drawPath(path, createFillPaint(context, layer.fill, frame));
  }
  if (layer.stroke) {
    const { color, width } = layer.stroke;
    const paint = createStrokePaint(context, color, { width, join: 'miter' });
    paint.setStrokeMiter(SHAPE_MITER_LIMIT);
    canvas.drawPath(path, paint);
  }
}
