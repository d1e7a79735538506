import type { Rect, SizePx } from '@surimono/document';
import type { SkSurface } from '../skiaTypes';

/** Maps document points to view points: `view = document * scale + (x, y)`. */
export interface Viewport {
  scale: number;
  x: number;
  y: number;
}

/** A viewport and the size of its view, both in physical pixels. */
export type PixelViewport = Viewport & SizePx;

/** Scales, then rotates (degrees clockwise) about the origin, then translates; in document pixels. */
export interface LayerTransform {
  originX: number;
  originY: number;
  translateX: number;
  translateY: number;
  scaleX: number;
  scaleY: number;
  rotation: number;
}

export const IDENTITY_TRANSFORM: LayerTransform = {
  originX: 0,
  originY: 0,
  translateX: 0,
  translateY: 0,
  scaleX: 1,
  scaleY: 1,
  rotation: 0,
};

/** A grid of pixels over the document. `pixelRect` is in document coordinates times `scale`. */
export interface PixelGrid {
  pixelRect: Rect;
  scale: number;
}

/** Composited layers. The surface is valid only during the frame listener's call. */
export interface ScenePlane extends PixelGrid {
  surface: SkSurface;
  /** The areas of the surface that differ from this plane of the previous frame. */
  changedRects: Rect[];
}

/** What the view shows, bottom first. */
export interface SceneFrame {
  /** The whole page at low resolution while zoomed in. A pan or pinch reveals it around `base`. */
  overview: ScenePlane | null;
  /** Every layer. It is hidden while there is an `active` plane. */
  base: ScenePlane | null;
  /** Shown only with `active`, as is `above`. Both outlast a gesture, so that the next reuses them. */
  below: ScenePlane | null;
  /** The layers that a gesture is transforming. */
  active: ScenePlane | null;
  above: ScenePlane | null;
}
