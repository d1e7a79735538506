import type { Rect } from '@surimono/document';
import type { SkRect, SkRRect } from './skiaTypes';

export function convertToSkRect({ x, y, w, h }: Rect): SkRect {
  return { x, y, width: w, height: h };
}

export function convertToSkRRect(rect: Rect, radius: number): SkRRect {
  return { rect: convertToSkRect(rect), rx: radius, ry: radius };
}

/** Returns a frame in its own coordinates. */
export function getLocalRect({ w, h }: Pick<Rect, 'w' | 'h'>): Rect {
  return { x: 0, y: 0, w, h };
}

export function getShorterSide({ w, h }: Pick<Rect, 'w' | 'h'>): number {
  return Math.min(w, h);
}

export function translateRect({ x, y, w, h }: Rect, deltaX: number, deltaY: number): Rect {
  return { x: x + deltaX, y: y + deltaY, w, h };
}

export function scaleRect({ x, y, w, h }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, w: w * factor, h: h * factor };
}

/** Returns the smallest rectangle with integer edges that contains `rect`. */
export function roundRectOut(rect: Rect): Rect {
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  return { x, y, w: Math.ceil(rect.x + rect.w) - x, h: Math.ceil(rect.y + rect.h) - y };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.w >= inner.x + inner.w &&
    outer.y + outer.h >= inner.y + inner.h
  );
}
