import sharp from 'sharp';
import { getButton, getChip } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { expect, getCanvas, test } from '../support/editor';
import { fetchLayers, openMaterialPicker } from './pickers';

test('adds an illustration, a tiled pattern and calligraphy, each found by its Japanese name', async ({
  page,
  member,
  openApp,
  t,
}) => {
  const design = await createDesign(member);
  await openApp();
  await openDesign(page);
  const expected = [];
  for (const kind of ['illustration', 'pattern', 'calligraphy'] as const) {
    const material = (await member.get(`/assets?kind=${kind}`)).items[0];
    await openMaterialPicker(page, t);
    await page.getByRole('tab', { name: t(`catalog.materials.kinds.${kind}`) }).tap();
    const response = page.waitForResponse(/\/assets\?.*q=[^&]/);
    await page.getByRole('searchbox').fill(material.nameJa);
    await response;
    await getButton(page, material.name).first().tap();
    expected.push(
      expect.objectContaining({
        assetId: material.id,
        artwork: material.artwork,
        tiling: kind === 'pattern' ? expect.anything() : null,
      }),
    );
  }
  await expect.poll(() => fetchLayers(member, design.id)).toEqual(expect.arrayContaining(expected));
});

test('adds browsed and recently used artwork offline, after a restart', async ({
  page,
  context,
  member,
  openApp,
  t,
}) => {
  const design = await createDesign(member);
  const [used, browsed] = (await member.get('/assets?kind=illustration')).items;
  await openApp();
  await openDesign(page);
  await openMaterialPicker(page, t);
  await getButton(page, used.name).first().tap();
  await expect.poll(() => fetchLayers(member, design.id)).toHaveLength(1);

  await page.reload();
  await openDesign(page);
  await expect(getButton(page, 'Illustrations')).toBeVisible();
  await context.setOffline(true);
  await openMaterialPicker(page, t);
  await getButton(page, browsed.name).first().tap();
  await openMaterialPicker(page, t);
  await page.getByRole('searchbox').fill('cat');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await getButton(page, 'Clear search').tap();
  await getChip(page, 'Recent').tap();
  await getButton(page, used.name).tap();

  await context.setOffline(false);
  await expect
    .poll(() => fetchLayers(member, design.id))
    .toMatchObject([used, browsed, used].map(({ id }) => ({ assetId: id })));
});

test('black calligraphy arrives white on a black shirt', async ({
  page,
  member,
  openEditor,
  t,
}) => {
  async function measureWhiteFraction() {
    const clip = (await getCanvas(page).boundingBox())!;
    const levels = await sharp(await page.screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer();
    return levels.filter(level => level > 240).length / levels.length;
  }
  const [material] = (await member.get('/assets?kind=calligraphy')).items;
  const editor = await openEditor({ formatKey: 'tshirt-280x330', colour: 'Black' });
  await openMaterialPicker(page, t);
  await page.getByRole('tab', { name: 'Calligraphy' }).tap();
  await getButton(page, material.name).first().tap();
  await editor.tapButtons('Deselect');
  await editor.expectSavedDocument().toMatchObject({ layers: [{ colours: ['#FFFFFF'] }] });
  await expect.poll(measureWhiteFraction).toBeGreaterThan(0.02);
});
