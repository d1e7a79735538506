import { clampNumber, getCenter, type Point, type Rect, type SizePx } from '@surimono/document';

/** A view point, in density-independent pixels, is a document point × `scale` + (`x`, `y`). */
export interface Viewport extends Point {
  scale: number;
}

export interface ViewportLimits {
  fittedScale: number;
  minScale: number;
  maxScale: number;
  /** The canvas in document pixels. */
  content: Rect;
  viewSize: SizePx;
}

const FIT_PADDING_DP = 20;
/** How far a zoomed canvas's edge can be pulled into the view, as a fraction of the view. */
const MAX_OVERSCROLL = 0.3;
/** Multiples of the scale at which the canvas fits the view. */
const MIN_ZOOM = 0.3;
const MAX_ZOOM = 12;

export function convertToDocumentPoint(point: Point, { scale, x, y }: Viewport): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function convertToViewRect<Target extends Rect>(
  rect: Target,
  { scale, x, y }: Viewport,
): Target {
  'worklet';
  return {
    ...rect,
    x: rect.x * scale + x,
    y: rect.y * scale + y,
    w: rect.w * scale,
    h: rect.h * scale,
  };
}

function centerViewport(point: Point, scale: number, { width, height }: SizePx): Viewport {
  return { scale, x: width / 2 - point.x * scale, y: height / 2 - point.y * scale };
}

/** Returns the viewport that shows all of `content`, centered. */
export function fitViewport(content: Rect, viewSize: SizePx): Viewport {
  const getAvailableLength = (length: number) =>
    Math.max(1, length / 2, length - 2 * FIT_PADDING_DP);
  const scale = Math.min(
    getAvailableLength(viewSize.width) / content.w,
    getAvailableLength(viewSize.height) / content.h,
  );
  return centerViewport(getCenter(content), scale, viewSize);
}

/** Returns `viewport` itself if it shows all of `rect`; otherwise centers it, zooming out if needed. */
export function revealRect(viewport: Viewport, rect: Rect, viewSize: SizePx): Viewport {
  const { x, y, w, h } = convertToViewRect(rect, viewport);
  if (x >= 0 && y >= 0 && x + w <= viewSize.width && y + h <= viewSize.height) {
    return viewport;
  }
  const scale = Math.min(viewport.scale, fitViewport(rect, viewSize).scale);
  return centerViewport(getCenter(rect), scale, viewSize);
}

export function getViewportLimits(content: Rect, viewSize: SizePx): ViewportLimits {
  const { scale } = fitViewport(content, viewSize);
  return {
    fittedScale: scale,
    minScale: scale * MIN_ZOOM,
    maxScale: Math.max(1, scale * MAX_ZOOM),
    content,
    viewSize,
  };
}

/** Limits the pan. The canvas is centered up to the fitted scale, and its pan range grows with the scale. */
export function clampViewport(
  viewport: Viewport,
  { content, viewSize, fittedScale }: ViewportLimits,
): Viewport {
  'worklet';
  const center = getCenter(convertToViewRect(content, viewport));
  const getCorrection = (position: number, contentLength: number, viewLength: number) => {
    const growth = (Math.max(0, viewport.scale - fittedScale) * contentLength) / 2;
    const maxOffset = growth + Math.min(growth, viewLength * MAX_OVERSCROLL);
    const offset = position - viewLength / 2;
    return clampNumber(offset, -maxOffset, maxOffset) - offset;
  };
  return {
    scale: viewport.scale,
    x: viewport.x + getCorrection(center.x, content.w, viewSize.width),
    y: viewport.y + getCorrection(center.y, content.h, viewSize.height),
  };
}
