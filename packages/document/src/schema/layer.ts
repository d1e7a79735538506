import { z } from 'zod';
import { MAX_QR_URL_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { artworkSchema, MAX_PALETTE_SIZE } from './artwork';
import { imageEffectParametersSchema, textEffectParametersSchema } from './effects';
import { colorSchema, fillSchema, gradientSchema, unitIntervalSchema } from './fill';

export const DEFAULT_FONT_ID = 'noto-sans-jp-700';
export const MAX_COORDINATE_PX = 1_000_000;

const identifierSchema = z.string().min(1).max(100);
const coordinateSchema = z.number().min(-MAX_COORDINATE_PX).max(MAX_COORDINATE_PX);
const extentSchema = z.number().positive().max(MAX_COORDINATE_PX);
const defaultFillSchema = fillSchema.default({ type: 'solid', color: '#141316' });
/** Fraction of the frame's shorter side. */
const cornerRadiusSchema = z.number().min(0).max(0.5).default(0);

/** `x`, `y`, `w` and `h` give the unrotated frame; `rotation` is degrees clockwise about its center. */
const commonFields = {
  id: identifierSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  w: extentSchema,
  h: extentSchema,
  rotation: z.number().default(0),
  opacity: unitIntervalSchema.default(1),
  locked: z.boolean().default(false),
  hidden: z.boolean().default(false),
  flipX: z.boolean().default(false),
  flipY: z.boolean().default(false),
  /** Layers with the same value are selected together. It does not affect drawing. */
  groupId: identifierSchema.nullable().default(null),
};

const catalogFields = {
  assetId: identifierSchema.nullable().default(null),
  /** The credit line, when the asset's license requires attribution. */
  credit: z.string().max(1000).nullable().default(null),
};

const maskTargetFields = {
  maskSourceLayerId: identifierSchema.nullable().default(null),
};

export const textLayerSchema = z.object({
  ...commonFields,
  type: z.literal('text'),
  text: z
    .string()
    .refine(
      text => Array.from(text).length <= MAX_TEXT_LENGTH,
      `text exceeds ${MAX_TEXT_LENGTH} characters`,
    )
    .default(''),
  /** `<family-slug>-<weight>`, with the suffix `-italic` for an italic face. */
  fontId: identifierSchema.default(DEFAULT_FONT_ID),
  fontSize: extentSchema.default(64),
  align: z.enum(['start', 'center', 'end']).default('center'),
  writingMode: z.enum(['horizontal', 'vertical']).default('horizontal'),
  /** Multiples of `fontSize`. */
  letterSpacing: z.number().min(-0.5).max(2).default(0),
  lineHeight: z.number().min(0.5).max(4).default(1.3),
  /**
   * `auto`: no wrapping, and the frame follows the text. `wrap`: lines wrap at
   * the frame's width (height when vertical), and the other side follows the
   * text. `shrink`: the frame is fixed and the text shrinks to fit it.
   */
  sizing: z.enum(['auto', 'wrap', 'shrink']).default('auto'),
  /** Degrees that the longest line subtends; positive arches upward. */
  arc: z.number().min(-360).max(360).default(0),
  fill: defaultFillSchema,
  /** The preset that `textEffectParameters` started from. */
  textEffect: identifierSchema.nullable().default(null),
  textEffectParameters: textEffectParametersSchema.prefault({}),
});

export const MIN_WHITE_POINT = 0.25;

export const imageLayerSchema = z.object({
  ...commonFields,
  ...catalogFields,
  ...maskTargetFields,
  type: z.literal('image'),
  /** The storage path of an upload or catalog image, or `local:<id>` until it is uploaded. */
  imageRef: z.string().min(1).max(500),
  /** Upright size of the full-resolution image; null while unknown. */
  sourceSize: z
    .object({ width: z.int().positive(), height: z.int().positive() })
    .nullable()
    .default(null),
  /** The part of the image that fills the frame, in fractions of its size. */
  crop: z
    .object({
      x: unitIntervalSchema,
      y: unitIntervalSchema,
      w: unitIntervalSchema.positive(),
      h: unitIntervalSchema.positive(),
    })
    .default({ x: 0, y: 0, w: 1, h: 1 }),
  cornerRadius: cornerRadiusSchema,
  /** Makes white transparent: alpha falls to 0 as the darkest channel rises to `whitePoint`. */
  removesWhite: z.boolean().default(false),
  /** Lower for paper that was photographed, and so looks gray. */
  whitePoint: z.number().min(MIN_WHITE_POINT).max(1).default(0.92),
  /** Rounds alpha to 0 or 1, after `removesWhite`. */
  binarizesAlpha: z.boolean().default(false),
  /** The image before its background was removed or erased. */
  originalImageRef: z.string().min(1).max(500).nullable().default(null),
  /** The preset that `imageEffectParameters.filter` started from. */
  imageEffect: identifierSchema.nullable().default(null),
  imageEffectParameters: imageEffectParametersSchema.prefault({}),
});

export const illustrationLayerSchema = z.object({
  ...commonFields,
  ...catalogFields,
  type: z.literal('illustration'),
  /** Embedded, so that the layer draws offline and outlives a withdrawn asset. */
  artwork: artworkSchema.default({ width: 1, height: 1, palette: ['#141316'], paths: [] }),
  /** Replaces `artwork.palette` by index; a missing entry keeps its color. */
  colours: z.array(colorSchema).max(MAX_PALETTE_SIZE).default([]),
  /** When set, the artwork repeats across the frame instead of stretching to it. */
  tiling: z
    .object({ tileWidth: extentSchema, angle: z.number().default(0) })
    .nullable()
    .default(null),
});

export const shapeLayerSchema = z.object({
  ...commonFields,
  type: z.literal('shape'),
  shape: z
    .enum(['rectangle', 'ellipse', 'line', 'triangle', 'star', 'heart', 'speechBubble', 'qrCode'])
    .default('rectangle'),
  fill: defaultFillSchema.nullable(),
  /** Centered on the shape's edge; `width` is in document pixels. */
  stroke: z.object({ color: colorSchema, width: extentSchema }).nullable().default(null),
  cornerRadius: cornerRadiusSchema,
  /** The content of a `qrCode`. */
  url: z.string().max(MAX_QR_URL_LENGTH).default(''),
  /** Fills the frame behind a `qrCode`, so that it scans on any background. */
  qrBackgroundColor: colorSchema.nullable().default('#FFFFFF'),
});

export const gradientLayerSchema = z.object({
  ...commonFields,
  ...maskTargetFields,
  type: z.literal('gradient'),
  gradient: gradientSchema.default({
    type: 'linear',
    angle: 90,
    stops: [
      { offset: 0, color: '#D41F6B' },
      { offset: 1, color: '#FFB347' },
    ],
  }),
});

export const layerSchema = z.discriminatedUnion('type', [
  textLayerSchema,
  imageLayerSchema,
  illustrationLayerSchema,
  shapeLayerSchema,
  gradientLayerSchema,
]);

export type Layer = z.infer<typeof layerSchema>;
export type LayerInput = z.input<typeof layerSchema>;
export type LayerType = Layer['type'];
export type TextLayer = z.infer<typeof textLayerSchema>;
export type ImageLayer = z.infer<typeof imageLayerSchema>;
export type IllustrationLayer = z.infer<typeof illustrationLayerSchema>;
export type ShapeLayer = z.infer<typeof shapeLayerSchema>;
export type GradientLayer = z.infer<typeof gradientLayerSchema>;
