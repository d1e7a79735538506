import { create, registerFormat, type Font, type Glyph } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { readGlyphOutlines, type GlyphOutline } from './glyphOutline';
import { isInvisibleCharacter, isWhitespace } from './graphemes';

/** A shaped glyph. Lengths are in em units, with y pointing down. */
export interface ShapedGlyph {
  outlines: GlyphOutline[];
  codePoints: number[];
  advance: number;
  offsetX: number;
  offsetY: number;
  /** Whether a feature replaced the glyph that the character map gives. */
  isSubstituted: boolean;
}

export interface LoadedFont {
  byteLength: number;
  isColor: boolean;
  hasGrapheme(grapheme: string): boolean;
  shapeRun(text: string, features: Readonly<Record<string, boolean>>): ShapedGlyph[];
}

declare module 'fontkit/core' {
  interface Font {
    /** The overload for glyph input, which fontkit's type definitions omit. */
    layout(glyphs: Glyph[]): GlyphRun;
  }
}

registerFormat(TTFFont);

/** Parses a TrueType file. Tables and outlines are decoded on first use. */
export function parseFont(bytes: Uint8Array): LoadedFont {
  const font = create(bytes) as Font;
  const { unitsPerEm } = font;
  const isColor = font.COLR !== undefined;
  const outlinesByGlyphId = new Map<number, GlyphOutline[]>();

  function getOutlines(glyph: Glyph): GlyphOutline[] {
    let outlines = outlinesByGlyphId.get(glyph.id);
    if (!outlines) {
      outlines = glyph.id === 0 ? [] : readGlyphOutlines(glyph, unitsPerEm);
      outlinesByGlyphId.set(glyph.id, outlines);
    }
    return outlines;
  }

  function getMappedGlyph(character: string): Glyph {
    return font.glyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  function hasCharacter(character: string): boolean {
    const glyph = getMappedGlyph(character);
    // Some fonts map the characters that they lack to empty glyphs. In a color
    // font, an empty glyph is a ligature component, such as the digit of a keycap.
    const mayBeEmpty = isWhitespace(character) || isColor;
    return glyph.id !== 0 && (mayBeEmpty || getOutlines(glyph).length > 0);
  }

  function layoutGlyphs(text: string, features: Readonly<Record<string, boolean>>) {
    if (isColor) {
      // Emoji ligatures include U+FE0F as a glyph, which string input merges into its base.
      return font.layout(Array.from(text, getMappedGlyph));
    }
    // fontkit writes to the features object.
    return font.layout(text, { ...features }, null, null, 'ltr');
  }

  return {
    byteLength: bytes.byteLength,
    isColor,
    hasGrapheme: grapheme =>
      Array.from(grapheme).every(
        character => isInvisibleCharacter(character) || hasCharacter(character),
      ),
    shapeRun(text, features) {
      const { glyphs, positions } = layoutGlyphs(text, features);
      return glyphs.map((glyph, index) => {
        const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
        return {
          outlines: getOutlines(glyph),
          codePoints: glyph.codePoints,
          advance: xAdvance / unitsPerEm,
          offsetX: xOffset / unitsPerEm,
          offsetY: -yOffset / unitsPerEm,
          isSubstituted: glyph.id !== font.glyphForCodePoint(glyph.codePoints[0] ?? 0).id,
        };
      });
    },
  };
}
