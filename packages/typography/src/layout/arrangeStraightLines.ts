import type { TextLayer } from '@surimono/document';
import { createTranslation } from '../matrix';
import type { Line } from './breakLines';
import { ALIGNMENT_FACTORS, getOuterLeading, type TextBlock } from './textBlock';

const EMPTY_TEXT_LENGTH_EM = 1;

/** Stacks `lines` top to bottom, or right to left when the layer is vertical. */
export function arrangeStraightLines(lines: readonly Line[], layer: TextLayer): TextBlock {
  const isVertical = layer.writingMode === 'vertical';
  const outerLeading = getOuterLeading(layer.lineHeight);
  const inlineSize = Math.max(0, ...lines.map(line => line.length)) || EMPTY_TEXT_LENGTH_EM;
  const blockSize = (lines.length - 1) * layer.lineHeight + 1 + 2 * outerLeading;

  return {
    w: isVertical ? blockSize : inlineSize,
    h: isVertical ? inlineSize : blockSize,
    lines: lines.map(({ items, length }, index) => {
      const lineStart = (inlineSize - length) * ALIGNMENT_FACTORS[layer.align];
      const center = outerLeading + 0.5 + index * layer.lineHeight;
      const getPoint = (offset: number) =>
        isVertical
          ? { x: blockSize - center, y: lineStart + offset }
          : { x: lineStart + offset, y: center };
      const start = getPoint(0);
      return {
        clusters: items.map(({ cluster, offset }) => {
          const { x, y } = getPoint(offset);
          return { cluster, matrix: createTranslation(x, y) };
        }),
        box: isVertical
          ? { x: start.x - 0.5, y: start.y, w: 1, h: length }
          : { x: start.x, y: start.y - 0.5, w: length, h: 1 },
        spinePoints: [start, getPoint(length)],
        radius: 0,
      };
    }),
  };
}
