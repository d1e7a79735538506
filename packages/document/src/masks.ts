import { resolvePalette } from './palette';
import type { GradientLayer, ImageLayer, Layer } from './schema/layer';

/** Tests whether `layer` can clip another: text, or an illustration in one color. */
export function isMaskSource(layer: Layer): boolean {
  if (layer.type === 'illustration') {
    return new Set(resolvePalette(layer).map(color => color.toUpperCase())).size === 1;
  }
  return layer.type === 'text';
}

/** Tests whether `layer` can be clipped by a mask source. */
export function isMaskTarget(layer: Layer): layer is ImageLayer | GradientLayer {
  return layer.type === 'image' || layer.type === 'gradient';
}

/** Returns the id of the layer that clips `layer`, or null. */
export function getMaskSourceId(layer: Layer): string | null {
  return isMaskTarget(layer) ? layer.maskSourceLayerId : null;
}
