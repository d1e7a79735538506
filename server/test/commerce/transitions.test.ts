import { ORDER_STATUSES } from '@surimono/contracts/orderTransitions';
import { describe, expect, it } from 'vitest';
import { expectError, startCommerceServer } from './commerceServer';

const { server, staff, gateway, createCustomer, createCustomerWithCart, setOrderStatus } =
  await startCommerceServer();

const STAFF_TRANSITIONS = [
  'pending_payment > cancelled',
  'paid > in_production',
  'paid > cancelled',
  'in_production > shipped',
  'shipped > delivered',
];
const STAFF_STEPS = {
  in_production: ['in_production'],
  shipped: ['in_production', 'shipped'],
  delivered: ['in_production', 'shipped', 'delivered'],
  cancelled: ['cancelled'],
};

async function createOrder(status) {
  const customer = await createCustomerWithCart();
  const order =
    status === 'pending_payment'
      ? await customer.placeOrder()
      : await customer.completeOrder(status === 'payment_failed' ? 'declined' : 'approved');
  for (const step of STAFF_STEPS[status] ?? []) {
    await setOrderStatus(order, step);
  }
  return { customer, order: await customer.getOrder(order) };
}

describe.each(ORDER_STATUSES)('from %s', currentStatus => {
  const isAllowed = nextStatus => STAFF_TRANSITIONS.includes(`${currentStatus} > ${nextStatus}`);

  it.each(ORDER_STATUSES.filter(isAllowed))('staff move the order to %s', async nextStatus => {
    const { order } = await createOrder(currentStatus);
    const { body } = await setOrderStatus(order, nextStatus);
    expect(body.status).toBe(nextStatus);
    expect(body.events.slice(order.events.length)).toMatchObject([
      { status: nextStatus, actorRole: 'staff', actorName: 'Print desk' },
    ]);
  });

  it('staff are refused every other status, and the order is unchanged', async () => {
    const { customer, order } = await createOrder(currentStatus);
    for (const nextStatus of ORDER_STATUSES.filter(status => !isAllowed(status))) {
      expectError(await setOrderStatus(order, nextStatus), 409, 'invalid_transition');
    }
    expect(await customer.getOrder(order)).toEqual({ ...order, status: currentStatus });
  });

  it(`the member ${isAllowed('cancelled') ? 'can' : 'cannot'} cancel`, async () => {
    const { customer, order } = await createOrder(currentStatus);
    const { body } = await customer.post(`/orders/${order.id}/cancel`);
    expect(body.code ?? body.status).toBe(
      isAllowed('cancelled') ? 'cancelled' : 'invalid_transition',
    );
  });
});

it.each([{}, { trackingNo: '' }, { trackingNo: '　' }])('refuses to ship with %j', async fields => {
  const { order } = await createOrder('in_production');
  expectError(await setOrderStatus(order, 'shipped', fields), 422, 'tracking_number_required');
});

it('corrects the tracking number of a shipped order only, and hides staff names from the member', async () => {
  const { customer, order } = await createOrder('in_production');
  const correctShipment = () =>
    staff.put(`/staff/orders/${order.id}/shipment`, {
      trackingNo: '１２３４－５６７８',
      carrier: 'sagawa',
    });
  expectError(await correctShipment(), 409, 'invalid_transition');

  await setOrderStatus(order, 'shipped');
  await correctShipment();
  await correctShipment();
  const { trackingNo, carrier, events } = await customer.getOrder(order);
  expect([trackingNo, carrier]).toEqual(['1234-5678', 'sagawa']);
  expect(events.slice(-2)).toMatchObject([
    { type: 'status_changed', status: 'shipped', actorName: null },
    { type: 'tracking_corrected', actorName: null },
  ]);
});

it('brings the arrival date forward when the order ships early', async () => {
  const { order } = await createOrder('in_production');
  const { body } = await setOrderStatus(order, 'shipped');
  expect(body.shipByDate).toBe(order.shipByDate);
  expect(Date.parse(body.arrivalDate)).toBeLessThan(Date.parse(order.shipByDate));
});

it('lets exactly one of a concurrent cancellation and production start succeed', async () => {
  const { customer, order } = await createOrder('paid');
  const responses = await Promise.all([
    customer.post(`/orders/${order.id}/cancel`),
    setOrderStatus(order, 'in_production'),
  ]);
  await server.runJobs();

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(gateway.ledger.refunds.has(order.id)).toBe(
    (await customer.getOrder(order)).status === 'cancelled',
  );
});

it("refuses a member the staff route, and another member's order and render", async () => {
  const { customer, order } = await createOrder('paid');
  const otherCustomer = await createCustomer();
  const renderUrl = `/media/${order.items[0].renderPath}`;

  expectError(
    await customer.post(`/staff/orders/${order.id}/status`, { status: 'in_production' }),
    403,
    'forbidden',
  );
  for (const response of await Promise.all([
    otherCustomer.get(`/orders/${order.id}`),
    otherCustomer.get(`/orders/${order.id}/receipt`),
    otherCustomer.post(`/orders/${order.id}/cancel`),
    otherCustomer.post(`/orders/${order.id}/reorder`),
    otherCustomer.get(renderUrl),
  ])) {
    expectError(response, 404, 'not_found');
  }
  expect((await staff.get(renderUrl)).status).toBe(200);
});
