import type { Page } from '@playwright/test';
import { createSubjectPhoto } from '@surimono/server/test/support/images';
import { expect, test } from '../support/editor';
import { decodePixels } from '../support/pixels';
import { dragTouch, getCenterPoint, pinchTouches } from '../support/touch';
import { BACKDROP_POINT, createImageDesign, PAGE_COLOR, SUBJECT_POINT } from './imageFixtures';

const getBrushImage = (page: Page) => page.getByRole('img', { name: 'Image to paint on' });

/** Returns the screen position of a pixel of the 800×600 image. */
async function locateImagePixel(page: Page, x: number, y: number) {
  await expect
    .poll(async () => (await getBrushImage(page).boundingBox())?.width)
    .toBeGreaterThan(10);
  const box = (await getBrushImage(page).boundingBox())!;
  return { x: box.x + (x * box.width) / 800, y: box.y + (y * box.height) / 600 };
}

async function drawStrokeAt(page: Page, imageX: number, imageY: number) {
  const { x, y } = await locateImagePixel(page, imageX, imageY);
  await dragTouch(page, { x, y: y - 20 }, { x: 0, y: 40 });
}

test('makes photographed paper transparent and trims to the drawing, offline', async ({
  page,
  context,
  member,
  openEditor,
}) => {
  const scan = await createSubjectPhoto('#000000', '#B0B0B0');
  const editor = await openEditor(await createImageDesign(member, scan));
  const expectColors = () => expect.poll(() => editor.readColors(SUBJECT_POINT, BACKDROP_POINT));
  await expectColors().toEqual(['#000000', '#B0B0B0']);
  await context.setOffline(true);
  await editor.tapCanvas(SUBJECT_POINT);
  await editor.tapButtons('Clean up', 'Trim margins');
  await expect(page.getByText('There are no empty margins to trim.')).toBeVisible();

  await page.getByRole('switch', { name: 'Make white transparent' }).tap();
  await editor.dragSlider('Tolerance', 0.6);
  await expectColors().toEqual(['#000000', PAGE_COLOR]);
  await editor.tapButtons('Trim margins');
  await context.setOffline(false);
  const [x, size] = [expect.closeTo(338, -1), expect.closeTo(404, -1)];
  await editor
    .expectSavedDocument()
    .toMatchObject({ layers: [{ x, y: x, w: size, h: size, removesWhite: true }] });
});

test('erases and restores parts of a cutout, with zoom and undo, as one editor step', async ({
  page,
  member,
  openEditor,
}) => {
  const editor = await openEditor(await createImageDesign(member));
  await editor.tapButtons('Remove background');
  await expect(page.getByText('Background removed')).toBeVisible();
  await editor.tapButtons('Erase and restore');
  const dialog = page.getByRole('dialog', { name: 'Erase and restore' });

  await dialog.getByRole('tab', { name: 'Restore' }).tap();
  await drawStrokeAt(page, 100, 400);
  const { x, y } = await locateImagePixel(page, 100, 400);
  await expect
    .poll(async () => (await decodePixels(await page.screenshot({ scale: 'css' }))).getPixel(x, y))
    .toEqual([0, 0, 0, 255]);
  await drawStrokeAt(page, 700, 400);
  await dialog.getByRole('button', { name: 'Undo' }).tap();

  await dialog.getByRole('tab', { name: 'Erase' }).tap();
  await pinchTouches(page, await getCenterPoint(getBrushImage(page)), 4);
  await expect
    .poll(async () => (await getBrushImage(page).boundingBox())!.width)
    .toBeCloseTo(1400, -1);
  await drawStrokeAt(page, 400, 300);
  await editor.tapButtons('Apply');
  await expect(dialog).toBeHidden();

  const expectColors = () => expect.poll(() => editor.readColors(SUBJECT_POINT, BACKDROP_POINT));
  await expectColors().toEqual([PAGE_COLOR, '#000000']);
  await expect.poll(async () => (await member.get('/uploads')).items).toHaveLength(3);
  const [retouched] = (await member.get('/uploads')).items;
  const { getPixel } = await decodePixels(await member.downloadMedia(retouched.storagePath));
  expect({
    erased: getPixel(405, 300)[3],
    besideZoomedStroke: getPixel(415, 300)[3],
    underPinch: getPixel(354, 300)[3],
    restored: getPixel(100, 400)[3],
    undone: getPixel(700, 400)[3],
  }).toEqual({ erased: 0, besideZoomedStroke: 255, underPinch: 255, restored: 255, undone: 0 });

  await editor.tapButtons('Undo');
  await expectColors().toEqual(['#FFFFFF', PAGE_COLOR]);
});

test('asks before discarding brush strokes', async ({ page, member, openEditor }) => {
  const editor = await openEditor(await createImageDesign(member));
  await editor.tapCanvas(SUBJECT_POINT);
  await editor.tapButtons('Clean up', 'Erase and restore');
  await drawStrokeAt(page, 400, 300);
  await editor.tapButtons('Close', 'Discard');
  await expect(getBrushImage(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
