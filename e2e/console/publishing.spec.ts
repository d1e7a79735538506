import { createLayer } from '@surimono/document';
import { createPng } from '@surimono/server/test/support/images';
import { openMaterialPicker } from '../catalog/pickers';
import { tapButton } from '../support/controls';
import { createDesign } from '../support/designs';
import { expect } from '../support/fixtures';
import { completeCheckout } from '../support/ordering';
import { decodePixels } from '../support/pixels';
import {
  clickButton,
  getDialog,
  isolatedTest as test,
  openDialog,
  openSection,
} from './consoleFixtures';
import { GRADIENT_SVG, TWO_COLOR_SVG } from './sampleArtwork';

test('a tote variant, a material and a template published in the console are ordered in the app', async ({
  page,
  consolePage,
  member,
  staff,
  openApp,
  t,
}) => {
  test.slow();
  const drawer = getDialog(consolePage);
  async function submitDrawer(buttonName) {
    await clickButton(drawer, buttonName);
    await expect(drawer).toBeHidden();
  }

  await openSection(consolePage, 'Products');
  await clickButton(consolePage, 'Tote bag');
  await openDialog(consolePage, 'New variant');
  const variantFields = {
    'Size (English)': 'Pochette',
    'Size (Japanese)': 'ポシェット',
    'Colour (English)': 'Cream',
    'Colour (Japanese)': 'クリーム',
    'Material colour': '#FFF4D6',
    'Price with tax': '１，６５０',
  };
  for (const [label, value] of Object.entries(variantFields)) {
    await drawer.getByLabel(label).fill(value);
  }
  const printArea = drawer.getByRole('region', { name: 'Print area' });
  await printArea.getByLabel('Width').fill('120');
  await printArea.getByLabel('Height').fill('120');
  await submitDrawer('Save');

  await openSection(consolePage, 'Materials and photos');
  await openDialog(consolePage, 'Add files');
  await drawer.locator('input[type=file]').setInputFiles([TWO_COLOR_SVG, GRADIENT_SVG]);
  await expect(drawer.getByRole('img', { name: '2 colours' })).toBeVisible();
  await expect(drawer.getByRole('alert')).toHaveText(
    "The app can't draw this SVG feature: gradients",
  );
  await drawer.getByLabel('Name (Japanese)').fill('丸紋');
  await submitDrawer('Add 1 file');

  const photo = await staff.uploadFile(await createPng(800, 200, '#2040C0'));
  await createDesign(staff, {
    formatKey: 'tote-120x120',
    title: 'Pochette draft',
    layers: [
      createLayer('image', {
        x: 300,
        y: 60,
        w: 800,
        h: 200,
        imageRef: photo.storagePath,
        sourceSize: { width: 800, height: 200 },
      }),
    ],
  });
  await openSection(consolePage, 'Templates');
  await openDialog(consolePage, 'New template');
  await drawer.getByRole('button', { name: 'Pochette draft' }).click();
  await drawer.getByLabel('Title (English)').click();
  await drawer.getByLabel('Title (English)').fill('Blue band');
  await submitDrawer('Save');
  await expect
    .poll(async () => (await member.get('/templates?group=tote')).items[0]?.title, { timeout: 0 })
    .toBe('Blue band');

  await openApp();
  await page.getByRole('searchbox').fill('Blue band');
  await expect(page.getByRole('heading', { name: 'Make goods' })).toBeHidden();
  await tapButton(page, 'Blue band');
  await tapButton(page, 'Use');
  await tapButton(page, 'Done');
  await openMaterialPicker(page, t);
  await tapButton(page, 'round crest');
  await tapButton(page, 'Order');
  await tapButton(page, 'Add to Cart');
  await completeCheckout(page);
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();

  const [order] = (await member.get('/orders')).items;
  const { width, height, getPixel } = await decodePixels(
    await member.downloadMedia(order.items[0].renderPath),
  );
  const matchColor = channels => channels.map(value => expect.closeTo(value, -1));
  expect([width, height, order.totalJpy]).toEqual([1488, 1488, 1650 + 770]);
  expect(getPixel(width / 2, 190)).toEqual(matchColor([32, 64, 192, 255]));
  expect(getPixel(width / 2, height / 2)).toEqual(matchColor([0, 160, 80, 255]));
  await openSection(consolePage, 'Orders');
  await expect(consolePage.getByRole('row', { name: order.orderNumber })).toContainText(
    'Tote bag · Cream · Pochette',
  );
});
