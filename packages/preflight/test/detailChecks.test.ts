import { convertMmToPx, createLayer } from '@surimono/document';
import { describe, expect, test } from 'vitest';
import {
  createConditions,
  createFrameMm,
  createImage,
  createShape,
  createText,
  expectFixableWarning,
  listWarningCodes,
} from './printFixtures';

describe('text size', () => {
  const createTextOfSize = sizePt => createText({ fontSize: (sizePt / 72) * 300 });

  test('accepts 8 pt and warns at 7.9 pt', async () => {
    expect(await listWarningCodes([createTextOfSize(8)])).toEqual([]);
    await expectFixableWarning([createTextOfSize(7.9)], {
      code: 'small_text',
      sizePt: 7.9,
      minimumSizePt: 8,
    });
  });

  test("uses the product's minimum", async () => {
    const conditions = createConditions('#FFFFFF', { minTextSizeMm: 4.23 });
    await expectFixableWarning(
      [createTextOfSize(10)],
      { code: 'small_text', minimumSizePt: 12 },
      conditions,
    );
  });

  test('measures text that shrinks to fit at its drawn size', async () => {
    const text = createText({
      ...createFrameMm(100, 100, 20, 5),
      text: '新刊あります。'.repeat(5),
      fontSize: 60,
      sizing: 'shrink',
    });
    await expectFixableWarning([text], { code: 'small_text' });
  });
});

describe('stroke width', () => {
  const color = '#2A7FD4';

  test.each([
    ['line', width => createShape({ shape: 'line', h: width })],
    ['shape outline', width => createShape({ fill: null, stroke: { color, width } })],
    [
      'text outline',
      width =>
        createText({
          textEffectParameters: { hollow: true, strokes: [{ color, width: width / 240 }] },
        }),
    ],
    [
      'image outline',
      width => createImage({ imageEffectParameters: { outline: { color, width: width / 1000 } } }),
    ],
    [
      'illustration stroke',
      width =>
        createLayer('illustration', {
          x: 500,
          y: 500,
          w: 200,
          h: 200,
          artwork: {
            width: 100,
            height: 100,
            palette: [color],
            paths: [
              {
                data: 'M10 10L90 90',
                paletteIndex: 0,
                stroke: { width: width / 2, cap: 'round', join: 'round' },
              },
            ],
          },
        }),
    ],
  ])('accepts a 0.5 mm %s and warns at 0.49 mm', async (_, createStrokedLayer) => {
    expect(await listWarningCodes([createStrokedLayer(convertMmToPx(0.5))])).toEqual([]);
    await expectFixableWarning([createStrokedLayer(convertMmToPx(0.49))], {
      code: 'thin_stroke',
      widthMm: 0.49,
    });
  });

  test("uses the product's minimum", async () => {
    const line = createShape({ shape: 'line', h: convertMmToPx(0.3) });
    expect(
      await listWarningCodes([line], createConditions('#FFFFFF', { minStrokeWidthMm: 0.3 })),
    ).toEqual([]);
  });

  test('enlarges a QR code whose modules are under 0.5 mm', async () => {
    const qrCode = createShape({
      ...createFrameMm(50, 50, 10, 10),
      shape: 'qrCode',
      url: 'https://example.com',
    });
    await expectFixableWarning([qrCode], { code: 'thin_stroke' });
  });
});

describe('missing glyphs', () => {
  test('accepts characters that a fallback font draws', async () => {
    expect(await listWarningCodes([createText({ text: '髙﨑♡', fontId: 'abel-400' })])).toEqual([]);
  });

  test('names and removes a character that no font has', async () => {
    const { layers } = await expectFixableWarning([createText({ text: '夏𓀀祭𓀀' })], {
      code: 'missing_glyph',
      characters: ['𓀀'],
    });
    expect(layers[0].text).toBe('夏祭');
  });

  test('removes a layer that has no other character', async () => {
    const { layers } = await expectFixableWarning([createText({ text: '𓀀' })], {
      code: 'missing_glyph',
    });
    expect(layers).toEqual([]);
  });
});
