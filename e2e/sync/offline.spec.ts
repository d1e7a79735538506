import sharp from 'sharp';
import { getButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { chooseDeviceFile, receiveDeviceFile, truncateStoredFiles } from '../support/deviceFiles';
import { createEditorDriver, getCanvas } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { decodePixels } from '../support/pixels';

test('the app starts offline, edits, survives a kill, exports, and syncs on reconnection', async ({
  page,
  stack,
  member,
  openApp,
}) => {
  // The app's own files and fonts stay reachable, because a phone has them built in.
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.connectivity !== 'offline',
    }),
  );
  async function setConnectivity(state) {
    await (state === 'offline'
      ? page.route(`${stack.apiUrl}/**`, route => route.abort())
      : page.unrouteAll());
    await page.evaluate(name => {
      sessionStorage.connectivity = name;
      dispatchEvent(new Event(name));
    }, state);
  }
  const editor = createEditorDriver(page, { width: 1080, height: 1080 });
  await createDesign(member, { title: 'Cached design' });
  await openApp();
  await openDesign(page, 'Cached design');
  await editor.tapButtons('Shapes', 'Star');
  await expect(page.getByText('Saving…')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await setConnectivity('offline');
  await page.reload();
  await openDesign(page, 'Cached design');
  await editor.tapButtons('Shapes', 'Heart', 'Back', 'New design');
  await page.getByRole('tab', { name: 'Digital' }).tap();
  await page.getByRole('button', { name: /^Square post 1080/ }).tap();
  const photo = await sharp({
    create: { width: 800, height: 600, channels: 3, background: '#108040' },
  })
    .png()
    .toBuffer();
  await chooseDeviceFile(page, photo, () => editor.tapButtons('Images', 'Photo library'));
  await expect.poll(() => editor.readColors({ x: 540, y: 540 })).toEqual(['#108040']);
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/imageRefs\W+local:/);

  await page.reload();
  await page.getByRole('tab', { name: 'My Designs' }).tap();
  await expect(getButton(page, 'Square post')).toContainText('Not synced yet');
  const exported = await receiveDeviceFile(page, () =>
    editor.tapButtons('Square post', 'Export', 'Share'),
  );
  expect((await decodePixels(exported.bytes)).getPixel(540, 540)).toEqual([0x10, 0x80, 0x40, 255]);

  await setConnectivity('online');
  await expect
    .poll(async () => (await member.get('/designs')).items)
    .toMatchObject([
      {
        title: 'Square post',
        documentJson: { layers: [{ imageRef: expect.stringMatching(/^uploads\//) }] },
      },
      { title: 'Cached design', documentJson: { layers: [{ shape: 'star' }, { shape: 'heart' }] } },
    ]);
});

test('a damaged document is reported, and Retry opens the version on the server', async ({
  page,
  member,
  openApp,
}) => {
  await createDesign(member, { title: 'Poster' });
  await openApp();
  await getButton(page, 'Poster').waitFor();
  // The design is listed before its file is written, so the first attempt can come too early.
  await expect(async () => {
    await page.reload();
    await getButton(page, 'Poster').waitFor();
    await truncateStoredFiles(page, '/documents/');
    await getButton(page, 'Poster').tap();
    await expect(page.getByText('Some data on this device was damaged')).toBeVisible({
      timeout: 5000,
    });
  }).toPass();
  await expect(async () => {
    if (await getButton(page, 'Retry').isVisible()) {
      await getButton(page, 'Retry').tap({ timeout: 2000 });
    }
    await expect(getCanvas(page)).toBeVisible({ timeout: 2000 });
  }).toPass();
});
