import { insertSyntheticOrders } from '@surimono/dev/syntheticOrders';
import { orderQueueSchema, staffOrderQuerySchema } from '@surimono/contracts/staff/orders';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { selectOrderQueue } from '../../src/modules/staffOrders/repository';
import { startCommerceServer } from '../commerce/commerceServer';

const { server, staff } = await startCommerceServer();
await insertSyntheticOrders(server.database, 100_000);

const listNodes = node => [node, ...(node.Plans ?? []).flatMap(listNodes)];

test.each([
  ...orderQueueSchema.options.map(queue => ({ queue })),
  ...['SM-154321', '宛先4321', 'member-4321@', 'nobody'].map(q => ({ q })),
])('reads under 1% of 100,000 orders, through indexes, for %o', async parameters => {
  const [result] = await selectOrderQueue(server.database, staffOrderQuerySchema.parse(parameters))
    .limit(51)
    .explain('json', sql`analyze`);
  const nodes = listNodes(Object.values(result)[0][0].Plan);
  expect(nodes.map(node => node['Node Type'])).not.toContain('Seq Scan');
  const rowCounts = nodes.map(
    node => (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'],
  );
  expect(Math.max(...rowCounts)).toBeLessThan(1000);
});

test('consecutive pages of 50 neither repeat an order nor go back in date', async () => {
  const pages = await Promise.all(
    [1, 2, 3].map(async page => (await staff.get(`/staff/orders?queue=open&page=${page}`)).body),
  );
  const orders = pages.flatMap(page => page.items);
  const dates = orders.map(order => order.shipByDate);
  expect(pages.map(page => page.next)).toEqual([2, 3, 4]);
  expect(new Set(orders.map(order => order.id)).size).toBe(150);
  expect(dates).toEqual(dates.toSorted());
});
