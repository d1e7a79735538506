import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ADDRESS } from './support/ordering';
import { startCommerceServer } from './commerce/commerceServer';
import { createImageDocument, createTextDocument, putDesign } from './support/designs';
import { createPng } from './support/images';

const { server, staff, createCustomer, setOrderStatus } = await startCommerceServer();

/** Returns the tables, including the job queue's, in which any row contains one of `values`. */
async function listTablesContaining(values) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(server.database);
  const names = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select to_jsonb(entry)::text as text from ${sql.raw(`${schemaname}.${tablename}`)} as entry
    `.execute(server.database);
    if (rows.some(({ text }) => values.some(value => text.includes(value)))) {
      names.push(tablename);
    }
  }
  return names.sort();
}

test('deleting an account leaves nothing personal once its last order has ended', async () => {
  const member = await createCustomer({ displayName: 'PRIVATE name' });
  const uploadPng = async (owner, purpose) =>
    (await owner.uploadFile(await createPng(), purpose, { 'idempotency-key': purpose })).body
      .storagePath;
  const orders = [];
  for (const title of ['PRIVATE delivered title', 'PRIVATE undelivered title']) {
    await member.addLine({ title });
    orders.push(await member.completeOrder());
  }
  await member.addLine({ title: 'PRIVATE cart title' });
  async function deliverOrder(order) {
    for (const status of ['in_production', 'shipped', 'delivered']) {
      expect((await setOrderStatus(order, status)).status).toBe(200);
    }
    await server.runJobs();
  }
  await deliverOrder(orders[0]);

  const headers = { 'idempotency-key': 'message' };
  const responses = [
    await putDesign(member, {
      documentJson: createTextDocument('PRIVATE text'),
      deviceId: 'A',
      deviceRevision: 1,
    }),
    await putDesign(member, {
      documentJson: createImageDocument(await uploadPng(member, 'image')),
    }),
    await member.post(
      '/chat/messages',
      {
        body: 'PRIVATE question',
        orderId: orders[0].id,
        attachmentPath: await uploadPng(member, 'chatAttachment'),
      },
      headers,
    ),
    await staff.post(
      `/staff/chat/threads/${member.user.id}/messages`,
      { body: 'PRIVATE reply', attachmentPath: await uploadPng(staff, 'chatAttachment') },
      headers,
    ),
    await member.post('/auth/password-reset-code', { email: member.user.email }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 204]);
  const identity = [member.user.id, member.user.email, 'PRIVATE'];
  const address = [ADDRESS.name, ADDRESS.line1, ADDRESS.phone];
  expect(await listTablesContaining(identity)).toEqual(
    expect.arrayContaining([
      'cart_items',
      'chat_messages',
      'designs',
      'orders',
      'uploads',
      'users',
    ]),
  );

  expect((await member.delete('/account')).status).toBe(204);
  expect(await server.runJobs()).toEqual([]);
  expect((await member.get('/account')).status).toBe(401);
  expect(await listTablesContaining([member.user.id, member.user.email])).toEqual([]);
  expect(await listTablesContaining(address)).toEqual(['orders']);
  const directories = (await server.listStoredFiles()).map(file => file.split('/', 2).join('/'));
  expect([...new Set(directories)]).toEqual([`orders/${orders[1].id}`]);

  await deliverOrder(orders[1]);
  expect(await listTablesContaining([...identity, ...address])).toEqual([]);
  expect(await server.listStoredFiles()).toEqual([]);
  expect(await server.database.selectFrom('orders').select('totalJpy').execute()).toEqual([
    { totalJpy: 3770 },
    { totalJpy: 3770 },
  ]);
});
