import type { Point } from '@surimono/document';
import { VERB_MOVE } from '../skiaEnums';
import type { SkPath } from '../skiaTypes';

/** Evaluates a Bézier curve of any degree by De Casteljau's algorithm. */
function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) {
    return controlPoints[0]!;
  }
  const reducedPoints = controlPoints.slice(1).map((end, index) => {
    const { x, y } = controlPoints[index]!;
    return { x: x + (end.x - x) * fraction, y: y + (end.y - y) * fraction };
  });
  return evaluateBezier(reducedPoints, fraction);
}

/** Approximates each contour of `path` by a polygon. */
export function flattenContours(path: SkPath, segmentsPerCurve: number): Point[][] {
  const contours: Point[][] = [];
  let contour: Point[] = [];
  for (const [verb, ...coordinates] of path.toCmds()) {
    const points = Array.from({ length: Math.floor(coordinates.length / 2) }, (_, index) => ({
      x: coordinates[2 * index]!,
      y: coordinates[2 * index + 1]!,
    }));
    if (verb === VERB_MOVE) {
      contour = points;
      contours.push(contour);
    } else if (points.length < 2) {
      contour.push(...points);
    } else {
      const controlPoints = [contour[contour.length - 1]!, ...points];
      for (let step = 1; step <= segmentsPerCurve; step++) {
        contour.push(evaluateBezier(controlPoints, step / segmentsPerCurve));
      }
    }
  }
  return contours;
}
