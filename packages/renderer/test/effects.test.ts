import { describe, expect, it } from 'vitest';
import {
  BLACK,
  BLUE,
  CLEAR,
  createImage,
  createText,
  getInkBounds,
  getMaxDifference,
  getPixel,
  GREEN,
  RED,
  renderLayers,
  WHITE,
} from './renderFixtures';

const renderText = (textEffectParameters, fields = {}, options = {}) =>
  renderLayers([createText({ textEffectParameters, ...fields })], options);
const renderImage = (imageRef, imageEffectParameters, options = {}) =>
  renderLayers([createImage(imageRef, { imageEffectParameters })], options);

const glyph = getInkBounds(await renderText({}));

describe('text effects', () => {
  it('stacks strokes outward from the glyph, innermost first', async () => {
    const pixels = await renderText({
      strokes: [
        { color: '#FF0000', width: 0.1 },
        { color: '#0000FF', width: 0.2 },
      ],
    });
    expect([-2, 5, 25, 32].map(offset => getPixel(pixels, glyph.right + offset, 200))).toEqual([
      BLACK,
      RED,
      BLUE,
      CLEAR,
    ]);
  });

  it('leaves no hole where a stroke is wider than the glyph', async () => {
    const pixels = await renderText(
      { strokes: [{ color: '#FF0000', width: 0.6 }] },
      { text: '・' },
    );
    const { left, right, top, bottom } = getInkBounds(pixels);
    const alphas = Array.from(
      { length: right - left - 4 },
      (_, index) => getPixel(pixels, left + 2 + index, (top + bottom) >> 1)[3],
    );
    expect(Math.min(...alphas)).toBe(255);
  });

  it('casts one even shadow from the glyph and its stroke', async () => {
    const pixels = await renderText({
      strokes: [{ color: '#FF0000', width: 0.1 }],
      shadows: [{ color: '#0000FF80', offsetX: 1.2 }],
    });
    const actual = [-40, -5, 5].flatMap(offset =>
      getPixel(pixels, glyph.right + 120 + offset, 200),
    );
    expect(getMaxDifference(actual, Array(3).fill([0, 0, 255, 128]).flat())).toBeLessThan(3);
  });

  it('fades a glow with distance', async () => {
    const pixels = await renderText({ shadows: [{ color: '#00FF00', blur: 0.1 }] });
    const alphas = [1, 10, 20, 35].map(offset => getPixel(pixels, glyph.right + offset, 200)[3]);
    expect(getMaxDifference(alphas, [112, 38, 5, 0])).toBeLessThan(10);
  });

  it('does not clip a 40 px shadow of text that fills its box, and scales it 5× at 5×', async () => {
    const effect = { shadows: [{ color: '#FF0000', offsetX: 0.4, offsetY: 0.4, blur: 0.04 }] };
    const fields = { x: 150, y: 150, w: 100, h: 100, lineHeight: 1, sizing: 'auto' };
    const plain = getInkBounds(await renderText({}, fields));
    const normal = await renderText(effect, fields);
    const enlarged = await renderText(effect, fields, { scale: 5 });
    expect(Math.abs(getInkBounds(normal).right - plain.right - 40)).toBeLessThanOrEqual(1);
    expect(
      Math.abs(getInkBounds(enlarged, 16).right / 5 - getInkBounds(normal, 16).right),
    ).toBeLessThanOrEqual(1);
  });

  it('sweeps an extrusion without gaps or darker overlaps', async () => {
    const pixels = await renderText({
      extrusion: { color: '#0000FF80', offsetX: 1.4, offsetY: 1.4 },
    });
    const alphas = Array.from(
      { length: 130 },
      (_, index) => getPixel(pixels, glyph.right + 2 + index, glyph.bottom - 8 + index)[3],
    );
    expect(new Set(alphas).size).toBe(1);
    expect(Math.abs(alphas[0] - 128)).toBeLessThan(2);
    expect(getPixel(pixels, glyph.right + 60, glyph.top + 20)).toEqual(CLEAR);
  });

  it('pads a label around each line, and shows it through hollow glyphs', async () => {
    const pixels = await renderText({
      hollow: true,
      strokes: [{ color: '#FF0000', width: 0.05 }],
      label: { color: '#00FF00', padding: 0.2, radius: 0.3 },
    });
    expect(getInkBounds(pixels)).toMatchObject({ left: 130, right: 270 });
    expect([
      getPixel(pixels, 200, 200),
      getPixel(pixels, glyph.right + 2, 200),
      getPixel(pixels, 132, 132),
    ]).toEqual([GREEN, RED, CLEAR]);
  });

  it('bends a label with arc text', async () => {
    const pixels = await renderText(
      { label: { color: '#00FF00', padding: 0.1, radius: 0 } },
      { text: '・・・・・・・・', fontSize: 30, arc: 180 },
    );
    const { top, bottom } = getInkBounds(pixels);
    expect([getPixel(pixels, 200, top + 3), getPixel(pixels, 200, bottom - 10)]).toEqual([
      GREEN,
      CLEAR,
    ]);
  });
});

describe('image effects', () => {
  const INVERT = {
    type: 'colorMatrix',
    matrix: [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0],
  };

  it.each([
    [{}, [160, 120, 80]],
    [{ filter: INVERT }, [95, 135, 175]],
    [{ filter: INVERT, intensity: 0.5 }, [128, 128, 128]],
    [
      { filter: { type: 'duotone', shadowColor: '#0000FF', highlightColor: '#FF0000' } },
      [126, 0, 129],
    ],
    [{ brightness: -1 }, [80, 60, 40]],
    [{ contrast: 1 }, [192, 112, 32]],
    [{ saturation: -1 }, [126, 126, 126]],
    [{ warmth: 1 }, [192, 120, 60]],
    [{ filter: INVERT, brightness: -1 }, [48, 68, 88]],
  ])('%j turns (160, 120, 80) into %j', async (parameters, expected) => {
    const pixels = await renderImage('tan', parameters);
    expect(getMaxDifference(getPixel(pixels, 200, 200), [...expected, 255])).toBeLessThan(2);
  });

  it('screens 50% gray into equal areas of ink and paper', async () => {
    const filter = { type: 'halftone', cellSize: 0.1, inkColor: '#FF0000', paperColor: '#0000FF' };
    const { data } = await renderImage('gray', { filter });
    const countPurePixels = channel =>
      data.filter((value, index) => index % 4 === channel && value === 255).length;
    expect(countPurePixels(0) / 200 ** 2).toBeCloseTo(0.42, 1);
    expect(countPurePixels(2) / 200 ** 2).toBeCloseTo(0.42, 1);
  });

  it('blurs inside the frame and keeps its edge opaque', async () => {
    const pixels = await renderImage('quadrants', { blur: 1 });
    expect(getMaxDifference(getPixel(pixels, 190, 130), [212, 43, 0, 255])).toBeLessThan(8);
    expect(getMaxDifference(getPixel(pixels, 100, 100), RED)).toBeLessThan(3);
    expect(getPixel(pixels, 99, 130)).toEqual(CLEAR);
  });

  it('darkens corners with a vignette, but not transparent ones', async () => {
    const pixels = await renderImage('gray', { vignette: 1 });
    expect(getPixel(pixels, 200, 200)).toEqual([128, 128, 128, 255]);
    expect(getPixel(pixels, 102, 102)[0]).toBeLessThan(20);
    expect(getPixel(await renderImage('whiteDisc', { vignette: 1 }), 102, 102)).toEqual(CLEAR);
  });

  it.each([1, 6])('outlines a disc with a disc at %d×', async scale => {
    const pixels = await renderImage(
      'whiteDisc',
      { outline: { color: '#FF0000', width: 0.15 } },
      { scale },
    );
    for (let angle = 0; angle < 2 * Math.PI; angle += 0.3) {
      const colors = [45, 55, 77.5, 82.5].map(radius =>
        getPixel(
          pixels,
          Math.floor((200 + radius * Math.cos(angle)) * scale),
          Math.floor((200 + radius * Math.sin(angle)) * scale),
        ),
      );
      expect(colors, `angle ${angle}`).toEqual([WHITE, RED, RED, CLEAR]);
    }
  });

  it.each([0, 0.02])('casts a shadow with blur %d in the shape of the alpha', async blur => {
    const pixels = await renderImage('whiteDisc', {
      shadow: { color: '#0000FF', offsetX: 0.6, blur },
    });
    expect([
      getPixel(pixels, 200, 200),
      getPixel(pixels, 350, 200),
      getPixel(pixels, 368, 152),
    ]).toEqual([WHITE, BLUE, CLEAR]);
  });

  it('leaves no dark rim around a white cut-out on white', async () => {
    const { data } = await renderLayers([createImage('whiteDisc', { rotation: 20 })], {
      matteColor: '#FFFFFF',
      scale: 1.7,
    });
    expect(data.every(value => value >= 253)).toBe(true);
  });

  it('removes white and binarizes alpha for print', async () => {
    const keyed = await renderLayers([createImage('quadrants', { removesWhite: true })]);
    const binarized = await renderLayers([createImage('fading', { binarizesAlpha: true })]);
    expect([getPixel(keyed, 150, 150), getPixel(keyed, 250, 250)]).toEqual([RED, CLEAR]);
    expect([getPixel(binarized, 190, 200), getPixel(binarized, 210, 200)]).toEqual([CLEAR, RED]);
  });
});
