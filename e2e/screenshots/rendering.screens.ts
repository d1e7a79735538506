import { getCoverCrop } from '@surimono/document';
import { expect, test as base, type createEditorDriver } from '../support/editor';

const PHOTO_FRAME = { x: 90, y: 90, w: 900, h: 620 };

const stallOriginals = page => page.route('**/media/catalog/**/*.jpg', () => {});

const test = base.extend<{ editor: ReturnType<typeof createEditorDriver>; hasPresets: boolean }>({
  hasPresets: [true, { option: true }],
  editor: async ({ page, member, openEditor, hasPresets }, provide) => {
    if (!hasPresets) {
      await page.route('**/effect-presets', route => route.abort());
    }
    const {
      items: [photo],
    } = await member.get('/assets?kind=stockImage&source=provider');
    const sourceSize = { width: photo.widthPx, height: photo.heightPx };
    // Only an export needs the original, and shows its error state without it.
    await page.route(`**/media/${photo.storagePath}`, route => route.abort());
    const editor = await openEditor({
      background: { type: 'solid', color: '#FFF4DC' },
      layers: [
        {
          ...PHOTO_FRAME,
          id: 'photo',
          type: 'image',
          imageRef: photo.storagePath,
          sourceSize,
          crop: getCoverCrop(sourceSize, PHOTO_FRAME),
          cornerRadius: 0.05,
          credit: `“${photo.name}” by ${photo.creator}`,
        },
        {
          id: 'title',
          type: 'text',
          x: 165,
          y: 790,
          w: 750,
          h: 195,
          text: '夏の写真展',
          fontSize: 150,
        },
      ],
    });
    await provide(editor);
  },
});

test('text effects', async ({ page, editor, t, captureScreen }) => {
  await editor.tapButtons(t('effects.title'));
  await page.getByRole('radio').nth(2).tap();
  await expect(page.getByRole('radio').last().locator('img')).toBeAttached();
  await captureScreen('editor-text-effects');
});

test.describe('before the presets have loaded', () => {
  test.use({ hasPresets: false });

  test('effects offline', async ({ page, editor, context, t, captureScreen }) => {
    await context.setOffline(true);
    await editor.tapButtons(t('effects.title'));
    await expect(page.getByText(t('effects.presetsOffline'))).toBeVisible();
    await captureScreen('editor-effects-offline');
  });
});

test('image tools', async ({ page, editor, t, captureScreen }) => {
  await editor.tapCanvas({ x: 540, y: 540 });
  await editor.tapButtons(t('effects.title'));
  await page.getByRole('radio').nth(3).tap();
  await expect(page.getByRole('radio').last().locator('img')).toBeAttached();
  await captureScreen('editor-image-filters');

  await page.getByRole('tab', { name: t('effects.sections.shadow') }).tap();
  await page.getByRole('switch').tap();
  await captureScreen('editor-image-shadow');

  await editor.tapButtons(t('common.done'));
  await editor.tapButtons(t('effects.adjust.title'));
  await captureScreen('editor-image-adjust');

  await editor.tapButtons(t('common.done'));
  await editor.tapButtons(t('effects.crop.title'));
  await page.getByRole('checkbox', { name: '16:9' }).tap();
  await captureScreen('editor-image-crop');
});

test('export', async ({ page, context, editor, t, captureScreen }) => {
  await editor.tapButtons(t('editor.export'));
  await expect(page.getByRole('img', { name: t('output.preview') })).toBeVisible();
  await captureScreen('export');
  await page.getByRole('switch').tap();
  await captureScreen('export-transparent');
  await editor.tapButtons(t('output.share'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('export-failed');
  await context.setOffline(true);
  await editor.tapButtons(t('output.share'));
  await expect(page.getByRole('alert')).toHaveText(
    t('output.failures.offlineImage', { position: 2 }),
  );
  await captureScreen('export-offline');
  await stallOriginals(page);
  await context.setOffline(false);
  await editor.tapButtons(t('output.share'));
  await captureScreen('export-progress', { isLoading: true });
});

test('brush without the original image', async ({ page, editor, t, captureScreen }) => {
  await editor.tapCanvas({ x: 540, y: 400 });
  await editor.tapButtons(t('images.cleanUp.title'), t('images.retouch.title'));
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('brush-error');
  await stallOriginals(page);
  await editor.tapButtons(t('common.retry'));
  await captureScreen('brush-loading', { isLoading: true });
});
