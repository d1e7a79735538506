import { resizeCrop, translateLayer, type Layer, type Point, type Rect } from '@surimono/document';
import { getFramePoint } from './handles';

/**
 * Changes the size of a layer's frame without scaling its content: text wraps and an image is
 * cropped. The side in `direction` moves and the opposite one stays; (0, 0) keeps the center.
 */
export function resizeLayer(
  layer: Layer,
  { w, h }: Pick<Rect, 'w' | 'h'>,
  direction: Point,
): Layer {
  const fixedDirection = { x: -direction.x, y: -direction.y };
  const fixedPoint = getFramePoint(layer, fixedDirection);
  const movedPoint = getFramePoint({ ...layer, w, h }, fixedDirection);
  const offset = { x: fixedPoint.x - movedPoint.x, y: fixedPoint.y - movedPoint.y };
  switch (layer.type) {
    case 'text': {
      const sizing = layer.sizing === 'auto' ? 'wrap' : layer.sizing;
      return translateLayer({ ...layer, w, h, sizing }, offset);
    }
    case 'image': {
      const anchor = {
        x: (1 + fixedDirection.x * (layer.flipX ? -1 : 1)) / 2,
        y: (1 + fixedDirection.y * (layer.flipY ? -1 : 1)) / 2,
      };
      return translateLayer({ ...layer, w, h, crop: resizeCrop(layer, { w, h }, anchor) }, offset);
    }
    default:
      return translateLayer({ ...layer, w, h }, offset);
  }
}
