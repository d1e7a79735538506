import { inflateRect, intersectRects, uniteRects, type DesignDocument } from '@surimono/document';
import { getDocumentRect } from '../drawBackground';
import { scaleRect } from '../rects';
import type { PixelGrid, PixelViewport } from './sceneFrame';
import { getNodePixelRect, type SceneNode } from './sceneNodes';

/** Within the texture size limit of every supported phone; 16 MB at most. */
const MAX_ACTIVE_SIDE_PX = 2048;

/** Returns the part of the page that is in view, which is never larger than the view. */
export function getPageGrid(
  document: DesignDocument,
  bleedPx: number,
  { scale, x, y, width, height }: PixelViewport,
): PixelGrid | null {
  const page = scaleRect(inflateRect(getDocumentRect(document), bleedPx), scale);
  const pixelRect = intersectRects(
    { x: Math.round(page.x), y: Math.round(page.y), w: Math.round(page.w), h: Math.round(page.h) },
    { x: -Math.round(x), y: -Math.round(y), w: Math.round(width), h: Math.round(height) },
  );
  return pixelRect && { pixelRect, scale };
}

/** Returns a grid over all of `nodes`, since a gesture can bring any part of them into view. */
export function getActiveGrid(nodes: readonly SceneNode[], viewScale: number): PixelGrid | null {
  if (nodes.length === 0) {
    return null;
  }
  const { w, h } = uniteRects(nodes.map(node => node.bounds));
  const scale = Math.min(viewScale, MAX_ACTIVE_SIDE_PX / Math.max(w, h));
  return { pixelRect: uniteRects(nodes.map(node => getNodePixelRect(node, scale))), scale };
}
