import { randomUUID } from 'node:crypto';
import { ADDRESS } from '@surimono/server/test/support/ordering';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  confirmOrder,
  createPrintDesign,
  fillAddressForm,
  getCardForm,
  openAddToCart,
  openCart,
  seedCartItem,
  seedOrder,
  submitCard,
} from '../support/ordering';

const SHIRT = { formatKey: 'tshirt-280x330', title: '夏祭り 2027', sizeLabel: 'M' };

const scrollToText = (page, text) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

/** Serves `url` with its JSON body changed by `editBody`, for states that shared data cannot be put in. */
const editResponses = (page, url, editBody) =>
  page.route(url, async route => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('add to cart', async ({ page, context, member, openApp, t, captureScreen }) => {
  await createPrintDesign(member, SHIRT);
  await createPrintDesign(member, { title: 'Tote' });
  await openApp();
  const waitForProof = () =>
    expect(page.getByRole('button', { name: t('commerce.addToCart.submit') })).toBeEnabled();

  await openAddToCart(page, SHIRT.title, t);
  await waitForProof();
  await captureScreen('add-to-cart');
  await page.getByRole('tab', { name: t('commerce.proof.printFile') }).tap();
  await captureScreen('add-to-cart-print-file');
  await page.getByRole('radio').last().tap();
  await waitForProof();
  await scrollToText(page, t('commerce.proof.warningCount', { count: 1 }));
  await captureScreen('add-to-cart-sizes');
  await tapButton(page, t('commerce.addToCart.submit'));
  await captureScreen('add-to-cart-warnings');
  await tapButton(page, t('commerce.proof.accept'));
  await expect(page.getByRole('button', { name: t('commerce.cart.checkout') })).toBeEnabled();

  await openAddToCart(page, 'Tote', t);
  await waitForProof();
  await scrollToText(page, t('commerce.addToCart.sizeAndQuantity'));
  await captureScreen('add-to-cart-tote');
  await page.getByRole('button', { name: t('commerce.sizeChart.title') }).tap();
  await captureScreen('add-to-cart-size-chart');
  await tapButton(page, t('common.close'));
  await context.setOffline(true);
  await tapButton(page, t('commerce.addToCart.submit'));
  await expect(page.getByText(t('commerce.cart.waiting'))).toBeVisible();
  await captureScreen('cart-offline');
});

test('cart and checkout', async ({ page, stack, member, openApp, t, captureScreen }) => {
  await seedCartItem(member, { ...SHIRT, colour: 'Black' });
  await seedCartItem(member, { title: 'Booth tote', quantity: 2 });
  await editResponses(page, `${stack.apiUrl}/cart`, ({ items }) => {
    Object.assign(items[0], { isRenderOutdated: true, previousUnitPriceJpy: 3200 });
    items[1].isAvailable = false;
  });
  await openApp();
  await openCart(page, t);
  await captureScreen('cart-attention');
  await tapButton(page, t('commerce.cart.reviewProof'));
  await expect(page.getByRole('button', { name: t('commerce.proofReview.submit') })).toBeEnabled();
  await captureScreen('proof-review');
  await tapButton(page, t('common.back'));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('tab', { name: t('common.tabs.Account') }).tap();
  await openCart(page, t);
  await expect(page.getByText(t('commerce.cart.designChanged'))).toBeHidden();
  await captureScreen('cart');

  await tapButton(page, t('commerce.cart.checkout'));
  await captureScreen('checkout-address');
  await tapButton(page, t('commerce.checkout.useAddress'));
  await captureScreen('checkout-address-errors');
  await fillAddressForm(page, t);
  await tapButton(page, t('commerce.checkout.useAddress'));
  await getCardForm(page).getByRole('button').waitFor();
  await captureScreen('checkout-card');
  await getCardForm(page).getByRole('button').tap();
  await captureScreen('checkout-card-errors');
  await submitCard(page, 'challenge');
  await getCardForm(page).frameLocator('iframe').getByRole('heading').waitFor();
  await captureScreen('checkout-challenge');
  await getCardForm(page).getByRole('button').tap();
  await submitCard(page, 'declined');
  await page.getByText(t('commerce.checkout.rights')).waitFor();
  await captureScreen('checkout-review');
  await tapButton(page, t('commerce.checkout.placeOrder'));
  await captureScreen('checkout-terms');
  await confirmOrder(page, t);
  await page.getByText(t('commerce.confirmation.declinedMessage')).waitFor();
  await captureScreen('order-declined');

  await editResponses(page, `${stack.apiUrl}/orders/*`, order =>
    Object.assign(order, { status: 'pending_payment', paymentStatus: 'pending' }),
  );
  await tapButton(page, t('commerce.confirmation.tryAnotherCard'));
  await submitCard(page);
  await confirmOrder(page, t);
  await page.getByText(t('commerce.payment.pending')).waitFor();
  await captureScreen('order-pending');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByText(t('commerce.confirmation.thanks')).waitFor();
  await captureScreen('order-confirmation');
});

test('orders', async ({ page, stack, member, staff, openApp, t, captureScreen }) => {
  await seedCartItem(member, { formatKey: 'tattoo-50x50', title: 'Cheek stickers', quantity: 40 });
  await seedOrder(stack, member, 'declined');
  const paidOrder = await seedOrder(stack, member);
  await seedCartItem(member, { ...SHIRT, colour: 'Navy', quantity: 2 });
  await seedCartItem(member, { formatKey: 'polybag-190x250', title: 'Shopper', quantity: 20 });
  const shippedOrder = await seedOrder(stack, member);
  for (const status of ['in_production', 'shipped']) {
    await staff.post(`/staff/orders/${shippedOrder.id}/status`, {
      status,
      carrier: 'yamato',
      trackingNo: '4444-5555-6663',
    });
  }
  await openApp();
  await openCart(page, t);
  await tapButton(page, t('commerce.orders.title'));
  await captureScreen('orders');
  await page.getByRole('button', { name: shippedOrder.orderNumber }).tap();
  await captureScreen('order-shipped');

  await tapButton(page, t('common.back'));
  await page.getByRole('button', { name: paidOrder.orderNumber }).tap();
  await scrollToText(page, t('commerce.order.ask'));
  await captureScreen('order-actions');
  await tapButton(page, t('commerce.receipt.title'));
  await captureScreen('order-receipt');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('commerce.order.cancel'));
  await captureScreen('order-cancel');
  await tapButton(page, t('commerce.order.cancelConfirm'));
  await page
    .getByText(t('commerce.payment.refunded', { amount: '¥12,000' }))
    .scrollIntoViewIfNeeded();
  await captureScreen('order-refunded');
});

test('empty, loading, error and offline states, addresses and seller notice', async ({
  page,
  context,
  stack,
  member,
  openApp,
  t,
  captureScreen,
}) => {
  await openApp();
  await openCart(page, t);
  await captureScreen('cart-empty');

  const ordersUrl = `${stack.apiUrl}/orders?*`;
  await context.setOffline(true);
  await tapButton(page, t('commerce.orders.title'));
  await captureScreen('orders-offline');
  let releaseResponse;
  const responseRelease = new Promise(resolve => (releaseResponse = resolve));
  await page.route(ordersUrl, route => responseRelease.then(() => route.abort()));
  await context.setOffline(false);
  await captureScreen('orders-loading', { isLoading: true });
  releaseResponse();
  await captureScreen('orders-error');
  await page.unroute(ordersUrl);
  await tapButton(page, t('common.retry'));
  await page.getByText(t('commerce.orders.emptyTitle')).waitFor();
  await captureScreen('orders-empty');
  await tapButton(page, t('common.back'));

  await member.put(`/addresses/${randomUUID()}`, ADDRESS);
  await member.put(`/addresses/${randomUUID()}`, {
    ...ADDRESS,
    name: 'Studio',
    line2: 'サンプルビル 502',
  });
  await page.getByRole('tab', { name: t('common.tabs.Account') }).tap();
  await tapButton(page, t('account.menu.addresses'));
  await captureScreen('addresses');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('account.menu.sellerNotice'));
  await captureScreen('seller-notice');
});
