import { isPointInFrame, type DesignDocument, type Layer, type Point } from '@surimono/document';

/** Returns the largest alpha, 0 to 1, that a layer draws within `radius` of a document point. */
export type AlphaSampler = (layerId: string, point: Point, radius: number) => number;

const MIN_ALPHA = 0.1;
/** A locked layer takes a tap from the layers below only where it hides them. */
const OPAQUE_ALPHA = 0.9;
/** The gaps within and between glyphs count as text; in multiples of the font size. */
const TEXT_HIT_RADIUS = 0.25;

/** Returns the topmost layer with a visible pixel within `radius` of `point`. */
export function findLayerAtPoint(
  document: DesignDocument,
  point: Point,
  radius: number,
  getLayerAlpha: AlphaSampler,
): Layer | undefined {
  let lockedLayer: Layer | undefined;
  for (const layer of [...document.layers].reverse()) {
    if (layer.hidden || layer.opacity === 0 || !isPointInFrame(point, layer, radius)) {
      continue;
    }
    const sampleRadius =
      layer.type === 'text' ? Math.max(radius, layer.fontSize * TEXT_HIT_RADIUS) : radius;
    const alpha = getLayerAlpha(layer.id, point, sampleRadius);
    if (alpha < MIN_ALPHA) {
      continue;
    }
    if (!layer.locked || alpha * layer.opacity >= OPAQUE_ALPHA) {
      return layer;
    }
    lockedLayer ??= layer;
  }
  return lockedLayer;
}
