import { containsJapanese } from '@surimono/contracts/kana';
import { artworkSchema } from '@surimono/document';
import { loadFontFile } from '@surimono/fonts/node';
import { create as createFont } from 'fontkit';
import { describe, expect, it } from 'vitest';
import { BRUSH_FONT_ID, WORD_GROUPS } from '../src/materials/calligraphy/words';
import { MATERIAL_CATEGORIES } from '../src/materials/categories';
import { loadMaterialLibrary } from '../src/materials/materialLibrary';
import { ORIGINAL_MATERIALS } from '../src/materials/originals/originalMaterials';

const { definitions, getMaterial } = await loadMaterialLibrary();
const calligraphy = definitions.filter(({ kind }) => kind === 'calligraphy');
const words = WORD_GROUPS.flatMap(group => group.words);
const findKeys = (materials, predicate) => materials.filter(predicate).map(({ key }) => key);

describe('material library', () => {
  it('has more than 4,000 illustrations and patterns with unique, readable keys', () => {
    expect(definitions.length - calligraphy.length).toBeGreaterThan(4000);
    expect(new Set(definitions.map(({ key }) => key)).size).toBe(definitions.length);
    expect(findKeys(definitions, ({ key }) => !/^[a-z]+\/[a-z0-9-]+$/.test(key))).toEqual([]);
  });

  it('has at least 250 original drawings, of which none is a recolored copy', () => {
    const geometries = ORIGINAL_MATERIALS.map(({ key }) =>
      getMaterial(key)
        .artwork.paths.map(({ data }) => data)
        .join(),
    );
    expect(geometries.length).toBeGreaterThanOrEqual(250);
    expect(new Set(geometries).size).toBe(geometries.length);
  });

  it('draws valid artwork under 150 KB, with no empty path', () => {
    const invalidKeys = findKeys([...ORIGINAL_MATERIALS, ...calligraphy], ({ key }) => {
      const { artwork } = getMaterial(key);
      return (
        !artworkSchema.safeParse(artwork).success ||
        JSON.stringify(artwork).length > 150_000 ||
        artwork.paths.some(({ data }) => !/^M[\d\s.MLHVQCZlz-]+$/.test(data))
      );
    });
    expect(invalidKeys).toEqual([]);
  });

  it('draws randomized artwork identically each time', () => {
    for (const key of ['pattern/terrazzo', 'manga/focus-lines', 'brush/enso', 'seal/fuku']) {
      const definition = definitions.find(candidate => candidate.key === key);
      expect(definition.createArtwork()).toEqual(getMaterial(key).artwork);
    }
  });

  it('describes every material in English and Japanese', () => {
    const incompleteKeys = findKeys(
      definitions,
      ({ name, nameJa, tags }) =>
        !/[a-z]/i.test(name) ||
        !nameJa ||
        !/[a-z]/.test(tags.join()) ||
        !containsJapanese(tags.join()),
    );
    expect(incompleteKeys).toEqual([]);
  });

  it('gives third-party work its creator, license and source', () => {
    const thirdParty = definitions.filter(({ creator }) => creator !== 'Surimono');
    expect(new Set(thirdParty.map(({ license }) => license))).toEqual(
      new Set(['Apache-2.0', 'CC0-1.0', 'MIT', 'OFL-1.1']),
    );
    expect(findKeys(thirdParty, ({ creator, sourceUrl }) => !creator || !sourceUrl)).toEqual([]);
  });

  it.each(MATERIAL_CATEGORIES)(
    'has at least 15 materials in $kind category $key',
    ({ kind, key }) => {
      const materials = definitions.filter(({ category }) => category === key);
      expect(materials.length).toBeGreaterThanOrEqual(15);
      expect(findKeys(materials, material => material.kind !== kind)).toEqual([]);
    },
  );

  it('gives calligraphy, mask shapes and silhouettes one color, so they can be mask sources', () => {
    const maskSources = [
      ...calligraphy,
      ...definitions.filter(({ key }) => /^(shape|solid)\//.test(key)),
    ];
    expect(
      findKeys(maskSources, ({ key }) => getMaterial(key).artwork.palette.length !== 1),
    ).toEqual([]);
  });

  it('names an unknown key', () => {
    expect(() => getMaterial('japan/unknown')).toThrow('"japan/unknown"');
  });
});

describe('calligraphy', () => {
  it('has at least 150 different words', () => {
    expect(new Set(words.map(([, text]) => text)).size).toBeGreaterThanOrEqual(150);
  });

  it('takes every character from a Yuji face, never from a fallback font', async () => {
    const textByFontId = new Map([
      [
        BRUSH_FONT_ID,
        calligraphy
          .filter(({ category }) => category === 'seals')
          .map(({ nameJa }) => nameJa)
          .join(''),
      ],
    ]);
    for (const [, text, , , fontId = BRUSH_FONT_ID] of words) {
      textByFontId.set(fontId, (textByFontId.get(fontId) ?? '') + text.replace('\n', ''));
    }
    for (const [fontId, text] of textByFontId) {
      const font = createFont(Buffer.from(await loadFontFile(`${fontId}.ttf`)));
      expect(
        [...text].filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0))),
      ).toEqual([]);
    }
  });

  it('sets a phrase both vertically and horizontally, tagged with its reading and meaning', () => {
    const vertical = getMaterial('word/kinga-shinnen-vertical');
    const horizontal = getMaterial('word/kinga-shinnen-horizontal');
    expect(vertical.artwork.height / vertical.artwork.width).toBeGreaterThan(3);
    expect(horizontal.artwork.width / horizontal.artwork.height).toBeGreaterThan(3);
    expect(vertical.tags).toEqual(expect.arrayContaining(['きんがしんねん', 'happy new year']));
  });
});
