import type { EffectPresetInput } from '@surimono/contracts/effectPresets';
import { IMAGE_EFFECT_PRESETS } from './imageEffectPresets';
import { TEXT_EFFECT_PRESETS } from './textEffectPresets';

/** The starter effects, in display order. */
export const EFFECT_PRESETS: EffectPresetInput[] = [
  ...TEXT_EFFECT_PRESETS,
  ...IMAGE_EFFECT_PRESETS,
];
