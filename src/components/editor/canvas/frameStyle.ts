import type { Frame } from '@surimono/document';
import { convertToViewRect, type Viewport } from '@surimono/editor';

/** Returns the style that places an absolute view, whose origin is the canvas's, over `frame`. */
export function getFrameStyle(frame: Frame, viewport: Viewport) {
  'worklet';
  const { x, y, w, h, rotation } = convertToViewRect(frame, viewport);
  return {
    width: w,
    height: h,
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotation}deg` }],
  };
}
