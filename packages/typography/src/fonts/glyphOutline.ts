import type { Glyph, PathCommand } from 'fontkit/core';

/** A filled contour set in em units, with the origin on the baseline and y pointing down. */
export interface GlyphOutline {
  /** One SVG path command letter per segment. */
  verbs: string;
  /** The x and y of every point of every segment. */
  coordinates: number[];
  /** `#RRGGBBAA` for a layer of a color glyph; null when the text's fill applies. */
  color: string | null;
}

const SVG_VERBS: Record<PathCommand['command'], string> = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

function readOutline(glyph: Glyph, unitsPerEm: number, color: string | null): GlyphOutline {
  let verbs = '';
  const coordinates: number[] = [];
  for (const { command, args } of glyph.path.commands) {
    verbs += SVG_VERBS[command];
    args.forEach((value, index) => coordinates.push((index % 2 ? -value : value) / unitsPerEm));
  }
  return { verbs, coordinates, color };
}

function formatColor(channels: number[]): string {
  const digits = channels.map(channel => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the non-empty outlines of `glyph` in paint order. */
export function readGlyphOutlines(glyph: Glyph, unitsPerEm: number): GlyphOutline[] {
  const outlines = glyph.layers?.map(({ glyph: layerGlyph, color: { red, green, blue, alpha } }) =>
    readOutline(layerGlyph, unitsPerEm, formatColor([red, green, blue, alpha])),
  ) ?? [readOutline(glyph, unitsPerEm, null)];
  return outlines.filter(outline => /[LQC]/.test(outline.verbs));
}
