import {
  centerLayer,
  findLayer,
  getCenter,
  mapLayers,
  scaleLayer,
  type TextLayer,
} from '@surimono/document';
import { preservePlacement, type Editor } from '@surimono/editor';
import { fitTextFrame, isArcText } from '@surimono/typography';

/** The share of the canvas that an unwrapped line may grow to. */
const MAX_LINE_COVERAGE = 0.9;
/** Text that would have to shrink further than this wraps instead. */
const MIN_FONT_SCALE = 0.5;

/** Returns the side of the frame along which lines run. */
export function getInlineSide({ writingMode }: TextLayer): 'w' | 'h' {
  return writingMode === 'vertical' ? 'h' : 'w';
}

/** Fits the frame; unwrapped text that exceeds the canvas and `allowedLength` shrinks, then wraps. */
function fitWithinCanvas(editor: Editor, layer: TextLayer, allowedLength = 0): TextLayer {
  if (!editor.fonts.isPrepared(layer)) {
    return layer;
  }
  const { width, height } = editor.getState().document;
  const side = getInlineSide(layer);
  const maxLength = Math.max(allowedLength, (side === 'w' ? width : height) * MAX_LINE_COVERAGE);
  const fittedLayer = fitTextFrame(layer, editor.fonts);
  const scale = maxLength / fittedLayer[side];
  if (layer.sizing !== 'auto' || scale >= 1) {
    return fittedLayer;
  }
  const shrunkLayer = fitTextFrame({ ...layer, fontSize: layer.fontSize * scale }, editor.fonts);
  if (scale >= MIN_FONT_SCALE || isArcText(layer)) {
    return shrunkLayer;
  }
  const fontSize = layer.fontSize * MIN_FONT_SCALE;
  return fitTextFrame({ ...shrunkLayer, fontSize, sizing: 'wrap' }, editor.fonts);
}

function replaceLayer(editor: Editor, layer: TextLayer): boolean {
  return editor.edit(document => mapLayers(document, [layer.id], () => layer));
}

/**
 * Writes typed text to the document at once, inside one undo step. The size is
 * derived from the step's start, so converting a long reading to kanji restores it.
 */
export function applyTypedText(editor: Editor, layerId: string, text: string): void {
  editor.beginTransaction();
  const { document, transactionBase } = editor.getState();
  const layer = findLayer(document, layerId);
  const baseLayer = findLayer(transactionBase ?? document, layerId) ?? layer;
  if (layer?.type !== 'text' || baseLayer?.type !== 'text') {
    return;
  }
  if (editor.fonts.isPrepared({ ...layer, text })) {
    const typedLayer = { ...layer, text, fontSize: baseLayer.fontSize, sizing: baseLayer.sizing };
    const fittedLayer = fitWithinCanvas(editor, typedLayer, baseLayer[getInlineSide(baseLayer)]);
    replaceLayer(editor, preservePlacement(document, baseLayer, fittedLayer));
    return;
  }
  editor.updateLayer(layerId, { text });
  // The editor reports a font that fails to load.
  void Promise.allSettled([editor.fonts.prepare([{ ...layer, text }])]).then(([{ status }]) => {
    const state = editor.getState();
    const currentLayer = findLayer(state.document, layerId);
    const isCurrent = currentLayer?.type === 'text' && currentLayer.text === text;
    if (status === 'fulfilled' && isCurrent && state.transactionBase !== null) {
      applyTypedText(editor, layerId, text);
    }
  });
}

/** Turns the text about its center; a fixed frame turns with it. */
export function changeWritingMode(
  editor: Editor,
  layer: TextLayer,
  writingMode: TextLayer['writingMode'],
): void {
  if (writingMode !== layer.writingMode) {
    const turnedLayer = fitWithinCanvas(editor, { ...layer, writingMode, w: layer.h, h: layer.w });
    replaceLayer(editor, centerLayer(turnedLayer, getCenter(layer)));
  }
}

/** Wrapped text reflows in its frame; other text scales about its center with its frame. */
export function changeFontSize(editor: Editor, layer: TextLayer, fontSize: number): void {
  const resizedLayer =
    layer.sizing === 'wrap' ? layer : scaleLayer(layer, fontSize / layer.fontSize);
  replaceLayer(editor, { ...resizedLayer, fontSize });
}
