import type { Rect, SizePx } from '../geometry';
import { getMaskSourceId } from '../masks';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';
import { resizeCrop } from './images';
import { scaleLayer, translateLayer } from './transform';

/** A layer this close to an edge, as a fraction of the document's side, touches that edge. */
const EDGE_TOLERANCE = 0.005;

/** Tests whether `layer` can change its aspect ratio without looking distorted. */
function isStretchable(layer: Layer): boolean {
  if (layer.rotation !== 0 || getMaskSourceId(layer) !== null) {
    return false;
  }
  switch (layer.type) {
    case 'gradient':
      return true;
    case 'image':
      return layer.originalImageRef === null;
    case 'shape':
      return layer.shape === 'rectangle' || layer.shape === 'line';
    case 'illustration':
      return layer.tiling !== null;
    case 'text':
      return false;
  }
}

/** Extends a backdrop or band from the edges that `original` touched to those of `target`. */
function extendToEdges(original: Layer, fitted: Layer, from: SizePx, target: Rect): Layer {
  const touchesLeft = original.x <= from.width * EDGE_TOLERANCE;
  const touchesTop = original.y <= from.height * EDGE_TOLERANCE;
  const touchesRight = original.x + original.w >= from.width * (1 - EDGE_TOLERANCE);
  const touchesBottom = original.y + original.h >= from.height * (1 - EDGE_TOLERANCE);
  const spansDocument = (touchesLeft && touchesRight) || (touchesTop && touchesBottom);
  if (!spansDocument || !isStretchable(original)) {
    return fitted;
  }
  const x = touchesLeft ? Math.min(target.x, fitted.x) : fitted.x;
  const y = touchesTop ? Math.min(target.y, fitted.y) : fitted.y;
  const right = Math.max(fitted.x + fitted.w, touchesRight ? target.x + target.w : -Infinity);
  const bottom = Math.max(fitted.y + fitted.h, touchesBottom ? target.y + target.h : -Infinity);
  const frame = { x, y, w: right - x, h: bottom - y };
  return fitted.type === 'image'
    ? { ...fitted, ...frame, crop: resizeCrop(fitted, frame) }
    : { ...fitted, ...frame };
}

/**
 * Fits a design to another size. The composition is scaled uniformly and centered. Layers that
 * ran from edge to edge reach the new edges, and `bleedPx` beyond them.
 */
export function refitDocument(
  document: DesignDocument,
  { width, height }: SizePx,
  bleedPx = 0,
): DesignDocument {
  const factor = Math.min(width / document.width, height / document.height);
  const offset = {
    x: (width - document.width * factor) / 2,
    y: (height - document.height * factor) / 2,
  };
  const target = {
    x: 0 - bleedPx,
    y: 0 - bleedPx,
    w: width + 2 * bleedPx,
    h: height + 2 * bleedPx,
  };
  const layers = document.layers.map(layer => {
    const fitted = translateLayer(scaleLayer(layer, factor, { x: 0, y: 0 }), offset);
    return extendToEdges(layer, fitted, document, target);
  });
  return { ...document, width, height, layers };
}
