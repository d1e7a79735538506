import { hasWrongCheckDigit } from '@surimono/contracts/staff/shipping';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { ADDRESS } from '../support/ordering';
import { expectError, startCommerceServer } from '../commerce/commerceServer';
import { postFile } from './staffRequests';

const { server, staff, createCustomerWithCart, setOrderStatus } = await startCommerceServer();

async function createOrder(addressFields = {}, status = 'in_production') {
  const order = await (await createCustomerWithCart()).completeOrder();
  const address = JSON.stringify({ ...ADDRESS, ...addressFields });
  await server.database
    .updateTable('orders')
    .set({ address, status })
    .where('id', '=', order.id)
    .execute();
  return order;
}

const exportAddresses = (orders, encoding) =>
  staff.post('/staff/orders/addresses', {
    orderIds: orders.map(({ id }) => id),
    encoding,
    language: 'ja',
  });
const previewImport = (content, encoding = 'utf-8') =>
  postFile(staff, `/staff/shipments/preview?carrier=sagawa&encoding=${encoding}`, content);

const HEADER = 'Order number,Tracking number\n';
const { orderNumber } = await createOrder();

test.each([
  ['123456789013', false],
  ['1234-5678-9014', true],
  ['１２３４ー５６７８ー９０１４', true],
  ['EJ123456789JP', false],
  ['12345678901', false],
])('hasWrongCheckDigit(%s) is %s', (trackingNo, expected) => {
  expect(hasWrongCheckDigit(trackingNo)).toBe(expected);
});

test('a CP932 label file keeps 髙﨑①, the leading zeros, and a formula as text', async () => {
  const order = await createOrder({
    name: '髙﨑①',
    postalCode: '0600001',
    line1: '北1条1\u22122, "A"',
    line2: '=1+1',
    phone: '0110000000',
  });
  const { bytes } = await exportAddresses([order], 'cp932');
  const [row] = parse(new TextDecoder('shift_jis', { fatal: true }).decode(bytes), {
    columns: true,
  });
  expect(row).toMatchObject({
    お届け先名: '髙﨑①',
    郵便番号: '060-0001',
    住所: '北1条1－2, "A"',
    建物名: "'=1+1",
    電話番号: '011000-0000',
  });
});

test('𠮷田 is flagged in CP932 instead of replaced, and intact in UTF-8', async () => {
  const orders = [await createOrder(), await createOrder({ name: '𠮷田', line2: '葛\u{E0100}飾' })];
  const response = await exportAddresses(orders, 'cp932');
  expectError(response, 422, 'characters_not_encodable');
  expect(response.body.details.orders).toEqual([
    { id: orders[1].id, orderNumber: orders[1].orderNumber, characters: ['𠮷', '葛\u{E0100}'] },
  ]);
  expect((await exportAddresses(orders, 'utf-8')).bytes.toString()).toMatch(
    /^\ufeff注文番号.*,𠮷田,/s,
  );
});

test.each([
  ['a BOM and CRLF', `\ufeffOrder number,Tracking number\r\n${orderNumber},123456789013\r\n`],
  [
    'a title, semicolons and empty rows',
    `Shipments\n\nTRACKING_NO;Note;Order No.\n;;\n1234-5678-9013;a,b;${orderNumber}\n`,
  ],
  [
    'full-width text',
    `注文番号,送り状番号\nＳＭー${orderNumber.slice(3)},１２３４ー５６７８ー９０１３`,
  ],
  ['a text formula', `${HEADER}${orderNumber},"=""123456789013"""`],
  ['number formats', `${HEADER}${orderNumber.slice(3)}.0,"123,456,789,013.00"`],
  [
    'CP932',
    iconv.encode(`お客様管理番号,伝票番号\r\n${orderNumber},123456789013`, 'cp932'),
    'cp932',
  ],
  [
    'UTF-16 with tabs',
    Buffer.from(`\ufeff注文番号\t追跡番号\r\n${orderNumber}\t123456789013`, 'utf16le'),
    'utf-16le',
  ],
])('reads a file with %s', async (_name, content, encoding = 'utf-8') => {
  expect((await previewImport(content, encoding)).body).toMatchObject([
    { orderNumber, trackingNo: '123456789013', carrier: 'sagawa', outcome: 'ship' },
  ]);
});

test.each([
  ['4.44E+11', 'tracking_rounded'],
  ['"4,44456e+11"', 'tracking_rounded'],
  ['444000000000', 'tracking_rounded'],
  ['', 'tracking_missing'],
  ['#N/A', 'tracking_invalid'],
  ['about 123456789013', 'tracking_invalid'],
  ['2027-01-08', 'tracking_invalid'],
  ['123,456,789,013', 'malformed_row'],
])('refuses the tracking number %j as %s', async (cell, outcome) => {
  expect((await previewImport(`${HEADER}\n${orderNumber},${cell}`)).body).toMatchObject([
    { lineNumber: 3, outcome },
  ]);
});

test.each([
  ['csv_encoding_mismatch', 422, iconv.encode('注文番号,送り状番号', 'cp932')],
  ['csv_column_missing', 422, `${orderNumber},123456789013`],
  ['csv_column_duplicate', 422, 'Order,Tracking,Tracking'],
  ['csv_malformed', 422, `${HEADER}"${orderNumber},123456789013\n`],
  ['csv_too_many_rows', 413, HEADER + '1,2\n'.repeat(1001)],
])('refuses a whole file with %s', async (code, status, content) => {
  expectError(await previewImport(content), status, code);
});

test('previews each row, then ships and corrects only what has not changed meanwhile', async () => {
  const orders = [
    await createOrder(),
    await createOrder({}, 'shipped'),
    await createOrder(),
    await createOrder({}, 'paid'),
  ];
  const [unshippedOrder, shipped, conflictingOrder, unstartedOrder] = orders;
  const { body: rows } = await previewImport(
    [
      'Order,Tracking,Carrier',
      `${unshippedOrder.orderNumber},111122223333,ヤマト`,
      `${unshippedOrder.orderNumber},1111-2222-3333,Yamato`,
      `${shipped.orderNumber},EJ123456789JP,japan_post`,
      `${conflictingOrder.orderNumber},222233334444,`,
      `${unstartedOrder.orderNumber},333344445555,`,
      `${orderNumber},444455556666,`,
      `${orderNumber},555566667777,`,
      'SM-1,666677778888,',
    ].join('\n'),
  );
  expect(rows.map(row => row.outcome)).toEqual([
    'ship',
    'unchanged',
    'correct',
    'ship',
    'not_in_production',
    'conflicting_rows',
    'conflicting_rows',
    'unknown_order',
  ]);

  await setOrderStatus(conflictingOrder, 'shipped', { trackingNo: '999988887777' });
  const shipments = [rows[0], rows[2], rows[3]].map(row => ({ ...row, action: row.outcome }));
  expect((await staff.post('/staff/shipments', { shipments })).body).toEqual({
    changedOrderIds: [unshippedOrder.id, shipped.id],
    skippedOrderIds: [conflictingOrder.id],
  });
  expect(
    (await staff.post('/staff/orders/lookup', { orderIds: orders.map(({ id }) => id) })).body,
  ).toMatchObject([
    { status: 'shipped', trackingNo: '111122223333', carrier: 'yamato' },
    { status: 'shipped', trackingNo: 'EJ123456789JP', carrier: 'japan_post' },
    { status: 'shipped', trackingNo: '999988887777' },
    { status: 'paid', trackingNo: null },
  ]);
});

test('an exported file can be filled in and imported', async () => {
  const order = await createOrder();
  const text = (await exportAddresses([order], 'utf-8')).bytes.toString();
  expect((await previewImport(`${text.trimEnd()}123456789013`)).body).toMatchObject([
    { orderId: order.id, outcome: 'ship' },
  ]);
});
