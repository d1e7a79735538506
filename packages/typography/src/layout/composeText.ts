import type { TextLayer } from '@surimono/document';
import type { ShapedText } from '../shaping/shapeText';
import { arrangeArcLines } from './arrangeArcLines';
import { arrangeStraightLines } from './arrangeStraightLines';
import { breakLines, LENGTH_TOLERANCE_EM } from './breakLines';
import { isArcText, type TextBlock } from './textBlock';

export interface Composition {
  block: TextBlock;
  fontSize: number;
  naturalSize: { w: number; h: number };
  isOverflowing: boolean;
  hasSplitWord: boolean;
}

const MIN_SHRINK_SCALE = 0.1;
/** Text shrinks as far as this scale to keep its longest word on one line. */
const WORD_SPLIT_SCALE = 0.3;
const SHRINK_ITERATION_COUNT = 12;

function composeAtSize(layer: TextLayer, shapedText: ShapedText, fontSize: number): Composition {
  const frameLength = layer.writingMode === 'vertical' ? layer.h : layer.w;
  // An arc is longer than its frame is wide, so it shrinks without wrapping.
  const isWrapped = layer.sizing === 'wrap' || (layer.sizing === 'shrink' && !isArcText(layer));
  const lines = breakLines(shapedText.paragraphs, {
    maxLength: isWrapped ? frameLength / fontSize : Infinity,
    letterSpacing: layer.letterSpacing,
    preservesPhrases: layer.align !== 'start',
  });
  const isCurved = isArcText(layer) && lines.some(line => line.length > 0);
  const block = isCurved ? arrangeArcLines(lines, layer) : arrangeStraightLines(lines, layer);
  return {
    block,
    fontSize,
    naturalSize: { w: block.w * fontSize, h: block.h * fontSize },
    isOverflowing:
      block.w > layer.w / fontSize + LENGTH_TOLERANCE_EM ||
      block.h > layer.h / fontSize + LENGTH_TOLERANCE_EM,
    hasSplitWord: lines.some(line => line.endsInsideWord),
  };
}

/** Breaks and arranges the text; under `shrink` sizing, at the largest size that fits the frame. */
export function composeText(layer: TextLayer, shapedText: ShapedText): Composition {
  const composeAtScale = (scale: number) =>
    composeAtSize(layer, shapedText, layer.fontSize * scale);
  const fitsFrame = ({ isOverflowing, hasSplitWord, fontSize }: Composition) =>
    !isOverflowing && (!hasSplitWord || fontSize <= layer.fontSize * WORD_SPLIT_SCALE);

  const fullSizeComposition = composeAtScale(1);
  if (layer.sizing !== 'shrink' || fitsFrame(fullSizeComposition)) {
    return fullSizeComposition;
  }
  let lowerScale = MIN_SHRINK_SCALE;
  let upperScale = 1;
  for (let iteration = 0; iteration < SHRINK_ITERATION_COUNT; iteration++) {
    const scale = (lowerScale + upperScale) / 2;
    if (fitsFrame(composeAtScale(scale))) {
      lowerScale = scale;
    } else {
      upperScale = scale;
    }
  }
  return composeAtScale(lowerScale);
}
