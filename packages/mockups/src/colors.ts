import { colord } from 'colord';

/** Skin tones for tattoo sticker mock-ups, lightest first. */
export const SKIN_TONES = [
  '#FAE0CF',
  '#F0C8A8',
  '#D9A47C',
  '#B27A52',
  '#865538',
  '#5A3826',
] as const;

export const DEFAULT_SKIN_TONE = SKIN_TONES[1];

/** Returns the perceived brightness of `color`, from 0 to 1. */
export function getBrightness(color: string): number {
  return colord(color).brightness();
}

export function isDarkColor(color: string): boolean {
  return getBrightness(color) < 0.3;
}
