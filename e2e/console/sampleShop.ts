import type { TestStackAddresses } from '@surimono/dev/testStack';
import { createSubjectPhoto } from '@surimono/server/test/support/images';
import pg from 'pg';
import { createMember, type Member } from '../support/apiClient';
import { seedCartItem, seedOrder } from '../support/ordering';

const SAMPLE_ORDERS = [
  {
    name: 'サンプル工房',
    dueInDays: -1,
    goods: [
      {
        formatKey: 'tshirt-280x330',
        title: '夏祭り スタッフT',
        sizeLabel: 'M',
        colour: 'Black',
        quantity: 12,
      },
      { formatKey: 'tattoo-50x50', title: '夏祭り シール', quantity: 40 },
    ],
  },
  {
    name: '𠮷祥サンプル',
    dueInDays: 0,
    goods: [{ formatKey: 'tote-150x200', title: '新刊トート', quantity: 20 }],
  },
  {
    name: 'Sample Circle',
    dueInDays: 3,
    goods: [{ formatKey: 'tote-160x100', title: 'Booth tote', colour: 'Navy', quantity: 6 }],
  },
  {
    name: '見本堂',
    dueInDays: 5,
    goods: [{ formatKey: 'polybag-190x250', title: 'ショッパー', quantity: 100 }],
  },
];

/** Fills a stack of its own with a month of sales, two chats and the orders above, which it returns. */
export async function seedSampleShop(stack: TestStackAddresses, staff: Member) {
  const pool = new pg.Pool({ connectionString: stack.databaseUrl });
  const orders = [];
  for (const { name, dueInDays, goods } of SAMPLE_ORDERS) {
    const member = await createMember(stack);
    await member.patch('/account', { displayName: name });
    for (const options of goods) {
      await seedCartItem(member, options);
    }
    const order = await seedOrder(stack, member);
    await pool.query(
      `update orders set ship_by_date = (now() at time zone 'Asia/Tokyo')::date + $2::integer,
         address = address || jsonb_build_object('name', $3::text) where id = $1`,
      [order.id, dueInDays, name],
    );
    orders.push({ ...order, member });
  }
  const [first, second] = orders;
  await pool.query('update order_items set acknowledged_warnings = $2 where id = $1', [
    first.items[0].id,
    JSON.stringify([{ code: 'low_resolution', layerName: '写真 1' }]),
  ]);
  await pool.query(`
    insert into orders (id, status, payment_status, subtotal_jpy, shipping_jpy, total_jpy, ship_by_date, arrival_date, created_at)
    select gen_random_uuid(), 'delivered', 'charged', total, 0, total, current_date, current_date, now() - age * interval '1 day'
    from generate_series(1, 29) as age, lateral (select 70000 - 1500 * age + age * age * 7700 % 52000 as total) as sales
  `);
  await pool.end();
  await staff.post('/staff/orders/status', {
    orderIds: [first.id, second.id],
    status: 'in_production',
  });

  const sendReply = ({ member }, body) =>
    staff.post(`/staff/chat/threads/${member.user.id}/messages`, { body });
  const photo = await first.member.uploadFile(
    await createSubjectPhoto('#D41F6B', '#1F2A48'),
    'chatAttachment',
  );
  await first.member.post('/chat/messages', {
    body: '来週のイベントに間に合いますか？',
    orderId: first.id,
  });
  await sendReply(first, 'お問い合わせありがとうございます。本日発送の予定です。');
  await first.member.post('/chat/messages', {
    body: 'このピンクは黒地でも同じ色で出ますか？',
    attachmentPath: photo.storagePath,
  });
  await second.member.post('/chat/messages', { body: '領収書は発行できますか？' });
  await sendReply(second, '注文の詳細画面から発行できます。');
  return orders;
}
