import { tapButton } from '../support/controls';
import { openDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';
import { createPrintDesign, openCart, seedCartItem } from '../support/ordering';
import { decodePixels } from '../support/pixels';

const GOODS_LABEL = 'Tote bag · Natural · Flat A4';

test('acceptance 8: two totes at 1,500 give subtotal 3,000, shipping 770 and total 3,770', async ({
  page,
  member,
  openApp,
}) => {
  await seedCartItem(member);
  await openApp();
  await page.getByRole('tab', { name: 'Cart, 1' }).tap();
  await tapButton(page, `One more: ${GOODS_LABEL}`);

  for (const name of ['Subtotal ¥3,000', 'Shipping ¥770', 'Total (incl. tax) ¥3,770']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await expect
    .poll(() => member.get('/cart'))
    .toMatchObject({ subtotalJpy: 3000, shippingJpy: 770, totalJpy: 3770 });
});

test('takes a typed quantity, refuses an invalid one and undoes a removal', async ({
  page,
  member,
  openApp,
}) => {
  await seedCartItem(member);
  await openApp();
  await openCart(page);
  const quantityField = page.getByLabel(`Quantity: ${GOODS_LABEL}`);

  for (const text of ['0', '1000', '0.1', '1e1']) {
    await quantityField.fill(text);
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 999.');
    await expect(page.getByRole('button', { name: 'Checkout' })).toBeDisabled();
  }
  await quantityField.fill('１２');
  await expect(page.getByText('Your order ships free')).toBeVisible();

  await tapButton(page, `Remove: ${GOODS_LABEL}`);
  await tapButton(page, 'Undo');
  await expect(quantityField).toHaveValue('12');
  expect(await member.get('/cart')).toMatchObject({ items: [{ quantity: 12 }], totalJpy: 18_000 });
});

test('requires a new proof after the design changes, and stores its render', async ({
  page,
  member,
  openApp,
}) => {
  const design = await seedCartItem(member, { formatKey: 'tattoo-50x50', quantity: 3 });
  design.documentJson.layers[0].fill.color = '#0055AA';
  await member.put(`/designs/${design.id}`, { ...design, baseUpdatedAt: design.updatedAt });
  await openApp();
  await openCart(page);
  await expect(page.getByText('Design changed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeDisabled();

  await tapButton(page, 'Review new proof');
  await tapButton(page, 'Approve proof');
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();

  const { items } = await member.get('/cart');
  expect(items).toMatchObject([{ quantity: 3, isRenderOutdated: false }]);
  const render = await decodePixels(await member.downloadMedia(items[0].renderPath));
  expect(render.getPixel(render.width / 2, render.height / 3)).toEqual([0x00, 0x55, 0xaa, 255]);
});

test('opens a line in the editor, where a rename needs no new proof and an edit does', async ({
  page,
  member,
  openApp,
}) => {
  await seedCartItem(member);
  await openApp();
  await openCart(page);
  await tapButton(page, `Edit design: ${GOODS_LABEL}`);
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Summer tote');
  await tapButton(page, 'Back');
  await expect(page.getByText('Summer tote').last()).toBeVisible();
  await expect
    .poll(() => member.get('/cart'))
    .toMatchObject({
      items: [{ title: 'Summer tote', isRenderOutdated: false }],
    });

  await tapButton(page, `Edit design: ${GOODS_LABEL}`);
  await tapButton(page, 'Quick edit');
  await page.getByRole('textbox', { name: 'Text 1' }).fill('秋祭り');
  await tapButton(page, 'Order');
  await expect(page.getByText('1 piece in your cart')).toBeVisible();
  await tapButton(page, 'View cart');
  await expect(page.getByText('Design changed')).toBeVisible();
});

test('lists a line that waits for the network first, and counts it in the total', async ({
  page,
  context,
  member,
  openApp,
}) => {
  await seedCartItem(member, { title: 'Older goods' });
  await createPrintDesign(member, { formatKey: 'tattoo-50x50', title: 'Newer goods' });
  await openApp();
  await page.getByRole('tab', { name: 'Cart, 1' }).waitFor();
  await openDesign(page, 'Newer goods');
  await tapButton(page, 'Order');
  await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeEnabled();
  await context.setOffline(true);
  await tapButton(page, 'Add to Cart');
  await expect(page.getByRole('group', { name: 'Total (incl. tax) ¥2,570' })).toBeVisible();
  await expect(page.getByText(/er goods$/).filter({ visible: true })).toContainText([
    'Newer goods',
    'Older goods',
  ]);
});
