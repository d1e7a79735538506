import { clampNumber, type Point, type Rect, type TextLayer } from '@surimono/document';
import type { Matrix } from '../matrix';
import type { Cluster } from '../shaping/cluster';

export interface TextLine {
  text: string;
  /** The line's length by one em; for arc text, the bounds of the curved line. */
  box: Rect;
  /** SVG path data of the line's center line: a segment or an arc. */
  spine: string;
}

export interface PositionedCluster {
  cluster: Cluster;
  matrix: Matrix;
}

export interface PositionedLine {
  clusters: PositionedCluster[];
  box: Rect;
  /** Consecutive points are joined by segments, or by arcs of at most 180° when `radius` is not 0. */
  spinePoints: Point[];
  /** Positive when the line arches upward. */
  radius: number;
}

/** Arranged lines in em units, with the origin at the block's top left. */
export interface TextBlock {
  w: number;
  h: number;
  lines: PositionedLine[];
}

/** The fraction of the spare length that precedes a line. */
export const ALIGNMENT_FACTORS: Record<TextLayer['align'], number> = {
  start: 0,
  center: 0.5,
  end: 1,
};

const MAX_OUTER_LEADING_EM = 0.15;
/** A flatter arc is set straight, because its radius would exceed floating-point precision. */
const MIN_ARC_DEGREES = 0.5;

/** Returns the margin before the first line and after the last, in em units. */
export function getOuterLeading(lineHeight: number): number {
  return clampNumber((lineHeight - 1) / 2, 0, MAX_OUTER_LEADING_EM);
}

export function isArcText({ arc, writingMode }: TextLayer): boolean {
  return Math.abs(arc) >= MIN_ARC_DEGREES && writingMode === 'horizontal';
}
