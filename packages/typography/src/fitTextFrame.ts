import {
  clampNumber,
  getCenter,
  MAX_COORDINATE_PX,
  rotatePoint,
  type Point,
  type TextLayer,
} from '@surimono/document';
import type { FontRegistry } from './fonts/fontRegistry';
import { composeText } from './layout/composeText';
import { ALIGNMENT_FACTORS, isArcText } from './layout/textBlock';
import { shapeText } from './shaping/shapeText';

const SIZE_TOLERANCE_PX = 1e-6;

/** Returns the point of the frame that stays fixed, in fractions of its size. */
function getAnchor(layer: TextLayer): Point {
  if (layer.writingMode === 'vertical') {
    return { x: 1, y: ALIGNMENT_FACTORS[layer.align] };
  }
  return { x: isArcText(layer) ? 0.5 : ALIGNMENT_FACTORS[layer.align], y: 0 };
}

/**
 * Resizes the frame of `layer` to its text, as its `sizing` prescribes. The
 * first line's edge and the alignment point keep their document position.
 * Returns `layer` itself when nothing changes. Throws `FontNotPreparedError`.
 */
export function fitTextFrame(layer: TextLayer, fonts: FontRegistry): TextLayer {
  if (layer.sizing === 'shrink') {
    return layer;
  }
  const { naturalSize } = composeText(layer, shapeText(layer, fonts));
  const isWrapped = layer.sizing === 'wrap';
  const isVertical = layer.writingMode === 'vertical';
  const w = isWrapped && !isVertical ? layer.w : Math.min(naturalSize.w, MAX_COORDINATE_PX);
  const h = isWrapped && isVertical ? layer.h : Math.min(naturalSize.h, MAX_COORDINATE_PX);
  if (Math.abs(w - layer.w) + Math.abs(h - layer.h) < SIZE_TOLERANCE_PX) {
    return layer;
  }
  const anchor = getAnchor(layer);
  const previousCenter = getCenter(layer);
  const unrotatedCenter = {
    x: previousCenter.x + (w - layer.w) * (0.5 - anchor.x) * (layer.flipX ? -1 : 1),
    y: previousCenter.y + (h - layer.h) * (0.5 - anchor.y) * (layer.flipY ? -1 : 1),
  };
  const center = rotatePoint(unrotatedCenter, previousCenter, layer.rotation);
  return {
    ...layer,
    x: clampNumber(center.x - w / 2, -MAX_COORDINATE_PX, MAX_COORDINATE_PX),
    y: clampNumber(center.y - h / 2, -MAX_COORDINATE_PX, MAX_COORDINATE_PX),
    w,
    h,
  };
}
