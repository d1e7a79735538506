import type { Rect } from '@surimono/document';
import type { GlyphOutline } from '../fonts/glyphOutline';
import { multiplyMatrices, type Matrix } from '../matrix';
import type { PositionedCluster } from './textBlock';

export interface ColorLayer {
  pathData: string;
  /** `#RRGGBBAA`. */
  color: string;
}

export interface TracedOutlines {
  /** Every monochrome glyph as SVG path data, filled by the non-zero rule. */
  pathData: string;
  /** The layers of color emoji, in paint order. They are not part of `pathData`. */
  colorLayers: ColorLayer[];
  /** The bounds of all points of `pathData` and `colorLayers`; null when nothing is drawn. */
  inkBounds: Rect | null;
}

const POINT_COUNTS: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3 };

/** Rounds to 0.01 px, which keeps path data short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Converts `clusters` to SVG path data, applying `transform` after their own matrices. */
export function traceOutlines(
  clusters: readonly PositionedCluster[],
  transform: Matrix,
): TracedOutlines {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;

  function traceOutline({ verbs, coordinates }: GlyphOutline, matrix: Matrix): string {
    const tokens: (string | number)[] = [];
    let coordinateIndex = 0;
    for (let verbIndex = 0; verbIndex < verbs.length; verbIndex++) {
      const verb = verbs.charAt(verbIndex);
      tokens.push(verb);
      for (let pointCount = POINT_COUNTS[verb] ?? 0; pointCount > 0; pointCount--) {
        const sourceX = coordinates[coordinateIndex++] ?? 0;
        const sourceY = coordinates[coordinateIndex++] ?? 0;
        const x = roundCoordinate(matrix[0] * sourceX + matrix[2] * sourceY + matrix[4]);
        const y = roundCoordinate(matrix[1] * sourceX + matrix[3] * sourceY + matrix[5]);
        tokens.push(x, y);
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x);
        bottom = Math.max(bottom, y);
      }
    }
    return tokens.join(' ');
  }

  const glyphPaths: string[] = [];
  const colorLayers: ColorLayer[] = [];
  for (const positionedCluster of clusters) {
    const clusterTransform = multiplyMatrices(transform, positionedCluster.matrix);
    for (const { outline, matrix } of positionedCluster.cluster.outlines) {
      const pathData = traceOutline(outline, multiplyMatrices(clusterTransform, matrix));
      if (outline.color) {
        colorLayers.push({ pathData, color: outline.color });
      } else {
        glyphPaths.push(pathData);
      }
    }
  }
  return {
    pathData: glyphPaths.join(' '),
    colorLayers,
    inkBounds: left <= right ? { x: left, y: top, w: right - left, h: bottom - top } : null,
  };
}
