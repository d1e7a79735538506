import { getToteDimensions, type ToteDimensions } from '../dimensions';
import type { Mockup, ProductAppearance } from '../types';
import { createFabricShading, createSeam, SHADOW_COLOR } from './fabricShading';
import {
  appendMirror,
  createBand,
  createLine,
  mirrorBand,
  PathBuilder,
  traceStitches,
} from './PathBuilder';

/** Returns a strap that rises from the opening and narrows where it turns over at the top. */
function traceHandle({ handleSpan, handleWidth }: ToteDimensions, height: number, lean: number) {
  const outer = (handleSpan + handleWidth) / 2;
  const inner = (handleSpan - handleWidth) / 2;
  const innerTop = handleWidth * 0.55 - height;
  return (
    `M${-outer} 4C${-outer} ${-height * 0.5} ${lean - outer * 0.85} ${-height} ${lean} ${-height}` +
    `C${lean + outer * 0.85} ${-height} ${outer} ${-height * 0.5} ${outer} 4L${inner} 4` +
    `C${inner} ${-height * 0.45} ${lean + inner * 0.9} ${innerTop} ${lean} ${innerTop}` +
    `C${lean - inner * 0.9} ${innerTop} ${-inner} ${-height * 0.45} ${-inner} 4Z`
  );
}

export function drawTote({ bodyMm, printAreaMm }: ProductAppearance, color: string): Mockup {
  const dimensions = getToteDimensions(bodyMm, printAreaMm);
  const { depth, hemHeight, handleHeight, handleSpan, handleWidth } = dimensions;
  const { w, h } = bodyMm;
  const top = w / 2;
  // A boxed bottom takes its depth out of the front panel's width.
  const bottom = top - depth * 0.4;
  const builder = new PathBuilder({ x: -top, y: -handleHeight, w, h: h + handleHeight });

  const outline =
    `M${-top} 0C${-top / 2} 4 ${top / 2} 4 ${top} 0` +
    `C${top - 2} ${h * 0.3} ${bottom + depth * 0.14} ${h * 0.7} ${bottom} ${h - 6}` +
    `Q${bottom} ${h - 1} ${bottom - 6} ${h - 1}C${top / 3} ${h + 2} ${-top / 3} ${h + 2} ${6 - bottom} ${h - 1}` +
    `Q${-bottom} ${h - 1} ${-bottom} ${h - 6}` +
    `C${-bottom - depth * 0.14} ${h * 0.7} ${2 - top} ${h * 0.3} ${-top} 0Z`;
  const backTop = -3 - depth * 0.1;
  const interior = `M${-top} 0C${-top / 2} ${backTop} ${top / 2} ${backTop} ${top} 0L0 20Z`;
  const backHandle = traceHandle(dimensions, handleHeight * 0.95, handleWidth * 0.55);
  const frontHandle = traceHandle(dimensions, handleHeight, -handleWidth * 0.15);
  const anchorLeft = (handleSpan - handleWidth) / 2 + 2;
  const anchorRight = anchorLeft + handleWidth - 4;
  const anchorBottom = hemHeight - 2;
  const anchorStitches = appendMirror(
    `M${anchorLeft} 7L${anchorRight} 7L${anchorLeft} ${anchorBottom}L${anchorRight} ${anchorBottom}` +
      `L${anchorLeft} 7L${anchorLeft} ${anchorBottom}M${anchorRight} 7L${anchorRight} ${anchorBottom}`,
  );
  const hemEnd = top - 2 - depth * 0.02;
  const createHemCurve = (y: number) =>
    [-hemEnd, y, -top / 3, y + 4, top / 3, y + 4, hemEnd, y] as const;
  const hemStitches = [3, hemHeight - 2]
    .map(y => traceStitches(createHemCurve(y), Math.round(w / 6)))
    .join('');

  const sideShadows = [
    createBand(
      [top, 0, top - 2, h * 0.3, bottom + depth * 0.14, h * 0.7, bottom, h - 4],
      [w * 0.07 + depth * 0.2, 0],
      depth > 0 ? 0.85 : 0.55,
    ),
    createBand(
      [bottom * 0.62, h * 0.7, bottom * 0.72, h * 0.82, bottom * 0.84, h * 0.9, bottom - 3, h - 3],
      [w * 0.012, w * 0.04],
      0.42,
    ),
    createBand(
      [
        handleSpan / 2,
        hemHeight,
        handleSpan * 0.54,
        h * 0.2,
        handleSpan * 0.62,
        h * 0.36,
        handleSpan * 0.8,
        h * 0.58,
      ],
      [w * 0.015, w * 0.055],
      0.32,
    ),
  ];
  const shadows = [
    ...sideShadows,
    ...sideShadows.map(band => mirrorBand(band, 0.75)),
    createBand(
      [4 - bottom, h - 1, -top / 3, h + 2, top / 3, h + 2, bottom - 4, h - 1],
      [0, h * 0.04 + depth * 0.2],
      depth > 0 ? 0.85 : 0.5,
    ),
    createBand(createHemCurve(hemHeight), [9, 1], 0.45),
  ];
  const highlights = [
    createBand(createLine(-w * 0.08, hemHeight, -w * 0.04, h), [w * 0.26, w * 0.32], 0.6),
    createBand(createHemCurve(hemHeight / 2), [hemHeight / 2, hemHeight / 2], 0.8),
    createBand(
      createLine(-top * 0.82, h * 0.12, -bottom * 0.76, h * 0.92),
      [w * 0.03, w * 0.06],
      0.85,
    ),
    createBand(
      createLine(bottom * 0.52, h * 0.68, bottom * 0.88, h * 0.98),
      [w * 0.05, w * 0.015],
      0.7,
    ),
  ];

  return {
    sizeMm: builder.sizeMm,
    bounds: builder.bounds,
    printArea: builder.getCenteredRect(printAreaMm, dimensions.printTop),
    surfaceColor: color,
    basePaths: [
      ...builder.createDropShadow(outline),
      builder.createFill(interior + backHandle, color),
      builder.createFill(interior + backHandle, SHADOW_COLOR, 0.22),
      createSeam(builder, color, backHandle, 0.6, 0.9),
      builder.createFill(frontHandle, color),
      builder.createFill(frontHandle, SHADOW_COLOR, 0.04),
      createSeam(builder, color, frontHandle, 1, 1.1),
      builder.createFill(outline, color),
      createSeam(builder, color, outline, 1, 1.1),
      createSeam(builder, color, hemStitches + anchorStitches, 1.2, 0.8),
    ],
    shadingPaths: createFabricShading(builder, color, shadows, highlights),
  };
}
