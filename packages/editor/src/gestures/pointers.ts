import type { Point } from '@surimono/document';
import type { Pointers } from './types';

/** Returns null when no finger is down. */
export function createPointers(points: readonly Point[]): Pointers | null {
  'worklet';
  const first = points[0];
  return first ? { first, second: points[1] ?? first, count: Math.min(2, points.length) } : null;
}

export function subtractPoints(point: Point, origin: Point): Point {
  'worklet';
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the direction from `origin` to `point`, in degrees clockwise from the x axis. */
export function getAngle(origin: Point, point: Point): number {
  'worklet';
  return (Math.atan2(point.y - origin.y, point.x - origin.x) * 180) / Math.PI;
}

export function getMidpoint({ first, second }: Pointers): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns how much the distance between two fingers has grown; 1 for a single finger. */
export function getPinchFactor(start: Pointers, current: Pointers): number {
  'worklet';
  const startDistance = getDistance(start.first, start.second);
  return startDistance < 1 ? 1 : getDistance(current.first, current.second) / startDistance;
}
