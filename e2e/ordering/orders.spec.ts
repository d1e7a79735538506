import { tapButton } from '../support/controls';
import { receiveDeviceFile } from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { openCart, seedCartItem, seedOrder } from '../support/ordering';

let order;

test.beforeEach(async ({ page, stack, member, openApp }) => {
  await seedCartItem(member, { formatKey: 'tattoo-50x50', quantity: 10 });
  order = await seedOrder(stack, member);
  await openApp();
  await openCart(page);
  await tapButton(page, 'Orders');
});

test('acceptance 10: the order detail shows shipped and the tracking number', async ({
  page,
  staff,
}) => {
  await staff.post(`/staff/orders/${order.id}/status`, { status: 'in_production' });
  await staff.post(`/staff/orders/${order.id}/status`, {
    status: 'shipped',
    carrier: 'yamato',
    trackingNo: '4444-5555-6663',
  });
  await page.getByRole('button', { name: order.orderNumber }).tap();

  await expect(page.getByText('4444-5555-6663')).toBeVisible();
  await expect(page.getByText('Shipped', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Yamato Transport')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    'Order placed',
    'Payment received',
    'Production started',
    'Handed to the carrier',
    'Delivery',
  ]);
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeHidden();
});

test('saves the receipt, cancels with a refund and reorders the stored render', async ({
  page,
  member,
}) => {
  await page.getByRole('button', { name: order.orderNumber }).tap();
  await tapButton(page, 'Receipt');
  const receipt = await receiveDeviceFile(page, () => tapButton(page, 'Save or share PDF'));
  expect(receipt.name).toBe(`receipt-${order.orderNumber}.pdf`);
  expect(receipt.bytes.toString('latin1', 0, 5)).toBe('%PDF-');

  await tapButton(page, 'Cancel order');
  await tapButton(page, 'Yes, cancel it');
  await expect(page.getByText('¥3,770 has been refunded.')).toBeVisible();

  await page.getByRole('button', { name: 'Order again' }).tap();
  await expect(page.getByText('Same print file as last time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();
  expect((await member.get('/cart')).items).toMatchObject([
    { quantity: 10, renderPath: order.items[0].renderPath },
  ]);
});

test('links a chat message to the order', async ({ page, member }) => {
  await page.getByRole('button', { name: order.orderNumber }).tap();
  await tapButton(page, 'Ask about this order');
  await page.getByRole('textbox', { name: 'Message' }).fill('Can it arrive in the morning?');
  await tapButton(page, 'Send');
  await expect
    .poll(() => member.get('/chat/messages'))
    .toMatchObject({ items: [{ orderNumber: order.orderNumber }] });
});
