import {
  getPointBounds,
  inflateRect,
  type Point,
  type Rect,
  type TextEffectParameters,
} from '@surimono/document';
import type { TextLayout } from '@surimono/typography';
import { beginGroup } from '../beginGroup';
import { splitAlpha } from '../colors';
import type { DrawContext } from '../drawContext';
import { createColorPaint, createGroupPaint, createStrokePaint } from '../paints';
import { getPath } from '../pathCache';
import { convertToSkRRect, getShorterSide } from '../rects';
import type { SkPath } from '../skiaTypes';
import { flattenContours } from './contours';
import { createSweepPath } from './sweepPath';

export interface TextGeometry {
  layout: TextLayout;
  /** Every glyph outline, including the layers of color emoji. */
  paths: SkPath[];
  /** Contains the text with all of its effects. */
  bounds: Rect;
}

/** Returns how far the strokes extend beyond the glyphs, as a multiple of the font size. */
export function getTotalStrokeWidth(strokes: TextEffectParameters['strokes']): number {
  return strokes.reduce((total, stroke) => total + stroke.width, 0);
}

/** Draws overlapping parts as one shape, so that a translucent color does not darken in overlaps. */
function drawUniformGroup(
  context: DrawContext,
  { color, bounds, blurSigma = 0 }: { color: string; bounds: Rect; blurSigma?: number },
  drawParts: (opaqueColor: string) => void,
): void {
  const { canvas } = context;
  const { opaqueColor, alpha } = splitAlpha(color);
  if (alpha < 1 || blurSigma > 0) {
    beginGroup(context, bounds, createGroupPaint(context, { alpha, blurSigma }));
  } else {
    canvas.save();
  }
  drawParts(opaqueColor);
  canvas.restore();
}

const contourMeasures = new WeakMap<SkPath, { start: Point; size: number }[]>();

function measureContours(path: SkPath) {
  const measures =
    contourMeasures.get(path) ??
    flattenContours(path, 1).map(points => ({
      start: points[0]!,
      size: getShorterSide(getPointBounds(points)),
    }));
  contourMeasures.set(path, measures);
  return measures;
}

function drawDilatedPaths(
  context: DrawContext,
  paths: SkPath[],
  color: string,
  radius: number,
): void {
  const { canvas } = context;
  const fillPaint = createColorPaint(context, color);
  paths.forEach(path => canvas.drawPath(path, fillPaint));
  if (radius === 0) {
    return;
  }
  const strokePaint = createStrokePaint(context, color, { width: 2 * radius });
  for (const path of paths) {
    canvas.drawPath(path, strokePaint);
    // Skia leaves a hole in a stroke that is wider than a round contour, such as a full stop.
    for (const { start, size } of measureContours(path)) {
      if (size < 1.5 * radius) {
        canvas.drawCircle(start.x, start.y, radius, fillPaint);
      }
    }
  }
}

export function drawTextLabel(
  context: DrawContext,
  { layout: { lines, fontSize }, bounds }: TextGeometry,
  label: NonNullable<TextEffectParameters['label']>,
  isCurved: boolean,
): void {
  const { canvas } = context;
  const padding = label.padding * fontSize;
  const radius = label.radius * fontSize;
  drawUniformGroup(context, { color: label.color, bounds }, color => {
    if (isCurved) {
      const width = fontSize + 2 * padding;
      const cap = radius > width / 4 ? 'round' : 'square';
      const paint = createStrokePaint(context, color, { width, cap });
      lines.forEach(line => canvas.drawPath(getPath(context, line.spine), paint));
    } else {
      const paint = createColorPaint(context, color);
      lines.forEach(line =>
        canvas.drawRRect(convertToSkRRect(inflateRect(line.box, padding), radius), paint),
      );
    }
  });
}

/** Draws what lies between the label and the glyph fill: shadows, extrusion and strokes. */
export function drawTextUnderlays(
  context: DrawContext,
  { layout: { fontSize }, paths, bounds }: TextGeometry,
  { strokes, shadows, extrusion }: TextEffectParameters,
): void {
  const outerRadius = getTotalStrokeWidth(strokes) * fontSize;
  const sweepPaths = extrusion
    ? paths.map(path =>
        createSweepPath(context, path, {
          x: extrusion.offsetX * fontSize,
          y: extrusion.offsetY * fontSize,
        }),
      )
    : [];
  const bodyPaths = [...paths, ...sweepPaths];

  for (const { color, offsetX, offsetY, blur } of shadows) {
    drawUniformGroup(context, { color, bounds, blurSigma: blur * fontSize }, opaqueColor => {
      context.canvas.translate(offsetX * fontSize, offsetY * fontSize);
      drawDilatedPaths(context, bodyPaths, opaqueColor, outerRadius);
    });
  }
  if (extrusion) {
    drawUniformGroup(context, { color: extrusion.color, bounds }, opaqueColor =>
      drawDilatedPaths(context, bodyPaths, opaqueColor, outerRadius),
    );
  }
  for (let index = strokes.length - 1; index >= 0; index--) {
    const { color, width } = strokes[index]!;
    const radius = getTotalStrokeWidth(strokes.slice(0, index + 1)) * fontSize;
    if (width > 0) {
      drawUniformGroup(context, { color, bounds }, opaqueColor =>
        drawDilatedPaths(context, paths, opaqueColor, radius),
      );
    }
  }
}
