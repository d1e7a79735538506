import { createDocument, createLayer } from '../src';

const FRAME = { x: 100, y: 100, w: 200, h: 100 };

export const createShape = (id, fields = {}) => createLayer('shape', { ...FRAME, id, ...fields });

export const createText = (id, fields = {}) =>
  createLayer('text', { ...FRAME, id, text: '祭', ...fields });

export const createImage = (id, fields = {}) =>
  createLayer('image', {
    ...FRAME,
    id,
    imageRef: 'uploads/photo.jpg',
    sourceSize: { width: 2000, height: 1000 },
    ...fields,
  });

export const createIllustration = (id, palette, fields = {}) =>
  createLayer('illustration', {
    ...FRAME,
    id,
    artwork: {
      width: 10,
      height: 10,
      palette,
      paths: palette.map((_, paletteIndex) => ({ data: 'M0 0H10V10Z', paletteIndex })),
    },
    ...fields,
  });

export const createSquareDocument = (...layers) =>
  createDocument({ width: 1000, height: 1000, layers });

export const listIds = document => document.layers.map(layer => layer.id);
