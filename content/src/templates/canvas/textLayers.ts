import type { TextLayer } from '@surimono/document';
import { type FontRegistry, layoutText } from '@surimono/typography';
import type { Circle, RingTextOptions } from './canvasTypes';

/** Keeps rounding errors from wrapping a line that exactly fills its frame. */
const FIT_RATIO = 0.995;
const DEFAULT_MAX_ARC_DEGREES = 160;

function measureText(layer: TextLayer, fonts: FontRegistry) {
  return layoutText({ ...layer, sizing: 'auto' }, fonts).naturalSize;
}

/** Reduces `layer.fontSize` until the text fits the frame with only its own line breaks. */
export async function fitFontSize(layer: TextLayer, fonts: FontRegistry): Promise<TextLayer> {
  await fonts.prepare([layer]);
  const { w, h } = measureText(layer, fonts);
  const factor = Math.min(1, FIT_RATIO * Math.min(layer.w / w, layer.h / h));
  return { ...layer, fontSize: layer.fontSize * factor };
}

/** Sets the arc and frame of `layer`, whose `lineHeight` is 1, so that it follows a circle. */
export async function fitTextToCircle(
  layer: TextLayer,
  [centerX, centerY, radius]: Circle,
  { side = 'top', maxArc = DEFAULT_MAX_ARC_DEGREES }: RingTextOptions,
  fonts: FontRegistry,
): Promise<TextLayer> {
  await fonts.prepare([layer]);
  const naturalArc = (measureText(layer, fonts).w / radius) * (180 / Math.PI);
  const arc = Math.min(naturalArc, maxArc);
  const fontSize = (layer.fontSize * arc) / naturalArc;
  const curvedLayer = { ...layer, fontSize, arc: side === 'top' ? arc : -arc };
  const { w, h } = measureText(curvedLayer, fonts);
  const outerRadius = radius + fontSize / 2;
  const y = side === 'top' ? centerY - outerRadius : centerY + outerRadius - h;
  return { ...curvedLayer, fontSize: fontSize * FIT_RATIO, x: centerX - w / 2, y, w, h };
}
