import type { Artwork, ArtworkPath } from '@surimono/document';

function serializePath(path: ArtworkPath, palette: readonly string[]): string {
  const { data, paletteIndex, opacity = 1, evenOdd, stroke } = path;
  const color = palette[paletteIndex];
  const paint = stroke
    ? `fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${stroke.width}" ` +
      `stroke-linecap="${stroke.cap}" stroke-linejoin="${stroke.join}"`
    : `fill="${color}" fill-opacity="${opacity}"${evenOdd ? ' fill-rule="evenodd"' : ''}`;
  return `<path d="${data.replace(/["&<]/g, '')}" ${paint}/>`;
}

/** Serializes `artwork` as an SVG file whose longer side is `longEdgePx`. */
export function convertArtworkToSvg(artwork: Artwork, longEdgePx = 512): string {
  const { width, height, palette, paths } = artwork;
  const toPixels = (side: number) =>
    Math.max(1, Math.round((side / Math.max(width, height)) * longEdgePx));
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${toPixels(width)}" height="${toPixels(height)}" ` +
    `viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">` +
    `${paths.map(path => serializePath(path, palette)).join('')}</svg>`
  );
}
