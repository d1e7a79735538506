import { getDocumentRect, getFrameBounds, type Point, type Rect } from '../geometry';
import { getMaskSourceId } from '../masks';
import { getLayersBounds, listLayers } from '../queries';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';
import { transformLayers, translateLayer, type Axis } from './transform';

const ALIGNMENTS = {
  left: { axis: 'horizontal', fraction: 0 },
  center: { axis: 'horizontal', fraction: 0.5 },
  right: { axis: 'horizontal', fraction: 1 },
  top: { axis: 'vertical', fraction: 0 },
  middle: { axis: 'vertical', fraction: 0.5 },
  bottom: { axis: 'vertical', fraction: 1 },
} as const;

type Alignment = keyof typeof ALIGNMENTS;

/** Smaller offsets are rounding error, and must not create a history entry. */
const MIN_OFFSET_PX = 1e-6;

function getSpan(rect: Rect, axis: Axis) {
  return axis === 'horizontal'
    ? { start: rect.x, length: rect.w }
    : { start: rect.y, length: rect.h };
}

function moveAlongAxis(document: DesignDocument, layer: Layer, axis: Axis, distance: number) {
  if (Math.abs(distance) < MIN_OFFSET_PX) {
    return document;
  }
  const offset: Point = axis === 'horizontal' ? { x: distance, y: 0 } : { x: 0, y: distance };
  return transformLayers(document, [layer.id], member => translateLayer(member, offset));
}

/** Omits masked content whose source is also named, because it moves with that source. */
function listIndependentLayers(document: DesignDocument, layerIds: readonly string[]): Layer[] {
  const ids = new Set<string | null>(layerIds);
  return listLayers(document, layerIds).filter(layer => !ids.has(getMaskSourceId(layer)));
}

/** Aligns one layer to the document, or several layers to their common bounds. */
export function alignLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  alignment: Alignment,
): DesignDocument {
  const layers = listIndependentLayers(document, layerIds);
  const { axis, fraction } = ALIGNMENTS[alignment];
  const getAnchor = (rect: Rect) => {
    const { start, length } = getSpan(rect, axis);
    return start + length * fraction;
  };
  const anchor = getAnchor(layers.length > 1 ? getLayersBounds(layers) : getDocumentRect(document));
  return layers.reduce(
    (result, layer) =>
      moveAlongAxis(result, layer, axis, anchor - getAnchor(getFrameBounds(layer))),
    document,
  );
}

/** Equalizes the gaps between three or more layers, within their common bounds. */
export function distributeLayers(
  document: DesignDocument,
  layerIds: readonly string[],
  axis: Axis,
): DesignDocument {
  const layers = listIndependentLayers(document, layerIds);
  if (layers.length < 3) {
    return document;
  }
  const spans = layers
    .map(layer => ({ layer, ...getSpan(getFrameBounds(layer), axis) }))
    .sort((first, second) => first.start + first.length / 2 - (second.start + second.length / 2));
  const bounds = getSpan(getLayersBounds(layers), axis);
  const occupiedLength = spans.reduce((total, span) => total + span.length, 0);
  const gap = (bounds.length - occupiedLength) / (spans.length - 1);
  let result = document;
  let position = bounds.start;
  for (const { layer, start, length } of spans) {
    result = moveAlongAxis(result, layer, axis, position - start);
    position += length + gap;
  }
  return result;
}
