import { getCenter, normalizeDegrees, rotatePoint, type Point } from '../geometry';
import { getLayersBounds, includeMaskTargets, listLayers } from '../queries';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';
import { mapLayers } from './layers';

export type Axis = 'horizontal' | 'vertical';

export function translateLayer<Target extends Layer>(layer: Target, offset: Point): Target {
  return offset.x === 0 && offset.y === 0
    ? layer
    : { ...layer, x: layer.x + offset.x, y: layer.y + offset.y };
}

/** Moves `layer` so that its center is at `center`. */
export function centerLayer<Target extends Layer>(layer: Target, center: Point): Target {
  return { ...layer, x: center.x - layer.w / 2, y: center.y - layer.h / 2 };
}

function scaleLengths(layer: Layer, factor: number) {
  switch (layer.type) {
    case 'text':
      return { fontSize: layer.fontSize * factor };
    case 'shape':
      return { stroke: layer.stroke && { ...layer.stroke, width: layer.stroke.width * factor } };
    case 'illustration':
      return {
        tiling: layer.tiling && { ...layer.tiling, tileWidth: layer.tiling.tileWidth * factor },
      };
    default:
      return {};
  }
}

/** Scales the frame about `origin`, with the font size, stroke width and tile size. */
export function scaleLayer<Target extends Layer>(
  layer: Target,
  factor: number,
  origin: Point = getCenter(layer),
): Target {
  if (factor === 1) {
    return layer;
  }
  return {
    ...layer,
    ...scaleLengths(layer, factor),
    x: origin.x + (layer.x - origin.x) * factor,
    y: origin.y + (layer.y - origin.y) * factor,
    w: layer.w * factor,
    h: layer.h * factor,
  };
}

/** Rotates `layer` clockwise about `origin`. */
export function rotateLayer<Target extends Layer>(
  layer: Target,
  degrees: number,
  origin: Point = getCenter(layer),
): Target {
  if (degrees === 0) {
    return layer;
  }
  return {
    ...centerLayer(layer, rotatePoint(getCenter(layer), origin, degrees)),
    rotation: normalizeDegrees(layer.rotation + degrees),
  };
}

/** Applies `transform` to layers and to the content that they mask. */
export function transformLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  transform: (layer: Layer) => Layer,
): DesignDocument {
  return mapLayers(document, includeMaskTargets(document, layerIds), transform);
}

/** Mirrors layers about the center of their common bounds; `horizontal` swaps left and right. */
export function flipLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  axis: Axis,
): DesignDocument {
  const layers = listLayers(document, layerIds);
  if (layers.length === 0) {
    return document;
  }
  const origin = getCenter(getLayersBounds(layers));
  return transformLayers(document, layerIds, layer => {
    const rotation = normalizeDegrees(-layer.rotation);
    return axis === 'horizontal'
      ? { ...layer, rotation, flipX: !layer.flipX, x: 2 * origin.x - layer.x - layer.w }
      : { ...layer, rotation, flipY: !layer.flipY, y: 2 * origin.y - layer.y - layer.h };
  });
}
