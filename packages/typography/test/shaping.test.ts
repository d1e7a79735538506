import { describe, expect, it } from 'vitest';
import { createLayout, FONT_SIZE } from './layoutFixtures';

describe('shaping', () => {
  it('kerns AV', async () => {
    const [pair, first, second] = await Promise.all(
      ['AV', 'A', 'V'].map(text => createLayout({ text, fontId: 'playfair-display-400' })),
    );
    expect(pair.naturalSize.w).toBeLessThan(first.naturalSize.w + second.naturalSize.w - 2);
  });

  it('spaces the letters of a ligature individually', async () => {
    const fields = { text: 'office', fontId: 'playfair-display-400' };
    const narrow = await createLayout({ ...fields, letterSpacing: 0.1 });
    const wide = await createLayout({ ...fields, letterSpacing: 1.1 });
    expect(wide.naturalSize.w - narrow.naturalSize.w).toBeCloseTo(5 * FONT_SIZE);
  });

  it.each(['👧🏽', '🇯🇵', '葛\u{E0100}', '👨‍👩‍👧', '🏃‍♀️', '❤️‍🔥', '1️⃣', 'か\u3099'])(
    'treats %s as one cluster under letter spacing',
    async grapheme => {
      const single = await createLayout({ text: grapheme, letterSpacing: 1 });
      const pair = await createLayout({ text: grapheme.repeat(2), letterSpacing: 1 });
      expect(single.missingCharacters).toEqual([]);
      expect(single.inkBounds.w).toBeGreaterThan(FONT_SIZE / 2);
      expect(single.naturalSize.w).toBeCloseTo(FONT_SIZE);
      expect(pair.naturalSize.w).toBeCloseTo(3 * FONT_SIZE, -1);
    },
  );

  it('selects the glyph that a variation selector names', async () => {
    const variant = await createLayout({ text: '葛\u{E0100}' });
    expect(variant.pathData).not.toBe((await createLayout({ text: '葛' })).pathData);
  });

  it('keeps a compatibility ideograph distinct from its standard form', async () => {
    const compatibilityForm = await createLayout({ text: '\uFA19' });
    expect(compatibilityForm.pathData).not.toBe((await createLayout({ text: '\u795E' })).pathData);
  });

  it('draws an emoji as color layers and a text symbol in the fill', async () => {
    const emoji = await createLayout({ text: '♥️' });
    const symbol = await createLayout({ text: '♥' });
    expect(emoji.pathData).toBe('');
    expect(emoji.colorLayers[0].color).toMatch(/^#[0-9A-F]{6}FF$/);
    expect(symbol.pathData).not.toBe('');
    expect(symbol.colorLayers).toEqual([]);
  });

  it('removes the blank half of consecutive and outermost punctuation marks', async () => {
    const layout = await createLayout({ text: '「夏。」「秋」' });
    expect(layout.naturalSize.w).toBeCloseTo(5 * FONT_SIZE);
  });
});

describe('fallback', () => {
  it.each([
    ['oswald-400', 'noto-sans-jp-400'],
    ['oswald-700', 'noto-sans-jp-700'],
    ['playfair-display-400', 'noto-serif-jp-400'],
    ['playfair-display-900-italic', 'noto-serif-jp-900'],
  ])('draws 髙﨑♡ in %s with %s', async (fontId, expectedFontId) => {
    const layout = await createLayout({ text: '髙﨑♡', fontId });
    const expected = await createLayout({ text: '髙﨑♡', fontId: expectedFontId });
    expect(layout.missingCharacters).toEqual([]);
    expect(layout.pathData).toBe(expected.pathData);
  });

  it('draws a macron in the selected Latin face', async () => {
    const layout = await createLayout({ text: 'Ō', fontId: 'oswald-700' });
    const base = await createLayout({ text: 'O', fontId: 'oswald-700' });
    expect(layout.naturalSize.w).toBe(base.naturalSize.w);
  });

  it('reports each character that no font has once, and draws no box', async () => {
    const layout = await createLayout({ text: '한한ก' });
    expect(layout.missingCharacters).toEqual(['한', 'ก']);
    expect(layout.inkBounds).toBeNull();
  });

  it('reports right-to-left text instead of drawing it reversed', async () => {
    const layout = await createLayout({ text: 'من', fontId: 'marhey-400' });
    expect(layout.missingCharacters).toEqual(['م', 'ن']);
  });

  it('gives zero-width characters no advance and does not report them', async () => {
    const layout = await createLayout({ text: '\uFEFF夏\u200B祭\u0000', letterSpacing: 0 });
    expect(layout.missingCharacters).toEqual([]);
    expect(layout.naturalSize.w).toBeCloseTo(2 * FONT_SIZE);
  });

  it('draws an unknown fontId in the fallback family at its weight', async () => {
    const layout = await createLayout({ text: '祭', fontId: 'withdrawn-900' });
    const expected = await createLayout({ text: '祭', fontId: 'noto-sans-jp-900' });
    expect(layout).toMatchObject({ isFontMissing: true, pathData: expected.pathData });
  });
});
