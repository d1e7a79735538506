import { ADDRESS } from '@surimono/server/test/support/ordering';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fillAddressForm } from '../support/ordering';

test('adds, validates, reorders and deletes saved addresses', async ({ page, member, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await tapButton(page, 'Addresses');
  await tapButton(page, 'Add an address');
  await fillAddressForm(page);
  await page.getByLabel('City and street address').fill('渋谷区神宮前');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('block and house number');
  await page.getByLabel('City and street address').fill(ADDRESS.line1);
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');

  // The postal data has no codes of individual businesses.
  await tapButton(page, 'Add an address');
  await page.getByLabel('Full name').fill('Event hall');
  await page.getByLabel('Postal code').fill('060-8588');
  await expect(page.getByText("We couldn't look up this code.")).toBeVisible();
  await tapButton(page, 'Prefecture: Select');
  await page.getByText('Hokkaido (北海道)').tap();
  await page.getByLabel('City and street address').fill('札幌市中央区北3条西6');
  await page.getByLabel('Phone number').fill('011-000-0000');
  await tapButton(page, 'Save');

  await tapButton(page, 'Options for Event hall');
  await tapButton(page, 'Make default');
  await expect
    .poll(() => member.get('/addresses'))
    .toMatchObject([{ prefecture: '北海道', postalCode: '0608588', isDefault: true }, ADDRESS]);

  await tapButton(page, 'Options for Event hall');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete address');
  await expect(page.getByText('Event hall')).toBeHidden();
  expect(await member.get('/addresses')).toMatchObject([{ ...ADDRESS, isDefault: true }]);
});
