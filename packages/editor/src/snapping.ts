import {
  getDocumentRect,
  getFrameBounds,
  getMaskSourceId,
  type DesignDocument,
  type Rect,
} from '@surimono/document';

export const SNAP_DISTANCE_DP = 6;
const ANGLE_STEP_DEGREES = 45;
const ANGLE_TOLERANCE_DEGREES = 4;
/** With more layers than this as targets, every position would snap to something. */
const MAX_TARGET_LAYER_COUNT = 30;

/** Document coordinates of vertical (`x`) and horizontal (`y`) lines. */
export interface SnapLines {
  x: number[];
  y: number[];
}

interface Snap {
  line: number;
  /** Added to a value, puts it on `line`. */
  offset: number;
}

/** Returns the edges and center lines of `rect`. */
export function getRectLines({ x, y, w, h }: Rect): SnapLines {
  'worklet';
  return { x: [x + w / 2, x, x + w], y: [y + h / 2, y, y + h] };
}

/** Returns the lines of the canvas, its bleed and the topmost layers other than `movingIds`. */
export function collectSnapLines(
  document: DesignDocument,
  movingIds: readonly string[],
  bleedPx: number,
): SnapLines {
  const excludedIds = new Set(movingIds);
  const layerRects = document.layers
    .filter(layer => !layer.hidden && !excludedIds.has(layer.id) && !getMaskSourceId(layer))
    .slice(-MAX_TARGET_LAYER_COUNT)
    .map(getFrameBounds);
  const lines = [getDocumentRect(document), getDocumentRect(document, bleedPx), ...layerRects].map(
    getRectLines,
  );
  return { x: lines.flatMap(({ x }) => x), y: lines.flatMap(({ y }) => y) };
}

/** Returns the smallest move within `tolerance` that puts one of `values` on one of `lines`. */
export function findSnap(
  values: readonly number[],
  lines: readonly number[],
  tolerance: number,
): Snap | null {
  'worklet';
  let nearest: Snap | null = null;
  let nearestDistance = tolerance;
  for (const line of lines) {
    for (const value of values) {
      const distance = Math.abs(line - value);
      if (distance < nearestDistance) {
        nearest = { line, offset: line - value };
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}

/** Returns the multiple of 45 that `degrees` is close to, or null. */
export function findSnapAngle(degrees: number): number | null {
  'worklet';
  const nearest = Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES;
  return Math.abs(nearest - degrees) <= ANGLE_TOLERANCE_DEGREES ? nearest : null;
}
