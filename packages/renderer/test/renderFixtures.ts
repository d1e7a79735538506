import { createDocument, createLayer } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import sharp from 'sharp';
import { createNodeRenderer } from '../node';

export const RED = [255, 0, 0, 255];
export const GREEN = [0, 255, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const WHITE = [255, 255, 255, 255];
export const BLACK = [0, 0, 0, 255];
export const CLEAR = [0, 0, 0, 0];

/** Each image is `[side, getColor(x, y)]`. */
const IMAGES = {
  quadrants: [200, (x, y) => (y < 100 ? [RED, GREEN] : [BLUE, WHITE])[Number(x >= 100)]],
  tan: [200, () => [160, 120, 80, 255]],
  gray: [200, () => [128, 128, 128, 255]],
  ramp: [800, (x, y) => [x / 3.2, y / 3.2, 160, 255]],
  fading: [200, x => [255, 0, 0, Math.round((x / 199) * 255)]],
  stripes: [3000, x => (x % 2 ? WHITE : BLACK)],
  whiteDisc: [
    200,
    (x, y) => {
      const coverage = Math.min(1, Math.max(0, 50.5 - Math.hypot(x - 99.5, y - 99.5)));
      return coverage > 0 ? [255, 255, 255, 255 * coverage] : CLEAR;
    },
  ],
};

export async function readImage(imageRef) {
  if (!(imageRef in IMAGES)) {
    throw new Error(`No image "${imageRef}"`);
  }
  const [side, getColor] = IMAGES[imageRef];
  const data = new Uint8Array(side * side * 4);
  for (let index = 0; index < side * side; index++) {
    data.set(getColor(index % side, Math.floor(index / side)), index * 4);
  }
  return sharp(data, { raw: { width: side, height: side, channels: 4 } })
    .png()
    .toBuffer();
}

export const fonts = createNodeFontRegistry();
export const renderer = await createNodeRenderer({ fonts, readImage });

export const FRAME = { x: 100, y: 100, w: 200, h: 200 };

export const createSolidFill = color => ({ type: 'solid', color });

export const RED_TO_BLUE = [
  { offset: 0, color: '#FF0000' },
  { offset: 1, color: '#0000FF' },
];

/** A red left half and a blue right half. */
export const HALVES_ARTWORK = {
  width: 10,
  height: 10,
  palette: ['#FF0000', '#0000FF'],
  paths: [
    { data: 'M0 0H5V10H0Z', paletteIndex: 0 },
    { data: 'M5 0H10V10H5Z', paletteIndex: 1 },
  ],
};

/** A square with a square hole. */
export const RING_ARTWORK = {
  width: 10,
  height: 10,
  palette: ['#000000'],
  paths: [{ data: 'M0 0H10V10H0ZM3 3H7V7H3Z', paletteIndex: 0, evenOdd: true }],
};

/** By default a black ■, which covers about 160 to 240 on both axes. */
export const createText = (fields = {}) =>
  createLayer('text', {
    ...FRAME,
    text: '■',
    fontSize: 100,
    sizing: 'shrink',
    fill: createSolidFill('#000000'),
    ...fields,
  });
export const createImage = (imageRef, fields = {}) =>
  createLayer('image', { ...FRAME, imageRef, ...fields });
export const createShape = (fields = {}) =>
  createLayer('shape', { ...FRAME, fill: createSolidFill('#FF0000'), ...fields });
export const createIllustration = (fields = {}) =>
  createLayer('illustration', { ...FRAME, artwork: HALVES_ARTWORK, ...fields });

export const createTestDocument = (layers, fields = {}) =>
  createDocument({ width: 400, height: 400, layers, ...fields });

export const renderLayers = (layers, options = {}) =>
  renderer.renderPixels(createTestDocument(layers), options);

export function getPixel({ data, width }, x, y) {
  const offset = (y * width + x) * 4;
  return Array.from(data.subarray(offset, offset + 4));
}

/** Returns the edges of the pixels whose alpha exceeds `minAlpha`; `right` and `bottom` are exclusive. */
export function getInkBounds({ data, width, height }, minAlpha = 127) {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let index = 0; index < width * height; index++) {
    if (data[index * 4 + 3] > minAlpha) {
      const x = index % width;
      const y = Math.floor(index / width);
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
    }
  }
  return bounds;
}

/** Returns the largest difference between corresponding numbers. */
export function getMaxDifference(actual, expected) {
  return actual.reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - expected[index])),
    0,
  );
}
