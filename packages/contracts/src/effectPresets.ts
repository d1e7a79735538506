import { imageEffectParametersSchema, textEffectParametersSchema } from '@surimono/document';
import { z } from 'zod';

const commonFields = {
  /** Unique per kind; a layer stores it as `textEffect` or `imageEffect`. */
  key: z.string().trim().min(1).max(100),
  name: z.string().trim().min(1).max(100),
  nameJa: z.string().trim().min(1).max(100),
};

const textEffectPresetSchema = z.object({
  ...commonFields,
  kind: z.literal('text'),
  parameters: textEffectParametersSchema,
});

const imageEffectPresetSchema = z.object({
  ...commonFields,
  kind: z.literal('image'),
  parameters: imageEffectParametersSchema,
});

export const effectPresetSchema = z.discriminatedUnion('kind', [
  textEffectPresetSchema,
  imageEffectPresetSchema,
]);

/** `GET /effect-presets`, in display order. */
export const effectPresetListSchema = z.array(effectPresetSchema);

export type EffectPreset = z.infer<typeof effectPresetSchema>;
export type EffectPresetInput = z.input<typeof effectPresetSchema>;
