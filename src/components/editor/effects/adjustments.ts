/** The image adjustments in display order. Each runs up to 1, and 0 changes nothing. */
export const ADJUSTMENTS = [
  { field: 'brightness', minimum: -1 },
  { field: 'contrast', minimum: -1 },
  { field: 'saturation', minimum: -1 },
  { field: 'warmth', minimum: -1 },
  { field: 'blur', minimum: 0 },
  { field: 'vignette', minimum: 0 },
] as const;
