import {
  getMaskSourceId,
  intersectRects,
  type DesignDocument,
  type Layer,
  type Rect,
  type TextLayer,
} from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import { getVisualBounds } from './visualBounds';

/** A layer that produces pixels, with the layer that clips it. */
export interface Drawable {
  layer: Layer;
  maskSource: Layer | null;
}

/** Lists the visible layers, bottom first. A mask source is not drawn; a hidden one does not clip. */
export function listDrawables({ layers }: DesignDocument): Drawable[] {
  const sourceIds = new Set(layers.map(getMaskSourceId));
  const visibleLayers = layers.filter(layer => !layer.hidden);
  const sourcesById = new Map<string | null, Layer>(
    visibleLayers.filter(layer => sourceIds.has(layer.id)).map(layer => [layer.id, layer]),
  );
  return visibleLayers
    .filter(layer => !sourceIds.has(layer.id))
    .map(layer => ({ layer, maskSource: sourcesById.get(getMaskSourceId(layer)) ?? null }));
}

/** Returns the text layer whose fonts `drawable` needs: itself or its mask source. */
export function findTextLayer({ layer, maskSource }: Drawable): TextLayer | null {
  const candidate = maskSource ?? layer;
  return candidate.type === 'text' ? candidate : null;
}

/** Returns the document bounds of a drawable's pixels, or null if its mask misses it. */
export function getDrawableBounds(
  { layer, maskSource }: Drawable,
  fonts: FontRegistry,
): Rect | null {
  const bounds = getVisualBounds(layer, fonts);
  return maskSource ? intersectRects(bounds, getVisualBounds(maskSource, fonts)) : bounds;
}
