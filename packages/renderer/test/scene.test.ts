import { createLayer, updateLayer } from '@surimono/document';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getVisualBounds, readPixels, Scene } from '../src';
import {
  BLUE,
  CLEAR,
  createIllustration,
  createImage,
  createShape,
  createSolidFill,
  createTestDocument,
  createText,
  fonts,
  FRAME,
  getInkBounds,
  getMaxDifference,
  getPixel,
  GREEN,
  RED,
  RED_TO_BLUE,
  renderer,
  RING_ARTWORK,
} from './renderFixtures';

const FULL_VIEW = { scale: 1, x: 0, y: 0, width: 400, height: 400 };

function copyPlane(plane) {
  return (
    plane && {
      ...plane,
      ...readPixels(plane.surface.getCanvas(), { ...plane.pixelRect, x: 0, y: 0 }),
    }
  );
}

function openScene(
  document,
  { viewport = FULL_VIEW, acquireImage = renderer.resources.acquireImage, ...options } = {},
) {
  const callbacks = [];
  const loads = [];
  const state = { frame: null, leaseCount: 0 };
  const trackLoad = promise => {
    loads.push(promise);
    return promise;
  };
  const acquireCountedImage = async (...parameters) => {
    const { image, release } = await acquireImage(...parameters);
    state.leaseCount++;
    return {
      image,
      release() {
        state.leaseCount--;
        release();
      },
    };
  };
  const scene = new Scene({
    ...options,
    requestFrame: callback => callbacks.push(callback),
    resources: {
      ...renderer.resources,
      acquireImage: (...parameters) => trackLoad(acquireCountedImage(...parameters)),
    },
  });
  const detach = scene.attach(frame => {
    state.frame = Object.fromEntries(
      Object.entries(frame).map(([name, plane]) => [name, copyPlane(plane)]),
    );
  });
  onTestFinished(detach);
  scene.setViewport(viewport);
  scene.setDocument(document);

  const drawFrame = () => {
    callbacks.splice(0).forEach(callback => callback());
    return state.frame;
  };
  const drawLoadedFrame = async () => {
    drawFrame();
    await Promise.allSettled([
      ...loads,
      fonts.prepare(document.layers.filter(layer => layer.type === 'text')),
    ]);
    await new Promise(resolve => setImmediate(resolve));
    return drawFrame();
  };
  return { scene, state, detach, drawFrame, drawLoadedFrame };
}

const OUTLINE = { color: '#FF0000', width: 0.08 };
const SHADOW = { color: '#0000FFC0', offsetX: 0.12, offsetY: -0.08, blur: 0.04 };
const POSE = { x: 103.3, y: 96.6, rotation: 20, flipX: true };
const styleText = (textEffectParameters, fields = {}) => [
  createText({ ...POSE, text: '夏祭り', fontSize: 60, textEffectParameters, ...fields }),
];
const styleImage = (imageRef, imageEffectParameters) => [
  createImage(imageRef, { ...POSE, imageEffectParameters }),
];

const LAYER_CASES = Object.entries({
  shape: [
    createShape({ ...POSE, shape: 'star', opacity: 0.6, stroke: { color: '#0000FF', width: 12 } }),
  ],
  gradient: [createLayer('gradient', { ...FRAME, ...POSE })],
  illustration: [createIllustration(POSE)],
  pattern: [createIllustration({ ...POSE, tiling: { tileWidth: 70, angle: 30 } })],
  'vertical text with an emoji': styleText({}, { writingMode: 'vertical', text: '夏🎆' }),
  'text strokes': styleText({ strokes: [OUTLINE, { color: '#00FF00', width: 0.1 }] }),
  'text shadow': styleText({ shadows: [SHADOW] }),
  'text extrusion': styleText({
    strokes: [OUTLINE],
    extrusion: { color: '#0000FF', offsetX: 0.8, offsetY: 0.5 },
  }),
  'text label': styleText({ label: { color: '#00FF00', padding: 0.3, radius: 0.2 } }),
  'arc text label': styleText(
    { label: { color: '#00FF00', padding: 0.3, radius: 0 } },
    { arc: 100 },
  ),
  'hollow text': styleText({ hollow: true, strokes: [OUTLINE] }),
  'cropped, rounded image': [
    createImage('ramp', { ...POSE, cornerRadius: 0.2, crop: { x: 0.2, y: 0.1, w: 0.5, h: 0.5 } }),
  ],
  'image adjustments': styleImage('ramp', {
    brightness: 0.2,
    contrast: 0.3,
    saturation: -0.4,
    warmth: 0.5,
  }),
  duotone: styleImage('ramp', {
    intensity: 0.7,
    filter: { type: 'duotone', shadowColor: '#000080', highlightColor: '#FFFF00' },
  }),
  halftone: styleImage('ramp', {
    filter: { type: 'halftone', cellSize: 0.06, inkColor: '#000000', paperColor: '#FFFF00' },
  }),
  'blur and vignette': styleImage('quadrants', { blur: 0.6, vignette: 0.8 }),
  'sticker outline and shadow': styleImage('whiteDisc', { outline: OUTLINE, shadow: SHADOW }),
  'framed photo with a shadow': styleImage('ramp', { outline: OUTLINE, shadow: SHADOW }),
  'text mask': [
    createImage('ramp', { maskSourceLayerId: 'source' }),
    ...styleText({}, { id: 'source' }),
  ],
  'illustration mask': [
    createLayer('gradient', { ...FRAME, maskSourceLayerId: 'source' }),
    createIllustration({ ...POSE, id: 'source', artwork: RING_ARTWORK }),
  ],
});

describe.each(LAYER_CASES)('%s', (_name, layers) => {
  it('is drawn in the editor as in a downscaled export', async () => {
    const document = createTestDocument(layers, { background: createSolidFill('#FFFFFF') });
    const { base } = await openScene(document).drawLoadedFrame();
    const { data, width, height } = await renderer.renderPixels(document, { scale: 2 });
    const expected = await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(400, 400, { kernel: 'cubic' })
      .raw()
      .toBuffer();
    const inkCount = expected.filter(value => value < 250).length;
    const mismatchCount = expected.filter(
      (value, index) => Math.abs(value - base.data[index]) > 64,
    ).length;
    expect(inkCount).toBeGreaterThan(5000);
    expect(mismatchCount / inkCount).toBeLessThan(0.02);
  });

  it('stays within its visual bounds', async () => {
    const { left, top, right, bottom } = getInkBounds(
      await renderer.renderPixels(createTestDocument(layers)),
      8,
    );
    const { x, y, w, h } = getVisualBounds(layers[0], fonts);
    expect(Math.min(left - x, top - y, x + w - right, y + h - bottom)).toBeGreaterThan(-1);
  });
});

describe('Scene', () => {
  const stackedDocument = createTestDocument([
    createShape({ id: 'red', x: 20, y: 20, w: 100, h: 100 }),
    createShape({
      id: 'green',
      x: 60,
      y: 60,
      w: 100,
      h: 100,
      shape: 'ellipse',
      fill: createSolidFill('#00FF00'),
    }),
    createShape({ id: 'blue', x: 120, y: 120, w: 100, h: 100, fill: createSolidFill('#0000FF') }),
  ]);

  it('redraws only the old and new areas of a moved layer, from its cached bitmap', () => {
    const { scene, drawFrame } = openScene(stackedDocument);
    drawFrame();
    const { bitmapByteCount } = scene;
    scene.setDocument(updateLayer(stackedDocument, 'red', { x: 280 }));
    const { base } = drawFrame();
    expect(base.changedRects).toEqual([
      { x: 19, y: 19, w: 102, h: 102 },
      { x: 279, y: 19, w: 102, h: 102 },
    ]);
    expect([getPixel(base, 30, 30), getPixel(base, 290, 30)]).toEqual([CLEAR, RED]);
    expect(scene.bitmapByteCount).toBe(bitmapByteCount);
  });

  it.each([undefined, 60_000])(
    'matches a full render after any edits, with a budget of %s bytes',
    async maxBitmapBytes => {
      const layerId = fc.constantFrom('red', 'green', 'blue');
      const patch = fc.oneof(
        fc.record({ x: fc.integer({ min: -80, max: 380 }), y: fc.integer({ min: -80, max: 380 }) }),
        fc.record({ w: fc.integer({ min: 1, max: 300 }) }),
        fc.record({ hidden: fc.boolean() }),
        fc.record({ opacity: fc.constantFrom(0, 0.5, 1) }),
      );
      const edit = fc.oneof(
        fc.tuple(layerId, patch).map(
          ([id, fields]) =>
            document =>
              updateLayer(document, id, fields),
        ),
        fc.shuffledSubarray([0, 1, 2], { minLength: 3 }).map(order => document => ({
          ...document,
          layers: order.map(index => document.layers[index]),
        })),
        fc
          .constantFrom(createSolidFill('#FFFF00'), { type: 'radial', stops: RED_TO_BLUE })
          .map(background => document => ({ ...document, background })),
      );
      await fc.assert(
        fc.asyncProperty(fc.array(edit, { minLength: 4, maxLength: 8 }), async edits => {
          let document = {
            ...updateLayer(stackedDocument, 'green', { shape: 'rectangle' }),
            background: createSolidFill('#FFFFFF'),
          };
          const { scene, drawFrame } = openScene(document, { maxBitmapBytes });
          for (const applyEdit of edits) {
            drawFrame();
            document = applyEdit(document);
            scene.setDocument(document);
          }
          const expected = await renderer.renderPixels(document);
          expect(getMaxDifference(drawFrame().base.data, expected.data)).toBeLessThan(4);
          expect(scene.bitmapByteCount).toBeLessThanOrEqual(maxBitmapBytes ?? Infinity);
        }),
        { seed: 20270108, numRuns: 12 },
      );
    },
  );

  it('splits into below, active and above planes during a transform, then redraws only the moved layer', () => {
    const { scene, drawFrame } = openScene(stackedDocument);
    scene.beginTransform(['green']);
    scene.setDocument(updateLayer(stackedDocument, 'green', { x: 260 }));
    const { below, active, above } = drawFrame();
    expect(getInkBounds(below)).toEqual({ left: 20, top: 20, right: 120, bottom: 120 });
    expect([active.pixelRect.x, getPixel(active, 50, 50)]).toEqual([59, GREEN]);
    expect([getPixel(above, 110, 110), getPixel(above, 130, 130)]).toEqual([CLEAR, BLUE]);

    scene.endTransform();
    const joined = drawFrame();
    expect([joined.active, getPixel(joined.base, 310, 110)]).toEqual([null, GREEN]);
    expect(joined.base.changedRects).toEqual([
      { x: 59, y: 59, w: 102, h: 102 },
      { x: 259, y: 59, w: 102, h: 102 },
    ]);
  });

  it('reuses the below and above planes of the last transform, with the edits made since', () => {
    const { scene, drawFrame } = openScene(stackedDocument);
    scene.beginTransform(['green']);
    drawFrame();
    scene.endTransform();
    scene.setDocument(updateLayer(stackedDocument, 'blue', { x: 280 }));
    expect(drawFrame().above.changedRects).toEqual([]);

    scene.beginTransform(['green']);
    const { below, above } = drawFrame();
    expect(below.changedRects).toEqual([]);
    expect([getPixel(above, 130, 130), getPixel(above, 290, 130)]).toEqual([CLEAR, BLUE]);

    scene.beginTransform(['blue']);
    const topFrame = drawFrame();
    expect([getPixel(topFrame.below, 110, 110), topFrame.above]).toEqual([GREEN, null]);
  });

  it('frees the below and above planes when the zoom changes after a transform', () => {
    const { scene, drawFrame } = openScene(stackedDocument);
    scene.beginTransform(['green']);
    drawFrame();
    scene.endTransform();
    scene.setViewport({ ...FULL_VIEW, scale: 0.5 });
    expect(drawFrame()).toMatchObject({ below: null, above: null });
  });

  it('keeps its surfaces screen-sized for 8000×8000 at 24× zoom', () => {
    const document = createTestDocument(
      [createShape({ id: 'page', x: 0, y: 0, w: 8000, h: 8000 })],
      { width: 8000, height: 8000 },
    );
    const { scene, drawFrame } = openScene(document, {
      viewport: { scale: 24, x: -90_000, y: -90_000, width: 390, height: 600 },
    });
    const { overview, base } = drawFrame();
    expect([overview.width, getPixel(overview, 0, 0)]).toEqual([512, RED]);
    expect([base.width, base.height, getPixel(base, 389, 599)]).toEqual([390, 600, RED]);
    expect(scene.bitmapByteCount).toBe((390 * 600 + 514 * 514) * 4);
    scene.beginTransform(['page']);
    expect(drawFrame().active.width).toBeLessThan(2100);
  });

  it('extends the page by the bleed', () => {
    const { drawFrame } = openScene(
      createTestDocument([], { background: createSolidFill('#FF0000') }),
      { bleedPx: 20, viewport: { ...FULL_VIEW, scale: 0.5, x: 100, y: 100 } },
    );
    const { base } = drawFrame();
    expect([base.pixelRect, getPixel(base, 0, 0)]).toEqual([
      { x: -10, y: -10, w: 220, h: 220 },
      RED,
    ]);
  });

  it('looks up a layer’s alpha and the composited color', () => {
    const { scene } = openScene(stackedDocument, { viewport: { ...FULL_VIEW, scale: 0.5 } });
    expect(scene.getLayerAlpha('green', { x: 110, y: 110 })).toBe(1);
    expect(scene.getLayerAlpha('green', { x: 64, y: 64 })).toBe(0);
    expect(scene.getLayerAlpha('green', { x: 64, y: 64 }, 16)).toBe(1);
    expect([64, 110, 130, 300, -5].map(x => scene.getColorAt({ x, y: x }))).toEqual([
      '#FF0000',
      '#00FF00',
      '#0000FF',
      null,
      null,
    ]);
  });

  it('approximates a moving color slider from keyframes, and draws it exactly once it stops', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const photo = createImage('tan');
    const { scene, drawFrame, drawLoadedFrame } = openScene(createTestDocument([photo]));
    await drawLoadedFrame();
    const getRedAt = brightness => {
      const layer = {
        ...photo,
        imageEffectParameters: { ...photo.imageEffectParameters, brightness },
      };
      scene.setDocument({ ...createTestDocument([]), layers: [layer] });
      return getPixel(drawFrame().base, 200, 200)[0];
    };
    const values = [0, 0.05, 0.1, -0.3, -0.9, 0.25];
    expect(
      getMaxDifference(
        values.map(getRedAt),
        values.map(value => 160 * 2 ** value),
      ),
    ).toBeLessThan(4);
    expect(getPixel(drawFrame().base, 200, 200)[0]).toBeGreaterThan(191);
    vi.runOnlyPendingTimers();
    expect(getPixel(drawFrame().base, 200, 200)[0]).toBe(190);
  });

  it('keeps showing a layer’s image while its replacement loads', async () => {
    const document = createTestDocument([createImage('quadrants', { id: 'photo' })]);
    const { scene, state, drawFrame, drawLoadedFrame } = openScene(document);
    await drawLoadedFrame();
    scene.setDocument(updateLayer(document, 'photo', { imageRef: 'gray' }));
    expect(getPixel(drawFrame().base, 120, 120)).toEqual(RED);
    expect(getPixel((await drawLoadedFrame()).base, 120, 120)).toEqual([128, 128, 128, 255]);
    expect(state.leaseCount).toBe(1);
  });

  it('shows a placeholder while an image fails to load, then retries', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const acquireImage = vi
      .fn(renderer.resources.acquireImage)
      .mockRejectedValueOnce(new Error('Offline'));
    const { drawLoadedFrame } = openScene(createTestDocument([createImage('quadrants')]), {
      acquireImage,
    });
    expect(getPixel((await drawLoadedFrame()).base, 120, 120)[3]).toBe(0x52);
    vi.runOnlyPendingTimers();
    expect(getPixel((await drawLoadedFrame()).base, 120, 120)).toEqual(RED);
  });

  it('releases every image and bitmap when detached, including images that are still loading', async () => {
    const { scene, state, detach, drawFrame, drawLoadedFrame } = openScene(
      createTestDocument([createImage('tan')]),
    );
    await drawLoadedFrame();
    expect(state.leaseCount).toBe(1);
    scene.setDocument(createTestDocument([createImage('tan'), createImage('gray')]));
    drawFrame();
    detach();
    await drawLoadedFrame();
    expect([state.leaseCount, scene.bitmapByteCount]).toEqual([0, 0]);
  });
});
