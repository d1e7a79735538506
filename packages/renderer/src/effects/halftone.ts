import type { ImageFilter } from '@surimono/document';
import { parseColor } from '../colors';
import type { DrawContext } from '../drawContext';
import type { SkShader } from '../skiaTypes';
import { defineRuntimeShader } from './runtimeShaders';

/** A 45° screen of round dots, which merge into a checkerboard at 50% and invert beyond it. */
const createScreenShader = defineRuntimeShader(`
uniform shader image;
uniform float4 inkColor;
uniform float4 paperColor;
uniform float frequency;
uniform float softness;
uniform float intensity;

half4 main(float2 position) {
  float4 source = image.eval(position);
  float luma = dot(source.rgb, float3(0.2126, 0.7152, 0.0722)) / max(source.a, 0.001);
  float2 wave = cos(position * frequency);
  float threshold = 0.5 + 0.5 * wave.x * wave.y;
  float coverage = saturate(((1.0 - luma) * (1.0 + softness) - threshold) / softness);
  return mix(source, mix(paperColor, inkColor, coverage) * source.a, intensity);
}`);

function premultiplyColor(color: string): number[] {
  const [red, green, blue, alpha] = parseColor(color);
  return [red * alpha, green * alpha, blue * alpha, alpha];
}

/** Screens `imageShader`; `filter.cellSize` is a fraction of `unitPx`. */
export function createHalftoneShader(
  context: DrawContext,
  imageShader: SkShader,
  filter: Extract<ImageFilter, { type: 'halftone' }>,
  { intensity, unitPx }: { intensity: number; unitPx: number },
): SkShader {
  const frequency = (Math.PI * Math.SQRT2) / (filter.cellSize * unitPx);
  // The threshold changes by at most this much across one surface pixel.
  const softness = frequency / (2 * context.scale);
  const uniforms = [
    ...premultiplyColor(filter.inkColor),
    ...premultiplyColor(filter.paperColor),
    frequency,
    softness,
    intensity,
  ];
  return createScreenShader(context, imageShader, uniforms);
}
