import type { Font, PathCommand } from 'fontkit';
import { PREVIEW_UNITS_PER_EM, type FontPreview } from '../../src/previews';

const RELATIVE_VERBS: Record<PathCommand['command'], string> = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};

/** Writes relative integer coordinates, which halves the size of the preview file. */
function formatCompactPath(commands: readonly PathCommand[]): string {
  let position = [0, 0];
  let contourStart = position;
  const segments = commands.map(({ command, args }) => {
    const coordinates = args.map(Math.round);
    const deltas = coordinates.map((value, index) => value - (position[index % 2] ?? 0));
    position = command === 'closePath' ? contourStart : coordinates.slice(-2);
    if (command === 'moveTo') {
      contourStart = position;
    }
    return RELATIVE_VERBS[command] + deltas.join(' ');
  });
  return segments.join('').replaceAll(' -', '-');
}

/** Outlines `name` in `font`; throws when the font lacks one of its characters. */
export function createPreview(font: Font, name: string): FontPreview {
  const { glyphs, positions } = font.layout(name);
  if (glyphs.some(glyph => glyph.id === 0)) {
    throw new Error(`Font "${font.fullName}" lacks a character of its name "${name}"`);
  }
  const scale = PREVIEW_UNITS_PER_EM / font.unitsPerEm;
  let x = 0;
  const paths = glyphs
    .map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      const glyphPath = glyph.path.translate(x + xOffset, yOffset).scale(scale, -scale);
      x += xAdvance;
      return glyphPath;
    })
    .filter(glyphPath => glyphPath.commands.length > 0);
  return {
    pathData: formatCompactPath(paths.flatMap(glyphPath => glyphPath.commands)),
    bounds: [
      Math.floor(Math.min(...paths.map(({ cbox }) => cbox.minX))),
      Math.floor(Math.min(...paths.map(({ cbox }) => cbox.minY))),
      Math.ceil(Math.max(...paths.map(({ cbox }) => cbox.maxX))),
      Math.ceil(Math.max(...paths.map(({ cbox }) => cbox.maxY))),
    ],
  };
}
