import { FONT_FACES } from '@surimono/fonts';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createFontRegistry } from '@surimono/typography';
import { describe, expect, it } from 'vitest';
import { createNodeRenderer } from '../node';
import {
  BLUE,
  CLEAR,
  createIllustration,
  createImage,
  createShape,
  createSolidFill,
  createTestDocument,
  createText,
  getMaxDifference,
  getPixel,
  HALVES_ARTWORK,
  readImage,
  RED,
  renderer,
  renderLayers,
} from './renderFixtures';

describe('drawDocument', () => {
  it('gives the same pixels after a cold start as when warm', async () => {
    const document = createTestDocument([
      createImage('ramp'),
      createText({ text: 'Fes髙🎆', fontId: 'anton-400' }),
    ]);
    const coldRenderer = await createNodeRenderer({ fonts: createNodeFontRegistry(), readImage });
    const cold = await coldRenderer.renderPixels(document);
    const warm = await coldRenderer.renderPixels(document);
    const withoutText = await renderLayers([createImage('ramp')]);
    expect(getMaxDifference(cold.data, warm.data)).toBe(0);
    expect(getMaxDifference(cold.data, withoutText.data)).toBeGreaterThan(100);
  });

  it('names a missing image, unless its layer is hidden or outside the document', async () => {
    await expect(renderLayers([createImage('gone', { id: 'photo' })])).rejects.toMatchObject({
      kind: 'image',
      resourceId: 'gone',
      layerId: 'photo',
      layerPosition: 1,
    });
    const pixels = await renderLayers([
      createImage('gone', { hidden: true }),
      createImage('gone', { x: 500 }),
    ]);
    expect(getPixel(pixels, 200, 200)).toEqual(CLEAR);
  });

  it('names a font that cannot be read', async () => {
    const fonts = createFontRegistry({
      faces: FONT_FACES,
      loadFontFile: () => Promise.reject(new Error('Read failed')),
    });
    const brokenRenderer = await createNodeRenderer({ fonts, readImage });
    await expect(
      brokenRenderer.renderPixels(
        createTestDocument([createText({ text: 'A', fontId: 'anton-400' })]),
      ),
    ).rejects.toMatchObject({ kind: 'font', resourceId: 'anton-400' });
  });

  it('draws only the requested layers, without the background', async () => {
    const document = createTestDocument(
      [createShape({ id: 'red' }), createShape({ fill: createSolidFill('#0000FF') })],
      { background: createSolidFill('#00FF00') },
    );
    const pixels = await renderer.renderPixels(document, { layerIds: ['red'], maxSidePx: 40 });
    expect([pixels.width, getPixel(pixels, 20, 20), getPixel(pixels, 0, 0)]).toEqual([
      40,
      RED,
      CLEAR,
    ]);
  });

  it('draws artwork whose paths overflow the path cache', async () => {
    const paths = HALVES_ARTWORK.paths.map(path => ({
      ...path,
      data: path.data.padEnd(2_500_000),
    }));
    const pixels = await renderLayers([
      createIllustration({ artwork: { ...HALVES_ARTWORK, paths } }),
    ]);
    expect([getPixel(pixels, 150, 200), getPixel(pixels, 250, 200)]).toEqual([RED, BLUE]);
  });

  it('stops when its signal is aborted', async () => {
    await expect(
      renderLayers([createShape()], { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('draws 8000×8000 exactly, with no seam between bands', async () => {
    const document = createTestDocument(
      [
        createShape({ x: 10, y: 0, w: 20, h: 8000, opacity: 0.5 }),
        createShape({ x: 7999, y: 7999, w: 1, h: 1, fill: createSolidFill('#0000FF') }),
      ],
      { width: 8000, height: 8000 },
    );
    const pixels = await renderer.renderPixels(document);
    const alphas = Array.from({ length: 8000 }, (_, y) => getPixel(pixels, 20, y)[3]);
    expect([pixels.width, pixels.height]).toEqual([8000, 8000]);
    expect([...new Set(alphas)]).toEqual([128]);
    expect([getPixel(pixels, 7999, 7999), getPixel(pixels, 7998, 7999)]).toEqual([BLUE, CLEAR]);
  });
});
