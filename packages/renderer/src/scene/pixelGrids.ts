import {
  getDocumentRect,
  intersectRects,
  uniteRects,
  type DesignDocument,
  type Rect,
} from '@surimono/document';
import { containsRect, roundRectOut, scaleRect } from '../rects';
import type { PixelGrid, PixelViewport } from './sceneFrame';
import type { SceneNode } from './SceneNode';
import { getNodePixelRect } from './sceneNodes';

/** Within the texture size limit of every supported phone; 16 MB at most. */
const MAX_ACTIVE_SIDE_PX = 2048;
const OVERVIEW_SIDE_PX = 512;

function getPagePixelRect(document: DesignDocument, bleedPx: number, scale: number): Rect {
  const { x, y, w, h } = scaleRect(getDocumentRect(document, bleedPx), scale);
  return { x: Math.round(x), y: Math.round(y), w: Math.round(w), h: Math.round(h) };
}

/** Returns the part of the page that is in view, which is never larger than the view. */
export function getPageGrid(
  document: DesignDocument,
  bleedPx: number,
  { scale, x, y, width, height }: PixelViewport,
): PixelGrid | null {
  const pixelRect = intersectRects(getPagePixelRect(document, bleedPx, scale), {
    x: -Math.round(x),
    y: -Math.round(y),
    w: Math.round(width),
    h: Math.round(height),
  });
  return pixelRect && { pixelRect, scale };
}

/** Returns a coarse grid over the whole page, or null if `pageGrid` already covers it. */
export function getOverviewGrid(
  document: DesignDocument,
  bleedPx: number,
  pageGrid: PixelGrid,
): PixelGrid | null {
  if (containsRect(pageGrid.pixelRect, getPagePixelRect(document, bleedPx, pageGrid.scale))) {
    return null;
  }
  const scale = OVERVIEW_SIDE_PX / Math.max(document.width, document.height);
  return {
    pixelRect: roundRectOut(scaleRect(getDocumentRect(document, bleedPx), scale)),
    scale,
  };
}

/** Returns a grid over all of `nodes`, since a gesture can bring any part of them into view. */
export function getActiveGrid(nodes: readonly SceneNode[], viewScale: number): PixelGrid {
  const { w, h } = uniteRects(nodes.map(node => node.bounds));
  const scale = Math.min(viewScale, MAX_ACTIVE_SIDE_PX / Math.max(w, h));
  return { pixelRect: uniteRects(nodes.map(node => getNodePixelRect(node, scale))), scale };
}
