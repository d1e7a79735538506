import { getButton } from '../support/authForms';
import { createDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';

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
