import svgpath from 'svgpath';
import { createInvalidSvgError, createUnsupportedFeatureError } from './svgConversionError';

export type Attributes = Readonly<Partial<Record<string, string>>>;
/** An affine transform in the order of SVG's `matrix(a b c d e f)`. */
export type Matrix = [number, number, number, number, number, number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const PIXELS_PER_UNIT = new Map([
  ['', 1],
  ['px', 1],
  ['pt', 96 / 72],
  ['pc', 16],
  ['mm', 96 / 25.4],
  ['cm', 96 / 2.54],
  ['in', 96],
]);

/** Converts a length to user units; a percentage is a fraction of `percentageBase`. */
export function parseLength(value: string, percentageBase: number): number {
  const text = value.trim();
  const unit = /(?:[a-z]{2,4}|%)$/.exec(text)?.[0] ?? '';
  const magnitude = Number(text.slice(0, text.length - unit.length));
  if (!Number.isFinite(magnitude)) {
    throw createInvalidSvgError(`"${value}" is not a number`);
  }
  const scale = unit === '%' ? percentageBase / 100 : PIXELS_PER_UNIT.get(unit);
  if (scale === undefined) {
    throw createUnsupportedFeatureError(`the length "${value}"`);
  }
  return magnitude * scale;
}

/** Reads `viewBox`, or `width` and `height` when it is absent. */
export function parseViewBox({ viewBox, width = '0', height = '0' }: Attributes): Box {
  const values = viewBox?.trim().split(/[\s,]+/) ?? ['0', '0', width, height];
  const [x = 0, y = 0, boxWidth = 0, boxHeight = 0] = values.map(value => parseLength(value, 0));
  if (boxWidth <= 0 || boxHeight <= 0) {
    throw createInvalidSvgError('viewBox, or width and height, must give a positive size');
  }
  return { x, y, width: boxWidth, height: boxHeight };
}

/** Returns `matrix × transform`, by mapping the origin and the two unit vectors. */
export function appendTransform(matrix: Matrix, transform: string | undefined): Matrix {
  if (transform === undefined || transform === 'none') {
    return matrix;
  }
  if (/\d(?:px|deg|rad|turn|em|%)/.test(transform)) {
    throw createUnsupportedFeatureError('CSS transforms');
  }
  const coordinates: number[] = [];
  svgpath('M0 0L1 0L0 1')
    .transform(transform)
    .matrix(matrix)
    .iterate(([, ...point]) => void coordinates.push(...point));
  const [originX = 0, originY = 0, x1 = 0, y1 = 0, x2 = 0, y2 = 0] = coordinates;
  return [x1 - originX, y1 - originY, x2 - originX, y2 - originY, originX, originY];
}

/** Returns the scale of a similarity transform, or null when `matrix` stretches or skews by over 2%. */
export function getUniformScale([scaleX, skewY, skewX, scaleY]: Matrix): number | null {
  const scale = Math.sqrt(Math.abs(scaleX * scaleY - skewY * skewX));
  const distortion = Math.min(
    Math.hypot(scaleX - scaleY, skewY + skewX),
    Math.hypot(scaleX + scaleY, skewY - skewX),
  );
  return distortion <= scale * 0.02 ? scale : null;
}

/** Lists the end points and control points of a path. Their convex hull contains the path. */
export function getControlPoints(pathData: string): [number, number][] {
  const points: [number, number][] = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'H') {
        points.push([segment[1], y]);
      } else if (segment[0] === 'V') {
        points.push([x, segment[1]]);
      } else {
        for (let index = 1; index < segment.length; index += 2) {
          points.push([Number(segment[index]), Number(segment[index + 1])]);
        }
      }
    });
  return points;
}

/** Returns the bounding box of a path's control points, grown by `padding` on each side. */
export function getPathBounds(pathData: string, padding = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of getControlPoints(pathData)) {
    left = Math.min(left, x - padding);
    top = Math.min(top, y - padding);
    right = Math.max(right, x + padding);
    bottom = Math.max(bottom, y + padding);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
