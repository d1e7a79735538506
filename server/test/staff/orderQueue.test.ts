import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import { expect, test } from 'vitest';
import { ADDRESS } from '../support/ordering';
import { startCommerceServer } from '../commerce/commerceServer';

const { server, staff, createCustomerWithCart, setOrderStatus } = await startCommerceServer();

async function createPaidOrder(changes = {}, userFields = {}) {
  const customer = await createCustomerWithCart(userFields);
  const order = await customer.completeOrder();
  await server.database
    .updateTable('orders')
    .set({ id: order.id, ...changes })
    .where('id', '=', order.id)
    .execute();
  return { ...order, customer };
}

const listOrderIds = async query =>
  (await staff.get(`/staff/orders?${new URLSearchParams(query)}`)).body.items.map(({ id }) => id);

test('lists open orders by ship-by date, and counts late orders and sales', async () => {
  const futureOrder = await createPaidOrder({ shipByDate: '2999-01-01' });
  const overdueOrder = await createPaidOrder({ shipByDate: '2020-01-01' });
  const dueOrder = await createPaidOrder({ shipByDate: getTokyoDate(new Date()) });
  await setOrderStatus(await createPaidOrder({ shipByDate: '2020-01-01' }), 'cancelled');
  await setOrderStatus(dueOrder, 'in_production');

  expect(await listOrderIds({ queue: 'open' })).toEqual([
    overdueOrder.id,
    dueOrder.id,
    futureOrder.id,
  ]);
  expect(await listOrderIds({ queue: 'paid' })).toEqual([overdueOrder.id, futureOrder.id]);
  const { lateCount, dueTodayCount, ...counts } = (await staff.get('/staff/overview')).body;
  // The order due today is late if midnight has passed in Tokyo meanwhile.
  expect([
    [1, 1],
    [2, 0],
  ]).toContainEqual([lateCount, dueTodayCount]);
  expect(counts).toEqual({ paidCount: 2, inProductionCount: 1, unansweredChatCount: 0 });
  const sales = (await staff.get('/staff/sales')).body;
  expect(sales).toHaveLength(30);
  expect(sales.reduce((sum, day) => sum + day.totalJpy, 0)).toBe(3 * 3770);
});

test('finds an order by number, recipient, member name or e-mail address, as typed', async () => {
  const order = await createPaidOrder(
    { address: JSON.stringify({ ...ADDRESS, name: '見本　印刷部' }) },
    { displayName: 'Booth Circle', email: 'booth_a@example.com' },
  );
  const digits = order.orderNumber.slice(3);
  for (const q of [
    order.orderNumber,
    digits,
    `ｓｍー${digits}`,
    '見本',
    '印刷',
    '見本印刷部',
    '見本 印刷部',
    'circ',
    'Booth Circle',
    'ＢＯＯＴＨ_a@',
  ]) {
    expect(await listOrderIds({ q }), q).toEqual([order.id]);
  }
  for (const q of ['%', "' | !", '\\', '¨', 'nobody']) {
    expect(await listOrderIds({ q }), q).toEqual([]);
  }
});

test('a bulk move skips the order that a member cancelled, and names the staff member', async () => {
  const [first, cancelled] = [await createPaidOrder(), await createPaidOrder()];
  await cancelled.customer.post(`/orders/${cancelled.id}/cancel`);
  const { body } = await staff.post('/staff/orders/status', {
    orderIds: [cancelled.id, first.id, first.id],
    status: 'in_production',
  });
  expect(body).toEqual({ changedOrderIds: [first.id], skippedOrderIds: [cancelled.id] });
  const { events, member } = (await staff.get(`/staff/orders/${first.id}`)).body;
  expect(events.at(-1)).toMatchObject({ status: 'in_production', actorName: 'Print desk' });
  expect(member.email).toBe(first.customer.user.email);
});

test('of two staff who start and cancel the same orders at once, one wins each order', async () => {
  const orderIds = [(await createPaidOrder()).id, (await createPaidOrder()).id];
  const otherStaff = await server.createUser({ role: 'staff' });
  const [started, cancelled] = await Promise.all([
    staff.post('/staff/orders/status', { orderIds, status: 'in_production' }),
    otherStaff.post('/staff/orders/status', {
      orderIds: orderIds.toReversed(),
      status: 'cancelled',
    }),
  ]);
  await server.runJobs();
  expect([...started.body.changedOrderIds, ...cancelled.body.changedOrderIds].sort()).toEqual(
    orderIds.toSorted(),
  );
  for (const id of orderIds) {
    expect((await staff.get(`/staff/orders/${id}`)).body).toMatchObject(
      started.body.changedOrderIds.includes(id)
        ? { status: 'in_production', paymentStatus: 'charged' }
        : { status: 'cancelled', paymentStatus: 'refunded' },
    );
  }
});

test('lists unanswered chats first, until they are answered or resolved', async () => {
  const [unansweredMember, answeredMember] = [await server.createUser(), await server.createUser()];
  const getThreadUrl = member => `/staff/chat/threads/${member.user.id}`;
  const listThreads = async () =>
    (await staff.get('/staff/chat/threads')).body.items.map(({ userId, isUnanswered }) => [
      userId,
      isUnanswered,
    ]);
  const { body: first } = await unansweredMember.post('/chat/messages', { body: 'First' });
  const { body: second } = await unansweredMember.post('/chat/messages', { body: 'Second' });
  await answeredMember.post('/chat/messages', { body: 'Question' });
  await staff.post(`${getThreadUrl(answeredMember)}/messages`, { body: 'Answer' });

  await staff.post(`${getThreadUrl(unansweredMember)}/resolve`, { sentAt: first.sentAt });
  expect(await listThreads()).toEqual([
    [unansweredMember.user.id, true],
    [answeredMember.user.id, false],
  ]);
  await staff.post(`${getThreadUrl(unansweredMember)}/resolve`, { sentAt: second.sentAt });
  expect(await listThreads()).toEqual([
    [answeredMember.user.id, false],
    [unansweredMember.user.id, false],
  ]);
});
