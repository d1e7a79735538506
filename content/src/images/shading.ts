import { colord } from 'colord';
import { getCyclicItem } from '../drawing/random';

/** Channels run from 0 to 255, and are clamped when the pixel is stored. */
export type Rgb = readonly [red: number, green: number, blue: number];

const RAMP_STEP_COUNT = 1024;

export function parseRgb(color: string): Rgb {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

export function formatRgb([r, g, b]: Rgb): string {
  return colord({ r, g, b }).toHex();
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  const t = clampFraction(fraction);
  return [
    from[0] + (to[0] - from[0]) * t,
    from[1] + (to[1] - from[1]) * t,
    from[2] + (to[2] - from[2]) * t,
  ];
}

/** Eases from 0 at `start` to 1 at `end`. */
export function applySmoothstep(start: number, end: number, value: number): number {
  const t = clampFraction((value - start) / (end - start));
  return t * t * (3 - 2 * t);
}

/** A Gaussian that is 1 at the origin and 1/e at `radius`. */
export function getFalloff(deltaX: number, deltaY: number, radius: number): number {
  return Math.exp(-(deltaX * deltaX + deltaY * deltaY) / (radius * radius));
}

/** Returns a lookup of the gradient through evenly spaced `colors`, over [0, 1]. */
export function createRamp(colors: readonly string[]): (position: number) => Rgb {
  const stops = colors.map(parseRgb);
  const table = Array.from({ length: RAMP_STEP_COUNT + 1 }, (_, step) => {
    const position = (step / RAMP_STEP_COUNT) * (stops.length - 1);
    const index = Math.floor(position);
    return mixColors(
      getCyclicItem(stops, index),
      getCyclicItem(stops, index + 1),
      position - index,
    );
  });
  return position => table[Math.round(clampFraction(position) * RAMP_STEP_COUNT)] ?? [0, 0, 0];
}
