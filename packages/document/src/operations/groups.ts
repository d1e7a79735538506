import { v4 as createUuid } from 'uuid';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';
import { mapLayers, patchLayer } from './layers';

/** Puts layers in a new group, taking them out of any other. */
export function groupLayers(document: DesignDocument, layerIds: readonly string[]): DesignDocument {
  const groupId = createUuid();
  return mapLayers(document, layerIds, layer => ({ ...layer, groupId }));
}

export function ungroupLayers(
  document: DesignDocument,
  layerIds: readonly string[],
): DesignDocument {
  return mapLayers(document, layerIds, layer => patchLayer(layer, { groupId: null }));
}

/** Tests whether `layers` are two or more members of one group. */
export function isGrouped(layers: readonly Layer[]): boolean {
  const groupId = layers[1]?.groupId ?? null;
  return groupId !== null && layers.every(layer => layer.groupId === groupId);
}

/** Returns the layers that are selected with `layer`: its group, less the locked members. */
export function listGroupMembers(document: DesignDocument, layer: Layer): Layer[] {
  return layer.groupId === null || layer.locked
    ? [layer]
    : document.layers.filter(({ groupId, locked }) => groupId === layer.groupId && !locked);
}
