import {
  clampNumber,
  getCenter,
  rotatePoint,
  type Point,
  type Rect,
  type SizePx,
} from '../geometry';
import type { ImageLayer } from '../schema/layer';
import { getCoverCrop } from './images';
import { centerLayer } from './transform';

export const MAX_CROP_ZOOM = 8;

/** Returns the size that the whole image has in the document, at the layer's current crop. */
export function getUncroppedSize({ w, h, crop }: ImageLayer): SizePx {
  return { width: w / crop.w, height: h / crop.h };
}

/** Returns the image's enlargement; 1 when it just covers its frame. */
export function getCropZoom({ crop }: ImageLayer): number {
  return 1 / Math.max(crop.w, crop.h);
}

/** Centers a crop of this size as near to `center` as the image allows, all in image fractions. */
export function positionCrop({ w, h }: Pick<Rect, 'w' | 'h'>, center: Point): Rect {
  return {
    x: clampNumber(center.x - w / 2, 0, 1 - w),
    y: clampNumber(center.y - h / 2, 0, 1 - h),
    w,
    h,
  };
}

/** Enlarges the image about the center of its frame; `zoom` is limited to 1 to `MAX_CROP_ZOOM`. */
export function setCropZoom(layer: ImageLayer, zoom: number): ImageLayer {
  const { w, h } = getCoverCrop(getUncroppedSize(layer), layer);
  const factor = clampNumber(zoom, 1, MAX_CROP_ZOOM);
  return { ...layer, crop: positionCrop({ w: w / factor, h: h / factor }, getCenter(layer.crop)) };
}

/** Slides the image under its frame by `offset`, in document pixels, until it reaches an edge. */
export function panCrop(layer: ImageLayer, offset: Point): ImageLayer {
  const { width, height } = getUncroppedSize(layer);
  const { x, y } = rotatePoint(offset, { x: 0, y: 0 }, -layer.rotation);
  const center = getCenter(layer.crop);
  const crop = positionCrop(layer.crop, {
    x: center.x - (layer.flipX ? -x : x) / width,
    y: center.y - (layer.flipY ? -y : y) / height,
  });
  return { ...layer, crop };
}

/** Reshapes the frame to `aspectRatio` (width over height), keeping its center, longer side and zoom. */
export function setCropAspectRatio(layer: ImageLayer, aspectRatio: number): ImageLayer {
  const longerSide = Math.max(layer.w, layer.h);
  const frame = {
    w: longerSide * Math.min(1, aspectRatio),
    h: longerSide * Math.min(1, 1 / aspectRatio),
  };
  const { w, h } = getCoverCrop(getUncroppedSize(layer), frame);
  const zoom = getCropZoom(layer);
  const crop = positionCrop({ w: w / zoom, h: h / zoom }, getCenter(layer.crop));
  return centerLayer({ ...layer, ...frame, crop }, getCenter(layer));
}

/** Shrinks the frame to `bounds`, given in fractions of the crop. What remains does not move. */
export function trimCrop(layer: ImageLayer, bounds: Rect): ImageLayer {
  const { crop, w, h, flipX, flipY, rotation } = layer;
  const origin = getCenter(layer);
  const { x, y } = getCenter(bounds);
  const center = {
    x: origin.x + (x - 0.5) * (flipX ? -w : w),
    y: origin.y + (y - 0.5) * (flipY ? -h : h),
  };
  const trimmedCrop = positionCrop(
    { w: crop.w * bounds.w, h: crop.h * bounds.h },
    { x: crop.x + crop.w * x, y: crop.y + crop.h * y },
  );
  return centerLayer(
    { ...layer, w: w * bounds.w, h: h * bounds.h, crop: trimmedCrop },
    rotatePoint(center, origin, rotation),
  );
}
