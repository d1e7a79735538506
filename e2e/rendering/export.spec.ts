import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createDesign, openDesign } from '../support/designs';
import { receiveDeviceFile } from '../support/deviceFiles';
import { createEditorDriver, expect, test } from '../support/editor';
import { decodePixels } from '../support/pixels';
import { BLUE, countCanvasPixels, createPhotoLayer, RED } from './renderingSteps';

const RED_SQUARE = {
  id: 'square',
  type: 'shape',
  x: 340,
  y: 340,
  w: 400,
  h: 400,
  fill: { type: 'solid', color: '#FF0000' },
} as const;

async function exportFile(page: Page, buttonName: string) {
  const { name, bytes } = await receiveDeviceFile(page, () =>
    page.getByRole('button', { name: buttonName }).tap(),
  );
  const { format } = await sharp(bytes).metadata();
  const { width, height, getPixel } = await decodePixels(bytes);
  return { name, format, width, height, getPixel };
}

test('acceptance 11: a denied photo library prompts for settings, and sharing still works', async ({
  page,
  member,
  openApp,
}) => {
  const { documentJson } = await createDesign(member, { layers: [RED_SQUARE] });
  const editor = createEditorDriver(page, documentJson);
  await openApp('?deny=savePhotos');
  await openDesign(page);
  await editor.tapButtons('Export');

  await editor.tapButtons('Save to Photos');
  await expect(page.getByText('Allow saving to your photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await editor.tapButtons('Cancel');

  const file = await exportFile(page, 'Share');
  expect(file).toMatchObject({ name: 'Test design.png', format: 'png', width: 1080, height: 1080 });
  expect(file.getPixel(540, 540)).toEqual([255, 0, 0, 255]);
});

test('saves a design without a background as a JPG on white, named after its title', async ({
  page,
  openEditor,
}) => {
  const title = '../新刊 8/15 #1';
  const editor = await openEditor({ title, formatKey: 'video-thumbnail', layers: [RED_SQUARE] });
  await editor.tapButtons('Export');
  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  await page.getByRole('tab', { name: 'JPG' }).tap();

  const file = await exportFile(page, 'Save to Photos');
  expect(file).toMatchObject({ name: '新刊 8 15 1.jpg', format: 'jpeg', width: 1280, height: 720 });
  expect(file.getPixel(5, 5)).toEqual([255, 255, 255, 255]);
  await expect(page.getByText('Saved to your photos')).toBeVisible();
});

test('exports a PNG with and without its background, and copies the credit line', async ({
  page,
  member,
  openEditor,
}) => {
  const credit = '“Two colours” by Example Archive, CC BY 4.0';
  const editor = await openEditor({
    background: { type: 'solid', color: '#00FF00' },
    layers: [await createPhotoLayer(member, { credit })],
  });
  await editor.tapButtons('Export');
  expect((await exportFile(page, 'Share')).getPixel(139, 540)).toEqual([0, 255, 0, 255]);

  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  const { getPixel } = await exportFile(page, 'Share');
  expect([139, 140, 539, 540].map(x => getPixel(x, 540))).toEqual([
    [0, 0, 0, 0],
    [...RED, 255],
    [...RED, 255],
    [...BLUE, 255],
  ]);

  await editor.tapButtons('Copy credits');
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe(credit);
});

test('exports a photo with its color adjustments', async ({ page, member, openEditor }) => {
  const editor = await openEditor({
    layers: [
      await createPhotoLayer(member, { imageEffectParameters: { saturation: -1, contrast: -1 } }),
    ],
  });
  await editor.tapButtons('Export');
  const { getPixel } = await exportFile(page, 'Share');
  // Each color's Rec. 709 luma, moved halfway to mid-gray.
  expect([139, 140, 540].map(x => getPixel(x, 540))).toEqual([
    [255, 255, 255, 255],
    [103, 103, 103, 255],
    [90, 90, 90, 255],
  ]);
});

test('names the photo whose original is unavailable instead of exporting its proxy', async ({
  page,
  member,
  openEditor,
}) => {
  const photo = await createPhotoLayer(member);
  await page.route(`**/media/${photo.imageRef}`, route => route.abort());
  const editor = await openEditor({ layers: [photo, RED_SQUARE] });
  await expect.poll(() => countCanvasPixels(page, BLUE)).toBeGreaterThan(1000);
  await editor.tapButtons('Export');
  await editor.tapButtons('Share');
  await expect(page.getByRole('alert')).toContainText('The photo in layer 2 from the top');

  await page.unrouteAll();
  expect((await exportFile(page, 'Share')).getPixel(900, 540)).toEqual([...BLUE, 255]);
});

test('exports 8000×8000 exactly, with progress', async ({ page, openEditor }) => {
  const editor = await openEditor({
    formatKey: 'custom',
    width: 8000,
    height: 8000,
    layers: [{ ...RED_SQUARE, x: 7999, y: 7999 }],
  });
  await editor.tapButtons('Export');
  const [file] = await Promise.all([
    exportFile(page, 'Share'),
    page.getByRole('progressbar', { name: 'Creating your image…' }).waitFor(),
  ]);
  expect(file).toMatchObject({ width: 8000, height: 8000 });
  expect([file.getPixel(7998, 7999), file.getPixel(7999, 7999)]).toEqual([
    [255, 255, 255, 255],
    [255, 0, 0, 255],
  ]);
});

test('exports the latest text while its field is still focused', async ({ page, openEditor }) => {
  const editor = await openEditor({
    layers: [
      {
        id: 'title',
        type: 'text',
        x: 340,
        y: 280,
        w: 400,
        h: 520,
        text: '□',
        fontSize: 400,
        fill: RED_SQUARE.fill,
      },
    ],
  });
  await editor.tapButtons('Effects', 'Done', 'Edit text');
  await page.getByRole('textbox', { name: 'Your text' }).fill('■');
  await editor.tapButtons('Export');
  expect((await exportFile(page, 'Share')).getPixel(540, 540)).toEqual([255, 0, 0, 255]);
});
