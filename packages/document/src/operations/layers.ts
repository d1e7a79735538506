import { v4 as createUuid } from 'uuid';
import { DocumentError } from '../errors';
import type { Point } from '../geometry';
import { MAX_LAYER_COUNT } from '../limits';
import { getMaskSourceId, isMaskSource, isMaskTarget } from '../masks';
import { includeMaskTargets, listLayers } from '../queries';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';

/** Fields to overwrite in a layer of type `Target`. */
export type LayerPatch<Target extends Layer = Layer> = Target extends unknown
  ? Partial<Omit<Target, 'id' | 'type'>>
  : never;

/** Releases each mask whose source is missing or has stopped being a valid source. */
function releaseInvalidMasks(layers: Layer[]): Layer[] {
  const invalidIds = new Set(layers.map(getMaskSourceId));
  invalidIds.delete(null);
  for (const layer of layers) {
    if (invalidIds.has(layer.id) && isMaskSource(layer)) {
      invalidIds.delete(layer.id);
    }
  }
  return layers.map(layer =>
    isMaskTarget(layer) && invalidIds.has(layer.maskSourceLayerId)
      ? { ...layer, maskSourceLayerId: null }
      : layer,
  );
}

/** Returns `document` itself when `layers` holds the same objects in the same order. */
function replaceLayers(document: DesignDocument, layers: Layer[]): DesignDocument {
  const isUnchanged =
    layers.length === document.layers.length &&
    layers.every((layer, index) => layer === document.layers[index]);
  return isUnchanged ? document : { ...document, layers: releaseInvalidMasks(layers) };
}

/** Inserts `layers` at `index`, on top by default. Throws `too_many_layers`. */
export function addLayers(
  document: DesignDocument,
  layers: readonly Layer[],
  index = document.layers.length,
): DesignDocument {
  const layerCount = document.layers.length + layers.length;
  if (layerCount > MAX_LAYER_COUNT) {
    throw new DocumentError(
      'too_many_layers',
      `layer count ${layerCount} exceeds the limit of ${MAX_LAYER_COUNT}`,
    );
  }
  return replaceLayers(document, [
    ...document.layers.slice(0, index),
    ...layers,
    ...document.layers.slice(index),
  ]);
}

/** Replaces each layer named by `layerIds` with the result of `transform`. */
export function mapLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  transform: (layer: Layer) => Layer,
): DesignDocument {
  const ids = new Set(layerIds);
  return replaceLayers(
    document,
    document.layers.map(layer => (ids.has(layer.id) ? transform(layer) : layer)),
  );
}

/** Returns `layer` itself when `patch` changes no value. Fields of other layer types are ignored. */
export function patchLayer<Target extends Layer>(layer: Target, patch: LayerPatch): Target {
  const fields: Record<string, unknown> = layer;
  const changes = Object.entries(patch).filter(
    ([key, value]) =>
      key in fields && value !== undefined && JSON.stringify(value) !== JSON.stringify(fields[key]),
  );
  return changes.length === 0 ? layer : { ...layer, ...Object.fromEntries(changes) };
}

/** Overwrites fields of one layer. An unknown `layerId` changes nothing. */
export function updateLayer(
  document: DesignDocument,
  layerId: string,
  patch: LayerPatch,
): DesignDocument {
  return mapLayers(document, [layerId], layer => patchLayer(layer, patch));
}

/** Removes layers, and releases the masks that they were the source of. */
export function removeLayers(
  document: DesignDocument,
  layerIds: readonly string[],
): DesignDocument {
  const ids = new Set(layerIds);
  return replaceLayers(
    document,
    document.layers.filter(layer => !ids.has(layer.id)),
  );
}

/** Moves layers as one block, so that the lowest has `toIndex` other layers below it. */
export function reorderLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  toIndex: number,
): DesignDocument {
  const ids = new Set(layerIds);
  const layers = document.layers.filter(layer => !ids.has(layer.id));
  layers.splice(Math.max(0, toIndex), 0, ...listLayers(document, layerIds));
  return replaceLayers(document, layers);
}

/**
 * Copies layers, with the content that they mask, directly above the topmost original.
 * `copyIds` holds the ids of the copies of `layerIds`.
 */
export function duplicateLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  offset: Point,
): { document: DesignDocument; copyIds: string[] } {
  const sourceIds = listLayers(document, layerIds).map(layer => getMaskSourceId(layer) ?? layer.id);
  const originals = listLayers(document, includeMaskTargets(document, sourceIds));
  const topmost = originals[originals.length - 1];
  if (!topmost) {
    return { document, copyIds: [] };
  }
  const pairs = originals.map(original => ({ original, id: createUuid() }));
  const copyIdsByOriginalId = new Map<string | null, string>(
    pairs.map(({ original, id }) => [original.id, id]),
  );
  const copyGroupIds = new Map(originals.map(({ groupId }) => [groupId, groupId && createUuid()]));
  const copies = pairs.map(({ original, id }) =>
    patchLayer(
      { ...original, id },
      {
        x: original.x + offset.x,
        y: original.y + offset.y,
        locked: false,
        groupId: copyGroupIds.get(original.groupId),
        maskSourceLayerId: copyIdsByOriginalId.get(getMaskSourceId(original)),
      },
    ),
  );
  return {
    document: addLayers(document, copies, document.layers.indexOf(topmost) + 1),
    copyIds: layerIds.flatMap(layerId => copyIdsByOriginalId.get(layerId) ?? []),
  };
}
