import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { deflateRaw } from 'node:zlib';
import { createLayer, DEFAULT_FONT_ID } from '@surimono/document';
import { createFontRegistry, layoutText } from '@surimono/typography';
import { describe, expect, it } from 'vitest';
import { FONT_DIRECTORY, loadFontFile } from '../node';
import { FONT_FACES, FONT_FAMILIES, getFontFace, PREVIEWS_FILE_NAME } from '../src';

describe('bundled fonts', () => {
  it('has at least 820 faces of 300 families, 25 of them Japanese', () => {
    expect(new Set(FONT_FACES.map(face => face.id)).size).toBe(FONT_FACES.length);
    expect(FONT_FACES.length).toBeGreaterThanOrEqual(820);
    expect(FONT_FAMILIES.length).toBeGreaterThanOrEqual(300);
    expect(FONT_FAMILIES.filter(family => family.isJapanese).length).toBeGreaterThanOrEqual(25);
    expect(getFontFace(DEFAULT_FONT_ID)).toMatchObject({ weight: 700, italic: false });
  });

  it('lays out text in every face without a fallback', async () => {
    for (const family of FONT_FAMILIES) {
      const text = family.isJapanese ? '夏祭りのポスター 2027' : 'Quick offer, AVID 2027!';
      for (const face of family.faces) {
        const fonts = createFontRegistry({ faces: [face], loadFontFile });
        const layer = createLayer('text', { x: 0, y: 0, w: 1, h: 1, text, fontId: face.id });
        await fonts.prepare([layer, { fontId: face.id, text: 'ō' }]);
        const layout = layoutText(layer, fonts);
        expect.soft(layout.missingCharacters, face.id).toEqual([]);
        expect.soft(layout.inkBounds.w, face.id).toBeGreaterThan(4 * layer.fontSize);
      }
    }
  });

  it('gives every family a license, a copyright notice and a preview', async () => {
    const previews = JSON.parse(new TextDecoder().decode(await loadFontFile(PREVIEWS_FILE_NAME)));
    for (const family of FONT_FAMILIES) {
      expect(['OFL-1.1', 'Apache-2.0'], family.id).toContain(family.license);
      expect.soft(family.copyright, family.id).not.toBe('');
      expect(family.nameJa !== null, family.id).toBe(family.isJapanese);
      expect(previews[family.id].pathData, family.id).toMatch(/^m.+z$/);
    }
  });

  it('compresses to at most 130 MB', async () => {
    let compressedBytes = 0;
    for (const fileName of await readdir(FONT_DIRECTORY)) {
      compressedBytes += (await promisify(deflateRaw)(await loadFontFile(fileName))).length;
    }
    expect(compressedBytes).toBeLessThanOrEqual(130_000_000);
  });
});
