import {
  intersectRects,
  listFillColors,
  type DesignDocument,
  type Point,
} from '@surimono/document';
import type { LayerAnalysis } from '../analyzeLayer';
import { getAlpha } from '../colors';
import type { InkMap } from '../inkMap';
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

/** Returns a reader of the combined alpha of the background and every ink except `ownInk`. */
export function createCoverageReader(
  ownInk: InkMap,
  { document, analyses }: CheckContext,
): (point: Point) => number {
  const baseAlpha = getBackgroundAlpha(document);
  const inkMaps = analyses.flatMap(({ ink }) =>
    ink && ink !== ownInk && intersectRects(ink.bounds, ownInk.bounds) ? [ink] : [],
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
