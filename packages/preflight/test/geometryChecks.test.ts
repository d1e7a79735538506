import { convertMmToPx, createLayer } from '@surimono/document';
import { describe, expect, test } from 'vitest';
import {
  createFrameMm,
  createImage,
  createShape,
  createText,
  expectFixableWarning,
  listWarningCodes,
  PRINT_SIZE,
} from './printFixtures';

describe('resolution', () => {
  const getFrameAtDpi = dpi => ({ w: (600 / dpi) * 300, h: (600 / dpi) * 300 });

  test('accepts 150 dpi', async () => {
    expect(await listWarningCodes([createImage(getFrameAtDpi(150))])).toEqual([]);
  });

  test('warns at 149 dpi, and the fix shrinks the image to 150', async () => {
    const image = createImage(getFrameAtDpi(149));
    const { layers } = await expectFixableWarning([image], {
      code: 'low_resolution',
      layerId: image.id,
      dpi: 149,
    });
    expect(layers[0].w).toBeCloseTo(1200);
  });

  test('counts only the cropped pixels', async () => {
    const image = createImage({ ...getFrameAtDpi(200), crop: { x: 0.1, y: 0.1, w: 0.5, h: 0.5 } });
    await expectFixableWarning([image], { code: 'low_resolution', dpi: 100 });
  });

  test('shrinks a mask together with its image', async () => {
    const text = createText();
    const image = createImage({ ...getFrameAtDpi(75), maskSourceLayerId: text.id });
    const { layers } = await expectFixableWarning([text, image], { layerId: image.id, dpi: 75 });
    expect(layers[0].fontSize).toBeCloseTo(120);
  });
});

describe('print area', () => {
  const EDGE_FRAMES = [
    ['left', overhangMm => createFrameMm(-overhangMm, 50, 200, 200)],
    ['top', overhangMm => createFrameMm(50, -overhangMm, 200, 200)],
    ['right', overhangMm => createFrameMm(80 + overhangMm, 50, 200, 200)],
    ['bottom', overhangMm => createFrameMm(50, 130 + overhangMm, 200, 200)],
  ];

  test.each(EDGE_FRAMES)(
    'accepts 0.2 mm over the %s edge and warns at 0.4 mm',
    async (_, getFrame) => {
      expect(await listWarningCodes([createShape(getFrame(0.2))])).toEqual([]);
      const shape = createShape(getFrame(0.4));
      const { layers } = await expectFixableWarning([shape], { code: 'clipped', isOutside: false });
      expect(layers[0].w).toBe(shape.w);
    },
  );

  test('ignores the transparent margin of an image', async () => {
    const image = createImage({ x: -250 }, '<circle cx="50" cy="50" r="20" fill="#2A7FD4"/>');
    expect(await listWarningCodes([image])).toEqual([]);
  });

  test('counts the shadow of text as ink', async () => {
    const textEffectParameters = { shadows: [{ color: '#000000', offsetX: -4 }] };
    await expectFixableWarning([createText({ textEffectParameters })], { code: 'clipped' });
  });

  test('shrinks rotated text that is larger than the print area', async () => {
    const text = createText({ ...createFrameMm(-80, 50, 440, 190), fontSize: 1700, rotation: 20 });
    const { layers } = await expectFixableWarning([text], { code: 'clipped' });
    expect(layers[0].fontSize).toBeLessThan(1300);
  });

  test('reports a layer that is wholly outside', async () => {
    await expectFixableWarning([createShape({ x: -9000 })], { code: 'clipped', isOutside: true });
  });

  test('measures masked content by its mask', async () => {
    const createMaskedLayers = x => [
      createText({ id: 'mask', x }),
      createLayer('gradient', { ...createFrameMm(-90, -20, 300, 300), maskSourceLayerId: 'mask' }),
    ];
    expect(await listWarningCodes(createMaskedLayers(500))).toEqual([]);
    await expectFixableWarning(createMaskedLayers(-400), { code: 'clipped', layerId: 'mask' });
  });
});

describe('bleed', () => {
  const getCoveringFrame = overhangMm =>
    createFrameMm(-overhangMm, -overhangMm, 280 + 2 * overhangMm, 330 + 2 * overhangMm);

  test.each([3, 20, -2])('accepts a background that overhangs by %d mm', async overhangMm => {
    expect(await listWarningCodes([createShape(getCoveringFrame(overhangMm))])).toEqual([]);
  });

  test.each([2.8, 0, -1])('warns about a background that overhangs by %d mm', async overhangMm => {
    const { layers } = await expectFixableWarning([createShape(getCoveringFrame(overhangMm))], {
      code: 'short_bleed',
    });
    expect(layers[0].x).toBeCloseTo(-convertMmToPx(3));
  });

  test('accepts a rotated background that covers the bleed', async () => {
    expect(
      await listWarningCodes([createShape({ ...getCoveringFrame(80), rotation: 15 })]),
    ).toEqual([]);
  });

  test('extends a quarter-turned band only at the edges that it reaches', async () => {
    const band = createShape({ ...createFrameMm(120, 20, 40, 280), rotation: 90 });
    const { layers } = await expectFixableWarning([band], { code: 'short_bleed' });
    expect(layers[0].w).toBeCloseTo(band.w);
  });

  test('crops an extended photo instead of stretching it', async () => {
    const { width } = PRINT_SIZE;
    const photo = createImage({
      x: 0,
      y: 200,
      w: width,
      h: width,
      sourceSize: { width: 4000, height: 4000 },
    });
    const {
      layers: [{ w, h, crop }],
    } = await expectFixableWarning([photo], { code: 'short_bleed' });
    expect(crop.w / crop.h).toBeCloseTo(w / h, 6);
  });
});
