import type { Point, Rect } from '@surimono/document';
import type { Pixels } from './types';

/** Fainter pixels are anti-aliasing or the tail of a blur, and leave no mark. */
export const MIN_INK_ALPHA = 0.05;
/** Ink at or above this alpha prints as a solid. */
export const SOLID_INK_ALPHA = 0.9;
/** The share of a layer's ink that may be semi-transparent, which allows for soft edges. */
export const MAX_SEMI_TRANSPARENT_RATIO = 0.08;

/** One 8-bit step, since `SOLID_INK_ALPHA` may round down in a raster. */
const ALPHA_TOLERANCE = 1 / 255;
const MAX_SAMPLE_COUNT = 256;
/** The largest 8-bit alpha step to a neighbor within a smooth area. */
const MAX_SMOOTH_ALPHA_STEP = 48;
const GOLDEN_RATIO_CONJUGATE = 0.618034;

export interface InkSample extends Point {
  color: { r: number; g: number; b: number };
  alpha: number;
  /** False on an anti-aliased edge, where alpha measures coverage instead of opacity. */
  isSmooth: boolean;
}

/** A low-resolution record of where one layer puts ink. Positions are document pixels. */
export interface InkMap {
  /** Contains all the ink; exceeds it by less than one raster pixel. */
  bounds: Rect;
  area: number;
  /** Evenly spread over the ink. */
  samples: InkSample[];
  getAlphaAt(point: Point): number;
}

export function isSemiTransparent(alpha: number): boolean {
  return alpha >= MIN_INK_ALPHA && alpha < SOLID_INK_ALPHA - ALPHA_TOLERANCE;
}

/** Returns the index of the pixel at a document position, or -1 outside `region`. */
function getPixelIndex(width: number, height: number, region: Rect, point: Point): number {
  const column = Math.floor(((point.x - region.x) / region.w) * width);
  const row = Math.floor(((point.y - region.y) / region.h) * height);
  return column < 0 || column >= width || row < 0 || row >= height ? -1 : row * width + column;
}

/** Reads the pixel at a document position from `pixels`, which cover `region`. */
export function readSample({ data, width, height }: Pixels, region: Rect, point: Point): InkSample {
  const offset = getPixelIndex(width, height, region, point) * 4;
  const alpha = data[offset + 3] ?? 0;
  return {
    x: point.x,
    y: point.y,
    color: { r: data[offset] ?? 0, g: data[offset + 1] ?? 0, b: data[offset + 2] ?? 0 },
    alpha: alpha / 255,
    isSmooth: [-1, 1, -width, width].every(step => {
      const neighborAlpha = data[offset + step * 4 + 3] ?? 0;
      return neighborAlpha > 0 && Math.abs(neighborAlpha - alpha) <= MAX_SMOOTH_ALPHA_STEP;
    }),
  };
}

/** Summarizes `pixels`, which cover `region`. Returns null when they hold no ink. */
export function createInkMap(pixels: Pixels, region: Rect): InkMap | null {
  const { data, width, height } = pixels;
  const alphas = new Uint8Array(width * height);
  const inkIndices: number[] = [];
  let minColumn = width;
  let maxColumn = 0;
  for (let index = 0; index < alphas.length; index++) {
    const alpha = data[index * 4 + 3] ?? 0;
    if (alpha > 0) {
      alphas[index] = alpha;
      inkIndices.push(index);
      minColumn = Math.min(minColumn, index % width);
      maxColumn = Math.max(maxColumn, index % width);
    }
  }
  const firstIndex = inkIndices[0];
  const lastIndex = inkIndices[inkIndices.length - 1];
  if (firstIndex === undefined || lastIndex === undefined) {
    return null;
  }

  const pitchX = region.w / width;
  const pitchY = region.h / height;
  const minRow = Math.floor(firstIndex / width);
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, inkIndices.length);
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
    // A fixed stride would hit the same columns of a rectangle in every row.
    const position = sampleIndex + ((sampleIndex * GOLDEN_RATIO_CONJUGATE) % 1);
    const index = inkIndices[Math.floor((position / sampleCount) * inkIndices.length)] ?? lastIndex;
    return readSample(pixels, region, {
      x: region.x + ((index % width) + 0.5) * pitchX,
      y: region.y + (Math.floor(index / width) + 0.5) * pitchY,
    });
  });

  return {
    bounds: {
      x: region.x + minColumn * pitchX,
      y: region.y + minRow * pitchY,
      w: (maxColumn - minColumn + 1) * pitchX,
      h: (Math.floor(lastIndex / width) - minRow + 1) * pitchY,
    },
    area: inkIndices.length * pitchX * pitchY,
    samples,
    getAlphaAt: createAlphaReader(alphas, width, height, region),
  };
}

/** Separate from `createInkMap`, so that the cached closure does not retain the RGBA pixels. */
function createAlphaReader(alphas: Uint8Array, width: number, height: number, region: Rect) {
  return (point: Point) => (alphas[getPixelIndex(width, height, region, point)] ?? 0) / 255;
}

/** Returns the fraction of `samples` that satisfy `predicate`; 0 when there are none. */
export function getSampleRatio<Sample>(
  samples: readonly Sample[],
  predicate: (sample: Sample) => boolean,
): number {
  return samples.filter(predicate).length / Math.max(1, samples.length);
}
