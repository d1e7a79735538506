import { createLayer, createSolidFill } from '@surimono/document';
import { describe, expect, test } from 'vitest';
import {
  BLACK_SHIRT,
  CLEAR_STICKER,
  createConditions,
  createFrameMm,
  createImage,
  createShape,
  createText,
  dependencies,
  expectFixableWarning,
  listWarningCodes,
  PINK_SHIRT,
  WHITE_SHIRT,
} from './printFixtures';

describe('semi-transparent ink', () => {
  const expectedWarning = { code: 'semi_transparent' };
  const GLOW =
    '<radialGradient id="glow"><stop stop-color="#FFB347"/><stop offset="1" stop-color="#FFB347" stop-opacity="0"/></radialGradient><circle cx="50" cy="50" r="45" fill="url(#glow)"/>';
  const FADE = {
    type: 'linear',
    stops: [
      { offset: 0, color: '#FFB347' },
      { offset: 1, color: '#FFB34700' },
    ],
  };

  test('accepts 90% opacity on black and warns at 89%', async () => {
    expect(await listWarningCodes([createShape({ opacity: 0.9 })], BLACK_SHIRT)).toEqual([]);
    await expectFixableWarning([createShape({ opacity: 0.89 })], expectedWarning, BLACK_SHIRT);
  });

  test.each([
    ['light fabric', PINK_SHIRT],
    ['a clear sticker', CLEAR_STICKER],
    ['dark film', createConditions('#1C1C1F', { type: 'polybag' })],
  ])('accepts opacity 0.5 on %s', async (_, conditions) => {
    expect(await listWarningCodes([createShape({ opacity: 0.5 })], conditions)).toEqual([]);
  });

  test.each([
    [
      'a translucent color in small text',
      createText({
        text: 'あ'.repeat(50),
        fontSize: 36,
        sizing: 'wrap',
        fill: createSolidFill('#FFFFFF80'),
      }),
    ],
    [
      'a blurred shadow',
      createText({ textEffectParameters: { shadows: [{ color: '#FFB347', blur: 0.15 }] } }),
    ],
    [
      'a gradient that fades out',
      createLayer('gradient', { ...createFrameMm(50, 50, 100, 100), gradient: FADE }),
    ],
    ['a glow in an image', createImage({}, GLOW)],
  ])('warns about %s', async (_, layer) => {
    await expectFixableWarning([layer], expectedWarning, BLACK_SHIRT);
  });

  test('does not take anti-aliasing for transparency', async () => {
    const text = createText({
      ...createFrameMm(20, 20, 240, 60),
      text: '新刊あります。'.repeat(120),
      fontSize: 36,
      sizing: 'wrap',
    });
    const lineArt = createImage(
      { y: 2000 },
      '<circle cx="50" cy="50" r="40" fill="none" stroke="#FFF" stroke-width="0.4"/>',
    );
    expect(await listWarningCodes([text, lineArt], BLACK_SHIRT)).toEqual([]);
  });

  test('accepts translucent ink over a solid layer or background', async () => {
    const text = createText({ opacity: 0.5 });
    expect(await listWarningCodes([createShape(), text], BLACK_SHIRT)).toEqual([]);
    expect(await listWarningCodes([text], BLACK_SHIRT, createSolidFill('#FFFFFF'))).toEqual([]);
  });

  test('warns about a translucent background', async () => {
    await expectFixableWarning(
      [],
      { ...expectedWarning, layerId: null },
      BLACK_SHIRT,
      createSolidFill('#FFFFFF80'),
    );
  });
});

describe('white box', () => {
  const createScan = (paperColor, fields = {}) =>
    createImage(
      fields,
      `<rect width="100" height="100" fill="${paperColor}"/><circle cx="50" cy="50" r="30" fill="#2A7FD4"/>`,
    );

  test('accepts a border of level 234 and warns at 235', async () => {
    expect(await listWarningCodes([createScan('#EAEAEA')], PINK_SHIRT)).toEqual([]);
    expect(await listWarningCodes([createScan('#EBEBEB')], PINK_SHIRT)).toEqual(['white_box']);
  });

  test.each([
    ['pink', PINK_SHIRT],
    ['black', BLACK_SHIRT],
    ['clear', CLEAR_STICKER],
  ])('clears the paper and keeps the art on a %s product', async (_, conditions) => {
    const scan = createScan('#EBEBEB');
    const fixedDocument = await expectFixableWarning([scan], { code: 'white_box' }, conditions);
    const { data } = await dependencies.renderPixels(fixedDocument, { region: scan, scale: 0.1 });
    const getAlphaAt = (x, y) => data[(y * 100 + x) * 4 + 3];
    expect([getAlphaAt(5, 5), getAlphaAt(50, 50)]).toEqual([0, 255]);
  });

  test('finds the box around a rotated image', async () => {
    expect(await listWarningCodes([createScan('#FFF', { rotation: 30 })], PINK_SHIRT)).toEqual([
      'white_box',
    ]);
  });

  test('accepts a white product, a transparent surround and a cropped-off border', async () => {
    expect(await listWarningCodes([createScan('#FFF')], WHITE_SHIRT)).toEqual([]);
    expect(await listWarningCodes([createScan('none')], PINK_SHIRT)).toEqual([]);
    const crop = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 };
    expect(
      await listWarningCodes([createScan('#FFF', { crop, w: 400, h: 400 })], PINK_SHIRT),
    ).toEqual([]);
  });
});

describe('contrast with the product', () => {
  const expectedWarning = { code: 'low_contrast' };
  const createColoredText = (color, fields = {}) =>
    createText({ fill: createSolidFill(color), ...fields });

  test('accepts a color difference just over 18 and warns just under it', async () => {
    const conditions = createConditions('#FFFFFF');
    expect(await listWarningCodes([createColoredText('#B1B1B1')], conditions)).toEqual([]);
    await expectFixableWarning([createColoredText('#B2B2B2')], expectedWarning, conditions);
  });

  test.each([
    ['#141316', '#1C1C1F'],
    ['#141316', '#1F2A48'],
    ['#000000', '#1F2A48'],
    ['#FFFFFF', '#EDE3CF'],
    ['#FFC0CB', '#F4C6D2'],
    ['#AAAAAA', '#B9BABD'],
    ['#777777', '#777777'],
  ])('recolors %s text on a %s product', async (inkColor, productColor) => {
    await expectFixableWarning(
      [createColoredText(inkColor)],
      expectedWarning,
      createConditions(productColor),
    );
  });

  test('accepts white text on white that has an outline or a backing shape', async () => {
    const textEffectParameters = { strokes: [{ color: '#000000', width: 0.05 }] };
    expect(
      await listWarningCodes([createColoredText('#FFFFFF', { textEffectParameters })]),
    ).toEqual([]);
    expect(await listWarningCodes([createShape(), createColoredText('#FFFFFF')])).toEqual([]);
  });

  test('ignores the fill of emoji but not of the text beside them', async () => {
    expect(await listWarningCodes([createColoredText('#FFFFFF', { text: '🍉' })])).toEqual([]);
    await expectFixableWarning([createColoredText('#FFFFFF', { text: '夏🍉' })], expectedWarning);
  });

  test('outlines black line art on a black shirt', async () => {
    const lineArt = createImage(
      {},
      '<circle cx="50" cy="50" r="40" fill="none" stroke="#000" stroke-width="4"/>',
    );
    const { layers } = await expectFixableWarning([lineArt], expectedWarning, BLACK_SHIRT);
    expect(layers[0].imageEffectParameters.outline.color).toBe('#FFFFFF');
  });

  test('removes a background in the color of the product', async () => {
    const { background } = await expectFixableWarning(
      [createText()],
      { ...expectedWarning, layerId: null },
      BLACK_SHIRT,
      createSolidFill('#000000'),
    );
    expect(background).toBeNull();
  });
});
