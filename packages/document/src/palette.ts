import type { IllustrationLayer } from './schema/layer';

/** Returns the artwork's palette with the layer's replacements applied. */
export function resolvePalette({
  artwork,
  colours,
}: Pick<IllustrationLayer, 'artwork' | 'colours'>): string[] {
  return artwork.palette.map((color, index) => colours[index] ?? color);
}
