import {
  getCenter,
  listLayers,
  rotateLayer,
  scaleLayer,
  transformLayers,
  translateLayer,
  type DesignDocument,
  type Frame,
  type Layer,
} from '@surimono/document';
import { resizeLayer } from './resizing';
import { getSelectionFrame } from './selection';

export type FrameKey = keyof Frame;

function hasFreeAspectRatio(layer: Layer): boolean {
  return layer.type === 'gradient' || (layer.type === 'shape' && layer.shape !== 'qrCode');
}

/**
 * Sets one value of the selection's frame. A new size keeps the center, and also the aspect ratio
 * unless the selection is a single shape or gradient.
 */
export function setFrameValue(
  document: DesignDocument,
  layerIds: readonly string[],
  key: FrameKey,
  value: number,
): DesignDocument {
  const layers = listLayers(document, layerIds);
  const frame = getSelectionFrame(layers);
  if (!frame) {
    return document;
  }
  const center = getCenter(frame);
  const isStretched = layers.length === 1 && layers.every(hasFreeAspectRatio);
  return transformLayers(document, layerIds, layer => {
    switch (key) {
      case 'x':
      case 'y':
        return translateLayer(layer, { x: 0, y: 0, [key]: value - frame[key] });
      case 'rotation':
        return rotateLayer(layer, value - frame.rotation, center);
      case 'w':
      case 'h':
        return isStretched
          ? resizeLayer(layer, { ...frame, [key]: value }, { x: 0, y: 0 })
          : scaleLayer(layer, value / frame[key], center);
    }
  });
}
