import type { Frame, Point } from '@surimono/document';
import type { SnapLines } from '../snapping';
import type { Viewport, ViewportLimits } from '../viewport';

/** The view points of the first two fingers. With one finger, `second` equals `first`. */
export interface Pointers {
  first: Point;
  second: Point;
  count: number;
}

interface GestureStart {
  startPointers: Pointers;
  viewport: Viewport;
}

/** Pans and zooms the view. */
export interface ViewportGesture extends GestureStart {
  kind: 'viewport';
  limits: ViewportLimits;
}

/** Plain data, so that the UI thread can evaluate it for each touch event. */
export interface LayerGesture extends GestureStart {
  kind: 'move' | 'scale' | 'resize' | 'rotate' | 'pinch';
  layerIds: readonly string[];
  /** The selection's frame when the gesture began. */
  frame: Frame;
  /** The direction of the dragged handle. */
  direction: Point;
  /** The distance already moved when a second finger turned a move into a pinch. */
  initialOffset: Point;
  snapLines: SnapLines;
  /** The longest side that the frame may grow to. */
  maxSidePx: number;
  /** True when a cached bitmap cannot show the result, so each update redraws the layers. */
  needsRedraw: boolean;
  /** True when the gesture moves and zooms an image inside its frame. */
  movesCrop: boolean;
}

export type CanvasGesture = ViewportGesture | LayerGesture;

/** Scales and rotates about `origin`, then moves by `offset`. */
export interface Similarity {
  origin: Point;
  factor: number;
  degrees: number;
  offset: Point;
}

/** What a layer gesture shows for the current pointers. */
export interface GestureFeedback {
  transform: Similarity;
  frame: Frame;
  guideX: number | null;
  guideY: number | null;
  snappedAngle: number | null;
}
