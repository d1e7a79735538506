import {
  getCropZoom,
  getMaskSourceId,
  includeMaskTargets,
  mapLayers,
  panCrop,
  rotateLayer,
  scaleLayer,
  setCropZoom,
  transformLayers,
  translateLayer,
  type DesignDocument,
  type Layer,
} from '@surimono/document';
import type { Editor } from '../Editor';
import { HANDLE_DIRECTIONS, isCornerHandle, type HandleId } from '../handles';
import { getMaxLayerSide } from '../placement';
import { resizeLayer } from '../resizing';
import { getSelectionFrame } from '../selection';
import { collectSnapLines } from '../snapping';
import type { Viewport } from '../viewport';
import { getGestureFeedback } from './feedback';
import type { LayerGesture, Pointers } from './types';

function getGestureKind(pointers: Pointers, handleId?: HandleId): LayerGesture['kind'] {
  if (handleId === undefined) {
    return pointers.count === 1 ? 'move' : 'pinch';
  }
  if (handleId === 'rotate') {
    return 'rotate';
  }
  return isCornerHandle(handleId) ? 'scale' : 'resize';
}

/** Describes a gesture on `layers`. Returns null when there is none or one is locked. */
export function createLayerGesture(
  editor: Editor,
  layers: readonly Layer[],
  start: { startPointers: Pointers; viewport: Viewport },
  handleId?: HandleId,
): LayerGesture | null {
  const frame = getSelectionFrame(layers);
  if (!frame || layers.some(layer => layer.locked)) {
    return null;
  }
  const { document } = editor.getState();
  const layerIds = layers.map(layer => layer.id);
  const kind = getGestureKind(start.startPointers, handleId);
  const movesInsideMask = layers
    .map(getMaskSourceId)
    .some(sourceId => sourceId !== null && !layerIds.includes(sourceId));
  return {
    ...start,
    kind,
    layerIds,
    frame,
    direction: handleId ? HANDLE_DIRECTIONS[handleId] : { x: 0, y: 0 },
    initialOffset: { x: 0, y: 0 },
    snapLines: collectSnapLines(document, includeMaskTargets(document, layerIds), editor.bleedPx),
    maxSidePx: getMaxLayerSide(document),
    needsRedraw: kind === 'resize' || movesInsideMask,
    movesCrop: false,
  };
}

/** Returns the editor's document as it would be if the fingers were lifted at `pointers`. */
export function applyLayerGesture(
  editor: Editor,
  gesture: LayerGesture,
  pointers: Pointers,
): DesignDocument {
  const { document } = editor.getState();
  const { frame, transform } = getGestureFeedback(gesture, pointers);
  if (gesture.kind === 'resize') {
    return mapLayers(document, gesture.layerIds, layer =>
      editor.fitLayer(resizeLayer(layer, frame, gesture.direction)),
    );
  }
  const { origin, factor, degrees, offset } = transform;
  if (gesture.movesCrop) {
    return mapLayers(document, gesture.layerIds, layer =>
      layer.type === 'image'
        ? panCrop(setCropZoom(layer, getCropZoom(layer) * factor), offset)
        : layer,
    );
  }
  return transformLayers(document, gesture.layerIds, layer =>
    translateLayer(rotateLayer(scaleLayer(layer, factor, origin), degrees, origin), offset),
  );
}
