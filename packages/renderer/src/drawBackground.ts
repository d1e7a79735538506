import { getDocumentRect, type DesignDocument } from '@surimono/document';
import type { DrawContext } from './drawContext';
import { createFillPaint } from './paints';

export type DocumentBackground = Pick<DesignDocument, 'width' | 'height' | 'background'>;

/** Fills the whole canvas. A gradient spans the document and continues into the bleed. */
export function drawBackground(context: DrawContext, document: DocumentBackground): void {
  if (document.background) {
    context.canvas.drawPaint(
      createFillPaint(context, document.background, getDocumentRect(document)),
    );
  }
}
