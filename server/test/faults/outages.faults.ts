import { describe, expect, test } from 'vitest';
import { createPng } from '../support/images';
import { requireBody } from '../support/testClient';
import { setUpDeployment } from './support/deployment';

const deployment = await setUpDeployment({
  S3_TIMEOUT_MS: '4000',
  DATABASE_QUERY_TIMEOUT_MS: '4000',
});
const { proxies, bucket, gateway, listJobs } = deployment;
const anonymous = deployment.createClient();

async function listOutcomes(requests) {
  const responses = await Promise.all(requests.map(sendRequest => sendRequest()));
  return responses.map(({ status, body }) => (status === 200 ? 'ok' : body.code));
}

describe('storage', () => {
  test.each(['refusing', 'unresponsive'])(
    '%s: only requests for files fail, with 503, and their retries succeed',
    async mode => {
      const customer = await deployment.createCustomer();
      const fileRequests = [
        () => anonymous.get('/ready'),
        async () => customer.uploadFile(await createPng()),
        () => customer.get(`/media/${customer.cartItem.renderPath}`),
        await customer.prepareCheckout(),
      ];
      const otherRequests = ['/health', '/designs', '/cart'].map(url => () => customer.get(url));

      proxies.storage.setMode(mode);
      expect(await listOutcomes(fileRequests)).toEqual(Array(4).fill('service_unavailable'));
      expect(await listOutcomes(otherRequests)).toEqual(Array(3).fill('ok'));
      expect((await customer.get('/orders')).body.items).toEqual([]);

      proxies.storage.setMode('forwarding');
      expect(await listOutcomes(fileRequests)).toEqual(Array(4).fill('ok'));
      expect((await customer.get('/uploads')).body.items).toHaveLength(1);
    },
  );

  test("a deleted account's files are removed once the storage is back", async () => {
    const customer = await deployment.createCustomer();
    const listFiles = () => bucket.listFiles(`uploads/${customer.user.id}`);
    proxies.storage.setMode('refusing');
    expect((await customer.delete('/account')).status).toBe(204);
    await expect
      .poll(() => listJobs('deleteFiles'))
      .toContainEqual(expect.objectContaining({ lastError: 'File storage failed' }));
    expect(await listFiles()).toHaveLength(3);

    proxies.storage.setMode('forwarding');
    await expect.poll(listFiles).toEqual([]);
  });
});

test('SMTP: registration and payment succeed, and their mail arrives afterwards', async () => {
  const customer = await deployment.createCustomer();
  const submitOrder = await customer.prepareCheckout();
  proxies.mail.setMode('refusing');
  const newMember = await deployment.registerMember();
  const order = await requireBody(submitOrder());
  for (const jobName of ['sendCodeMail', 'sendOrderMail']) {
    await expect
      .poll(() => listJobs(jobName))
      .toMatchObject([{ lastError: expect.stringContaining('SMTP delivery failed') }]);
  }
  expect(await customer.getOrder(order)).toMatchObject({ status: 'paid' });

  proxies.mail.setMode('forwarding');
  expect(await newMember.verifyEmail()).toMatchObject({ emailVerified: true });
  await expect.poll(() => customer.listMail().at(-1).text).toContain(order.orderNumber);
});

test.each(['refusing', 'unresponsive'])(
  'database %s: requests fail with 503, and charges that were in flight are recorded afterwards',
  async mode => {
    const customers = await Promise.all(Array.from({ length: 8 }, deployment.createCustomer));
    const charges = deployment.holdGateway();
    const orders = await Promise.all(
      customers.map(async customer => requireBody((await customer.prepareCheckout())())),
    );
    await expect
      .poll(() => listJobs('chargeOrder'))
      .toMatchObject(orders.map(() => ({ isLocked: true })));

    proxies.database.setMode(mode);
    charges.release();
    const requests = ['/health', '/ready', '/cart'].map(url => () => customers[0].get(url));
    expect(await listOutcomes(requests)).toEqual(Array(3).fill('service_unavailable'));
    for (const worker of deployment.workers.activeProcesses) {
      await expect.poll(worker.getOutput).toContain('The job queue is unavailable');
    }

    proxies.database.setMode('forwarding');
    for (const [index, order] of orders.entries()) {
      const getOrder = () => customers[index].getOrder(order);
      await expect.poll(getOrder).toMatchObject({ status: 'paid' });
      expect((await getOrder()).paymentId).toBe(gateway.ledger.charges.get(order.id).id);
    }
  },
);
