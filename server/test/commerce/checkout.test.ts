import { calculateDeliverySchedule } from '@surimono/contracts/deliverySchedule';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../src/http/apiError';
import { ADDRESS } from '../support/ordering';
import { expectError, startCommerceServer } from './commerceServer';

const { server, gateway, createCustomer, createCustomerWithCart, updateVariant } =
  await startCommerceServer();
const listOrders = async customer => (await customer.get('/orders')).body.items;

it('returns pending_payment, then charges 3770 for a total of 3,770 and empties the cart', async () => {
  const customer = await createCustomerWithCart();
  const order = await customer.placeOrder();
  expect(order).toMatchObject({
    status: 'pending_payment',
    subtotalJpy: 3000,
    shippingJpy: 770,
    totalJpy: 3770,
    ...calculateDeliverySchedule(new Date(order.createdAt), 4),
  });
  expect(order).not.toHaveProperty('paymentToken');
  expect((await customer.getCart()).pendingOrderId).toBe(order.id);

  await server.runJobs();
  const charge = gateway.ledger.charges.get(order.id);
  expect(charge).toMatchObject({ status: 'succeeded', amountJpy: 3770 });
  expect(await customer.getOrder(order)).toMatchObject({
    status: 'paid',
    paymentId: charge.id,
    card: { brand: 'Visa', last4: '4242' },
  });
  expect(await customer.getCart()).toMatchObject({ items: [], pendingOrderId: null });
});

it.each([
  ['one key', () => 'checkout', 8],
  ['several keys', randomUUID, 1],
])(
  'creates one order and one charge for 8 concurrent requests with %s',
  async (_name, createKey, successCount) => {
    const customer = await createCustomerWithCart();
    const request = await customer.prepareOrder();
    const previousChargeCount = gateway.ledger.charges.size;

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => customer.postOrder(request, createKey())),
    );
    await server.runJobs();

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      ...Array(8 - successCount).fill('checkout_in_progress'),
      ...Array(successCount).fill('pending_payment'),
    ]);
    expect(await listOrders(customer)).toMatchObject([{ status: 'paid' }]);
    expect(gateway.ledger.charges.size).toBe(previousChargeCount + 1);
  },
);

it('replays a key with the current order after payment, and refuses the same request under a new key', async () => {
  const customer = await createCustomerWithCart();
  const request = await customer.prepareOrder();
  const { body: order } = await customer.postOrder(request, 'checkout');
  await server.runJobs();

  expect((await customer.postOrder(request, 'checkout')).body).toMatchObject({
    id: order.id,
    status: 'paid',
  });
  expectError(await customer.postOrder(request), 409, 'cart_changed');
});

it('gives one failed and one paid order for a declined card followed by an approved one', async () => {
  const customer = await createCustomerWithCart();
  expect(await customer.completeOrder('declined')).toMatchObject({
    status: 'payment_failed',
    declineReason: 'card_declined',
  });
  expect((await customer.getCart()).items).toEqual(customer.line.cart.items);

  await customer.completeOrder();
  expect(await listOrders(customer)).toMatchObject([
    { status: 'paid' },
    { status: 'payment_failed' },
  ]);
});

it('declines a token whose 3-D Secure challenge was skipped', async () => {
  const order = await (await createCustomerWithCart()).completeOrder('challenge');
  expect(order).toMatchObject({ status: 'payment_failed', declineReason: 'authentication_failed' });
});

it('keeps a line and pieces added while payment is pending out of the order and in the cart', async () => {
  const { line, ...customer } = await createCustomerWithCart();
  const order = await customer.placeOrder();
  const laterLine = await customer.addLine();
  await customer.post('/cart/items', { ...line.request, quantity: 5 });
  await server.runJobs();

  expect(await customer.getOrder(order)).toMatchObject({
    status: 'paid',
    totalJpy: 3770,
    items: [{ quantity: 2 }],
  });
  expect((await customer.getCart()).items).toMatchObject([
    { id: line.item.id, quantity: 5 },
    laterLine.item,
  ]);
});

describe('address input', () => {
  it.each([
    ['150-0001', '090-0000-0000'],
    ['１５０－０００１', '０９０－００００－００００'],
    ['１５０ー０００１', '０９０ー００００ー００００'],
  ])('stores postal code %s as 1500001, and phone %s as digits', async (postalCode, phone) => {
    const customer = await createCustomerWithCart();
    const { body } = await customer.postOrder({
      ...(await customer.prepareOrder()),
      address: { ...ADDRESS, postalCode, phone },
    });
    expect(body.address).toEqual(ADDRESS);
  });

  it.each([
    { phone: '0.1' },
    { phone: '1e1' },
    { postalCode: '150001' },
    { prefecture: 'Tokyo' },
    { name: ' ' },
    { line1: 'a\nb' },
  ])('refuses %j', async fields => {
    const customer = await createCustomer();
    const response = await customer.postOrder({
      ...(await customer.prepareOrder()),
      address: { ...ADDRESS, ...fields },
    });
    expectError(response, 400, 'invalid_request');
    expect(response.body.message).toContain(Object.keys(fields)[0]);
  });
});

describe('refusals', () => {
  it('requires an idempotency key, a verified e-mail address and a line', async () => {
    const unverified = await createCustomerWithCart({ emailVerified: false });
    const customer = await createCustomer();
    expectError(
      await customer.post('/orders', await customer.prepareOrder()),
      400,
      'invalid_request',
    );
    expectError(
      await unverified.postOrder(await unverified.prepareOrder()),
      403,
      'email_unverified',
    );
    expectError(await customer.postOrder(await customer.prepareOrder()), 409, 'cart_empty');
  });

  it('refuses a price or an arrival date that the member has not reviewed', async () => {
    const customer = await createCustomerWithCart();
    const request = await customer.prepareOrder();
    expectError(
      await customer.postOrder({ ...request, arrivalDate: '2020-01-01' }),
      409,
      'cart_changed',
    );
    await updateVariant(customer.line.variant, { unitPriceJpy: 1501 });
    expectError(await customer.postOrder(request), 409, 'cart_changed');
  });

  it('refuses an edited design and a withdrawn variant', async () => {
    const customer = await createCustomerWithCart();
    const request = await customer.prepareOrder();
    await customer.editDesign(customer.line.design);
    expectError(await customer.postOrder(request), 409, 'render_outdated');
    await updateVariant(customer.line.variant, { active: false });
    expectError(
      await customer.postOrder(await customer.prepareOrder()),
      409,
      'variant_unavailable',
    );
  });

  it('leaves no order or file when a render cannot be copied, and accepts the retry', async () => {
    const customer = await createCustomerWithCart();
    await customer.addLine();
    const request = await customer.prepareOrder();
    const previousFiles = await server.listStoredFiles();
    vi.spyOn(server.storage, 'copyFile').mockRejectedValueOnce(
      new ApiError('service_unavailable', 'File storage failed'),
    );

    expectError(await customer.postOrder(request, 'checkout'), 503, 'service_unavailable');
    expect(await listOrders(customer)).toEqual([]);
    await server.runJobs({ includeScheduled: true });
    expect(await server.listStoredFiles()).toEqual(previousFiles);
    expect((await customer.postOrder(request, 'checkout')).status).toBe(200);
  });
});
