import { getButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { receiveDeviceFile } from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { decodePixels } from '../support/pixels';
import { dragTouch, getCenterPoint, pinchTouches } from '../support/touch';
import { createEmblem, openPreview, SHIRT_FORMAT_KEY } from './printDesigns';

const isEmblem = (red, green) => red > 140 && green < 80;
const isNavy = (red, green, blue) => green < 70 && blue > red + 20;

async function getPixelRatio(imageBytes, predicate) {
  const { data } = await decodePixels(imageBytes);
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    matchCount += Number(predicate(data[offset], data[offset + 1], data[offset + 2]));
  }
  return matchCount / (data.length / 4);
}

const getModel = page => page.getByTitle(/^3D model of/);
const measureModel = async (page, predicate) =>
  getPixelRatio(await getModel(page).screenshot({ scale: 'css' }), predicate);

test('acceptance 7: the T-shirt model rotates with the design, and a tattoo sticker has no Preview 3D', async ({
  page,
  member,
  openApp,
  t,
}) => {
  await createDesign(member, { formatKey: SHIRT_FORMAT_KEY, layers: createEmblem() });
  await createDesign(member, { formatKey: 'tattoo-50x50', title: 'Sticker' });
  await openApp();
  await openDesign(page, 'Sticker');
  await expect(getButton(page, 'Product')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Preview 3D' })).toHaveCount(0);
  await getButton(page, 'Back').tap();

  await openPreview(page, t);
  await expect.poll(() => measureModel(page, isEmblem)).toBeGreaterThan(0.01);
  // A drag of half the viewer's height is half a turn.
  const { y, height } = await getModel(page).boundingBox();
  await dragTouch(page, { x: 40, y: y + height / 2 }, { x: height / 2, y: 0 }, { stepCount: 3 });
  await expect.poll(() => measureModel(page, isEmblem)).toBe(0);
  await page.getByRole('tab', { name: 'Front' }).tap();
  await expect.poll(() => measureModel(page, isEmblem)).toBeGreaterThan(0.01);
});

test('zooms, recolors and saves the view while offline', async ({
  page,
  context,
  member,
  openApp,
}) => {
  await createDesign(member, {
    formatKey: SHIRT_FORMAT_KEY,
    layers: createEmblem(3307).slice(0, 1),
  });
  await openApp();
  await openDesign(page);
  const previewTool = page.getByRole('button', { name: 'Preview 3D' });
  await expect(previewTool).toBeAttached();
  await context.setOffline(true);
  await previewTool.tap();
  await expect.poll(() => measureModel(page, isEmblem)).toBeGreaterThan(0.01);
  const initialRatio = await measureModel(page, isEmblem);

  await page.getByRole('radio', { name: 'Navy' }).tap();
  await expect(page.getByText('¥3,400')).toBeVisible();
  await expect.poll(() => measureModel(page, isNavy)).toBeGreaterThan(0.15);
  await pinchTouches(page, await getCenterPoint(getModel(page)), 2, 40);
  await expect.poll(() => measureModel(page, isEmblem)).toBeGreaterThan(3 * initialRatio);

  const { bytes: savedBytes } = await receiveDeviceFile(page, () =>
    page.getByRole('button', { name: 'Save image' }).tap(),
  );
  const { width, height } = await decodePixels(savedBytes);
  expect([width, height]).toEqual([1600, 1600]);
  expect(await getPixelRatio(savedBytes, isEmblem)).toBeGreaterThan(2 * initialRatio);
});

test('prompts for settings when saving is denied, and still shares', async ({
  page,
  member,
  openApp,
  t,
}) => {
  await createDesign(member, { formatKey: SHIRT_FORMAT_KEY });
  await openApp('?deny=savePhotos');
  await openPreview(page, t);
  await page.getByRole('button', { name: 'Save image' }).tap();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).tap();

  const { name } = await receiveDeviceFile(page, () =>
    page.getByRole('button', { name: 'Share image' }).tap(),
  );
  expect(name).toBe('Test design.jpg');
});

test('previews another tote size and takes it to Add to Cart', async ({
  page,
  member,
  openApp,
  t,
}) => {
  await createDesign(member, { formatKey: 'tote-200x260', layers: createEmblem(2362) });
  await openApp();
  await openPreview(page, t);
  await expect(page.getByText('¥1,500')).toBeVisible();

  await page.getByRole('button', { name: 'Size: Flat A4' }).tap();
  await page.getByText('Canvas S', { exact: true }).tap();
  await expect(page.getByText('¥1,400')).toBeVisible();
  await expect(page.getByText(t('print.preview.refitted'))).toBeVisible();
  await expect.poll(() => measureModel(page, isEmblem)).toBeGreaterThan(0.003);

  await page.getByRole('button', { name: 'Add to Cart' }).tap();
  await expect(page.getByRole('heading', { name: 'Add to Cart' })).toBeVisible();
  await expect(
    page
      .getByText(/Canvas S\b/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
