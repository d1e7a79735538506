import type { Rect } from '@surimono/document';
import type { MockupPath } from '../types';

/** Start point, two control points and end point, as x and y pairs. */
export type CubicCurve = readonly [number, number, number, number, number, number, number, number];

/** A lens-shaped patch of shadow or light that fades out from a curve. */
export interface ShadingBand {
  curve: CubicCurve;
  /** Extent on each side of the curve. For a curve that runs downward: toward -x, then +x. */
  widths: readonly [number, number];
  /** Fraction of the full opacity reached on the curve. */
  strength: number;
}

const MARGIN_RATIO = 0.045;
/** Smaller steps round differently in each 8-bit channel and shift the hue. */
const SHADING_STEP_OPACITY = 3 / 255;
const MAX_SHADING_LEVEL_COUNT = 20;
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+(?:e-\d+)?) (-?[\d.]+(?:e-\d+)?)/g;

export function createBand(
  curve: CubicCurve,
  widths: ShadingBand['widths'],
  strength: number,
): ShadingBand {
  return { curve, widths, strength };
}

/** Reflects `band` about x = 0 and multiplies its strength by `strengthRatio`. */
export function mirrorBand(band: ShadingBand, strengthRatio = 1): ShadingBand {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = band.curve;
  return createBand(
    [-x0, y0, -x1, y1, -x2, y2, -x3, y3],
    [band.widths[1], band.widths[0]],
    band.strength * strengthRatio,
  );
}

/** Returns `data` followed by its reflection about x = 0. */
export function appendMirror(data: string): string {
  return data + data.replace(COORDINATE_PAIR_PATTERN, (_, x, y) => `${-Number(x)} ${y}`);
}

/** Evaluates the blossom of `curve`; with three equal parameters, this is a point on it. */
function evaluateBlossom(
  curve: CubicCurve,
  firstT: number,
  secondT: number,
  thirdT: number,
): [number, number] {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = curve;
  const weight0 = (1 - firstT) * (1 - secondT) * (1 - thirdT);
  const weight3 = firstT * secondT * thirdT;
  const weight2 = firstT * secondT + secondT * thirdT + firstT * thirdT - 3 * weight3;
  const weight1 = 1 - weight0 - weight2 - weight3;
  return [
    weight0 * x0 + weight1 * x1 + weight2 * x2 + weight3 * x3,
    weight0 * y0 + weight1 * y1 + weight2 * y2 + weight3 * y3,
  ];
}

/** Returns path data for `stitchCount` dashes along `curve`. */
export function traceStitches(curve: CubicCurve, stitchCount: number): string {
  const formatPoint = (t: number) => evaluateBlossom(curve, t, t, t).join(' ');
  return Array.from(
    { length: stitchCount },
    (_, index) =>
      `M${formatPoint((index + 0.2) / stitchCount)}L${formatPoint((index + 0.8) / stitchCount)}`,
  ).join('');
}

export function createLine(x0: number, y0: number, x1: number, y1: number): CubicCurve {
  const stepX = (x1 - x0) / 3;
  const stepY = (y1 - y0) / 3;
  return [x0, y0, x0 + stepX, y0 + stepY, x1 - stepX, y1 - stepY, x1, y1];
}

/** Returns the contour inside which `band` is stronger than `level`. */
function traceBandContour({ curve, widths, strength }: ShadingBand, level: number): string {
  const ratio = level / strength;
  const start = 0.3 * ratio ** 2;
  const end = 1 - start;
  const [startX, startY] = evaluateBlossom(curve, start, start, start);
  const [endX, endY] = evaluateBlossom(curve, end, end, end);
  const firstControl = evaluateBlossom(curve, start, start, end);
  const secondControl = evaluateBlossom(curve, start, end, end);
  // The inverse of a raised cosine; a cubic reaches 3/4 of its control points' offset.
  const scale =
    ((4 / 3) * Math.acos(2 * ratio - 1)) / Math.PI / Math.hypot(endX - startX, endY - startY);
  const offsetControl = ([x, y]: [number, number], distance: number) =>
    `${x + (endY - startY) * distance * scale} ${y - (endX - startX) * distance * scale}`;
  return (
    `M${startX} ${startY}` +
    `C${offsetControl(firstControl, widths[1])} ${offsetControl(secondControl, widths[1])} ${endX} ${endY}` +
    `C${offsetControl(secondControl, -widths[0])} ${offsetControl(firstControl, -widths[0])} ${startX} ${startY}Z`
  );
}

/**
 * Maps a drawing's own coordinates into a square picture centered on `extent`.
 * Path data must use only the absolute commands M, L, Q, C and Z.
 */
export class PathBuilder {
  readonly sizeMm: number;
  readonly bounds: Rect;
  private readonly originX: number;
  private readonly originY: number;

  constructor(
    extent: Rect,
    private readonly scaleX = 1,
    private readonly scaleY = 1,
  ) {
    const w = extent.w * scaleX;
    const h = extent.h * scaleY;
    this.sizeMm = Math.round(Math.max(w, h) * (1 + 2 * MARGIN_RATIO));
    this.bounds = { x: (this.sizeMm - w) / 2, y: (this.sizeMm - h) / 2, w, h };
    this.originX = this.bounds.x - extent.x * scaleX;
    this.originY = this.bounds.y - extent.y * scaleY;
  }

  /** Returns an unscaled rectangle centered on x = 0, `topMm` below the drawing's origin. */
  getCenteredRect({ w, h }: Pick<Rect, 'w' | 'h'>, topMm: number): Rect {
    return { x: this.originX - w / 2, y: this.originY + topMm, w, h };
  }

  createFill(data: string, color: string, opacity = 1): MockupPath {
    const mappedData = data.replace(COORDINATE_PAIR_PATTERN, (_, x, y) =>
      [this.originX + Number(x) * this.scaleX, this.originY + Number(y) * this.scaleY]
        .map(value => Math.round(value * 10) / 10)
        .join(' '),
    );
    return { data: mappedData, color, opacity };
  }

  createStroke(data: string, color: string, opacity: number, strokeWidth: number): MockupPath {
    return { ...this.createFill(data, color, opacity), strokeWidth };
  }

  /** Approximates smooth shading with stacked translucent contours, which need no blur filter. */
  createShading(bands: readonly ShadingBand[], color: string, opacity: number): MockupPath[] {
    const levelCount = Math.min(
      MAX_SHADING_LEVEL_COUNT,
      Math.round(opacity / SHADING_STEP_OPACITY),
    );
    return Array.from({ length: levelCount }, (_, index) => {
      const level = (index + 0.5) / levelCount;
      return bands
        .filter(band => band.strength > level)
        .map(band => traceBandContour(band, level))
        .join('');
    })
      .filter(data => data !== '')
      .map(data => this.createFill(data, color, opacity / levelCount));
  }

  /** Returns a soft shadow that falls below `outline`. */
  createDropShadow(outline: string): MockupPath[] {
    const unit = this.sizeMm / 220;
    const data = outline.replace(COORDINATE_PAIR_PATTERN, (_, x, y) => `${x} ${Number(y) + unit}`);
    return [7, 5.4, 4, 2.8, 1.8].map(width =>
      this.createStroke(data, '#000000', 0.018, width * unit),
    );
  }
}
