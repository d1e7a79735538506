import { expect, it } from 'vitest';
import {
  createDocument,
  createLayer,
  replaceImage,
  replaceImageRef,
  restoreOriginalImage,
  setEditedImage,
  trimCrop,
} from '../src';

const sourceSize = { width: 800, height: 400 };
const photo = createLayer('image', { x: 0, y: 100, w: 400, h: 200, imageRef: 'photo', sourceSize });
const document = createDocument({ width: 400, height: 400, layers: [photo] });

it('keeps the first image as the original through several edits', () => {
  const edited = ['cutout', 'retouched'].reduce(
    (result, imageRef) => setEditedImage(result, photo.id, { imageRef, sourceSize }),
    document,
  );
  expect(edited.layers).toEqual([{ ...photo, imageRef: 'retouched', originalImageRef: 'photo' }]);
  expect(restoreOriginalImage(edited, photo.id)).toEqual(document);
});

it('fills the frame of a replaced photo once its file is converted', () => {
  const pending = replaceImage(document, photo.id, { imageRef: 'local:1', sourceSize: null });
  const { layers } = replaceImageRef(pending, 'local:1', 'converted', { width: 500, height: 500 });
  expect(layers).toMatchObject([{ w: 400, h: 200, crop: { x: 0, y: 0.25, w: 1, h: 0.5 } }]);
});

it.each([
  [{}, 0, 100],
  [{ flipX: true }, 200, 100],
  [{ rotation: 90 }, 100, 0],
])('trims a layer with %o to its left half without moving that half', (fields, x, y) => {
  expect(trimCrop({ ...photo, ...fields }, { x: 0, y: 0, w: 0.5, h: 1 })).toMatchObject({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    w: 200,
    h: 200,
    crop: { x: 0, y: 0, w: 0.5, h: 1 },
  });
});
