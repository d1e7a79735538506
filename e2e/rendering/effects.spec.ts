import { expect, test, type createEditorDriver } from '../support/editor';
import { BLUE, countCanvasPixels, createPhotoLayer, RED } from './renderingSteps';

const PINK = [255, 79, 154];
const GRAY_OF_RED = [78, 78, 78];
const GREEN = [0, 160, 0];
const GREEN_BACKGROUND = { type: 'solid', color: '#00A000' } as const;

test('styles text with a preset, adjusts it, and removes it', async ({ page, openEditor }) => {
  const editor = await openEditor({
    layers: [
      { id: 'title', type: 'text', x: 240, y: 410, w: 600, h: 260, text: '夏祭り', fontSize: 200 },
    ],
  });
  await editor.tapButtons('Effects');
  const presets = page.getByRole('radiogroup', { name: 'Styles' });
  await expect(presets.locator('img')).toHaveCount(17);
  const previewUris = await presets
    .locator('img')
    .evaluateAll(images => images.map(image => image.getAttribute('src')));
  expect(new Set(previewUris).size).toBe(17);

  await presets.getByRole('radio', { name: 'Outline', exact: true }).tap();
  await expect.poll(() => countCanvasPixels(page, PINK)).toBeGreaterThan(300);
  const thinCount = await countCanvasPixels(page, PINK);
  await editor.dragSlider('Thickness', 1);
  await expect.poll(() => countCanvasPixels(page, PINK)).toBeGreaterThan(2 * thinCount);

  await editor.tapButtons('Add label');
  await expect.poll(() => countCanvasPixels(page, [255, 176, 32])).toBeGreaterThan(50);
  await editor.tapButtons('Remove Label');
  await editor.tapButtons('Remove Outline');
  await expect(presets.getByRole('radio', { name: 'None' })).toBeChecked();
  await expect.poll(() => countCanvasPixels(page, PINK)).toBeLessThan(20);
});

test.describe('with a photo', () => {
  let editor: ReturnType<typeof createEditorDriver>;

  test.beforeEach(async ({ page, member, openEditor }) => {
    editor = await openEditor({
      background: GREEN_BACKGROUND,
      layers: [await createPhotoLayer(member)],
    });
    await expect.poll(() => countCanvasPixels(page, RED)).toBeGreaterThan(3000);
    await editor.tapCanvas({ x: 540, y: 540 });
  });

  test('applies a filter, and undoes 60 intensity updates of one drag in one step', async ({
    page,
  }) => {
    await editor.tapButtons('Effects');
    await page.getByRole('radio', { name: 'Mono' }).tap();
    await expect.poll(() => countCanvasPixels(page, GRAY_OF_RED)).toBeGreaterThan(3000);

    await editor.dragSlider('Intensity', 0, { stepCount: 60 });
    await expect.poll(() => countCanvasPixels(page, RED)).toBeGreaterThan(3000);
    await editor.tapButtons('Undo');
    await expect(page.getByRole('slider', { name: 'Intensity' })).toHaveAttribute(
      'aria-valuetext',
      '100%',
    );
    await expect.poll(() => countCanvasPixels(page, GRAY_OF_RED)).toBeGreaterThan(3000);
  });

  test('adds a sticker outline and a shadow', async ({ page }) => {
    await editor.tapButtons('Effects');
    await page.getByRole('tab', { name: 'Shadow' }).tap();
    await page.getByRole('switch', { name: 'Drop shadow' }).tap();
    await editor.dragSlider('Vertical', 1);
    await expect.poll(() => countCanvasPixels(page, [0, 88, 0])).toBeGreaterThan(1000);
    const backgroundCount = await countCanvasPixels(page, GREEN);

    await page.getByRole('tab', { name: 'Outline' }).tap();
    await page.getByRole('switch', { name: 'Sticker outline' }).tap();
    await editor.dragSlider('Thickness', 1);
    await expect.poll(() => countCanvasPixels(page, GREEN)).toBeLessThan(backgroundCount - 4000);
  });

  test('adjusts brightness and resets it', async ({ page }) => {
    await editor.tapButtons('Adjust');
    await editor.dragSlider('Brightness', 0);
    await expect.poll(() => countCanvasPixels(page, [110, 20, 20])).toBeGreaterThan(3000);
    await editor.tapButtons('Reset adjustments');
    await expect.poll(() => countCanvasPixels(page, RED)).toBeGreaterThan(3000);
  });

  test('crops to a square, moves the crop and rounds the corners', async ({ page }) => {
    await editor.tapButtons('Crop');
    await page.getByRole('checkbox', { name: '1:1' }).tap();
    await editor.dragSlider('Visible part of the photo', 1);
    await expect.poll(() => countCanvasPixels(page, RED)).toBe(0);
    const squareCount = await countCanvasPixels(page, BLUE);

    await editor.dragSlider('Corners', 1);
    await expect
      .poll(async () => (await countCanvasPixels(page, BLUE)) / squareCount)
      .toBeCloseTo(Math.PI / 4, 1);
  });
});
