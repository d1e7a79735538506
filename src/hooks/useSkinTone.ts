import { DEFAULT_SKIN_TONE, SKIN_TONES } from '@surimono/mockups';
import { z } from 'zod';
import { useStoredValue } from './useStoredValue';

const skinToneSchema = z.enum(SKIN_TONES);

/** The skin tone on which this member previews tattoo stickers. */
export function useSkinTone() {
  return useStoredValue('skinTone', skinToneSchema, DEFAULT_SKIN_TONE);
}
