import { BLEED_MM, convertMmToPx, type Point } from '@surimono/document';
import {
  EndType,
  FillRule,
  inflatePathsD,
  intersectD,
  isPositiveD,
  JoinType,
  makePathD,
  type PathsD,
  simplifyPathsD,
  unionD,
} from 'clipper2-ts';
import { contours } from 'd3-contour';
import type { Coverage } from './underbase';

/** The film left around the ink. */
const MARGIN_MM = 1.5;
/** Gaps and notches narrower than twice this are closed, because they would tear when peeled. */
const SMOOTHING_MM = 2;
/** Ink is traced on a grid of cells of this size, about 0.25 mm. */
const CELL_SIZE_PX = 3;
const MIN_VISIBLE_COVERAGE = 8;
const TOLERANCE_PX = 0.2;

function traceInk({ data, width, height }: Coverage): PathsD {
  const columnCount = Math.ceil(width / CELL_SIZE_PX);
  const rowCount = Math.ceil(height / CELL_SIZE_PX);
  const cells = new Array<number>(columnCount * rowCount).fill(0);
  data.forEach((coverage, index) => {
    if (coverage >= MIN_VISIBLE_COVERAGE) {
      const rowIndex = Math.floor(index / width / CELL_SIZE_PX);
      cells[rowIndex * columnCount + Math.floor((index % width) / CELL_SIZE_PX)] = 1;
    }
  });
  bridgeGaps(cells, {
    lineCount: rowCount,
    lineStep: columnCount,
    cellCount: columnCount,
    cellStep: 1,
  });
  bridgeGaps(cells, {
    lineCount: columnCount,
    lineStep: 1,
    cellCount: rowCount,
    cellStep: columnCount,
  });
  const { coordinates } = contours().size([columnCount, rowCount]).contour(cells, 0.5);
  const outlines = coordinates.map(([outerRing = []]) =>
    makePathD(outerRing.flat().map(value => value * CELL_SIZE_PX)),
  );
  return unionD(simplifyPathsD(outlines, CELL_SIZE_PX / 3), FillRule.NonZero);
}

/** Joins ink that is closer than the margin, so that a halftone is a few outlines and not one per dot. */
function bridgeGaps(
  cells: number[],
  {
    lineCount,
    lineStep,
    cellCount,
    cellStep,
  }: Record<'lineCount' | 'lineStep' | 'cellCount' | 'cellStep', number>,
): void {
  const maxGapLength = convertMmToPx(2 * MARGIN_MM) / CELL_SIZE_PX;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    let lastInkIndex = -Infinity;
    for (let index = 0; index < cellCount; index++) {
      if (cells[lineIndex * lineStep + index * cellStep]) {
        const gapStartIndex = index - lastInkIndex <= maxGapLength ? lastInkIndex + 1 : index;
        for (let gapIndex = gapStartIndex; gapIndex < index; gapIndex++) {
          cells[lineIndex * lineStep + gapIndex * cellStep] = 1;
        }
        lastInkIndex = index;
      }
    }
  }
}

function offsetPaths(paths: PathsD, distanceMm: number): PathsD {
  return inflatePathsD(paths, convertMmToPx(distanceMm), JoinType.Round, EndType.Polygon);
}

/** Returns closed cut lines around the ink, in pixels, without holes and within the trim box. */
export function createCutContour(coverage: Coverage): Point[][] {
  const outerPaths = offsetPaths(traceInk(coverage), MARGIN_MM + SMOOTHING_MM).filter(isPositiveD);
  const outlines = offsetPaths(unionD(outerPaths, FillRule.NonZero), -SMOOTHING_MM);
  const bleedPx = convertMmToPx(BLEED_MM);
  const right = coverage.width - bleedPx;
  const bottom = coverage.height - bleedPx;
  const trimBox = makePathD([bleedPx, bleedPx, right, bleedPx, right, bottom, bleedPx, bottom]);
  return simplifyPathsD(intersectD(outlines, [trimBox], FillRule.NonZero), TOLERANCE_PX);
}
