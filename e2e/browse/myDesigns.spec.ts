import { getButton } from '../support/controls';
import { createDesign } from '../support/designs';
import { receiveDeviceFile } from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { createPrintDesign } from '../support/ordering';
import { decodePixels } from '../support/pixels';

test('renames, duplicates, favourites, searches and deletes designs', async ({
  page,
  member,
  openApp,
}) => {
  async function chooseMenuItem(title, label) {
    await getButton(page, `Options for ${title}`).tap();
    await getButton(page, label).tap();
  }
  await createDesign(member);
  await openApp();
  await page.getByRole('tab', { name: 'My Designs' }).tap();

  await chooseMenuItem('Test design', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Enter a name');
  await page.getByRole('textbox', { name: 'Name' }).fill('ポスター');
  await getButton(page, 'Save').tap();
  await chooseMenuItem('ポスター', 'Duplicate');
  await chooseMenuItem('ポスター (copy)', 'Add to favourites');

  const searchField = page.getByRole('searchbox', { name: 'Search by name' });
  await searchField.fill('ぽすたー　ＣＯＰＹ');
  await expect(getButton(page, 'ポスター')).toBeHidden();
  await expect(getButton(page, 'ポスター (copy)')).toBeVisible();
  await searchField.clear();

  await chooseMenuItem('ポスター', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this design?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(getButton(page, 'ポスター')).toBeHidden();
  await expect
    .poll(async () => (await member.get('/designs')).items)
    .toMatchObject([{ title: 'ポスター (copy)', favourite: true }]);
});

test('shares a goods design as an image from its menu', async ({ page, member, openApp }) => {
  await createPrintDesign(member, { formatKey: 'tattoo-50x50' });
  await openApp();
  await page.getByRole('tab', { name: 'My Designs' }).tap();
  await getButton(page, 'Options for Test design').tap();
  await getButton(page, 'Export or share').tap();
  const { bytes } = await receiveDeviceFile(page, () => getButton(page, 'Share').tap());
  const { width, height, getPixel } = await decodePixels(bytes);
  expect([width, height]).toEqual([591, 591]);
  expect(getPixel(width / 2, height / 3)).toEqual([0xd4, 0x1f, 0x6b, 255]);
  expect(getPixel(2, 2), 'the skin tone').not.toEqual([255, 255, 255, 255]);
});
