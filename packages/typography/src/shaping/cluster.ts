import type { GlyphOutline } from '../fonts/glyphOutline';
import { isWhitespace } from '../fonts/graphemes';
import { multiplyMatrices, type Matrix } from '../matrix';

/**
 * The baseline's distance below the center of the ideographic em box. All faces
 * share it, so that neither a fallback nor a change of font moves the baseline.
 */
export const BASELINE_OFFSET_EM = 0.38;

export interface PositionedOutline {
  outline: GlyphOutline;
  matrix: Matrix;
}

/**
 * The unit of letter spacing, line breaking and arc placement: a grapheme, a
 * ligature or a tate-chu-yoko group. Lengths are in em units, and the origin is
 * the cluster's start on the center line.
 */
export interface Cluster {
  text: string;
  outlines: PositionedOutline[];
  advance: number;
  isWhitespace: boolean;
  canBreakBefore: boolean;
  /** The empty part of a full-width opening bracket. */
  leadingBlank: number;
  /** The empty part of a full-width closing bracket, comma or period. */
  trailingBlank: number;
}

export function createCluster(
  text: string,
  advance: number,
  outlines: PositionedOutline[] = [],
): Cluster {
  return {
    text,
    outlines,
    advance,
    isWhitespace: isWhitespace(text),
    canBreakBefore: false,
    leadingBlank: 0,
    trailingBlank: 0,
  };
}

export function transformOutlines(
  outlines: readonly PositionedOutline[],
  transform: Matrix,
): PositionedOutline[] {
  return outlines.map(({ outline, matrix }) => ({
    outline,
    matrix: multiplyMatrices(transform, matrix),
  }));
}

export function joinText(items: readonly { text: string }[]): string {
  return items.map(item => item.text).join('');
}

/** Returns the interval that the ink of `cluster` covers on `axis`. */
export function measureInk({ outlines }: Cluster, axis: 'x' | 'y'): { start: number; end: number } {
  let start = Infinity;
  let end = -Infinity;
  for (const { outline, matrix } of outlines) {
    const [xFactor, yFactor, offset] =
      axis === 'y' ? [matrix[1], matrix[3], matrix[5]] : [matrix[0], matrix[2], matrix[4]];
    const { coordinates } = outline;
    for (let index = 0; index < coordinates.length; index += 2) {
      const position =
        xFactor * (coordinates[index] ?? 0) + yFactor * (coordinates[index + 1] ?? 0) + offset;
      start = Math.min(start, position);
      end = Math.max(end, position);
    }
  }
  return { start, end };
}
