import {
  createLayer,
  inflateRect,
  intersectRects,
  uniteRects,
  type DesignDocument,
  type ImageLayer,
  type Layer,
  type Rect,
} from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import { findTextLayer, getDrawableBounds, listDrawables, type Drawable } from '../drawables';
import { roundRectOut, scaleRect } from '../rects';
import type { SkImage } from '../skiaTypes';
import { trackColorScrub } from './colorScrubbing';
import type { SceneNode } from './SceneNode';

/** More separate areas than this are redrawn as their union. */
const MAX_CHANGED_RECT_COUNT = 16;
/** Covers antialiasing, and the rounding of a reused bitmap's position. */
const PIXEL_MARGIN = 1;
const PLACEHOLDER_FILL = { type: 'solid', color: '#8E8E9652' } as const;

const placeholders = new WeakMap<ImageLayer, Layer>();

/** Returns the gray frame that the editor shows while an image loads. */
function getPlaceholder(layer: ImageLayer): Layer {
  const placeholder =
    placeholders.get(layer) ?? createLayer('shape', { ...layer, fill: PLACEHOLDER_FILL });
  placeholders.set(layer, placeholder);
  return placeholder;
}

/** Builds the nodes of `document`, reusing the unchanged ones. Text without its fonts is left out. */
export function buildSceneNodes(
  document: DesignDocument,
  previousNodes: readonly SceneNode[],
  fonts: FontRegistry,
  findImage: (layerId: string) => SkImage | null,
): SceneNode[] {
  const previousNodesById = new Map(previousNodes.map(node => [node.layer.id, node]));
  return listDrawables(document).flatMap(({ layer: documentLayer, maskSource }) => {
    const isImage = documentLayer.type === 'image';
    const image = isImage ? findImage(documentLayer.id) : null;
    const layer = isImage && !image ? getPlaceholder(documentLayer) : documentLayer;
    const previous = previousNodesById.get(layer.id);
    if (
      previous?.layer === layer &&
      previous.maskSource === maskSource &&
      previous.image === image
    ) {
      return previous;
    }
    const drawable = { layer, maskSource };
    if (!hasPreparedFonts(drawable, fonts)) {
      // The previous text stays visible while a newly chosen font loads.
      return previous && previous.image === image ? previous : [];
    }
    const bounds = getDrawableBounds(drawable, fonts);
    return bounds ? trackColorScrub(previous, { ...drawable, image, bounds }) : [];
  });
}

export function hasPreparedFonts(drawable: Drawable, fonts: FontRegistry): boolean {
  const textLayer = findTextLayer(drawable);
  return !textLayer || fonts.isPrepared(textLayer);
}

/**
 * Separates the nodes of `layerIds`, and those that they mask, from the rest. A selection that is
 * not contiguous takes the depth of its top layer. Returns null if none of them is drawn.
 */
export function splitNodes(nodes: readonly SceneNode[], layerIds: ReadonlySet<string>) {
  const isActive = ({ layer, maskSource }: SceneNode) =>
    layerIds.has(layer.id) || (maskSource && layerIds.has(maskSource.id));
  const active = nodes.filter(isActive);
  const topNode = active[active.length - 1];
  if (!topNode) {
    return null;
  }
  const topIndex = nodes.indexOf(topNode);
  return {
    below: nodes.slice(0, topIndex).filter(node => !isActive(node)),
    active,
    above: nodes.slice(topIndex + 1),
  };
}

/** Returns the pixels that a node can touch at `scale`. */
export function getNodePixelRect({ bounds }: SceneNode, scale: number): Rect {
  return roundRectOut(inflateRect(scaleRect(bounds, scale), PIXEL_MARGIN));
}

function mergeOverlappingRects(rects: Rect[]): Rect[] {
  if (rects.length > MAX_CHANGED_RECT_COUNT) {
    return [uniteRects(rects)];
  }
  return rects.reduce<Rect[]>((mergedRects, rect) => {
    const overlappingRects = mergedRects.filter(merged => intersectRects(merged, rect));
    return [
      ...mergedRects.filter(merged => !overlappingRects.includes(merged)),
      uniteRects([rect, ...overlappingRects]),
    ];
  }, []);
}

/** Returns pixel rectangles that cover every added, removed, changed or reordered node. */
export function listChangedRects(
  previousNodes: readonly SceneNode[],
  nodes: readonly SceneNode[],
  scale: number,
): Rect[] {
  const previousSet = new Set(previousNodes);
  const currentSet = new Set(nodes);
  const previousOrder = previousNodes.filter(node => currentSet.has(node));
  const changedNodes = [
    ...previousNodes.filter(node => !currentSet.has(node)),
    ...nodes.filter(node => !previousSet.has(node)),
    ...nodes
      .filter(node => previousSet.has(node))
      .filter((node, index) => node !== previousOrder[index]),
  ];
  return mergeOverlappingRects(changedNodes.map(node => getNodePixelRect(node, scale)));
}
