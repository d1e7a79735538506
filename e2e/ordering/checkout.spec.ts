import { getTestCardNumber } from '@surimono/dev/paymentGateway/testCards';
import { randomUUID } from 'node:crypto';
import { ADDRESS } from '@surimono/server/test/support/ordering';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { listMail } from '../support/inbox';
import {
  completeCheckout,
  confirmOrder,
  getCardForm,
  openCart,
  seedCartItem,
  submitCard,
} from '../support/ordering';

const getConfirmation = page => page.getByRole('heading', { name: 'Thank you for your order' });
const listOrderStatuses = async member =>
  (await member.get('/orders')).items.map(order => order.status);

test.beforeEach(async ({ page, member, openApp }) => {
  await seedCartItem(member);
  await openApp();
  await openCart(page);
});

test('acceptance 9: a declined card fails the order and keeps the cart', async ({
  page,
  member,
  stack,
}) => {
  await completeCheckout(page, 'declined');
  await expect(page.getByRole('heading', { name: 'Your card was declined' })).toBeVisible();
  expect(await listOrderStatuses(member)).toEqual(['payment_failed']);
  expect((await member.get('/cart')).items).toHaveLength(1);

  await tapButton(page, 'Try another card');
  await submitCard(page);
  await confirmOrder(page);
  await expect(getConfirmation(page)).toBeVisible();
  const { items: orders } = await member.get('/orders');
  expect(orders).toMatchObject([
    { status: 'paid', address: ADDRESS },
    { status: 'payment_failed' },
  ]);
  await expect
    .poll(async () => (await listMail(stack, member.email)).map(mail => mail.subject))
    .toContain(`Your order is confirmed (Surimono order ${orders[0].orderNumber})`);

  await tapButton(page, 'Close');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test.describe('with a saved address', () => {
  test.beforeEach(async ({ page, member }) => {
    await member.put(`/addresses/${randomUUID()}`, ADDRESS);
    await tapButton(page, 'Checkout');
  });

  test('passes a 3-D Secure challenge on the second attempt, sending the card only to the gateway', async ({
    page,
    stack,
  }) => {
    const urlsWithCard = new Set();
    page.on('request', request => {
      if (`${request.url()}${request.postData()}`.includes(getTestCardNumber('challenge'))) {
        urlsWithCard.add(request.url());
      }
    });
    const form = getCardForm(page);
    const challenge = form.frameLocator('iframe');

    await form.getByLabel('Card number').fill('４２４２４２４２４２４２４２４１');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(form.locator('html')).toHaveAttribute('data-theme', 'dark');
    await expect(form.getByLabel('Card number')).toHaveValue('4242 4242 4242 4241');
    await form.getByLabel('Expiry date').pressSequentially('420');
    await expect(form.getByLabel('Expiry date')).toHaveValue('04 / 20');
    await form.getByRole('button', { name: 'Use this card' }).tap();
    await expect(form.getByRole('alert')).toHaveText([
      'Check the card number.',
      'Check the month and year.',
      'Enter the 3 or 4 digits.',
    ]);

    await submitCard(page, 'challenge');
    await challenge.getByRole('button', { name: 'Fail authentication' }).click();
    await expect(form.getByRole('alert')).toContainText('couldn’t confirm it’s you');
    await form.getByRole('button', { name: 'Use this card' }).tap();
    await challenge.getByRole('button', { name: 'Complete authentication' }).click();
    await expect(page.getByText('Visa •••• 3220')).toBeVisible();
    await confirmOrder(page);

    await expect(getConfirmation(page)).toBeVisible();
    expect([...urlsWithCard]).toEqual([`${stack.gatewayUrl}/tokens`]);
  });

  test('places one order when its responses are lost and the member retries', async ({
    page,
    member,
    stack,
  }) => {
    await page.route(`${stack.apiUrl}/orders`, async route => {
      await route.fetch();
      await route.abort();
    });
    await submitCard(page);
    await confirmOrder(page);
    await expect(page.getByText("We couldn't confirm your order.")).toBeVisible();

    await page.unrouteAll();
    await tapButton(page, 'Place order');
    await expect(getConfirmation(page)).toBeVisible();
    expect(await listOrderStatuses(member)).toEqual(['paid']);
  });

  test('completes a payment whose charge times out while the app is closed', async ({
    page,
    member,
    openApp,
  }) => {
    await submitCard(page, 'timeout');
    await confirmOrder(page);
    await expect(page.getByRole('heading', { name: 'Order confirmation' })).toBeVisible();

    await openApp();
    await openCart(page);
    await expect(page.getByText('Your cart is empty')).toBeVisible();
    expect(await listOrderStatuses(member)).toEqual(['paid']);
  });

  test('orders nothing offline, without the rights confirmation, or at a total not yet shown', async ({
    page,
    context,
    member,
  }) => {
    await submitCard(page);
    await tapButton(page, 'Place order');
    await expect(page.getByRole('alert')).toHaveText(
      'Confirm that you have the rights to the artwork.',
    );

    await context.setOffline(true);
    await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Place order' })).toBeHidden();
    await context.setOffline(false);

    const [item] = (await member.get('/cart')).items;
    await page.route('**/orders', async route => {
      await member.patch(`/cart/items/${item.id}`, { quantity: 2 });
      await route.continue();
    });
    await confirmOrder(page);
    await expect(page.getByRole('alert')).toContainText(
      'Your cart or its arrival date has changed.',
    );
    await expect(page.getByRole('group', { name: 'Total (incl. tax) ¥3,770' })).toBeVisible();
    expect(await listOrderStatuses(member)).toEqual([]);

    await tapButton(page, 'Place order');
    await expect(getConfirmation(page)).toBeVisible();
  });
});
