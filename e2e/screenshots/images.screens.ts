import { createPng } from '@surimono/server/test/support/images';
import { createJapanesePdf } from '@surimono/server/test/support/pdf';
import { REMOVAL_URL } from '../images/imageFixtures';
import { tapButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { chooseDeviceFile } from '../support/deviceFiles';
import { expect, test } from '../support/editor';
import { dragTouch, getCenterPoint } from '../support/touch';

const LIST_URL = '**/uploads?page=*';
const UPLOAD_URL = '**/uploads?purpose=image';

async function listPhotos(member, query = '') {
  return (await member.get(`/assets?kind=stockImage&source=provider&q=${query}`)).items;
}

test('My uploads without images', async ({ page, context, member, openApp, t, captureScreen }) => {
  await createDesign(member);
  await openApp('?deny=readPhotos&deny=camera');
  await openDesign(page);
  await context.setOffline(true);
  await tapButton(page, t('editor.tools.images'));
  await captureScreen('images-offline');

  const routes = [];
  await page.route(LIST_URL, route => void routes.push(route));
  await context.setOffline(false);
  await captureScreen('images-loading', { isLoading: true });

  await page.route(LIST_URL, route => route.abort());
  await Promise.allSettled(routes.map(route => route.abort()));
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('images-error');

  await page.unrouteAll();
  await tapButton(page, t('common.retry'));
  await captureScreen('images-empty');
  await tapButton(page, t('editor.images.library'));
  await captureScreen('images-permission');
});

test('My uploads and imports', async ({ page, context, member, openEditor, t, captureScreen }) => {
  for (const { storagePath } of (await listPhotos(member)).slice(0, 6)) {
    await member.uploadFile(await member.downloadMedia(storagePath));
  }
  const editor = await openEditor();
  await editor.tapButtons(t('editor.tools.images'));
  await captureScreen('images-uploads');
  await editor.tapButtons(t('images.library.edit'));
  await captureScreen('images-uploads-edit');
  await editor.tapButtons(t('images.library.removeImage', { number: 1 }));
  await captureScreen('images-uploads-remove');
  await editor.tapButtons(t('common.cancel'));

  const importFile = bytes =>
    chooseDeviceFile(page, bytes, () => editor.tapButtons(t('images.files')));
  await context.setOffline(true);
  await importFile(await createPng(600, 100));
  await editor.tapButtons(t('editor.tools.images'), t('common.undo'));
  await importFile(await createJapanesePdf('missing'));
  await editor.tapButtons(t('editor.tools.images'));
  await captureScreen('images-pending');

  await page.route(UPLOAD_URL, route => route.abort());
  await context.setOffline(false);
  await expect(page.getByText(t('images.library.failure'))).toBeVisible();
  await captureScreen('images-upload-failed');

  const routes = [];
  await page.route(UPLOAD_URL, route => void routes.push(route));
  await context.setOffline(true);
  await context.setOffline(false);
  await expect.poll(() => routes.length).toBeGreaterThan(0);
  await captureScreen('images-uploading');

  await page.route(UPLOAD_URL, route => route.continue());
  await Promise.all(routes.map(route => route.continue()));
  await expect(page.getByText(t('images.refusal.pill'))).toBeVisible();
  await captureScreen('images-refused');
  await editor.tapButtons(t('images.refusal.pill'));
  await captureScreen('images-refused-reason');
});

test('cutout tools', async ({ page, context, member, openEditor, t, captureScreen }) => {
  const [{ storagePath, widthPx: width, heightPx: height }] = await listPhotos(member, 'puffin');
  const frame = { x: 60, y: 220, w: 960, h: (960 * height) / width };
  const editor = await openEditor({
    background: { type: 'solid', color: '#FFE3A8' },
    layers: [
      {
        ...frame,
        id: 'photo',
        type: 'image',
        imageRef: storagePath,
        sourceSize: { width, height },
      },
    ],
  });
  const routes = [];
  await page.route(REMOVAL_URL, route => void routes.push(route));
  await editor.tapButtons(t('images.removal.title'));
  await captureScreen('remove-background-running');

  await Promise.allSettled(routes.map(route => route.abort()));
  await expect(page.getByText(t('images.removal.failure'))).toBeVisible();
  await captureScreen('remove-background-failed');
  await context.setOffline(true);
  await editor.tapButtons(t('common.retry'));
  await captureScreen('remove-background-offline');

  await context.setOffline(false);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await editor.tapButtons(t('common.retry'));
  await expect(page.getByText(t('images.removal.finished'))).toBeVisible();
  await captureScreen('remove-background-done');

  await editor.tapButtons(t('images.retouch.title'));
  const image = page.getByRole('img', { name: t('images.retouch.canvas') });
  await expect(image).toBeVisible();
  await captureScreen('brush-erase');
  await page.getByRole('tab', { name: t('images.retouch.restore') }).tap();
  await dragTouch(page, await getCenterPoint(image), { x: 130, y: -80 });
  await captureScreen('brush-restore');
  await editor.tapButtons(t('common.close'));
  await captureScreen('brush-discard');

  await editor.tapButtons(t('images.retouch.discard'), t('common.done'), t('images.cleanUp.title'));
  await page.getByRole('switch').tap();
  await captureScreen('clean-up');
});
