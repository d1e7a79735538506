import { createLayer, inflateRect } from '@surimono/document';
import { describe, expect, it } from 'vitest';
import {
  BLACK,
  BLUE,
  CLEAR,
  createIllustration,
  createImage,
  createShape,
  createSolidFill,
  createTestDocument,
  createText,
  FRAME,
  getInkBounds,
  getMaxDifference,
  getPixel,
  GREEN,
  RED,
  RED_TO_BLUE,
  renderer,
  renderLayers,
  RING_ARTWORK,
  WHITE,
} from './renderFixtures';

const PURPLE = [128, 0, 128, 255];

describe('background', () => {
  it('is transparent by default and takes the matte color', async () => {
    expect(getPixel(await renderLayers([]), 0, 0)).toEqual(CLEAR);
    expect(getPixel(await renderLayers([], { matteColor: '#FFFFFF' }), 0, 0)).toEqual(WHITE);
  });

  it('covers the bleed without moving its gradient', async () => {
    const document = createTestDocument([], {
      background: { type: 'linear', angle: 0, stops: RED_TO_BLUE },
    });
    const trimmed = await renderer.renderPixels(document);
    const withBleed = await renderer.renderPixels(document, {
      region: inflateRect({ x: 0, y: 0, w: 400, h: 400 }, 35),
    });
    expect(withBleed.width).toBe(470);
    expect(getPixel(withBleed, 0, 0)).toEqual(RED);
    expect(getPixel(withBleed, 469, 469)).toEqual(BLUE);
    expect(getPixel(withBleed, 135, 135)).toEqual(getPixel(trimmed, 100, 100));
  });
});

describe('common layer fields', () => {
  it('draws later layers on top and skips hidden ones', async () => {
    const pixels = await renderLayers([
      createShape(),
      createShape({ fill: createSolidFill('#0000FF') }),
      createShape({ fill: createSolidFill('#00FF00'), hidden: true }),
    ]);
    expect(getPixel(pixels, 200, 200)).toEqual(BLUE);
  });

  it.each([
    [{}, RED],
    [{ rotation: 90 }, BLUE],
    [{ flipX: true }, GREEN],
    [{ flipY: true }, BLUE],
    [{ flipX: true, rotation: 90 }, WHITE],
  ])('with %o puts %o at the top left', async (fields, expected) => {
    expect(getPixel(await renderLayers([createImage('quadrants', fields)]), 120, 120)).toEqual(
      expected,
    );
  });

  it('fades a layer as a whole, so its fill does not show through its stroke', async () => {
    const pixels = await renderLayers([
      createShape({ opacity: 0.5, stroke: { color: '#0000FF', width: 20 } }),
    ]);
    expect(getMaxDifference(getPixel(pixels, 105, 200), [0, 0, 255, 128])).toBeLessThan(3);
  });
});

describe('shape', () => {
  it.each(['ellipse', 'triangle', 'star', 'heart', 'speechBubble'])(
    '%s fills its middle and not its corner',
    async shape => {
      const pixels = await renderLayers([createShape({ shape })]);
      expect(getPixel(pixels, 200, 200)).toEqual(RED);
      expect(getPixel(pixels, 298, 280)).toEqual(CLEAR);
    },
  );

  it('centers a stroke on the edge and leaves a null fill empty', async () => {
    const pixels = await renderLayers([
      createShape({ fill: null, stroke: { color: '#0000FF', width: 20 } }),
    ]);
    expect(getInkBounds(pixels)).toEqual({ left: 90, top: 90, right: 310, bottom: 310 });
    expect(getPixel(pixels, 200, 200)).toEqual(CLEAR);
  });

  it('draws a QR code on its quiet zone', async () => {
    const pixels = await renderLayers([
      createShape({ shape: 'qrCode', url: 'https://example.com' }),
    ]);
    const diagonal = Array.from({ length: 60 }, (_, index) =>
      getPixel(pixels, 100 + index, 100 + index),
    );
    expect(diagonal[1]).toEqual(WHITE);
    expect(diagonal).toContainEqual(RED);
  });
});

describe('gradient', () => {
  it.each([
    [{ type: 'linear', angle: 0 }, [100, 200], [200, 200], [299, 200]],
    [{ type: 'linear', angle: 90 }, [200, 100], [200, 200], [200, 299]],
    [{ type: 'linear', angle: 45 }, [100, 100], [299, 100], [299, 299]],
    [{ type: 'radial' }, [200, 200], [250, 250], [100, 100]],
  ])(
    '%o runs from %o through %o to %o, whatever the order of its stops',
    async (geometry, start, middle, end) => {
      const gradient = { ...geometry, stops: [...RED_TO_BLUE].reverse() };
      const pixels = await renderLayers([createLayer('gradient', { ...FRAME, gradient })]);
      const actual = [start, middle, end].flatMap(point => getPixel(pixels, ...point));
      expect(getMaxDifference(actual, [...RED, ...PURPLE, ...BLUE])).toBeLessThan(4);
    },
  );
});

describe('image', () => {
  it('fills the frame with the crop', async () => {
    const pixels = await renderLayers([
      createImage('quadrants', { crop: { x: 0.5, y: 0, w: 0.5, h: 0.5 } }),
    ]);
    expect([getPixel(pixels, 105, 105), getPixel(pixels, 295, 295)]).toEqual([GREEN, GREEN]);
    expect(getInkBounds(pixels, 0)).toEqual({ left: 100, top: 100, right: 300, bottom: 300 });
  });

  it('keeps the corners of a cropped, reduced transparent image transparent', async () => {
    const layer = createImage('whiteDisc', {
      x: 0,
      y: 0,
      w: 400,
      h: 400,
      crop: { x: 0.2, y: 0.2, w: 0.6, h: 0.6 },
    });
    const pixels = await renderLayers([layer], { maxSidePx: 100 });
    expect([0, 50, 99].map(offset => getPixel(pixels, offset, offset))).toEqual([
      CLEAR,
      WHITE,
      CLEAR,
    ]);
  });

  it('rounds its corners', async () => {
    const pixels = await renderLayers([createImage('quadrants', { cornerRadius: 0.5 })]);
    expect([getPixel(pixels, 125, 125), getPixel(pixels, 135, 135)]).toEqual([CLEAR, RED]);
  });
});

describe('illustration', () => {
  it('replaces palette entries by index', async () => {
    const pixels = await renderLayers([createIllustration({ colours: ['#00FF00'] })]);
    expect([getPixel(pixels, 150, 200), getPixel(pixels, 250, 200)]).toEqual([GREEN, BLUE]);
  });

  it('draws even-odd holes, strokes and path opacity, and skips malformed path data', async () => {
    const paths = [
      ...RING_ARTWORK.paths,
      { data: 'not a path', paletteIndex: 0 },
      {
        data: 'M3 4H7',
        paletteIndex: 0,
        opacity: 0.2,
        stroke: { width: 1, cap: 'butt', join: 'miter' },
      },
    ];
    const pixels = await renderLayers([
      createIllustration({ artwork: { ...RING_ARTWORK, paths } }),
    ]);
    expect([120, 180, 220].map(y => getPixel(pixels, 200, y)[3])).toEqual([255, 51, 0]);
  });

  it.each([[null], [{ tileWidth: 100 }]])(
    'with tiling %o keeps an edge within two pixels at 40×',
    async tiling => {
      const edgeX = tiling ? 250 : 200;
      const pixels = await renderLayers([createIllustration({ tiling })], {
        scale: 40,
        region: { x: edgeX - 1, y: 220, w: 2, h: 2 },
      });
      expect([getPixel(pixels, 38, 40), getPixel(pixels, 41, 40)]).toEqual([RED, BLUE]);
    },
  );

  it('repeats a tile at its width and angle', async () => {
    const pixels = await renderLayers([
      createIllustration({ tiling: { tileWidth: 40, angle: 90 } }),
    ]);
    expect([210, 230, 250, 270].map(y => getPixel(pixels, 110, y))).toEqual([RED, BLUE, RED, BLUE]);
    expect(getPixel(pixels, 95, 210)).toEqual(CLEAR);
  });

  it.each([1, 6])('leaves no seam between rotated tiles at %d×', async scale => {
    const artwork = { ...RING_ARTWORK, paths: [{ data: 'M0 0H10V10H0Z', paletteIndex: 0 }] };
    const { data } = await renderLayers(
      [createIllustration({ artwork, tiling: { tileWidth: 47.3, angle: 17 } })],
      { scale, region: inflateRect(FRAME, -50) },
    );
    expect(data.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
  });
});

describe('text', () => {
  it('spans a gradient fill across its glyphs', async () => {
    const pixels = await renderLayers([
      createText({ fill: { type: 'linear', angle: 0, stops: RED_TO_BLUE } }),
    ]);
    const { left, right } = getInkBounds(pixels);
    const actual = [left + 1, right - 2].flatMap(x => getPixel(pixels, x, 200));
    expect(getMaxDifference(actual, [...RED, ...BLUE])).toBeLessThan(10);
  });

  it('draws an emoji in its own colors', async () => {
    const [red, green, blue, alpha] = getPixel(
      await renderLayers([createText({ text: '🟥' })]),
      200,
      200,
    );
    expect(alpha).toBe(255);
    expect(red).toBeGreaterThan(green + blue);
  });
});

describe('mask', () => {
  it.each([
    [
      'text',
      () =>
        createText({
          id: 'source',
          textEffectParameters: { strokes: [{ color: '#000000', width: 0.3 }] },
        }),
    ],
    ['an emoji', () => createText({ id: 'source', text: '🟥' })],
  ])('shows an image only inside %s, without drawing the source', async (_name, createSource) => {
    const pixels = await renderLayers([
      createImage('quadrants', { maskSourceLayerId: 'source' }),
      createSource(),
    ]);
    expect([
      getPixel(pixels, 180, 180),
      getPixel(pixels, 220, 180),
      getPixel(pixels, 140, 180),
    ]).toEqual([RED, GREEN, CLEAR]);
  });

  it('clips a gradient to an illustration at the position of the illustration', async () => {
    const pixels = await renderLayers([
      createIllustration({ id: 'source', artwork: RING_ARTWORK, x: 150 }),
      createLayer('gradient', { ...FRAME, maskSourceLayerId: 'source' }),
    ]);
    expect(getInkBounds(pixels)).toEqual({ left: 150, top: 100, right: 300, bottom: 300 });
    expect(getPixel(pixels, 250, 200)).toEqual(CLEAR);
  });

  it('does not clip while its source is hidden', async () => {
    const pixels = await renderLayers([
      createImage('quadrants', { maskSourceLayerId: 'source' }),
      createText({ id: 'source', hidden: true }),
    ]);
    expect(getPixel(pixels, 110, 110)).toEqual(RED);
  });

  it('keeps 1 px stripes distinct inside 祭 at print size', async () => {
    const frame = { x: 150.4, y: 400, w: 3000, h: 3000 };
    const document = createTestDocument(
      [
        createImage('stripes', { ...frame, maskSourceLayerId: 'source' }),
        createText({ ...frame, id: 'source', text: '祭', fontSize: 2200 }),
      ],
      { width: 3307, height: 3898 },
    );
    const pixels = await renderer.renderPixels(document);
    const row = Array.from({ length: pixels.width }, (_, x) => ({
      x,
      color: getPixel(pixels, x, 2300),
    }));
    const inkedPixels = row.filter(({ color }) => color[3] === 255);
    expect(inkedPixels.length).toBeGreaterThan(200);
    expect(inkedPixels.length).toBeLessThan(2200);
    expect(inkedPixels.map(({ color }) => color)).toEqual(
      inkedPixels.map(({ x }) => (x % 2 ? WHITE : BLACK)),
    );
  });
});
