import type { DesignDocument, Rect } from '@surimono/document';
import type { DrawContext } from './drawContext';
import { createFillPaint } from './paints';

export type DocumentBackground = Pick<DesignDocument, 'width' | 'height' | 'background'>;

export function getDocumentRect({ width, height }: DocumentBackground): Rect {
  return { x: 0, y: 0, w: width, h: height };
}

/** Fills the whole canvas. A gradient spans the document and continues into the bleed. */
export function drawBackground(context: DrawContext, document: DocumentBackground): void {
  if (document.background) {
    context.canvas.drawPaint(
      createFillPaint(context, document.background, getDocumentRect(document)),
    );
  }
}
