/** Red, green, blue and alpha, each from 0 to 1. */
export type ColorChannels = [number, number, number, number];

/** Parses `#RRGGBB` or `#RRGGBBAA`. */
export function parseColor(color: string): ColorChannels {
  const readChannel = (index: number) =>
    parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'FF', 16) / 255;
  return [readChannel(0), readChannel(1), readChannel(2), readChannel(3)];
}

export function convertToSkColor(color: string): Float32Array {
  return Float32Array.from(parseColor(color));
}

export function splitAlpha(color: string): { opaqueColor: string; alpha: number } {
  return { opaqueColor: color.slice(0, 7), alpha: parseColor(color)[3] };
}
