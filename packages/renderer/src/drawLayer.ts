import {
  getCenter,
  inflateRect,
  textEffectParametersSchema,
  type Layer,
  type Rect,
} from '@surimono/document';
import { layoutText, type FontRegistry } from '@surimono/typography';
import { beginGroup } from './beginGroup';
import { getDrawableBounds, type Drawable } from './drawables';
import { withDrawContext, type DrawContext } from './drawContext';
import { drawIllustration } from './layers/drawIllustration';
import { drawImage } from './layers/drawImage';
import { drawShape } from './layers/drawShape';
import { drawText } from './layers/drawText';
import { createFillPaint, createGroupPaint, createPaint } from './paints';
import { getPath } from './pathCache';
import { convertToSkRect, getLocalRect } from './rects';
import { BLEND_SOURCE_IN, CLIP_INTERSECT } from './skiaEnums';
import type { SkCanvas, SkImage } from './skiaTypes';
import { getLocalVisualBounds } from './visualBounds';

export interface LayerResources {
  /** Prepared for the text of the layer or of its mask source. */
  fonts: FontRegistry;
  /** The decoded `imageRef` of an image layer, at any resolution. */
  image: SkImage | null;
}

/** A text mask is its glyphs alone. */
const MASK_TEXT_STYLE = {
  fill: { type: 'solid', color: '#000000' },
  textEffectParameters: textEffectParametersSchema.parse({}),
} as const;

function applyFrameTransform(canvas: SkCanvas, layer: Layer): void {
  const center = getCenter(layer);
  canvas.translate(center.x, center.y);
  canvas.rotate(layer.rotation, 0, 0);
  canvas.scale(layer.flipX ? -1 : 1, layer.flipY ? -1 : 1);
  canvas.translate(-layer.w / 2, -layer.h / 2);
}

function revertFrameTransform(canvas: SkCanvas, layer: Layer): void {
  const center = getCenter(layer);
  canvas.translate(layer.w / 2, layer.h / 2);
  canvas.scale(layer.flipX ? -1 : 1, layer.flipY ? -1 : 1);
  canvas.rotate(-layer.rotation, 0, 0);
  canvas.translate(-center.x, -center.y);
}

function drawContent(context: DrawContext, layer: Layer, { fonts, image }: LayerResources): void {
  const { canvas, scale } = context;
  const getEffectBounds = () => inflateRect(getLocalVisualBounds(layer, fonts), 1 / scale);
  const saveCount = canvas.save();
  applyFrameTransform(canvas, layer);
  switch (layer.type) {
    case 'text':
      drawText(context, layer, layoutText(layer, fonts), getEffectBounds());
      break;
    case 'image':
      if (!image) {
        throw new Error(`Image layer "${layer.id}" has no decoded image`);
      }
      drawImage(context, layer, image, getEffectBounds());
      break;
    case 'illustration':
      drawIllustration(context, layer);
      break;
    case 'shape':
      drawShape(context, layer);
      break;
    case 'gradient': {
      const frame = getLocalRect(layer);
      canvas.drawRect(convertToSkRect(frame), createFillPaint(context, layer.gradient, frame));
      break;
    }
  }
  canvas.restoreToCount(saveCount);
}

/** Restricts later drawing to the alpha of `source`, until the canvas is restored. */
function beginMask(context: DrawContext, source: Layer, fonts: FontRegistry, bounds: Rect): void {
  const { canvas } = context;
  const layout = source.type === 'text' ? layoutText(source, fonts) : null;
  if (layout?.colorLayers.length === 0) {
    // One path can be a clip, which needs no offscreen layer and skips the hidden pixels.
    applyFrameTransform(canvas, source);
    canvas.clipPath(getPath(context, layout.pathData), CLIP_INTERSECT, true);
    revertFrameTransform(canvas, source);
    return;
  }
  beginGroup(context, bounds);
  const shape = source.type === 'text' ? { ...source, ...MASK_TEXT_STYLE } : source;
  drawContent(context, shape, { fonts, image: null });
  const paint = createPaint(context);
  paint.setBlendMode(BLEND_SOURCE_IN);
  beginGroup(context, bounds, paint);
}

/** Draws one layer with its mask, effects and opacity, on a canvas in document coordinates. */
export function drawLayer(
  target: Omit<DrawContext, 'trackResource'>,
  drawable: Drawable,
  resources: LayerResources,
): void {
  const { layer, maskSource } = drawable;
  const exactBounds = getDrawableBounds(drawable, resources.fonts);
  if (!exactBounds) {
    return;
  }
  const bounds = inflateRect(exactBounds, 1 / target.scale);
  withDrawContext(target, context => {
    if (layer.opacity < 1) {
      const paint = createGroupPaint(context, { alpha: layer.opacity });
      beginGroup(context, bounds, paint);
    }
    if (maskSource) {
      beginMask(context, maskSource, resources.fonts, bounds);
    }
    drawContent(context, layer, resources);
  });
}
