import { createRandom } from '@surimono/content/drawing/random';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import { expect, test, vi } from 'vitest';
import { advanceJobSchedule } from '../support/jobs';
import { createIdempotencyHeaders } from '../support/ordering';
import { requireBody } from '../support/testClient';
import { setUpDeployment, WAIT_OPTIONS } from './support/deployment';

const CHECKOUT_COUNT = Number(process.env.CHECKOUT_COUNT ?? 100);
const SEED = process.env.FAULT_SEED ?? 'release';
const CUSTOMER_COUNT = 40;
const GATEWAY_TIMEOUT_MS = 1500;
const GATEWAY_FAULT_RATE = 0.2;
const CHECKOUTS_PER_FAULT = 8;

const deployment = await setUpDeployment({ PAYMENT_GATEWAY_TIMEOUT_MS: `${GATEWAY_TIMEOUT_MS}` });
const { apis, workers, proxies, gateway, database, bucket } = deployment;

const eventCounts = {};
const countEvent = name => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);

const CONNECTION_FAULTS = {
  'database connections dropped': () => proxies.database.dropConnections(),
  async 'database unreachable'() {
    proxies.database.setMode('refusing');
    await sleep(500);
    proxies.database.setMode('forwarding');
  },
  'storage connections dropped': () => proxies.storage.dropConnections(),
};

/** Cycles through `faults` as checkouts start, so that their density does not depend on the CPU. */
async function injectFaults(faults, getStartedCount) {
  const entries = Object.entries(faults);
  for (let index = 0; getStartedCount() < CHECKOUT_COUNT; index++) {
    const nextCount = Math.min(getStartedCount() + CHECKOUTS_PER_FAULT, CHECKOUT_COUNT);
    await vi.waitUntil(() => getStartedCount() >= nextCount, WAIT_OPTIONS);
    const [name, injectFault] = entries[index % entries.length];
    countEvent(name);
    await injectFault();
  }
}

function injectGatewayFaults(random) {
  gateway.setInterceptor(async () => {
    await sleep(random.getFloat(0, 100));
    if (random.getFloat() >= GATEWAY_FAULT_RATE) {
      return undefined;
    }
    const fault = random.pickItem([
      'unavailable',
      'connection_reset',
      'timeout',
      'pending',
      'late',
    ]);
    countEvent(`gateway ${fault}`);
    // A late request takes effect only after the worker has given up on it.
    return fault === 'late' ? sleep(GATEWAY_TIMEOUT_MS * random.getFloat(1, 4)) : fault;
  });
}

/** Repeats a request after a network error or a 503, as the app does. */
function sendWithRetries(sendRequest) {
  return vi.waitFor(async () => {
    const response = await sendRequest();
    expect(response.status).not.toBe(503);
    return response;
  }, WAIT_OPTIONS);
}

/** Orders one cart, and returns the order's id and the status that it must end in. */
async function runCheckout(customer, random) {
  const postWithRetries = (url, body?, headers?) =>
    sendWithRetries(() => customer.post(url, body, headers));
  const cartItem = { ...customer.cartItem, quantity: random.pickItem([1, 2, 5, 36, 37, 60]) };
  const outcome = random.getFloat() < 0.15 ? 'declined' : 'approved';
  const cancelDelayMs = random.getFloat() < 0.4 ? random.pickItem([0, 50, 200, 1000]) : null;
  const headers = createIdempotencyHeaders();
  const submissions = random.pickItem([
    [headers],
    [headers, headers],
    [headers, headers, createIdempotencyHeaders()],
  ]);

  const cart = await requireBody(postWithRetries('/cart/items', cartItem, headers));
  const request = await deployment.prepareOrder(cart, outcome);
  const responses = await Promise.all(
    submissions.map(key => postWithRetries('/orders', request, key)),
  );
  submissions.slice(1).forEach(() => countEvent('duplicate submission'));
  for (const { body } of responses.filter(({ status }) => status !== 200)) {
    expect(body.code).toMatch(/^(checkout_in_progress|cart_changed)$/);
  }
  const orderIds = [...new Set(responses.flatMap(({ body }) => body.id ?? []))];
  // A decline keeps the cart, so a delayed submission with its own key is a second attempt.
  expect(orderIds.length).toBeOneOf(outcome === 'declined' ? [1, new Set(submissions).size] : [1]);

  if (cancelDelayMs !== null) {
    await sleep(cancelDelayMs);
    countEvent('concurrent cancellation');
    await Promise.all([1, 2].map(() => postWithRetries(`/orders/${orderIds[0]}/cancel`)));
  }
  await vi.waitUntil(async () => {
    const { body } = await sendWithRetries(() => customer.get('/cart'));
    return body.pendingOrderId === null;
  }, WAIT_OPTIONS);
  const isPaid = outcome === 'approved' && cancelDelayMs === null;
  return orderIds.map(id => ({ id, totalJpy: cart.totalJpy, isPaid }));
}

const sortById = records => records.toSorted((first, second) => first.id.localeCompare(second.id));

function selectOrders() {
  return database.selectFrom('orders').selectAll();
}

/** Describes the payment of order `id` from the gateway's ledger alone. */
function describeLedgerEntry({ id, totalJpy }) {
  const charge = gateway.ledger.charges.get(id);
  const refund = gateway.ledger.refunds.get(id);
  const capturedStatus = refund ? 'refunded' : 'charged';
  return {
    id,
    totalJpy: refund?.amountJpy ?? charge?.amountJpy ?? totalJpy,
    paymentId: charge?.id ?? null,
    refundId: refund?.id ?? null,
    paymentStatus: charge?.status === 'succeeded' ? capturedStatus : (charge?.status ?? 'voided'),
  };
}

const sumAmounts = records =>
  [...records].reduce((sum, record) => sum + (record.status === 'succeeded') * record.amountJpy, 0);

test(
  `the gateway's ledger equals the orders after ${CHECKOUT_COUNT} faulty checkouts, seed "${SEED}"`,
  { timeout: 400_000 + CHECKOUT_COUNT * 1000 },
  async () => {
    const customers = await pMap(Array(CUSTOMER_COUNT), () => deployment.createCustomer(), {
      concurrency: 8,
    });
    const expectedOrders = [];
    let startedCount = 0;
    injectGatewayFaults(createRandom(SEED));
    await Promise.all([
      ...[
        CONNECTION_FAULTS,
        { 'worker killed': () => workers.replaceReplicas('kill', 1) },
        { 'API process killed': () => apis.replaceReplicas('kill', 1) },
      ].map(faults => injectFaults(faults, () => startedCount)),
      ...customers.map(async customer => {
        while (startedCount < CHECKOUT_COUNT) {
          const random = createRandom(`${SEED}:${startedCount++}`);
          expectedOrders.push(...(await runCheckout(customer, random)));
        }
        gateway.setInterceptor(null);
      }),
    ]);
    await expect
      .poll(() => selectOrders().where('paymentStatus', 'like', '%pending').execute())
      .toEqual([]);

    const orders = sortById(await selectOrders().execute());
    expect(orders.map(order => ({ ...order, isPaid: order.status === 'paid' }))).toMatchObject(
      sortById(expectedOrders),
    );
    expect(orders).toMatchObject(orders.map(describeLedgerEntry));
    for (const { status, paymentStatus } of orders) {
      const state = `${status}/${paymentStatus}`;
      countEvent(`order ${state}`);
      expect(state).toMatch(/^(paid\/charged|payment_failed\/declined|cancelled\/(?!charged).*)$/);
    }
    const { charges, refunds } = gateway.ledger;
    const paidOrders = orders.filter(({ status }) => status === 'paid');
    expect(charges.size).toBe(orders.filter(order => order.paymentId).length);
    expect(sumAmounts(charges.values()) - sumAmounts(refunds.values())).toBe(
      paidOrders.reduce((sum, order) => sum + order.totalJpy, 0),
    );
    console.table(Object.fromEntries(Object.entries(eventCounts).sort()));

    const hasConfirmationMail = ({ userId, orderNumber }) =>
      customers
        .find(({ user }) => user.id === userId)
        .listMail()
        .some(({ text }) => text.includes(orderNumber));
    await expect.poll(() => paidOrders.filter(order => !hasConfirmationMail(order))).toEqual([]);

    const items = await database.selectFrom('orderItems').select('renderPath').execute();
    await advanceJobSchedule(database);
    await expect.poll(() => deployment.listJobs('deleteFiles')).toEqual([]);
    const orderFiles = await bucket.listFiles('orders/');
    expect(orderFiles.filter(storagePath => !storagePath.includes('/production/'))).toEqual(
      items.map(item => item.renderPath).sort(),
    );
  },
);
