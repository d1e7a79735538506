import { inflateRect, type Gradient, type ImageLayer, type Rect } from '@surimono/document';
import { beginGroup } from '../beginGroup';
import type { DrawContext } from '../drawContext';
import { getImageColorMatrix } from '../effects/colorMatrices';
import { createHalftoneShader } from '../effects/halftone';
import { createCropShader, createFilteredPaint, getRoundedFrame } from '../effects/imagePaint';
import { drawStickerEffects } from '../effects/stickerEffects';
import { BLUR_EXTENT_SIGMAS, createFillPaint, createGroupPaint } from '../paints';
import { convertToSkRect, getLocalRect, getShorterSide } from '../rects';
import { BLEND_SOURCE_ATOP, CLIP_INTERSECT } from '../skiaEnums';
import type { SkImage } from '../skiaTypes';
import { drawAlignedImage } from './drawAlignedImage';

/** The sigma of `blur: 1`, as a fraction of the frame's shorter side. */
const MAX_BLUR_SIGMA = 0.05;

const UNIT_SQUARE: Rect = { x: 0, y: 0, w: 1, h: 1 };

const VIGNETTE_GRADIENT: Gradient = {
  type: 'radial',
  stops: [
    { offset: 0.3, color: '#00000000' },
    { offset: 0.5, color: '#00000020' },
    { offset: 0.75, color: '#00000088' },
    { offset: 1, color: '#000000F0' },
  ],
};

function drawVignette(context: DrawContext, layer: ImageLayer): void {
  const paint = createFillPaint(context, VIGNETTE_GRADIENT, UNIT_SQUARE);
  paint.setAlphaf(layer.imageEffectParameters.vignette);
  paint.setBlendMode(BLEND_SOURCE_ATOP);
  context.canvas.scale(layer.w, layer.h);
  context.canvas.drawPaint(paint);
}

/** Draws an image layer with its effects, all of which `bounds` contains. */
export function drawImage(
  context: DrawContext,
  layer: ImageLayer,
  image: SkImage,
  bounds: Rect,
): void {
  const { canvas } = context;
  const { filter, intensity, blur, vignette } = layer.imageEffectParameters;
  const unitPx = getShorterSide(layer);
  const frame = getRoundedFrame(layer);
  const cropShader = createCropShader(context, layer, image);
  const paint = createFilteredPaint(
    context,
    filter?.type === 'halftone'
      ? createHalftoneShader(context, cropShader, filter, { intensity, unitPx })
      : cropShader,
    getImageColorMatrix(layer.imageEffectParameters),
  );

  const needsShader = filter?.type === 'halftone' || layer.removesWhite || layer.binarizesAlpha;

  drawStickerEffects(context, layer, image, bounds);
  if (vignette > 0) {
    beginGroup(context, getLocalRect(layer));
  }
  if (blur > 0) {
    // The image extends beyond the frame before it is blurred, so the frame's edge stays opaque.
    const blurSigma = blur * MAX_BLUR_SIGMA * unitPx;
    const area = inflateRect(getLocalRect(layer), BLUR_EXTENT_SIGMAS * blurSigma);
    const saveCount = canvas.save();
    canvas.clipRRect(frame, CLIP_INTERSECT, true);
    beginGroup(context, area, createGroupPaint(context, { blurSigma }));
    canvas.drawRect(convertToSkRect(area), paint);
    canvas.restoreToCount(saveCount);
  } else if (needsShader || !drawAlignedImage(context, layer, image, paint)) {
    canvas.drawRRect(frame, paint);
  }
  if (vignette > 0) {
    drawVignette(context, layer);
    canvas.restore();
  }
}
