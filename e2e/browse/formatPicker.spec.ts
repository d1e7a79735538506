import { createLayer } from '@surimono/document';
import { getButton } from '../support/controls';
import { createDesign } from '../support/designs';
import { getCanvas } from '../support/editor';
import { expect, test } from '../support/fixtures';

test('acceptance 2: Custom 1200×600 opens a canvas of that size, and 99×600 is rejected', async ({
  page,
  member,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'New design').tap();
  await page.getByRole('tab', { name: 'Digital' }).tap();
  await page.getByRole('button', { name: /^Custom/ }).tap();
  await page.getByLabel('Width (px)').fill('99');
  await page.getByLabel('Height (px)').fill('６００');
  await getButton(page, 'Create').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 100 to 8000.');

  await page.getByLabel('Width (px)').fill('1200');
  await getButton(page, 'Create').tap();
  await expect(getCanvas(page)).toHaveAccessibleName(/1,?200 × 600 px/);
  await expect
    .poll(async () => (await member.get('/designs')).items)
    .toMatchObject([{ documentJson: { width: 1200, height: 600 } }]);
});

test('using a post on a tote makes a centered copy and leaves the original', async ({
  page,
  member,
  openApp,
}) => {
  const original = await createDesign(member, {
    layers: [createLayer('shape', { x: 270, y: 270, w: 540, h: 540 })],
  });
  await openApp();
  await page.getByRole('tab', { name: 'My Designs' }).tap();
  await getButton(page, 'Options for Test design').tap();
  await getButton(page, 'Use on another product or format').tap();
  await page.getByRole('button', { name: /^Tote bag/, expanded: false }).tap();
  await page.getByRole('button', { name: /^Flat A4/ }).tap();
  await expect(getButton(page, 'Order')).toBeVisible();

  const findCopy = async () =>
    (await member.get('/designs')).items.find(({ id }) => id !== original.id);
  await expect.poll(findCopy).toMatchObject({ documentJson: { width: 2362, height: 3071 } });
  const [{ x, y, w, h }] = (await findCopy()).documentJson.layers;
  expect([x + w / 2, y + h / 2, w / h]).toEqual(
    [1181, 1535.5, 1].map(value => expect.closeTo(value)),
  );
  expect((await member.get(`/designs/${original.id}`)).documentHash).toBe(original.documentHash);
});
