import {
  isAssetSearch,
  openMaterialPicker,
  openProviderPhotos,
  previewPhoto,
} from '../catalog/pickers';
import { getButton, getChip } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, member, openApp }) => {
  await createDesign(member, { formatKey: 'tshirt-280x330' });
  await openApp();
  await openDesign(page);
});

test('Stock Picker', async ({ page, t, captureScreen }) => {
  const tile = page.getByRole('button', { name: /Golden Pavilion|金閣寺/ });
  await openProviderPhotos(page, t);
  await expect(tile).toBeVisible();
  await captureScreen('stock-picker-provider');

  await previewPhoto(page, tile);
  await captureScreen('stock-picker-gallery');
  await getButton(page, t('common.close')).tap();

  await page.getByRole('tab', { name: t('catalog.photos.sources.builtin') }).tap();
  await expect(tile).toBeHidden();
  await captureScreen('stock-picker-builtin');

  await getButton(page, t('catalog.filters.title')).tap();
  await getChip(page.getByRole('dialog'), t('catalog.filters.colors.blue')).tap();
  await captureScreen('stock-picker-filters');
});

test('Stock Picker states', async ({ page, context, t, captureScreen }) => {
  const search = page.getByRole('searchbox');
  await page.route(isAssetSearch, () => {});
  await openProviderPhotos(page, t);
  await expect(search).toBeVisible();
  await captureScreen('stock-picker-loading', { isLoading: true });

  await page.route(isAssetSearch, route => route.abort());
  await search.fill('sea');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('stock-picker-error');

  await page.unroute(isAssetSearch);
  await search.fill('s');
  await expect(getButton(page, 'sea')).toBeVisible();
  await captureScreen('stock-picker-suggestions');

  await search.fill('zzzz');
  await expect(page.getByText(t('catalog.search.noResultsTitle'))).toBeVisible();
  await captureScreen('stock-picker-empty');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: t('common.offlineTitle') })).toBeVisible();
  await captureScreen('stock-picker-offline');
});

test('material picker', async ({ page, context, member, locale, t, captureScreen }) => {
  await openMaterialPicker(page, t);
  for (const kind of ['illustration', 'pattern', 'calligraphy'] as const) {
    const { name, nameJa } = (await member.get(`/assets?kind=${kind}`)).items[0];
    await page.getByRole('tab', { name: t(`catalog.materials.kinds.${kind}`) }).tap();
    await expect(getButton(page, locale?.startsWith('ja') ? nameJa : name).first()).toBeVisible();
    await captureScreen(`material-picker-${kind}`);
  }

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('桜');
  await expect(page.getByText(t('catalog.materials.offlineMessage'))).toBeVisible();
  await captureScreen('material-picker-offline');
});
