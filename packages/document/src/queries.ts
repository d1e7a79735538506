import { getFrameBounds, uniteRects, type Rect } from './geometry';
import { getMaskSourceId } from './masks';
import { resolvePalette } from './palette';
import type { DesignDocument } from './schema/document';
import type { Fill } from './schema/fill';
import type { Layer } from './schema/layer';

export function findLayer(document: DesignDocument, layerId: string | null): Layer | undefined {
  return document.layers.find(layer => layer.id === layerId);
}

/** Returns the layers named by `layerIds`, bottom first. */
export function listLayers(document: DesignDocument, layerIds: readonly string[]): Layer[] {
  const ids = new Set(layerIds);
  return document.layers.filter(layer => ids.has(layer.id));
}

/** Returns the layers that `sourceId` clips, bottom first. */
export function listMaskTargets(document: DesignDocument, sourceId: string): Layer[] {
  return document.layers.filter(layer => getMaskSourceId(layer) === sourceId);
}

/** Returns `layerIds` and the ids of the layers that they clip, bottom first. */
export function includeMaskTargets(
  document: DesignDocument,
  layerIds: readonly string[],
): string[] {
  const ids = new Set<string | null>(layerIds);
  return document.layers
    .filter(layer => ids.has(layer.id) || ids.has(getMaskSourceId(layer)))
    .map(layer => layer.id);
}

/** Returns the axis-aligned bounds of `layers`, which must not be empty. */
export function getLayersBounds(layers: readonly Layer[]): Rect {
  return uniteRects(layers.map(getFrameBounds));
}

/** Returns each distinct image reference, including originals kept after background removal. */
export function listImageRefs(document: DesignDocument): string[] {
  const imageRefs = document.layers.flatMap(layer =>
    layer.type === 'image' ? [layer.imageRef, layer.originalImageRef ?? layer.imageRef] : [],
  );
  return [...new Set(imageRefs)];
}

/** Returns the distinct credit lines of the visible layers. */
export function listCredits(document: DesignDocument): string[] {
  const credits = document.layers.flatMap(layer =>
    'credit' in layer && layer.credit && !layer.hidden ? [layer.credit] : [],
  );
  return [...new Set(credits)];
}

export function listFillColors(fill: Fill | null): string[] {
  if (fill === null) {
    return [];
  }
  return fill.type === 'solid' ? [fill.color] : fill.stops.map(stop => stop.color);
}

function listLayerColors(layer: Layer): string[] {
  switch (layer.type) {
    case 'text': {
      const { strokes, extrusion, label } = layer.textEffectParameters;
      const effectColors = [...strokes, extrusion, label].flatMap(effect => effect?.color ?? []);
      return [...listFillColors(layer.fill), ...effectColors];
    }
    case 'image': {
      const { outline } = layer.imageEffectParameters;
      return outline ? [outline.color] : [];
    }
    case 'illustration':
      return resolvePalette(layer);
    case 'shape':
      return [...listFillColors(layer.fill), ...(layer.stroke ? [layer.stroke.color] : [])];
    case 'gradient':
      return listFillColors(layer.gradient);
  }
}

/** Returns the document's distinct colors in upper case, the most used first. */
export function listDocumentColors(document: DesignDocument): string[] {
  const useCounts = new Map<string, number>();
  for (const color of [
    ...listFillColors(document.background),
    ...document.layers.flatMap(listLayerColors),
  ]) {
    const key = color.toUpperCase();
    useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
  }
  return [...useCounts].sort((first, second) => second[1] - first[1]).map(([color]) => color);
}
