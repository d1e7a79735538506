import { beforeAll, expect, test } from 'vitest';
import { createPng } from '../support/images';
import { advanceJobSchedule } from '../support/jobs';
import { spawnScript } from '../support/productionProcess';
import { requireBody } from '../support/testClient';
import { setUpDeployment } from './support/deployment';

const deployment = await setUpDeployment();
const { apis, workers, proxies, bucket, database, listJobs } = deployment;
const anonymous = deployment.createClient();
let customer;
beforeAll(async () => {
  customer = await deployment.createCustomer();
});

test('the build serves its probes, OpenAPI document and console, and logs only JSON', async () => {
  for (const url of ['/health', '/ready', '/openapi.json', '/console/', '/payments/card-form']) {
    expect((await anonymous.get(url)).status, url).toBe(200);
  }
  for (const line of deployment.getOutput().match(/^(?!\.env not found).+$/gm)) {
    expect(JSON.parse(line)).toMatchObject({ level: 30, msg: expect.any(String) });
  }
});

test('an order is paid, printed and shipped by an account from staff:create', async () => {
  const email = 'print-desk@example.com';
  const command = spawnScript(['staff:create', '--', '--email', email], deployment.environment);
  expect(await command.exitCode).toBe(0);
  const [, password] = command.getOutput().match(/password (\S+)/);
  const { token } = await requireBody(anonymous.post('/auth/login', { email, password }));
  const staff = deployment.createClient(token);

  const order = await requireBody((await customer.prepareCheckout())());
  await expect
    .poll(() => requireBody(staff.post('/staff/production-files', { orderIds: [order.id] })))
    .toMatchObject([{ status: 'ready' }]);
  for (const status of ['in_production', 'shipped']) {
    await staff.post(`/staff/orders/${order.id}/status`, { status, trackingNo: '444455556663' });
  }
  expect(await customer.getOrder(order)).toMatchObject({ status: 'shipped' });
  const receipt = await customer.get(`/orders/${order.id}/receipt`);
  expect(receipt.bytes.toString('latin1', 0, 4)).toBe('%PDF');
});

test('SIGTERM: the API processes finish their uploads and exit with 0', async () => {
  const bytes = await createPng();
  // The lock stops each upload just before its commit.
  const { uploads, exitCodes } = await database.transaction().execute(async transaction => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    const pendingUploads = Promise.all([1, 2, 3, 4].map(() => customer.uploadFile(bytes)));
    await expect.poll(() => listJobs('deleteFiles')).toHaveLength(4);
    const pendingExitCodes = apis.replaceReplicas('stop');
    await expect.poll(() => apis.getOutput().match(/Draining requests/g)).toHaveLength(2);
    return { uploads: pendingUploads, exitCodes: pendingExitCodes };
  });
  expect((await uploads).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await exitCodes).toEqual([0, 0]);
});

test('SIGTERM: the workers finish their charge, leave no lock and exit with 0', async () => {
  const submitOrder = await customer.prepareCheckout();
  const charge = deployment.holdGateway();
  const order = await requireBody(submitOrder());
  await charge.waitForRequest();

  const exitCodes = Promise.all(workers.activeProcesses.splice(0).map(worker => worker.stop()));
  await expect.poll(() => workers.getOutput().match(/Draining jobs/g)).toHaveLength(2);
  charge.release();
  expect(await exitCodes).toEqual([0, 0]);
  expect(await customer.getOrder(order)).toMatchObject({ status: 'paid' });
  expect(await listJobs('chargeOrder')).toEqual([]);
  await Promise.all([workers.startReplica(), workers.startReplica()]);
});

test('SIGKILL: another worker takes over the mail and the deletion in progress', async () => {
  const formerCustomer = await deployment.createCustomer();
  proxies.mail.setMode('unresponsive');
  proxies.storage.setMode('unresponsive');
  const newMember = await deployment.registerMember();
  await formerCustomer.delete('/account');
  for (const jobName of ['sendCodeMail', 'deleteFiles']) {
    await expect.poll(() => listJobs(jobName)).toMatchObject([{ isLocked: true }]);
  }

  const replacement = workers.replaceReplicas('kill');
  proxies.mail.setMode('forwarding');
  proxies.storage.setMode('forwarding');
  await replacement;
  expect(await newMember.verifyEmail()).toMatchObject({ emailVerified: true });
  await expect.poll(() => bucket.listFiles(`uploads/${formerCustomer.user.id}`)).toEqual([]);
});

test("SIGKILL: an uncommitted order's and upload's files are collected, and no others", async () => {
  const submitOrder = await customer.prepareCheckout();
  const listFiles = async () =>
    (await bucket.listFiles()).filter(storagePath => !storagePath.includes('/production/'));
  const previousFiles = await listFiles();

  // The lock stops both requests between writing their files and committing their rows.
  await database.transaction().execute(async transaction => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    const results = Promise.allSettled([customer.uploadFile(await createPng()), submitOrder()]);
    await expect.poll(listFiles).toHaveLength(previousFiles.length + 4);
    await apis.replaceReplicas('kill');
    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  const order = await requireBody(submitOrder());
  await advanceJobSchedule(database);
  await expect.poll(() => listJobs('deleteFiles')).toEqual([]);
  expect(await listFiles()).toEqual([...previousFiles, order.items[0].renderPath].sort());
});
