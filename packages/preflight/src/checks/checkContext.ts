import {
  intersectRects,
  listFillColors,
  type DesignDocument,
  type Point,
  type Rect,
} from '@surimono/document';
import type { LayerAnalysis } from '../analyzeLayer';
import { getAlpha } from '../colors';
import type { PrintConditions, PrintWarning } from '../types';

/** Keeps a value that is exactly at a threshold from failing through floating-point error. */
export const THRESHOLD_EPSILON = 1e-6;

export interface CheckContext {
  document: DesignDocument;
  conditions: PrintConditions;
  /** Every drawn layer, bottom first. */
  analyses: readonly LayerAnalysis[];
}

export type LayerCheck = (analysis: LayerAnalysis, context: CheckContext) => PrintWarning | null;

/** Returns the alpha of the most transparent part of the background. */
export function getBackgroundAlpha({ background }: DesignDocument): number {
  return background ? Math.min(...listFillColors(background).map(getAlpha)) : 0;
}

/** Returns a function that gives the alpha of `analyses` over `baseAlpha` within `bounds`. */
export function createCoverageReader(
  analyses: readonly LayerAnalysis[],
  bounds: Rect,
  baseAlpha: number,
): (point: Point) => number {
  const inkMaps = analyses.flatMap(({ ink }) =>
    ink && intersectRects(ink.bounds, bounds) ? [ink] : [],
  );
  return point => {
    let transparency = 1 - baseAlpha;
    for (const ink of inkMaps) {
      if (transparency === 0) {
        break;
      }
      transparency *= 1 - ink.getAlphaAt(point);
    }
    return 1 - transparency;
  };
}
