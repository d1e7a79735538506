import sharp from 'sharp';
import { createApiClient, createCredentials } from '../support/apiClient';
import { submitRegistration } from '../support/authForms';
import { getButton } from '../support/controls';
import { chooseDeviceFile } from '../support/deviceFiles';
import { createEditorDriver, getCanvas } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/inbox';
import { completeCheckout } from '../support/ordering';
import { decodePixels } from '../support/pixels';
import { pinchTouches } from '../support/touch';

const PRINT_AREA = { left: 35, top: 35, width: 3307, height: 3898 };
const CENTER = { x: PRINT_AREA.width / 2, y: PRINT_AREA.height / 2 };
/** The vertical range that each layer is dragged into, in fractions of the print area. */
const BANDS = { text: [0.02, 0.2], devicePhoto: [0.22, 0.6], providerPhoto: [0.62, 0.98] };

/** Returns the bounds of the pixels in `band` that are clearly not a white shirt. */
function getInkBounds({ width, height, getPixel }, [bandTop, bandBottom]) {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  // The margin leaves out the editor's outline of the print area.
  for (let x = 4; x < width - 4; x++) {
    for (let y = Math.round(bandTop * height); y < bandBottom * height; y++) {
      if (Math.min(...getPixel(x, y)) < 170) {
        bounds.left = Math.min(bounds.left, x);
        bounds.top = Math.min(bounds.top, y);
        bounds.right = Math.max(bounds.right, x);
        bounds.bottom = Math.max(bounds.bottom, y);
      }
    }
  }
  return bounds;
}

test('a new member designs a T-shirt with text and two photos, pays, and gets the print that the editor showed', async ({
  page,
  stack,
  t,
}) => {
  const credentials = createCredentials();
  const editor = createEditorDriver(page, PRINT_AREA);
  const waitForInk = point =>
    expect.poll(async () => (await editor.readColors(point))[0]).not.toMatch(/^#([EF].){3}$/);

  await test.step('register and verify', async () => {
    await page.goto(stack.appUrl);
    await submitRegistration(page, t, credentials);
    await editor.tapButtons('Enter code');
    await page.getByLabel('6-digit code').fill(await readMailedCode(stack, credentials.email));
    await editor.tapButtons('New design');
  });
  const { token } = await createApiClient(stack.apiUrl).post('/auth/login', credentials);
  const api = createApiClient(stack.apiUrl, token);

  await test.step('add text to a T-shirt in size M', async () => {
    await page.getByRole('button', { name: /^T-shirt/, expanded: false }).tap();
    await page.getByRole('button', { name: /^M Print area/ }).tap();
    await editor.tapButtons('Text', 'Add a heading');
    await page.getByRole('textbox', { name: 'Your text' }).fill('夏祭り 2027');
    await editor.tapButtons('Done');
    await editor.dragCanvas(CENTER, { x: CENTER.x, y: 420 });
  });

  await test.step('add a provider photo found by search', async () => {
    const [{ name, nameJa }] = (
      await api.get('/assets?kind=stockImage&source=provider&orientation=landscape')
    ).items;
    await editor.tapButtons('Images', 'Provider photos');
    const searchResponse = page.waitForResponse(
      response => new URL(response.url()).searchParams.get('q') === nameJa,
    );
    await page.getByRole('searchbox', { name: 'Search images' }).fill(nameJa);
    await searchResponse;
    await page.getByRole('button', { name }).tap();
    await expect(getCanvas(page)).toBeVisible();
    await waitForInk(CENTER);
    await pinchTouches(page, await editor.getScreenPoint(CENTER), 0.55, 60);
    await editor.dragCanvas(CENTER, { x: 2150, y: 3120 });
  });

  await test.step('add a 12 MP photo from the device', async () => {
    const photo = await sharp({
      create: { width: 4032, height: 3024, channels: 3, background: '#108040' },
    })
      .jpeg()
      .toBuffer();
    await chooseDeviceFile(page, photo, () => editor.tapButtons('Images', 'Photo library'));
    await waitForInk(CENTER);
    await pinchTouches(page, await editor.getScreenPoint(CENTER), 0.6, 60);
    await editor.dragCanvas(CENTER, { x: 1150, y: 1600 });
    await editor.tapCanvas({ x: 3000, y: 1400 });
  });

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const editorPixels = await decodePixels(await getCanvas(page).screenshot());

  await test.step('order it', async () => {
    await editor.tapButtons('Order', 'Add to Cart');
    await expect(getButton(page, 'Checkout')).toBeEnabled();
    await completeCheckout(page);
    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  });

  const [order] = (await api.get('/orders')).items;
  expect(order).toMatchObject({
    status: 'paid',
    totalJpy: 3570,
    items: [{ variant: { sizeLabel: 'M' } }],
  });
  const render = await api.downloadMedia(order.items[0].renderPath);
  const { width, height, getPixel } = await decodePixels(render);
  expect([width, height]).toEqual([3378, 3969]);
  expect([0, width - 1].flatMap(x => [0, height - 1].map(y => getPixel(x, y)[3]))).toEqual([
    0, 0, 0, 0,
  ]);
  expect(getPixel(1185, 1635)).toEqual(
    [0x10, 0x80, 0x40, 255].map(channel => expect.closeTo(channel, -1)),
  );

  const printPixels = await decodePixels(
    await sharp(render)
      .extract(PRINT_AREA)
      .resize(editorPixels.width, editorPixels.height, { fit: 'fill' })
      .flatten({ background: '#FFFFFF' })
      .png()
      .toBuffer(),
  );
  for (const [layerName, band] of Object.entries(BANDS)) {
    const editorBounds = getInkBounds(editorPixels, band);
    const printBounds = getInkBounds(printPixels, band);
    const widthFraction = (printBounds.right - printBounds.left) / printPixels.width;
    expect(widthFraction, `${layerName} width`).toBeGreaterThan(0.25);
    expect(widthFraction, `${layerName} width`).toBeLessThan(layerName === 'text' ? 0.95 : 0.55);
    for (const side of Object.keys(printBounds)) {
      expect(
        Math.abs(printBounds[side] - editorBounds[side]),
        `${layerName} ${side}`,
      ).toBeLessThanOrEqual(2);
    }
  }
});
