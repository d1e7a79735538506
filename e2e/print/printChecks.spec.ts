import { getButton, tapButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';
import { createPrintDesign, openAddToCart } from '../support/ordering';
import { createScanLayer, createTitle, SHIRT_FORMAT_KEY } from './printDesigns';

test('fixes each warning of an imported scan in one undoable tap', async ({
  page,
  member,
  openApp,
}) => {
  const layers = [await createScanLayer(member)];
  const design = await createDesign(member, {
    formatKey: SHIRT_FORMAT_KEY,
    colour: 'Pink',
    layers,
  });
  await openApp();
  await openDesign(page);
  await page.getByRole('button', { name: '2 print warnings' }).tap();
  const warnings = page.getByRole('list', { name: 'Print check' }).getByRole('listitem');
  await expect(warnings).toContainText(['90 dpi', 'White box']);

  await page.getByRole('button', { name: 'Shrink to 150 dpi' }).tap();
  await expect(warnings).toHaveText([/White box/]);
  await warnings.getByRole('button', { name: 'Make white transparent' }).tap();
  await expect(page.getByText('Ready to print')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(warnings).toHaveText([/White box/]);
  await expect
    .poll(async () => (await member.get(`/designs/${design.id}`)).documentJson.layers[0])
    .toMatchObject({ w: 1200, removesWhite: false });
});

test('checks again for the chosen product color, and names the layer', async ({
  page,
  member,
  openApp,
}) => {
  await createDesign(member, { formatKey: SHIRT_FORMAT_KEY, layers: [createTitle('#141316')] });
  await openApp();
  await openDesign(page);
  await page.getByRole('button', { name: 'Print check' }).tap();
  await expect(page.getByText('Ready to print')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).tap();

  await getButton(page, 'Product').tap();
  await page.getByRole('radio', { name: 'Black' }).tap();
  await page.getByRole('button', { name: '1 print warning' }).tap();
  await expect(page.getByRole('listitem')).toContainText('夏祭りHard to see on this colour');
  await page.getByRole('button', { name: 'Make it stand out' }).tap();
  await expect(page.getByText('Ready to print')).toBeVisible();
});

test('Fix in the editor opens the warnings for the color chosen at Add to Cart', async ({
  page,
  member,
  openApp,
}) => {
  await createPrintDesign(member, { formatKey: 'tote-160x100' });
  await openApp();
  await openAddToCart(page);
  await page.getByRole('radio', { name: 'Navy' }).tap();
  await tapButton(page, 'Review');
  await tapButton(page, 'Fix in the editor');
  await page.getByRole('button', { name: 'Make it stand out' }).tap();
  await expect(page.getByText('Ready to print')).toBeVisible();
});
