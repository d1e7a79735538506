import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createPng } from '../support/images';
import { ADDRESS, RENDER_SIZE } from '../support/ordering';
import { expectError, startCommerceServer } from './commerceServer';

const { server, createCustomer, createCustomerWithCart, updateVariant, setOrderStatus } =
  await startCommerceServer();
const renderBytes = await createPng(RENDER_SIZE.width, RENDER_SIZE.height, '#12345680');
const listOrderFiles = async order =>
  (await server.listStoredFiles()).filter(path => path.includes(order.id));

it('keeps its snapshot when the design and the variant change', async () => {
  const customer = await createCustomer();
  const { request, design, variant } = await customer.prepareLine();
  const acknowledgedWarnings = [{ code: 'low_resolution', layerName: 'Photo' }];
  await customer.post('/cart/items', { ...request, acknowledgedWarnings });
  const order = await customer.completeOrder();

  await customer.saveDesign(design, { title: 'Renamed' });
  await updateVariant(variant, { unitPriceJpy: 9999, colour: 'Red', active: false });
  expect((await customer.getOrder(order)).items).toMatchObject([
    {
      title: 'Summer',
      variant: { colour: 'Clear', active: true },
      unitPriceJpy: 1500,
      product: { type: 'tattoo' },
      acknowledgedWarnings,
    },
  ]);
});

it("empties a deleted design's cart lines, and keeps its render byte for byte through a reorder", async () => {
  const customer = await createCustomer();
  const { design, request } = await customer.addLine({ renderBytes });
  const order = await customer.completeOrder();
  await customer.post('/cart/items', request);
  const readRender = async ({ items }) =>
    (await customer.get(`/media/${items[0].renderPath}`)).bytes;

  await customer.delete(`/designs/${design.id}`);
  await server.storage.deleteFile(request.renderPath);
  await server.runJobs({ includeScheduled: true });
  expect((await customer.getCart()).items).toEqual([]);
  expect(await readRender(order)).toEqual(renderBytes);

  await customer.post(`/orders/${order.id}/reorder`);
  const secondOrder = await customer.completeOrder();
  expect(secondOrder).toMatchObject({
    status: 'paid',
    items: [{ designId: null, title: 'Summer' }],
  });
  expect(secondOrder.items[0].renderPath).toContain(secondOrder.id);
  expect(await readRender(secondOrder)).toEqual(renderBytes);
});

it('reorders at the current price whatever the design has become, and skips withdrawn variants', async () => {
  const { line, ...customer } = await createCustomerWithCart();
  const withdrawnLine = await customer.addLine();
  const order = await customer.completeOrder();
  await customer.editDesign(line.design);
  await updateVariant(line.variant, { unitPriceJpy: 1600 });
  await updateVariant(withdrawnLine.variant, { active: false });

  expect((await customer.post(`/orders/${order.id}/reorder`)).body).toMatchObject({
    unavailableItemCount: 1,
    items: [
      {
        renderPath: order.items[0].renderPath,
        isRenderOutdated: false,
        unitPriceJpy: 1600,
        previousUnitPriceJpy: 1500,
      },
    ],
  });
  await updateVariant(line.variant, { active: false });
  expectError(await customer.post(`/orders/${order.id}/reorder`), 409, 'variant_unavailable');
});

describe('account deletion', () => {
  const ANONYMIZED_FIELDS = {
    userId: null,
    address: null,
    card: null,
    trackingNo: null,
    totalJpy: 3770,
  };
  const readOrderRow = ({ id }) =>
    server.database.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();

  it('anonymizes an ended order at once and still refunds it', async () => {
    const customer = await createCustomerWithCart();
    const order = await customer.completeOrder();
    await customer.post(`/orders/${order.id}/cancel`);
    await customer.delete('/account');
    await server.runJobs();

    expect(await readOrderRow(order)).toMatchObject({
      ...ANONYMIZED_FIELDS,
      paymentStatus: 'refunded',
    });
    expect(await listOrderFiles(order)).toEqual([]);
  });

  it('keeps the address and print file of an open order until it is delivered', async () => {
    const customer = await createCustomerWithCart();
    const order = await customer.placeOrder();
    await customer.delete('/account');
    await server.runJobs();
    await setOrderStatus(order, 'in_production');
    expect((await setOrderStatus(order, 'shipped')).body).toMatchObject({
      userId: null,
      address: ADDRESS,
    });
    expect(await listOrderFiles(order)).toEqual([order.items[0].renderPath]);

    const { body } = await setOrderStatus(order, 'delivered');
    await server.runJobs();
    expect(body).toMatchObject({
      ...ANONYMIZED_FIELDS,
      items: [{ title: '', renderPath: null, quantity: 2 }],
    });
    expect(await listOrderFiles(order)).toEqual([]);
    expect(server.sentMail.filter(mail => mail.subject.includes(order.orderNumber))).toEqual([]);
  });
});

it("pages a member's orders newest first, and reads both order lists from indexes", async () => {
  const customer = await createCustomer();
  await sql`
    insert into orders (id, user_id, status, payment_status, subtotal_jpy, shipping_jpy, total_jpy, ship_by_date, arrival_date, created_at)
    select gen_random_uuid(), case when age <= 101 then user_id end, status, 'charged', age, 0, age, current_date - age, current_date, now() - age * interval '1 day'
    from generate_series(1, 2001) as age, (
      select ${customer.user.id}::uuid as user_id, 'paid' as status
      union all select null, 'delivered' from generate_series(1, 9)
    ) as owners
  `.execute(server.database);
  await sql`analyze orders`.execute(server.database);
  const explainQuery = async query =>
    JSON.stringify((await sql`explain ${query}`.execute(server.database)).rows);

  const { body: firstPage } = await customer.get('/orders');
  expect([firstPage.items.length, firstPage.items[0].totalJpy, firstPage.next]).toEqual([20, 1, 2]);
  expect((await customer.get('/orders?page=6')).body).toMatchObject({
    items: [{ totalJpy: 101 }],
    next: null,
  });
  expect(
    await explainQuery(
      sql`select * from orders where user_id = ${customer.user.id} order by created_at desc, id limit 21`,
    ),
  ).toContain('Index Scan using orders_by_member');
  expect(
    await explainQuery(
      sql`select * from orders where status = 'paid' order by ship_by_date, id limit 21`,
    ),
  ).toMatch(/Index Scan using orders_(by_ship_date|open)/);
});
