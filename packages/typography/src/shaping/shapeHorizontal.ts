import type { ResolvedGrapheme } from '../fonts/fontRegistry';
import { isInvisibleCharacter, isVariationSelector, isWhitespace } from '../fonts/graphemes';
import type { ShapedGlyph } from '../fonts/loadedFont';
import { createTranslation } from '../matrix';
import { BASELINE_OFFSET_EM, createCluster, joinText, type Cluster } from './cluster';
import { splitIntoRuns } from './splitIntoRuns';

export type FontFeatures = Readonly<Record<string, boolean>>;

export interface GlyphGroup {
  text: string;
  glyphs: ShapedGlyph[];
}

const MISSING_CHARACTER_ADVANCE_EM = 1;
const MISSING_SPACE_ADVANCE_EM = 0.25;

/** Variation selectors are excluded because fontkit drops the redundant ones. */
function countBaseCodePoints(codePoints: readonly number[]): number {
  return codePoints.filter(codePoint => !isVariationSelector(codePoint)).length;
}

/** Groups glyphs by grapheme. A ligature joins its graphemes into one group. */
function groupGlyphs(graphemes: readonly ResolvedGrapheme[], glyphs: ShapedGlyph[]): GlyphGroup[] {
  const groups: GlyphGroup[] = [];
  let group: GlyphGroup = { text: '', glyphs: [] };
  let glyphIndex = 0;
  let unmatchedCodePointCount = 0;
  for (const { text } of graphemes) {
    if (unmatchedCodePointCount >= 0) {
      group = { text: '', glyphs: [] };
      groups.push(group);
    }
    group.text += text;
    unmatchedCodePointCount += countBaseCodePoints(
      Array.from(text, character => character.codePointAt(0) ?? 0),
    );
    for (let glyph = glyphs[glyphIndex]; glyph; glyph = glyphs[++glyphIndex]) {
      const codePointCount = countBaseCodePoints(glyph.codePoints);
      if (unmatchedCodePointCount <= 0 && codePointCount > 0) {
        break;
      }
      group.glyphs.push(glyph);
      unmatchedCodePointCount -= codePointCount;
    }
  }
  return groups;
}

/** Shapes each run that shares a font, and each emoji alone. A grapheme without a font gets no glyph. */
export function shapeGlyphGroups(
  graphemes: readonly ResolvedGrapheme[],
  features: FontFeatures,
): GlyphGroup[] {
  return splitIntoRuns(graphemes, grapheme => grapheme.font).flatMap(({ key: font, items }) =>
    font && !font.isColor
      ? groupGlyphs(items, font.shapeRun(joinText(items), features))
      : items.map(({ text }) => ({ text, glyphs: font?.shapeRun(text, features) ?? [] })),
  );
}

function getBlankAdvance(text: string): number {
  if (isInvisibleCharacter(text)) {
    return 0;
  }
  return isWhitespace(text) ? MISSING_SPACE_ADVANCE_EM : MISSING_CHARACTER_ADVANCE_EM;
}

export function createHorizontalCluster({ text, glyphs }: GlyphGroup): Cluster {
  const cluster = createCluster(text, glyphs.length === 0 ? getBlankAdvance(text) : 0);
  for (const { outlines, advance, offsetX, offsetY } of glyphs) {
    const matrix = createTranslation(cluster.advance + offsetX, BASELINE_OFFSET_EM + offsetY);
    outlines.forEach(outline => cluster.outlines.push({ outline, matrix }));
    cluster.advance += advance;
  }
  return cluster;
}

/** Shapes one paragraph left to right. */
export function shapeHorizontal(
  graphemes: readonly ResolvedGrapheme[],
  features: FontFeatures,
): Cluster[] {
  return shapeGlyphGroups(graphemes, features).map(createHorizontalCluster);
}
