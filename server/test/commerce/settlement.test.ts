import { describe, expect, it } from 'vitest';
import { createHttpPaymentGateway } from '../../src/adapters/paymentGateway/httpPaymentGateway';
import { cancelJob } from '../../src/jobs/queue';
import { chargeOrder, reconcilePayments, refundOrder } from '../../src/modules/payments/jobs';
import { startCommerceServer } from './commerceServer';

const { server, gateway, createCustomerWithCart } = await startCommerceServer();
const retryJobs = () => server.runJobs({ includeScheduled: true });

/** Applies `faults` to the next gateway requests in order, and returns the log of operations. */
function injectFaults(...faults) {
  const operations = [];
  gateway.setInterceptor(({ operation }) => {
    operations.push(operation);
    return faults.shift();
  });
  return operations;
}

async function placeOrder(outcome?) {
  const customer = await createCustomerWithCart();
  const order = await customer.placeOrder(outcome);
  return {
    orderId: order.id,
    getOrder: () => customer.getOrder(order),
    cancelOrder: async () => (await customer.post(`/orders/${order.id}/cancel`)).body,
  };
}

describe('a charge with an unknown outcome', () => {
  it.each([
    ['unavailable', ['createCharge', 'findCharge', 'createCharge']],
    ['connection_reset', ['createCharge', 'findCharge']],
    ['pending', ['createCharge', 'findCharge']],
  ])(
    'stays pending after the fault %s, and is paid on retry',
    async (fault, expectedOperations) => {
      const { getOrder } = await placeOrder();
      const operations = injectFaults(fault);

      expect(await server.runJobs()).toMatchObject([{ name: 'chargeOrder' }]);
      expect((await getOrder()).status).toBe('pending_payment');
      await retryJobs();
      expect((await getOrder()).status).toBe('paid');
      expect(operations).toEqual(expectedOperations);
    },
  );

  it.each([
    ['times out', { timeoutMs: 200 }, /timeout/],
    ['has a wrong API key', { apiKey: 'wrong' }, /HTTP 401/],
  ])('is not taken as declined when the request %s', async (_name, options, expectedMessage) => {
    const { orderId, getOrder } = await placeOrder();
    const paymentGateway = createHttpPaymentGateway({ ...gateway, timeoutMs: 60_000, ...options });
    gateway.setInterceptor(() => 'timeout');

    await expect(
      chargeOrder({ ...server.dependencies, paymentGateway }, { orderId }),
    ).rejects.toThrow(expectedMessage);
    expect((await getOrder()).status).toBe('pending_payment');
    gateway.setInterceptor(null);
    await retryJobs();
    expect((await getOrder()).status).toBe('paid');
  });

  it('fails the order once a lost response turns out to be a decline', async () => {
    const { getOrder } = await placeOrder('declined');
    injectFaults('connection_reset');
    await server.runJobs();
    await retryJobs();
    expect((await getOrder()).status).toBe('payment_failed');
  });
});

describe('cancellation', () => {
  it('sends no charge for an order cancelled before its job ran', async () => {
    const { cancelOrder } = await placeOrder();
    const operations = injectFaults();
    expect(await cancelOrder()).toMatchObject({ status: 'cancelled', paymentStatus: 'voided' });
    await server.runJobs();
    expect(operations).toEqual([]);
  });

  it.each([
    ['approved', 'refunded', ['createCharge', 'createRefund']],
    ['declined', 'declined', ['createCharge']],
  ])(
    'while an %s charge is in flight ends cancelled and %s',
    async (outcome, paymentStatus, expectedOperations) => {
      const { getOrder, cancelOrder } = await placeOrder(outcome);
      const operations = [];
      gateway.setInterceptor(async ({ operation }) => {
        operations.push(operation);
        if (operation === 'createCharge') {
          await cancelOrder();
        }
      });

      await server.runJobs();
      expect(await getOrder()).toMatchObject({ status: 'cancelled', paymentStatus });
      expect(operations).toEqual(expectedOperations);
    },
  );

  it('refunds a charge whose response was lost before the cancellation', async () => {
    const { orderId, getOrder, cancelOrder } = await placeOrder();
    injectFaults('connection_reset');
    await server.runJobs();
    await cancelOrder();
    await retryJobs();
    expect((await getOrder()).paymentStatus).toBe('refunded');
    expect(gateway.ledger.refunds.get(orderId).amountJpy).toBe(3770);
  });

  it('retries a refund until the gateway confirms it', async () => {
    const { getOrder, cancelOrder } = await placeOrder();
    await server.runJobs();
    await cancelOrder();

    for (const fault of ['unavailable', 'connection_reset', 'pending']) {
      gateway.setInterceptor(() => fault);
      await retryJobs();
      expect((await getOrder()).paymentStatus).toBe('refund_pending');
    }
    gateway.setInterceptor(null);
    await retryJobs();
    expect((await getOrder()).paymentStatus).toBe('refunded');
  });
});

it('records one event each when the charge and refund jobs run several times at once', async () => {
  const { orderId, getOrder, cancelOrder } = await placeOrder();
  const runConcurrently = job =>
    Promise.all([1, 2, 3].map(() => job(server.dependencies, { orderId })));

  await runConcurrently(chargeOrder);
  await cancelOrder();
  await runConcurrently(refundOrder);
  expect((await getOrder()).events).toMatchObject([
    { status: 'pending_payment' },
    { status: 'paid' },
    { status: 'cancelled' },
    { type: 'refunded' },
  ]);
});

it('reconciles a charge and a refund whose jobs were lost', async () => {
  const { orderId, getOrder, cancelOrder } = await placeOrder();
  async function reconcileWithoutJob(jobName) {
    await cancelJob(server.database, `${jobName}:${orderId}`);
    await server.runJobs();
    const previousOrder = await getOrder();
    await reconcilePayments(server.dependencies);
    await server.runJobs();
    return [previousOrder.paymentStatus, (await getOrder()).paymentStatus];
  }

  expect(await reconcileWithoutJob('chargeOrder')).toEqual(['pending', 'charged']);
  await cancelOrder();
  expect(await reconcileWithoutJob('refundOrder')).toEqual(['refund_pending', 'refunded']);
});
