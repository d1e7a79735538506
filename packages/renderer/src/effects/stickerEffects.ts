import {
  clampNumber,
  inflateRect,
  type ImageEffectParameters,
  type ImageLayer,
  type Rect,
} from '@surimono/document';
import { beginGroup } from '../beginGroup';
import { splitAlpha } from '../colors';
import type { DrawContext } from '../drawContext';
import { BLUR_EXTENT_SIGMAS, createGroupPaint } from '../paints';
import { convertToSkRect, getLocalRect, getShorterSide, roundRectOut, scaleRect } from '../rects';
import { FILTER_LINEAR, MIPMAP_NEAREST, TILE_CLAMP } from '../skiaEnums';
import type { SkImage } from '../skiaTypes';
import { rasterizeRegion } from '../surfaces';
import { createSilhouetteMatrix } from './colorMatrices';
import { createCropShader, createFilteredPaint, getRoundedFrame } from './imagePaint';

const MIN_SILHOUETTE_SIDE_PX = 192;
const MAX_SILHOUETTE_SIDE_PX = 1024;
/** Discards the faint residue that background removal leaves, which stamping would amplify. */
const THRESHOLD_ALPHA_SLOPE = 8;
const SMOOTHING_SIGMA_PX = 1.2;
/** Restores a one-pixel edge from an edge blurred by `SMOOTHING_SIGMA_PX`. */
const SHARPENING_ALPHA_SLOPE = 2.5;
const STAMPS_PER_RING = 8;
/** The blur of a shadow spans about this many silhouette pixels. */
const SHADOW_SIGMA_PX = 4;

/** An alpha image at reduced resolution. `pixelRect` is in frame coordinates times `scale`. */
interface Silhouette {
  image: SkImage;
  pixelRect: Rect;
  scale: number;
}

type SilhouettePainter = (context: DrawContext, color: string) => void;

function drawImageAlpha(
  context: DrawContext,
  layer: ImageLayer,
  image: SkImage,
  { color, alphaSlope }: { color: string; alphaSlope: number },
): void {
  const shader = createCropShader(context, layer, image);
  const paint = createFilteredPaint(context, shader, createSilhouetteMatrix(color, alphaSlope));
  context.canvas.drawRRect(getRoundedFrame(layer), paint);
}

function drawSilhouette(
  context: DrawContext,
  { image, pixelRect, scale }: Silhouette,
  { color, alphaSlope }: { color: string; alphaSlope: number },
): void {
  const { canvas, trackResource } = context;
  const shader = image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NEAREST);
  canvas.save();
  canvas.scale(1 / scale, 1 / scale);
  canvas.translate(pixelRect.x, pixelRect.y);
  canvas.drawRect(
    convertToSkRect(getLocalRect(pixelRect)),
    createFilteredPaint(context, trackResource(shader), createSilhouetteMatrix(color, alphaSlope)),
  );
  canvas.restore();
}

/** Returns ring radii that halve in turn and add up to `radiusPx`. */
function listRingRadii(radiusPx: number): number[] {
  return radiusPx < 2.5 ? [radiusPx] : [...listRingRadii(radiusPx / 2), radiusPx / 2];
}

/**
 * Dilates the image's alpha by a disc, by stamping it around rings of doubling radius.
 * Skia's own dilate filter has a square kernel and takes seconds per megapixel in WebAssembly.
 */
function createOutlineSilhouette(
  context: DrawContext,
  layer: ImageLayer,
  sourceImage: SkImage,
  radius: number,
): Silhouette {
  const { skia } = context;
  const bounds = inflateRect(getLocalRect(layer), radius);
  const longerSide = Math.max(bounds.w, bounds.h);
  const scale =
    clampNumber(longerSide * context.scale, MIN_SILHOUETTE_SIDE_PX, MAX_SILHOUETTE_SIDE_PX) /
    longerSide;
  const pixelRect = roundRectOut(
    inflateRect(scaleRect(bounds, scale), BLUR_EXTENT_SIGMAS * SMOOTHING_SIGMA_PX + 2),
  );
  let image = rasterizeRegion(skia, pixelRect, scale, passContext =>
    drawImageAlpha(passContext, layer, sourceImage, {
      color: '#000000',
      alphaSlope: THRESHOLD_ALPHA_SLOPE,
    }),
  );
  const applyPass = (draw: (passContext: DrawContext, input: SkImage) => void) => {
    const input = image;
    try {
      image = rasterizeRegion(skia, getLocalRect(pixelRect), 1, pass => draw(pass, input));
    } finally {
      input.dispose();
    }
  };

  listRingRadii(radius * scale).forEach((ringRadius, ringIndex) =>
    applyPass(({ canvas }, input) => {
      canvas.drawImage(input, 0, 0);
      for (let stampIndex = 0; stampIndex < STAMPS_PER_RING; stampIndex++) {
        // Each ring is turned against the last, so that their polygons add up to a circle.
        const angle = (2 * Math.PI * (stampIndex + 0.38 * ringIndex)) / STAMPS_PER_RING;
        canvas.drawImage(
          input,
          Math.round(ringRadius * Math.cos(angle)),
          Math.round(ringRadius * Math.sin(angle)),
        );
      }
    }),
  );
  applyPass((passContext, input) => {
    passContext.canvas.saveLayer(createGroupPaint(passContext, { blurSigma: SMOOTHING_SIGMA_PX }));
    passContext.canvas.drawImage(input, 0, 0);
  });
  return { image: context.trackResource(image), pixelRect, scale };
}

function drawShadow(
  context: DrawContext,
  { color, offsetX, offsetY, blur }: NonNullable<ImageEffectParameters['shadow']>,
  { casterBounds, unitPx }: { casterBounds: Rect; unitPx: number },
  paintCaster: SilhouettePainter,
): void {
  context.canvas.translate(offsetX * unitPx, offsetY * unitPx);
  const blurSigma = blur * unitPx;
  if (blurSigma === 0) {
    paintCaster(context, color);
    return;
  }
  const bounds = inflateRect(casterBounds, BLUR_EXTENT_SIGMAS * blurSigma);
  const scale = Math.min(
    SHADOW_SIGMA_PX / blurSigma,
    MAX_SILHOUETTE_SIDE_PX / Math.max(bounds.w, bounds.h),
    context.scale,
  );
  const pixelRect = roundRectOut(scaleRect(bounds, scale));
  const image = rasterizeRegion(context.skia, pixelRect, scale, passContext => {
    passContext.canvas.saveLayer(createGroupPaint(passContext, { blurSigma }));
    paintCaster(passContext, color);
  });
  context.trackResource(image);
  drawSilhouette(context, { image, pixelRect, scale }, { color, alphaSlope: 1 });
}

/** Draws the shadow and the sticker outline, which follow the alpha of `image`, within `bounds`. */
export function drawStickerEffects(
  context: DrawContext,
  layer: ImageLayer,
  image: SkImage,
  bounds: Rect,
): void {
  const { canvas } = context;
  const { outline, shadow } = layer.imageEffectParameters;
  const unitPx = getShorterSide(layer);
  const radius = (outline?.width ?? 0) * unitPx;
  const silhouette = radius > 0 ? createOutlineSilhouette(context, layer, image, radius) : null;

  const paintBody: SilhouettePainter = (target, color) => {
    if (silhouette) {
      const alphaSlope = Math.max(1, (SHARPENING_ALPHA_SLOPE * target.scale) / silhouette.scale);
      drawSilhouette(target, silhouette, { color, alphaSlope });
    } else {
      drawImageAlpha(target, layer, image, { color, alphaSlope: 1 });
    }
  };
  const beginColorGroup = (color: string) =>
    beginGroup(context, bounds, createGroupPaint(context, splitAlpha(color)));

  if (shadow) {
    beginColorGroup(shadow.color);
    const casterBounds = inflateRect(getLocalRect(layer), radius);
    drawShadow(context, shadow, { casterBounds, unitPx }, paintBody);
    canvas.restore();
  }
  if (outline && silhouette) {
    beginColorGroup(outline.color);
    paintBody(context, outline.color);
    canvas.restore();
  }
}
