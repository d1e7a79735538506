import type { ImageLayer } from '@surimono/document';
import type { DrawContext } from '../drawContext';
import { createShaderPaint } from '../paints';
import { convertToSkRRect, getLocalRect, getShorterSide } from '../rects';
import { FILTER_LINEAR, MIPMAP_NEAREST, TILE_CLAMP } from '../skiaEnums';
import type { SkImage, SkPaint, SkRRect, SkShader } from '../skiaTypes';
import type { ColorMatrix } from './colorMatrices';
import { defineRuntimeShader } from './runtimeShaders';

const createInkShader = defineRuntimeShader(`
uniform shader image;
uniform float removesWhite;
uniform float whitePoint;
uniform float binarizesAlpha;

half4 main(float2 position) {
  float4 source = image.eval(position);
  float3 color = saturate(source.rgb / max(source.a, 0.001));
  float whiteness = smoothstep(whitePoint - 0.12, whitePoint, min(color.r, min(color.g, color.b)));
  float alpha = source.a * (1.0 - removesWhite * whiteness);
  alpha = mix(alpha, step(0.5, alpha), binarizesAlpha);
  return half4(color * alpha, alpha);
}`);

export function getRoundedFrame(layer: ImageLayer): SkRRect {
  return convertToSkRRect(getLocalRect(layer), layer.cornerRadius * getShorterSide(layer));
}

/** Creates a shader that maps the cropped part of `image` onto the frame, with its print fixes. */
export function createCropShader(
  context: DrawContext,
  layer: ImageLayer,
  image: SkImage,
): SkShader {
  const { skia, trackResource } = context;
  const { crop, removesWhite, whitePoint, binarizesAlpha } = layer;
  const fullWidth = layer.w / crop.w;
  const fullHeight = layer.h / crop.h;
  const matrix = trackResource(skia.Matrix());
  matrix.translate(-crop.x * fullWidth, -crop.y * fullHeight);
  matrix.scale(fullWidth / image.width(), fullHeight / image.height());
  const shader = trackResource(
    image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NEAREST, matrix),
  );
  return removesWhite || binarizesAlpha
    ? createInkShader(context, shader, [Number(removesWhite), whitePoint, Number(binarizesAlpha)])
    : shader;
}

export function createFilteredPaint(
  context: DrawContext,
  shader: SkShader,
  colorMatrix: ColorMatrix | null,
): SkPaint {
  const paint = createShaderPaint(context, shader);
  if (colorMatrix) {
    paint.setColorFilter(context.trackResource(context.skia.ColorFilter.MakeMatrix(colorMatrix)));
  }
  return paint;
}
