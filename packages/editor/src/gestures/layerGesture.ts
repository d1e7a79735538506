import {
  getMaskSourceId,
  includeMaskTargets,
  mapLayers,
  rotateLayer,
  scaleLayer,
  transformLayers,
  translateLayer,
  type DesignDocument,
  type Layer,
} from '@surimono/document';
import type { Editor } from '../Editor';
import { HANDLE_DIRECTIONS, isCornerHandle, type HandleId } from '../handles';
import { resizeLayer } from '../resizing';
import { getSelectionFrame } from '../selection';
import { collectSnapLines } from '../snapping';
import type { Viewport } from '../viewport';
import { getGestureFeedback } from './feedback';
import type { LayerGesture, Pointers } from './types';

/** The largest size of a layer, in multiples of the document's longer side. */
const MAX_LAYER_SCALE = 8;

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
    maxSidePx: Math.max(document.width, document.height) * MAX_LAYER_SCALE,
    needsRedraw: kind === 'resize' || movesInsideMask,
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
  return transformLayers(document, gesture.layerIds, layer =>
    translateLayer(rotateLayer(scaleLayer(layer, factor, origin), degrees, origin), offset),
  );
}
