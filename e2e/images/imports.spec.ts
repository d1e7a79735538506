import type { Page } from '@playwright/test';
import { createHeic } from '@surimono/server/test/support/heic';
import {
  createPng,
  createPngWithDeclaredSize,
  createSolidImage,
  readPixel,
} from '@surimono/server/test/support/images';
import { createPdf } from '@surimono/server/test/support/pdf';
import { BLUE, RED } from '../editor/layerFixtures';
import { getButton, tapButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { chooseDeviceFile } from '../support/deviceFiles';
import { expect, test } from '../support/editor';
import { decodePixels } from '../support/pixels';
import { SUBJECT_POINT } from './imageFixtures';

const expectUploads = member => expect.poll(async () => (await member.get('/uploads')).items);

async function importFile(page: Page, sourceLabel: string, bytes: Buffer) {
  await tapButton(page, 'Images');
  await chooseDeviceFile(page, bytes, () => tapButton(page, sourceLabel));
}

test('reduces a 4032×3024 Display P3 camera photo to an upright 3000×4000 in sRGB', async ({
  page,
  member,
  openEditor,
}) => {
  const photo = createSolidImage(4032, 3024, '#C85040')
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3');
  await openEditor();
  await importFile(page, 'Camera', await photo.jpeg().toBuffer());
  await expectUploads(member).toMatchObject([{ widthPx: 3000, heightPx: 4000 }]);
  const [{ storagePath }] = (await member.get('/uploads')).items;
  expect(await readPixel(await member.downloadMedia(storagePath), 9, 9)).toEqual(
    [200, 80, 64, 255].map(value => expect.closeTo(value, -1)),
  );
});

test('prints a cropped 4100×4100 transparent PNG on a black shirt with clear corners', async ({
  page,
  member,
  openEditor,
}) => {
  const artwork = createSolidImage(4100, 4100, '#00000000').composite([
    {
      input: Buffer.from(
        `<svg width="3000" height="3000"><circle cx="1500" cy="1500" r="1500" fill="#FFFFFF"/></svg>`,
      ),
    },
  ]);
  const editor = await openEditor({ formatKey: 'tshirt-280x330', colour: 'Black' });
  await importFile(page, 'Photo library', await artwork.png().toBuffer());
  await editor.tapButtons('Clean up', 'Trim margins');
  await editor.expectSavedDocument().toMatchObject({
    layers: [{ sourceSize: { width: 4000, height: 4000 }, crop: { w: expect.closeTo(0.735) } }],
  });
  await editor.tapButtons('Order', 'Add to Cart');
  await expect(getButton(page, 'Checkout')).toBeEnabled();

  const [{ renderPath }] = (await member.get('/cart')).items;
  const { data, width, height, getPixel } = await decodePixels(
    await member.downloadMedia(renderPath),
  );
  expect([0, width - 1].flatMap(x => [0, height - 1].map(y => getPixel(x, y)[3]))).toEqual([
    0, 0, 0, 0,
  ]);
  expect(getPixel(width / 2, height / 2)).toEqual([255, 255, 255, 255]);
  const hasDarkInk = data.some(
    (alpha, offset) => offset % 4 === 3 && alpha > 32 && data[offset - 1] < 240,
  );
  expect(hasDarkInk).toBe(false);
});

test('shows a PDF as a pending layer until it can be converted', async ({
  page,
  context,
  openEditor,
}) => {
  const editor = await openEditor();
  await context.setOffline(true);
  await importFile(
    page,
    'Files',
    await createPdf(document => document.rect(0, 0, 200, 100).fill('#000000'), {
      size: [200, 100],
    }),
  );
  await expect(page.getByText("Appears when you're back online")).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => editor.readColors(SUBJECT_POINT)).toEqual(['#000000']);
  await editor
    .expectSavedDocument()
    .toMatchObject({ layers: [{ sourceSize: { width: 4000, height: 2000 } }] });
});

test('explains a refused PDF, and syncs the design once a HEIC has replaced it', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor();
  await importFile(page, 'Files', await createPdf(undefined, { userPassword: 'secret' }));
  await editor.tapButtons("A file couldn't be imported");
  await expect(page.getByRole('dialog').getByText('This PDF has a password.')).toBeVisible();
  await editor.tapButtons('Choose another image');
  await chooseDeviceFile(page, createHeic({ leftColor: [0, 0, 0] }), () =>
    editor.tapButtons('Photo library'),
  );
  await expect.poll(() => editor.readColors(SUBJECT_POINT)).toEqual(['#000000']);
  await editor
    .expectSavedDocument()
    .toMatchObject({ layers: [{ sourceSize: { width: 32, height: 32 } }] });
});

test('names the pixel limit at once, even offline, and adds no layer', async ({
  page,
  context,
  openEditor,
}) => {
  await openEditor();
  await context.setOffline(true);
  await importFile(page, 'Files', await createPngWithDeclaredSize(11_000));
  await expect(page.getByText('This image is over the limit of 110 megapixels.')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('prompts for Settings when the library is denied, and does not offer a denied camera', async ({
  page,
  member,
  openApp,
}) => {
  await createDesign(member);
  await openApp('?deny=readPhotos&deny=camera');
  await openDesign(page);
  await tapButton(page, 'Images');
  await expect(getButton(page, 'Photo library')).toBeVisible();
  await expect(getButton(page, 'Camera')).toBeHidden();
  await tapButton(page, 'Photo library');
  await tapButton(page, 'Open Settings');
  await chooseDeviceFile(page, await createPng(), () => tapButton(page, 'Photo library'));
  await expectUploads(member).toHaveLength(1);
});

test('reuses an upload, which a design keeps after its removal from My uploads', async ({
  page,
  member,
  openEditor,
}) => {
  const older = await member.uploadFile(await createPng(60, 40, RED));
  const newer = await member.uploadFile(await createPng(60, 40, BLUE));
  const editor = await openEditor();
  await editor.tapButtons('Images', 'Upload 2', 'Images', 'Edit', 'Remove upload 2', 'Remove');
  await expectUploads(member).toEqual([newer]);
  await expect(getButton(page, 'Remove upload 2')).toBeHidden();
  await editor.expectSavedDocument().toMatchObject({ layers: [{ imageRef: older.storagePath }] });
});

test('retries a failed upload on request', async ({ page, member, openEditor }) => {
  await page.clock.install();
  const editor = await openEditor();
  await page.route('**/uploads?purpose=image', async route =>
    (await page.evaluate(() => window.hasTappedRetry)) ? route.continue() : route.abort(),
  );
  await importFile(page, 'Photo library', await createPng());
  await editor.tapButtons('Undo', 'Images');
  await expect(getButton(page, 'Upload 1, not sent yet')).toBeVisible();

  // With the clock paused, the queue's own backoff cannot be what sends the file.
  await page.clock.pauseAt(Date.now() + 60_000);
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  // Advancing the clock starts one more attempt, which must fail too, or Retry would disappear.
  await page.evaluate(() => addEventListener('click', () => (window.hasTappedRetry = true), true));
  await editor.tapButtons('Retry');
  await expectUploads(member).toHaveLength(1);
  await page.clock.resume();
  await expect(getButton(page, 'Upload 1')).toBeVisible();
});
