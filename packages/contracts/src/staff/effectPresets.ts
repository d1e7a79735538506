import { z } from 'zod';
import { effectPresetSchema } from '../effectPresets';
import { publicationSchema, requireScheduleTime } from './publication';

/** `PUT /staff/effect-presets` adds the preset, or replaces the one with its kind and key. */
export const staffEffectPresetSchema = requireScheduleTime(
  publicationSchema.extend({ preset: effectPresetSchema }),
);

/** `GET /staff/effect-presets` */
export const staffEffectPresetListSchema = z.array(staffEffectPresetSchema);

const [textPresetSchema, imagePresetSchema] = effectPresetSchema.options;

/** `POST /staff/effect-presets/preview`, which returns a WebP image. */
export const effectSchema = z.discriminatedUnion('kind', [
  textPresetSchema.pick({ kind: true, parameters: true }),
  imagePresetSchema.pick({ kind: true, parameters: true }),
]);

export type StaffEffectPreset = z.infer<typeof staffEffectPresetSchema>;
export type Effect = z.infer<typeof effectSchema>;
