import { getUncroppedSize, inflateRect, type ImageLayer } from '@surimono/document';
import type { DrawContext } from '../drawContext';
import { getImageColorMatrix } from '../effects/colorMatrices';
import { getRoundedFrame } from '../effects/imagePaint';
import { containsRect } from '../rects';
import { CLIP_INTERSECT } from '../skiaEnums';
import type { SkImage, SkPaint } from '../skiaTypes';

/** Decoding rounds the longer side up and then the shorter one to the nearest pixel. */
const MAX_SIZE_ERROR_PX = 1.5;

/**
 * Copies an image that was decoded at its drawn size onto the nearest surface pixels, because a
 * second resampling would only blur it. Returns false, without drawing, for any other image.
 */
export function drawAlignedImage(
  { canvas, applyColorMatrix, trackResource }: DrawContext,
  layer: ImageLayer,
  image: SkImage,
  paint: SkPaint,
): boolean {
  const [scaleX = 0, , frameX = 0, , scaleY = 0, frameY = 0] = trackResource(
    canvas.getTotalMatrix(),
  ).get();
  const uncropped = getUncroppedSize(layer);
  const width = uncropped.width * scaleX;
  const height = uncropped.height * scaleY;
  const frameRect = { x: frameX, y: frameY, w: layer.w * scaleX, h: layer.h * scaleY };
  const imageRect = {
    x: Math.round(frameX - layer.crop.x * width),
    y: Math.round(frameY - layer.crop.y * height),
    w: image.width(),
    h: image.height(),
  };
  if (
    layer.rotation !== 0 ||
    Math.max(Math.abs(imageRect.w - width), Math.abs(imageRect.h - height)) > MAX_SIZE_ERROR_PX ||
    !containsRect(inflateRect(imageRect, 0.5), frameRect)
  ) {
    return false;
  }
  canvas.save();
  canvas.clipRRect(getRoundedFrame(layer), CLIP_INTERSECT, layer.cornerRadius > 0);
  canvas.scale(1 / scaleX, 1 / scaleY);
  canvas.translate(imageRect.x - frameX, imageRect.y - frameY);
  const colorMatrix = applyColorMatrix && getImageColorMatrix(layer.imageEffectParameters);
  if (colorMatrix) {
    canvas.drawImage(trackResource(applyColorMatrix(image, colorMatrix)), 0, 0);
  } else {
    canvas.drawImage(image, 0, 0, paint);
  }
  canvas.restore();
  return true;
}
