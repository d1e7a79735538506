import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startCommerceServer } from './commerce/commerceServer';
import { createPng } from './support/images';

const { server, staff, createCustomerWithCart } = await startCommerceServer();

let member;
let threadUrl;
beforeEach(async () => {
  await server.database.deleteFrom('chatThreads').execute();
  member = await server.createUser();
  threadUrl = `/staff/chat/threads/${member.user.id}`;
});

const sendText = body => member.post('/chat/messages', { body });
const listBodies = ({ body }) => body.items.map(message => message.body);
const uploadAttachment = async owner =>
  (await owner.uploadFile(await createPng(30, 20), 'chatAttachment')).body.storagePath;

test('shows a staff reply in the thread of that member alone', async () => {
  const { body: question } = await sendText(' 納期を教えてください ');
  const { body: reply } = await staff.post(`${threadUrl}/messages`, { body: '5営業日です' });
  expect(question).toMatchObject({ body: '納期を教えてください', senderRole: 'member' });
  expect(reply).toMatchObject({ userId: member.user.id, senderRole: 'staff' });
  expect((await member.get('/chat/messages?since=')).body.items).toEqual([question, reply]);
  expect((await member.get(`/chat/messages?since=${question.sentAt}`)).body.items).toEqual([reply]);
  expect(listBodies(await (await server.createUser()).get('/chat/messages'))).toEqual([]);
});

test('delivers each of 60 concurrent messages once to a poller', async () => {
  const received = [];
  async function pollMessages() {
    const since = received.at(-1)?.sentAt ?? new Date(0).toISOString();
    const { body } = await member.get(`/chat/messages?since=${since}`);
    received.push(...body.items);
    return body.hasMore && pollMessages();
  }
  let isSending = true;
  const sending = Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      index % 2 ? sendText('question') : staff.post(`${threadUrl}/messages`, { body: 'reply' }),
    ),
  ).finally(() => (isSending = false));
  while (isSending) {
    await pollMessages();
  }
  await pollMessages();
  expect(received.map(({ id }) => id).sort()).toEqual(
    (await sending).map(({ body }) => body.id).sort(),
  );
});

test('keeps sentAt increasing after the clock steps back', async () => {
  await sendText('first');
  const lastMessageAt = new Date('2999-01-01T00:00:00.000Z');
  await server.database.updateTable('chatThreads').set({ lastMessageAt }).execute();
  expect((await sendText('second')).body.sentAt).toBe('2999-01-01T00:00:00.001Z');
  expect((await sendText('third')).body.sentAt).toBe('2999-01-01T00:00:00.002Z');
});

test('returns the last 50 messages, and older ones on request', async () => {
  for (let index = 0; index < 52; index++) {
    await sendText(String(index));
  }
  const { body: latest } = await member.get('/chat/messages');
  expect([latest.items[0].body, latest.items.at(-1).body, latest.hasMore]).toEqual([
    '2',
    '51',
    true,
  ]);
  const older = await member.get(`/chat/messages?before=${latest.items[0].sentAt}`);
  expect([listBodies(older), older.body.hasMore]).toEqual([['0', '1'], false]);
});

test('stores one message for concurrent retries with one Idempotency-Key', async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() =>
      member.post('/chat/messages', { body: 'once' }, { 'idempotency-key': 'key' }),
    ),
  );
  const { items } = (await member.get('/chat/messages')).body;
  expect(items).toMatchObject([{ body: 'once', clientKey: 'key' }]);
  expect(responses.map(({ body }) => body)).toEqual([items[0], items[0], items[0]]);
});

test('counts unread messages for each side until they are marked read', async () => {
  const getUnreadCount = async user => (await user.get('/chat/unread')).body.unreadCount;
  const { body: reply } = await staff.post(`${threadUrl}/messages`, { body: 'first reply' });
  await staff.post(`${threadUrl}/messages`, { body: 'second reply' });
  await sendText('first question');
  const { body: question } = await sendText('second question');
  expect([await getUnreadCount(member), await getUnreadCount(staff)]).toEqual([2, 1]);
  expect((await staff.get('/staff/chat/threads')).body.items).toMatchObject([
    { userId: member.user.id, unreadCount: 2, lastMessage: { body: 'second question' } },
  ]);

  await member.post('/chat/read', { sentAt: reply.sentAt });
  await staff.post(`${threadUrl}/read`, { sentAt: question.sentAt });
  expect([await getUnreadCount(member), await getUnreadCount(staff)]).toEqual([1, 0]);
});

test('shows a sent attachment only to the member and to staff', async () => {
  const otherMember = await server.createUser();
  const listStatuses = path =>
    Promise.all(
      [member, staff, otherMember, server.anonymous].map(
        async user => (await user.get(`/media/${path}`)).status,
      ),
    );
  const [memberPath, staffPath] = [await uploadAttachment(member), await uploadAttachment(staff)];
  expect(await listStatuses(memberPath)).toEqual([200, 404, 404, 401]);

  const { body } = await member.post('/chat/messages', { attachmentPath: memberPath });
  await staff.post(`${threadUrl}/messages`, { body: 'proof', attachmentPath: staffPath });
  expect(body).toMatchObject({ body: '', attachmentWidthPx: 30, attachmentHeightPx: 20 });
  expect(await listStatuses(memberPath)).toEqual([200, 200, 404, 401]);
  expect(await listStatuses(staffPath)).toEqual([200, 200, 404, 401]);
});

test('accepts 4,000 characters and refuses 4,001 or none', async () => {
  expect((await sendText('𠮷'.repeat(4000))).status).toBe(200);
  expect((await sendText('a'.repeat(4001))).body.message).toContain('4000 characters');
  expect((await sendText(' \n')).status).toBe(400);
});

test('refuses a foreign attachment, an unknown order and an unknown member', async () => {
  const responses = [
    await member.post('/chat/messages', { attachmentPath: await uploadAttachment(staff) }),
    await member.post('/chat/messages', { body: 'order', orderId: randomUUID() }),
    await staff.post(`/staff/chat/threads/${randomUUID()}/messages`, { body: 'reply' }),
  ];
  expect(responses.map(({ body }) => body.code)).toEqual([
    'upload_not_found',
    'not_found',
    'not_found',
  ]);
  expect((await staff.get('/staff/chat/threads')).body.items).toEqual([]);
});

test("keeps the text of a deleted staff member's replies without their files", async () => {
  const author = await server.createUser({ role: 'staff' });
  const attachmentPath = await uploadAttachment(author);
  await author.post(`${threadUrl}/messages`, { body: 'proof', attachmentPath });
  await author.post(`${threadUrl}/messages`, { attachmentPath });
  await author.delete('/account');
  expect((await member.get('/chat/messages')).body.items).toMatchObject([
    { body: 'proof', attachmentPath: null },
  ]);
});

test("a chat message can link the member's own order and no other", async () => {
  const owner = await createCustomerWithCart();
  const { id: orderId, orderNumber } = await owner.completeOrder();
  expect((await owner.post('/chat/messages', { body: 'When?', orderId })).body).toMatchObject({
    orderId,
    orderNumber,
  });
  expect((await member.post('/chat/messages', { body: 'When?', orderId })).status).toBe(404);
});
