import { clampNumber } from '@surimono/document';
import svgpath from 'svgpath';
import { getCyclicItem } from './random';
import { FLATNESS, type Point } from './shape';

export const TAU = Math.PI * 2;

function flattenCubic(start: Point, first: Point, second: Point, end: Point): Point[] {
  const getCurvature = (previous: Point, current: Point, next: Point) =>
    Math.hypot(previous[0] - 2 * current[0] + next[0], previous[1] - 2 * current[1] + next[1]);
  const curvature = Math.max(getCurvature(start, first, second), getCurvature(first, second, end));
  // Wang's formula for the number of segments that stay within FLATNESS.
  const length = Math.max(1, Math.ceil(Math.sqrt((0.75 * curvature) / FLATNESS)));
  return Array.from({ length }, (_, index) => {
    const t = (index + 1) / length;
    const complement = 1 - t;
    const getCoordinate = (axis: 0 | 1) =>
      complement ** 3 * start[axis] +
      3 * complement * t * (complement * first[axis] + t * second[axis]) +
      t ** 3 * end[axis];
    return [getCoordinate(0), getCoordinate(1)];
  });
}

/** Converts SVG path data to one polyline per subpath. */
export function flattenPath(pathData: string): Point[][] {
  const polylines: Point[][] = [];
  let points: Point[] = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'M') {
        points = [[segment[1], segment[2]]];
        polylines.push(points);
      } else if (segment[0] === 'L') {
        points.push([segment[1], segment[2]]);
      } else if (segment[0] === 'H') {
        points.push([segment[1], y]);
      } else if (segment[0] === 'V') {
        points.push([x, segment[1]]);
      } else if (segment[0] === 'C') {
        const [, x1, y1, x2, y2, endX, endY] = segment;
        points.push(...flattenCubic([x, y], [x1, y1], [x2, y2], [endX, endY]));
      } else if (segment[0] === 'Q') {
        const [, x1, y1, endX, endY] = segment;
        const first: Point = [(x + 2 * x1) / 3, (y + 2 * y1) / 3];
        const second: Point = [(endX + 2 * x1) / 3, (endY + 2 * y1) / 3];
        points.push(...flattenCubic([x, y], first, second, [endX, endY]));
      } else {
        points.push(getCyclicItem(points, 0));
      }
    });
  return polylines;
}

/** Samples a parametric curve over t in [0, 1] as SVG path data. */
export function traceCurve(getPoint: (t: number) => Point, segmentCount = 240): string {
  const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPoint(index / segmentCount),
  );
  return `M${points.map(([x, y]) => `${x.toFixed(5)} ${y.toFixed(5)}`).join('L')}`;
}

/** `radians` runs clockwise from the top. */
export function getPolarPoint(radius: number, radians: number): Point {
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

interface PathSample {
  /** Returns the point `distance` away from the path along its normal. */
  getPoint(distance?: number): Point;
  /** The rotation that turns an upright shape to face along the path. */
  degrees: number;
}

/** Returns a function that samples a path at a fraction of its length. */
export function createPathSampler(pathData: string): (fraction: number) => PathSample {
  const points = flattenPath(pathData).flat();
  let totalLength = 0;
  const distances = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [x, y];
    return (totalLength += Math.hypot(x - previousX, y - previousY));
  });
  const getPosition = (fraction: number): Point => {
    const distance = clampNumber(fraction, 0, 1) * totalLength;
    const index = Math.max(
      1,
      distances.findIndex(value => value >= distance),
    );
    const [start, end] = [getCyclicItem(points, index - 1), getCyclicItem(points, index)];
    const startDistance = getCyclicItem(distances, index - 1);
    const t = (distance - startDistance) / (getCyclicItem(distances, index) - startDistance || 1);
    return [start[0] + (end[0] - start[0]) * t, start[1] + (end[1] - start[1]) * t];
  };
  return fraction => {
    const [x, y] = getPosition(fraction);
    const [before, after] = [getPosition(fraction - 0.01), getPosition(fraction + 0.01)];
    const radians = Math.atan2(after[1] - before[1], after[0] - before[0]);
    return {
      degrees: (radians * 360) / TAU + 90,
      getPoint: (distance = 0) => [
        x - Math.sin(radians) * distance,
        y + Math.cos(radians) * distance,
      ],
    };
  };
}
