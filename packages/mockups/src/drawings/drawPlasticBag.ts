import type { Mockup, ProductAppearance } from '../types';
import { createBand, createLine, mirrorBand, PathBuilder } from './PathBuilder';

const FILM_SHADOW_COLOR = '#1B2A3D';
const CLEAR_FILM_OPACITY = 0.72;
const HANDLE_BOTTOM_MM = 66;
/** Counterclockwise, so that it cuts a hole in the clockwise outline. */
const HANDLE_HOLE = `M-30 40C-47 40 -47 64 -30 64Q0 ${HANDLE_BOTTOM_MM + 2} 30 64C47 64 47 40 30 40Q0 43 -30 40Z`;

export function drawPlasticBag(appearance: ProductAppearance, color: string): Mockup {
  const { w, h } = appearance.bodyMm;
  const side = w / 2;
  const builder = new PathBuilder({ x: -side, y: 0, w, h });
  const outline =
    `M${-side} 0Q0 2 ${side} 0Q${side - 3} ${h / 2} ${side} ${h}` +
    `Q0 ${h - 2} ${-side} ${h}Q${3 - side} ${h / 2} ${-side} 0Z`;
  const seal = `M${1 - side} ${h - 8}Q0 ${h - 10} ${side - 1} ${h - 8}`;
  const edgeShadow = createBand(
    [side, 0, side - 2, h / 3, side - 2, (h * 2) / 3, side, h],
    [w * 0.07, 0],
    0.6,
  );
  const creases = [
    createLine(44, 60, side * 0.9, h * 0.34),
    createLine(-44, 60, -side * 0.84, h * 0.27),
    createLine(side * 0.5, h * 0.76, side * 0.96, h - 10),
    createLine(-side * 0.62, h * 0.68, -side * 0.95, h - 10),
    createLine(-side * 0.2, h * 0.9, -side * 0.86, h - 12),
    createLine(side * 0.92, h * 0.42, side * 0.76, h * 0.7),
  ];
  const shadows = [
    edgeShadow,
    mirrorBand(edgeShadow, 0.7),
    createBand(createLine(-side, h - 9, side, h - 9), [0, 20], 0.45),
    ...creases.map(curve => createBand(curve, [0.6, 9], 0.5)),
  ];
  const highlights = [
    createBand(createLine(-side * 0.5, 8, -side * 0.78, h * 0.86), [w * 0.05, w * 0.1], 0.55),
    ...creases.map(curve => createBand(curve, [5, 0], 1)),
  ];
  return {
    sizeMm: builder.sizeMm,
    bounds: builder.bounds,
    printArea: builder.getCenteredRect(
      appearance.printAreaMm,
      (h + HANDLE_BOTTOM_MM - appearance.printAreaMm.h) / 2,
    ),
    surfaceColor: color,
    basePaths: [
      ...builder.createDropShadow(outline),
      builder.createFill(
        outline + HANDLE_HOLE,
        color,
        appearance.color === null ? CLEAR_FILM_OPACITY : 1,
      ),
      builder.createStroke(outline + HANDLE_HOLE + seal, FILM_SHADOW_COLOR, 0.18, 0.9),
    ],
    shadingPaths: [
      ...builder.createShading(shadows, FILM_SHADOW_COLOR, 0.16),
      ...builder.createShading(highlights, '#FFFFFF', 0.3),
    ],
  };
}
