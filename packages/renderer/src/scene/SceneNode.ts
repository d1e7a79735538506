import type { ImageEffectParameters, Rect } from '@surimono/document';
import type { Drawable } from '../drawables';
import type { SkImage } from '../skiaTypes';

/** A drawable whose resources are loaded. It keeps its identity until its pixels change. */
export interface SceneNode extends Drawable {
  image: SkImage | null;
  bounds: Rect;
  /** Present while a color slider is moving. `keyframes`, if any, are drawn in place of the node. */
  scrub?: { field: keyof ImageEffectParameters; keyframes?: { node: SceneNode; alpha: number }[] };
}
