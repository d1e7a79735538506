import {
  getLayersBounds,
  listLayers,
  reorderLayers,
  type DesignDocument,
  type Frame,
  type Layer,
} from '@surimono/document';

interface Selection {
  document: DesignDocument;
  selectedLayerIds: readonly string[];
}

/** Returns the selected layers, bottom first. */
export function listSelectedLayers({ document, selectedLayerIds }: Selection): Layer[] {
  return listLayers(document, selectedLayerIds);
}

/** Returns the ids of the selected layers that are not locked. */
export function listEditableIds(selection: Selection): string[] {
  return listSelectedLayers(selection)
    .filter(layer => !layer.locked)
    .map(layer => layer.id);
}

/** Returns the frame of one layer, the upright bounds of several, or null for none. */
export function getSelectionFrame(layers: readonly Layer[]): Frame | null {
  const [first] = layers;
  if (!first) {
    return null;
  }
  const { x, y, w, h, rotation } = first;
  return layers.length === 1
    ? { x, y, w, h, rotation }
    : { ...getLayersBounds(layers), rotation: 0 };
}

export type StackingMove = 'front' | 'forward' | 'backward' | 'back';

/** Returns the `toIndex` of `reorderLayers` that performs `move` on the selection. */
function getStackingIndex({ document, selectedLayerIds }: Selection, move: StackingMove): number {
  const indexes = document.layers.flatMap((layer, index) =>
    selectedLayerIds.includes(layer.id) ? [index] : [],
  );
  const otherLayerCount = document.layers.length - indexes.length;
  switch (move) {
    case 'front':
      return otherLayerCount;
    case 'forward':
      return Math.min(otherLayerCount, Math.max(...indexes) - indexes.length + 2);
    case 'backward':
      return Math.max(0, Math.min(...indexes) - 1);
    case 'back':
      return 0;
  }
}

export function restackSelection(selection: Selection, move: StackingMove): DesignDocument {
  const { document, selectedLayerIds } = selection;
  return reorderLayers(document, selectedLayerIds, getStackingIndex(selection, move));
}

/** Tests whether `move` would change the order of the layers. */
export function canRestack(selection: Selection, move: StackingMove): boolean {
  return restackSelection(selection, move) !== selection.document;
}
