import {
  convertDegreesToRadians,
  getPointBounds,
  uniteRects,
  type Point,
  type Rect,
  type TextLayer,
} from '@surimono/document';
import { createTranslation, multiplyMatrices } from '../matrix';
import type { Line } from './breakLines';
import {
  ALIGNMENT_FACTORS,
  getOuterLeading,
  type PositionedLine,
  type TextBlock,
} from './textBlock';

/**
 * The arc of one line. `radius` is negative when the text sags; angles are
 * clockwise rotations of the glyphs, in radians.
 */
interface LineArc {
  line: Line;
  radius: number;
  startAngle: number;
  endAngle: number;
}

const FULL_TURN = 2 * Math.PI;
const MIN_RADIUS_EM = 0.6;
const AXIS_ANGLES = [-3, -2, -1, 0, 1, 2, 3].map(quarterCount => (quarterCount * Math.PI) / 2);
const ORIGIN: Point = { x: 0, y: 0 };

function getArcPoint(center: Point, radius: number, angle: number): Point {
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

/** Returns the bounds of the one-em band along the arc. */
function getArcBounds({ radius, startAngle, endAngle }: LineArc, center: Point): Rect {
  const enclosedAngles = AXIS_ANGLES.filter(angle => (angle - startAngle) * (angle - endAngle) < 0);
  return getPointBounds(
    [startAngle, endAngle, ...enclosedAngles].flatMap(angle => [
      getArcPoint(center, radius - 0.5, angle),
      getArcPoint(center, radius + 0.5, angle),
    ]),
  );
}

function computeLineArcs(lines: readonly Line[], layer: TextLayer): LineArc[] {
  const direction = Math.sign(layer.arc);
  const maxLength = Math.max(...lines.map(line => line.length));
  const longestIndex = lines.findIndex(line => line.length === maxLength);
  const getRadiusOffset = (index: number) => direction * (longestIndex - index) * layer.lineHeight;
  // The radius grows where a line would otherwise cross the center or overlap its own start.
  const baseRadius = Math.max(
    maxLength / convertDegreesToRadians(Math.abs(layer.arc)),
    ...lines.map(
      ({ length }, index) =>
        Math.max(MIN_RADIUS_EM, (length + layer.letterSpacing) / FULL_TURN) -
        getRadiusOffset(index),
    ),
  );
  const baseSweep = maxLength / baseRadius;
  return lines.map((line, index) => {
    const radius = baseRadius + getRadiusOffset(index);
    const sweep = line.length / radius;
    const startAngle = (baseSweep - sweep) * ALIGNMENT_FACTORS[layer.align] - baseSweep / 2;
    return {
      line,
      radius: direction * radius,
      startAngle: direction * startAngle,
      endAngle: direction * (startAngle + sweep),
    };
  });
}

function positionLine(lineArc: LineArc, center: Point): PositionedLine {
  const { line, radius, startAngle, endAngle } = lineArc;
  return {
    clusters: line.items.map(({ cluster, offset }) => {
      const angle = startAngle + (offset + cluster.advance / 2) / radius;
      const { x, y } = getArcPoint(center, radius, angle);
      const cosine = Math.cos(angle);
      const sine = Math.sin(angle);
      return {
        cluster,
        matrix: multiplyMatrices(
          [cosine, sine, -sine, cosine, x, y],
          createTranslation(-cluster.advance / 2, 0),
        ),
      };
    }),
    box: getArcBounds(lineArc, center),
    spinePoints: [startAngle, (startAngle + endAngle) / 2, endAngle].map(angle =>
      getArcPoint(center, radius, angle),
    ),
    radius,
  };
}

/** Sets `lines` on concentric arcs, of which the longest line's subtends `layer.arc` degrees. */
export function arrangeArcLines(lines: readonly Line[], layer: TextLayer): TextBlock {
  const lineArcs = computeLineArcs(lines, layer);
  const bounds = uniteRects(lineArcs.map(lineArc => getArcBounds(lineArc, ORIGIN)));
  const outerLeading = getOuterLeading(layer.lineHeight);
  const center = { x: -bounds.x, y: outerLeading - bounds.y };
  return {
    w: bounds.w,
    h: bounds.h + 2 * outerLeading,
    lines: lineArcs.map(lineArc => positionLine(lineArc, center)),
  };
}
