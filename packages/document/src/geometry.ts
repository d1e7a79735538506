export interface Point {
  x: number;
  y: number;
}

export interface SizePx {
  width: number;
  height: number;
}

export interface Rect extends Point {
  w: number;
  h: number;
}

/** A rectangle rotated clockwise by `rotation` degrees about its center. */
export interface Frame extends Rect {
  rotation: number;
}

export function convertDegreesToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function getCenter({ x, y, w, h }: Rect): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

/** Rotates `point` clockwise about `origin`. */
export function rotatePoint(point: Point, origin: Point, degrees: number): Point {
  'worklet';
  const radians = convertDegreesToRadians(degrees);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const deltaX = point.x - origin.x;
  const deltaY = point.y - origin.y;
  return {
    x: origin.x + deltaX * cosine - deltaY * sine,
    y: origin.y + deltaX * sine + deltaY * cosine,
  };
}

/** Returns the rotated corners, clockwise from the top left. */
export function getFrameCorners(frame: Frame): Point[] {
  'worklet';
  const { x, y, w, h, rotation } = frame;
  const center = getCenter(frame);
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ].map(corner => rotatePoint(corner, center, rotation));
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getPointBounds(points: readonly Point[]): Rect {
  'worklet';
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/** Returns the axis-aligned bounds of a rotated frame. */
export function getFrameBounds(frame: Frame): Rect {
  'worklet';
  return getPointBounds(getFrameCorners(frame));
}

/** Returns the smallest rectangle that contains `rects`, which must not be empty. */
export function uniteRects(rects: readonly Rect[]): Rect {
  'worklet';
  return getPointBounds(
    rects.flatMap(({ x, y, w, h }) => [
      { x, y },
      { x: x + w, y: y + h },
    ]),
  );
}

/** Returns the overlap of two rectangles, or null when it has no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/** Grows `rect` by `margin` on every side; a negative margin shrinks it. */
export function inflateRect({ x, y, w, h }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the equivalent angle that is greater than -180 and at most 180. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return 180 - ((((180 - degrees) % 360) + 360) % 360);
}

/** Returns the rectangle of a document, extended by `bleedPx` on each side. */
export function getDocumentRect({ width, height }: SizePx, bleedPx = 0): Rect {
  return inflateRect({ x: 0, y: 0, w: width, h: height }, bleedPx);
}

/** Returns true if `point` lies within `margin` of the rotated `frame`. */
export function isPointInFrame(point: Point, frame: Frame, margin = 0): boolean {
  const { x, y, w, h } = inflateRect(frame, margin);
  const local = rotatePoint(point, getCenter(frame), -frame.rotation);
  return local.x >= x && local.x <= x + w && local.y >= y && local.y <= y + h;
}
