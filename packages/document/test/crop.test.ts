import { describe, expect, it } from 'vitest';
import { createLayer, getCropZoom, panCrop, setCropAspectRatio, setCropZoom } from '../src';

const photo = createLayer('image', { x: 0, y: 100, w: 400, h: 200, imageRef: 'catalog/photo' });

describe('crop', () => {
  it('squares a 2:1 photo about its center without distortion, and restores it', () => {
    const square = setCropAspectRatio(photo, 1);
    expect(square).toMatchObject({
      x: 0,
      y: 0,
      w: 400,
      h: 400,
      crop: { x: 0.25, y: 0, w: 0.5, h: 1 },
    });
    expect(setCropAspectRatio(square, 2)).toEqual(photo);
  });

  it.each([
    [0.5, 1],
    [2, 2],
    [100, 8],
  ])('turns a zoom of %d into %d', (zoom, expected) => {
    expect(getCropZoom(setCropZoom(photo, zoom))).toBe(expected);
  });

  it.each([
    [{}, { x: 100, y: 0 }, 0.125],
    [{}, { x: 5000, y: 0 }, 0],
    [{ flipX: true }, { x: 100, y: 0 }, 0.375],
    [{ rotation: 90 }, { x: 0, y: 100 }, 0.125],
  ])('with %o, panning by %o puts the crop at x = %d', (fields, offset, expectedX) => {
    const { crop } = panCrop(setCropZoom({ ...photo, ...fields }, 2), offset);
    expect(crop.x).toBeCloseTo(expectedX);
    expect(crop.y).toBeCloseTo(0.25);
  });
});
