import { createLayer, createSolidFill, updateLayer } from '@surimono/document';
import { expect, test, vi } from 'vitest';
import { createPrintChecker } from '../src';
import {
  BLACK_SHIRT,
  checkDesign,
  createDesign,
  createFrameMm,
  createImage,
  createShape,
  createText,
  dependencies,
  listWarningCodes,
  WHITE_SHIRT,
} from './printFixtures';

test.each([
  ['no layers', []],
  ['a hidden layer', [createShape({ hidden: true })]],
  ['a layer of opacity 0', [createShape({ opacity: 0 })]],
  ['only white space', [createText({ text: ' 　' })]],
  ['a transparent image', [createImage({}, '')]],
  ['ink only in the bleed', [createShape(createFrameMm(-50, 50, 49, 49))]],
])('treats a design with %s as blank', async (_, layers) => {
  expect((await checkDesign(createDesign(layers))).isBlank).toBe(true);
});

test.each([
  ['a 1 mm dot', createDesign([createShape(createFrameMm(50, 50, 1, 1))])],
  ['only a background', createDesign([], createSolidFill('#D41F6B'))],
])('does not treat a design with %s as blank', async (_, document) => {
  expect((await checkDesign(document)).isBlank).toBe(false);
});

test('lists the topmost layer first and skips hidden layers', async () => {
  const layers = ['bottom', 'hidden', 'top'].map(id =>
    createShape({ id, x: -100, hidden: id === 'hidden' }),
  );
  const { warnings } = await checkDesign(createDesign(layers));
  expect(warnings.map(warning => warning.layerId)).toEqual(['top', 'bottom']);
});

test('reports a mask that clips two layers once', async () => {
  const mask = createText({ fontSize: 20 });
  const createTarget = () =>
    createLayer('gradient', { ...createFrameMm(50, 50, 100, 100), maskSourceLayerId: mask.id });
  expect(await listWarningCodes([mask, createTarget(), createTarget()])).toEqual(['small_text']);
});

test('renders only the edited layer again, and nothing for another product color', async () => {
  const renderPixels = vi.fn(dependencies.renderPixels);
  const checker = createPrintChecker({ ...dependencies, renderPixels });
  const document = createDesign([createShape(), createText({ id: 'text' }), createImage()]);
  await checker.checkDocument(document, WHITE_SHIRT);
  renderPixels.mockClear();

  await checker.checkDocument(document, BLACK_SHIRT);
  await checker.checkDocument(updateLayer(document, 'text', { x: 900 }), BLACK_SHIRT);
  expect(renderPixels.mock.calls.map(([, options]) => options.layerIds)).toEqual([['text']]);
});

test('stops rendering when yieldControl rejects', async () => {
  const renderPixels = vi.fn(dependencies.renderPixels);
  const yieldControl = vi
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('canceled'));
  await expect(
    createPrintChecker({ ...dependencies, renderPixels }).checkDocument(
      createDesign([createShape(), createText()]),
      WHITE_SHIRT,
      yieldControl,
    ),
  ).rejects.toThrow('canceled');
  expect(renderPixels).toHaveBeenCalledTimes(1);
});

test('rejects instead of passing a design whose image cannot be read', async () => {
  await expect(
    checkDesign(createDesign([createImage({ imageRef: 'local:missing' })])),
  ).rejects.toMatchObject({ kind: 'image' });
});
