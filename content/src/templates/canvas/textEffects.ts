import type { TextEffects } from './canvasTypes';

/** Separates light text from a photo. */
export const SOFT_SHADOW: TextEffects = { shadows: [{ color: '#00000066', blur: 0.12 }] };

/** Creates concentric outlines of one `width`; `colors` are innermost first. */
export function createOutline(width: number, ...colors: string[]): TextEffects {
  return { strokes: colors.map(color => ({ color, width })) };
}

export function createExtrusion(color: string, depth = 0.07): TextEffects {
  return { ...createOutline(0.035, color), extrusion: { color, offsetX: depth, offsetY: depth } };
}

export function createHardShadow(color: string, offset = 0.045): TextEffects {
  return { shadows: [{ color, offsetX: offset, offsetY: offset }] };
}

export function createGlow(color: string): TextEffects {
  return { shadows: [0.22, 0.08, 0.025].map(blur => ({ color, blur })) };
}

export function createLabel(color: string, padding = 0.25): TextEffects {
  return { label: { color, padding, radius: 0 } };
}
