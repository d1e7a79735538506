import {
  createEmblem,
  createScanLayer,
  createTitle,
  openPreview,
  SHIRT_FORMAT_KEY,
} from '../print/printDesigns';
import { getButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';

test('3D preview of a T-shirt', async ({ page, member, openApp, t, captureScreen }) => {
  await createDesign(member, {
    formatKey: SHIRT_FORMAT_KEY,
    sizeLabel: 'M',
    layers: createEmblem(),
  });
  await openApp();
  await openPreview(page, t);
  await captureScreen('preview3d-shirt');

  await page
    .frameLocator('iframe')
    .locator('canvas')
    .evaluate(() =>
      window.ReactNativeWebView.postMessage('{"type":"failed","message":"no WebGL"}'),
    );
  await expect(page.getByText(t('print.preview.failedTitle'))).toBeVisible();
  await captureScreen('preview3d-failed');
});

test('3D preview of a tote', async ({ page, member, openApp, t, captureScreen }) => {
  await createDesign(member, { formatKey: 'tote-240x250', layers: createEmblem(2835) });
  await openApp();
  await openPreview(page, t);
  const angleTab = page.getByRole('tab', { name: t('print.preview.sides.angle') });
  await angleTab.tap();
  await expect(angleTab).toHaveAttribute('aria-selected', 'true');
  await captureScreen('preview3d-tote');
});

test('print warnings and product colors', async ({ page, member, openApp, t, captureScreen }) => {
  const layers = [await createScanLayer(member), createTitle('#141316')];
  await createDesign(member, { formatKey: SHIRT_FORMAT_KEY, colour: 'Navy', layers });
  await openApp();
  await openDesign(page);
  await getButton(page, t('print.product.tool')).tap();
  const pill = page.getByRole('button', { name: t('print.check.warningCount', { count: 3 }) });
  await expect(pill).toBeVisible();
  await captureScreen('editor-product');
  await pill.tap();
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await captureScreen('editor-print-check');
});

test('tattoo sticker skin tones', async ({ page, member, openApp, t, captureScreen }) => {
  await createDesign(member, { formatKey: 'tattoo-148x210', layers: createEmblem(1748) });
  await openApp();
  await openDesign(page);
  await getButton(page, t('print.product.tool')).tap();
  await page.getByRole('radio', { name: t('print.product.skinToneOption', { number: 4 }) }).tap();
  await captureScreen('editor-skin-tone');
});
