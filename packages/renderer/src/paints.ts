import {
  convertDegreesToRadians,
  getCenter,
  type Fill,
  type Gradient,
  type Rect,
} from '@surimono/document';
import { convertToSkColor } from './colors';
import type { DrawContext } from './drawContext';
import { STROKE_CAPS, STROKE_JOINS, STYLE_STROKE, TILE_CLAMP, TILE_DECAL } from './skiaEnums';
import type { SkPaint, SkShader } from './skiaTypes';

/** A Gaussian blur is negligible beyond this many standard deviations. */
export const BLUR_EXTENT_SIGMAS = 3;

/** Creates an antialiased black paint. */
export function createPaint({ skia, trackResource }: DrawContext): SkPaint {
  return trackResource(skia.Paint());
}

export function createColorPaint(context: DrawContext, color: string): SkPaint {
  const paint = createPaint(context);
  paint.setColor(convertToSkColor(color));
  return paint;
}

export function createShaderPaint(context: DrawContext, shader: SkShader): SkPaint {
  const paint = createPaint(context);
  paint.setShader(shader);
  return paint;
}

export function createStrokePaint(
  context: DrawContext,
  color: string,
  {
    width,
    cap = 'round',
    join = 'round',
  }: { width: number; cap?: keyof typeof STROKE_CAPS; join?: keyof typeof STROKE_JOINS },
): SkPaint {
  const paint = createColorPaint(context, color);
  paint.setStyle(STYLE_STROKE);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(STROKE_CAPS[cap]);
  paint.setStrokeJoin(STROKE_JOINS[join]);
  return paint;
}

/** Creates a paint for `saveLayer` that blurs and fades everything drawn in the layer. */
export function createGroupPaint(context: DrawContext, { alpha = 1, blurSigma = 0 }): SkPaint {
  const paint = createPaint(context);
  paint.setAlphaf(alpha);
  if (blurSigma > 0) {
    const filter = context.skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TILE_DECAL, null);
    paint.setImageFilter(context.trackResource(filter));
  }
  return paint;
}

function createGradientShader({ skia }: DrawContext, gradient: Gradient, box: Rect): SkShader {
  const stops = [...gradient.stops].sort((first, second) => first.offset - second.offset);
  const colors = stops.map(stop => convertToSkColor(stop.color));
  const offsets = stops.map(stop => stop.offset);
  const center = getCenter(box);
  if (gradient.type === 'radial') {
    const radius = Math.hypot(box.w, box.h) / 2;
    return skia.Shader.MakeRadialGradient(center, radius, colors, offsets, TILE_CLAMP);
  }
  // As in CSS, the first and last stops pass through opposite corners of the box.
  const radians = convertDegreesToRadians(gradient.angle);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const halfLength = (Math.abs(box.w * cosine) + Math.abs(box.h * sine)) / 2;
  return skia.Shader.MakeLinearGradient(
    { x: center.x - cosine * halfLength, y: center.y - sine * halfLength },
    { x: center.x + cosine * halfLength, y: center.y + sine * halfLength },
    colors,
    offsets,
    TILE_CLAMP,
  );
}

/** Creates a paint for `fill`; a gradient spans `box`. */
export function createFillPaint(context: DrawContext, fill: Fill, box: Rect): SkPaint {
  return fill.type === 'solid'
    ? createColorPaint(context, fill.color)
    : createShaderPaint(context, context.trackResource(createGradientShader(context, fill, box)));
}
