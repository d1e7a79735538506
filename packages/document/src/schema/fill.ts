import { z } from 'zod';

/** An sRGB color, `#RRGGBB` or `#RRGGBBAA`. */
export const colorSchema = z.string().regex(/^#([0-9a-f]{6}|[0-9a-f]{8})$/i);

export const unitIntervalSchema = z.number().min(0).max(1);

const gradientStopSchema = z.object({
  offset: unitIntervalSchema,
  color: colorSchema,
});

export const MAX_GRADIENT_STOP_COUNT = 8;

const gradientStopsSchema = z.array(gradientStopSchema).min(2).max(MAX_GRADIENT_STOP_COUNT);

const solidFillSchema = z.object({
  type: z.literal('solid'),
  color: colorSchema,
});

const linearGradientSchema = z.object({
  type: z.literal('linear'),
  /** Degrees clockwise: 0 runs left to right, 90 top to bottom. */
  angle: z.number().default(90),
  stops: gradientStopsSchema,
});

/** Runs from the center of the filled box to its corners. */
const radialGradientSchema = z.object({
  type: z.literal('radial'),
  stops: gradientStopsSchema,
});

export const gradientSchema = z.discriminatedUnion('type', [
  linearGradientSchema,
  radialGradientSchema,
]);

export const fillSchema = z.discriminatedUnion('type', [
  solidFillSchema,
  linearGradientSchema,
  radialGradientSchema,
]);

export type GradientStop = z.infer<typeof gradientStopSchema>;
export type Gradient = z.infer<typeof gradientSchema>;
export type Fill = z.infer<typeof fillSchema>;

/** Returns a fill of one color. */
export function createSolidFill(color: string): z.infer<typeof solidFillSchema> {
  return { type: 'solid', color };
}
