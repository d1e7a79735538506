import { z } from 'zod';
import { colorSchema, unitIntervalSchema } from './fill';

const lengthSchema = z.number().min(0).max(4);
const offsetSchema = z.number().min(-4).max(4);
const adjustmentSchema = z.number().min(-1).max(1).default(0);

/** `width` is measured outward from the edge of the glyph or image. */
const outlineSchema = z.object({ color: colorSchema, width: lengthSchema });

/** `blur` is the Gaussian sigma. */
const shadowSchema = z.object({
  color: colorSchema,
  offsetX: offsetSchema.default(0),
  offsetY: offsetSchema.default(0),
  blur: lengthSchema.default(0),
});

/** Lengths are multiples of the font size, so an effect scales with its text. */
export const textEffectParametersSchema = z.object({
  /** Innermost first. */
  strokes: z.array(outlineSchema).max(4).default([]),
  shadows: z.array(shadowSchema).max(4).default([]),
  /** The outlined text swept along the offset. */
  extrusion: z
    .object({ color: colorSchema, offsetX: offsetSchema, offsetY: offsetSchema })
    .nullable()
    .default(null),
  /** A filled box behind each line. */
  label: z
    .object({ color: colorSchema, padding: lengthSchema, radius: lengthSchema })
    .nullable()
    .default(null),
  /** Leaves the glyph interiors transparent. */
  hollow: z.boolean().default(false),
});

const imageFilterSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('colorMatrix'),
    /** Row-major 4×5 matrix over unpremultiplied channels in the range 0 to 1. */
    matrix: z.array(z.number()).length(20),
  }),
  z.object({
    type: z.literal('duotone'),
    shadowColor: colorSchema,
    highlightColor: colorSchema,
  }),
  z.object({
    type: z.literal('halftone'),
    cellSize: z.number().min(0.002).max(0.2),
    inkColor: colorSchema,
    paperColor: colorSchema,
  }),
]);

/** Lengths are fractions of the shorter side of the layer's frame. */
export const imageEffectParametersSchema = z.object({
  filter: imageFilterSchema.nullable().default(null),
  intensity: unitIntervalSchema.default(1),
  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  saturation: adjustmentSchema,
  warmth: adjustmentSchema,
  blur: unitIntervalSchema.default(0),
  vignette: unitIntervalSchema.default(0),
  outline: outlineSchema.nullable().default(null),
  shadow: shadowSchema.nullable().default(null),
});

export type TextEffectParameters = z.infer<typeof textEffectParametersSchema>;
export type ImageFilter = z.infer<typeof imageFilterSchema>;
export type ImageEffectParameters = z.infer<typeof imageEffectParametersSchema>;

/** The image adjustments in display order. Each runs up to 1, and 0 changes nothing. */
export const IMAGE_ADJUSTMENTS = [
  { field: 'brightness', minimum: -1 },
  { field: 'contrast', minimum: -1 },
  { field: 'saturation', minimum: -1 },
  { field: 'warmth', minimum: -1 },
  { field: 'blur', minimum: 0 },
  { field: 'vignette', minimum: 0 },
] as const;
