import type { Point, TextLayer } from '@surimono/document';
import type { FontRegistry } from './fonts/fontRegistry';
import { composeText, type Composition } from './layout/composeText';
import {
  ALIGNMENT_FACTORS,
  isArcText,
  type PositionedLine,
  type TextLine,
} from './layout/textBlock';
import { roundCoordinate, traceOutlines, type TracedOutlines } from './layout/traceOutlines';
import { createRegistryCache } from './registryCache';
import { joinText } from './shaping/cluster';
import { shapeText } from './shaping/shapeText';

/** Coordinates are pixels in the layer's frame, before flip and rotation. */
export interface TextLayout extends TracedOutlines {
  /** The lines that are not empty. */
  lines: TextLine[];
  naturalSize: { w: number; h: number };
  /** The size drawn, which `shrink` sizing makes smaller than the layer's `fontSize`. */
  fontSize: number;
  /** Whether `naturalSize` exceeds the frame. */
  isOverflowing: boolean;
  /** The distinct graphemes that no font has. Each is left blank. */
  missingCharacters: string[];
  /** Whether `fontId` is unknown, in which case the fallback family is drawn. */
  isFontMissing: boolean;
}

const MAX_CACHED_PATH_LENGTH = 24_000_000;

const LAYOUT_FIELDS = [
  'fontId',
  'fontSize',
  'w',
  'h',
  'align',
  'writingMode',
  'letterSpacing',
  'lineHeight',
  'sizing',
  'arc',
  'text',
] as const satisfies readonly (keyof TextLayer)[];

const getCachedLayout = createRegistryCache<TextLayout>(
  MAX_CACHED_PATH_LENGTH,
  ({ pathData, colorLayers }, key) =>
    colorLayers.reduce((sum, layer) => sum + layer.pathData.length, key.length + pathData.length),
);

/** Aligns the block along its lines and centers it across them. */
function getBlockOrigin(layer: TextLayer, { naturalSize }: Composition): Point {
  const inlineFactor = isArcText(layer) ? 0.5 : ALIGNMENT_FACTORS[layer.align];
  const isVertical = layer.writingMode === 'vertical';
  return {
    x: (layer.w - naturalSize.w) * (isVertical ? 0.5 : inlineFactor),
    y: (layer.h - naturalSize.h) * (isVertical ? inlineFactor : 0.5),
  };
}

function describeLine(line: PositionedLine, origin: Point, fontSize: number): TextLine {
  const convertToFrame = ({ x, y }: Point) => ({
    x: origin.x + x * fontSize,
    y: origin.y + y * fontSize,
  });
  const radius = roundCoordinate(Math.abs(line.radius) * fontSize);
  const sweepFlag = line.radius > 0 ? 1 : 0;
  const segmentCommand = line.radius === 0 ? ' L ' : ` A ${radius} ${radius} 0 0 ${sweepFlag} `;
  const spinePoints = line.spinePoints
    .map(convertToFrame)
    .map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`);
  return {
    text: joinText(line.clusters.map(({ cluster }) => cluster)),
    box: { ...convertToFrame(line.box), w: line.box.w * fontSize, h: line.box.h * fontSize },
    spine: `M ${spinePoints.join(segmentCommand)}`,
  };
}

/**
 * Lays out a text layer as outlines. Layers that differ only in position, fill
 * or effects share one result. Throws `FontNotPreparedError`.
 */
export function layoutText(layer: TextLayer, fonts: FontRegistry): TextLayout {
  const key = LAYOUT_FIELDS.map(field => layer[field]).join('\n');
  return getCachedLayout(fonts, key, () => {
    const shapedText = shapeText(layer, fonts);
    const composition = composeText(layer, shapedText);
    const { block, fontSize, naturalSize, isOverflowing } = composition;
    const origin = getBlockOrigin(layer, composition);
    const lines = block.lines.filter(line => line.clusters.length > 0);
    return {
      ...traceOutlines(
        lines.flatMap(line => line.clusters),
        [fontSize, 0, 0, fontSize, origin.x, origin.y],
      ),
      lines: lines.map(line => describeLine(line, origin, fontSize)),
      naturalSize,
      fontSize,
      isOverflowing,
      missingCharacters: shapedText.missingCharacters,
      isFontMissing: shapedText.isFontMissing,
    };
  });
}
