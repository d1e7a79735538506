import { getButton, getChip } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { expect, test as base } from '../support/fixtures';
import { fetchLayers, isAssetSearch, openProviderPhotos, previewPhoto } from './pickers';

const PAVILION = 'Golden Pavilion and pond';
const FAWN = 'Fawn grazing';

const test = base.extend<{ designId: string }>({
  designId: [
    async ({ page, member, openApp, t }, provide) => {
      const { id } = await createDesign(member, { formatKey: 'tshirt-280x330' });
      await openApp();
      await openDesign(page);
      await openProviderPhotos(page, t);
      await expect(getButton(page, PAVILION)).toBeVisible();
      await provide(id);
    },
    { auto: true },
  ],
});

test('adds a photo found by its reading, then replaces it in the same frame', async ({
  page,
  member,
  designId,
  t,
}) => {
  const {
    items: [pavilion],
  } = await member.get('/assets?source=provider&q=pavilion');
  await page.getByRole('searchbox').fill('ｼｶ');
  await expect(getButton(page, PAVILION)).toBeHidden();
  await getButton(page, FAWN).tap();
  await expect
    .poll(() => fetchLayers(member, designId))
    .toMatchObject([{ type: 'image', sourceSize: { width: 1500, height: 1000 } }]);
  const [{ id, x, y, w, h }] = await fetchLayers(member, designId);

  await getButton(page, t('editor.tools.replaceImage')).tap();
  await getButton(page, t('editor.images.provider')).tap();
  await page.getByRole('searchbox').tap();
  await expect(getButton(page, 'ｼｶ')).toBeVisible();
  await getButton(page, 'Clear history').tap();
  await expect(getButton(page, 'ｼｶ')).toBeHidden();
  await page.getByRole('searchbox').fill('pavi');
  await getButton(page, 'pavilion').tap();
  await expect(getButton(page, FAWN)).toBeHidden();
  await getButton(page, PAVILION).tap();
  await expect
    .poll(() => fetchLayers(member, designId))
    .toMatchObject([{ id, x, y, w, h, imageRef: pavilion.storagePath, assetId: pavilion.id }]);
});

test('previews a photo with its creator, licence and sharp print size, and adds its credit', async ({
  page,
  member,
  designId,
}) => {
  await page.route(isAssetSearch, async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    const creditedItems = items.map(item => ({
      ...item,
      license: 'CC-BY-4.0',
      credit: 'Test credit',
    }));
    await route.fulfill({ response, json: { items: creditedItems, next: null } });
  });
  await getChip(page, 'Sea').tap();
  await expect(getButton(page, PAVILION)).toBeHidden();
  await previewPhoto(page, getButton(page, 'Cliffside village at dusk'));
  for (const text of [
    'Anders Jilden · Tabler',
    'CC-BY-4.0',
    'Credit required',
    'up to 254 × 169 mm',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await getButton(page, 'Add to design').tap();
  await expect.poll(() => fetchLayers(member, designId)).toMatchObject([{ credit: 'Test credit' }]);
});

test('filters by colour and orientation, and clears the filters when nothing matches', async ({
  page,
}) => {
  async function applyFilter(name: string) {
    await getButton(page, 'Filters').tap();
    await getChip(page.getByRole('dialog'), name).tap();
    await getButton(page, 'Done').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await applyFilter('Green');
  await expect(getButton(page, 'Cliffside village at dusk')).toBeHidden();
  await expect(getButton(page, FAWN)).toBeVisible();
  await applyFilter('Portrait');
  await getButton(page, 'Clear filters').tap();
  await expect(getButton(page, 'Cliffside village at dusk')).toBeVisible();
});

test('cancels the request of a search that is no longer current', async ({ page }) => {
  await page.route(
    url => isAssetSearch(url) && url.searchParams.get('q') === 'temple',
    () => {},
  );
  const pendingRequest = page.waitForRequest(/\/assets\?.*q=temple/);
  await page.getByRole('searchbox').fill('temple');
  const staleRequest = await pendingRequest;
  await page.getByRole('searchbox').fill('deer');
  await expect.poll(() => staleRequest.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(getButton(page, PAVILION)).toBeHidden();
});

test('loads pages while scrolling, and retries one that fails', async ({ page, member }) => {
  const {
    items: [photo],
  } = await member.get('/assets?source=provider');
  let isLastPageFailing = true;
  await page.route(isAssetSearch, async route => {
    const pageNumber = Number(new URL(route.request().url()).searchParams.get('page'));
    if (pageNumber === 3 && isLastPageFailing) {
      return route.abort();
    }
    const items = Array.from({ length: 30 }, (_, index) => ({
      ...photo,
      id: crypto.randomUUID(),
      name: `Photo ${pageNumber}.${index}`,
    }));
    await route.fulfill({
      response: await route.fetch(),
      json: { items, next: pageNumber < 3 ? pageNumber + 1 : null },
    });
  });
  const scrollToButton = (name: string) =>
    expect(async () => {
      await page.mouse.move(200, 600);
      await page.mouse.wheel(0, 4000);
      expect(await getButton(page, name).isVisible()).toBe(true);
    }).toPass({ intervals: [200] });

  await page.getByRole('searchbox').fill('photo');
  await scrollToButton('Retry');
  isLastPageFailing = false;
  await getButton(page, 'Retry').tap();
  await scrollToButton('Photo 3.29');
  await expect(getButton(page, 'Photo 1.0')).toBeHidden();
});

test('shows "You\'re offline", and the results once the connection returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('deer');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, FAWN)).toBeVisible();
  await expect(getButton(page, PAVILION)).toBeHidden();
});
