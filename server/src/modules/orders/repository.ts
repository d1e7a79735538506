import {
  type Order,
  type OrderEvent,
  orderEventSchema,
  orderItemSchema,
  type OrderSummary,
} from '@surimono/contracts/orders';
import type { Page } from '@surimono/contracts/paging';
import { calculateLineTotal } from '@surimono/contracts/pricing';
import { type RawBuilder, type Selectable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database, Transaction } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import { selectPage } from '../../database/selectPage';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/apiError';

const PAGE_SIZE = 20;

export type OrderRow = Selectable<Tables['orders']>;

/** With `userId`, only that member's order matches. Staff routes and jobs omit it. */
export type OrderReference = { id: string; userId?: string };

const createNotFoundError = ({ id }: OrderReference) =>
  new ApiError('not_found', `Order ${id} does not exist`);

/** Returns the order's row, locked until the transaction ends. */
export function lockOrder(transaction: Transaction, reference: OrderReference): Promise<OrderRow> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where(expression => expression.and(reference))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(reference));
}

export function updateOrder(
  transaction: Transaction,
  orderId: string,
  changes: Updateable<Tables['orders']>,
): Promise<OrderRow> {
  return transaction
    .updateTable('orders')
    .set(changes)
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Collects `columns` of the outer order's rows in `table` into a JSON array, by position. */
function aggregateChildRows<Row>(table: 'orderItems' | 'orderEvents', columns: string[]) {
  const fields = columns.flatMap(column => [sql.lit(column), sql.ref(`child.${column}`)]);
  return sql<Row[]>`(
    select coalesce(json_agg(json_build_object(${sql.join(fields)}) order by position), '[]')
    from ${sql.table(table)} as child where order_id = orders.id
  )`;
}

const storedItemSchema = orderItemSchema.omit({ lineTotalJpy: true });
type StoredItem = z.infer<typeof storedItemSchema>;

/** The selection that `toOrderSummary` needs beside an order's own columns. */
export const ORDER_ITEMS = aggregateChildRows<StoredItem>(
  'orderItems',
  Object.keys(storedItemSchema.shape),
).as('items');

/** The result still has the private columns, which the response schemas drop. */
export function toOrderSummary(row: OrderRow & { items: StoredItem[] }): OrderSummary {
  return {
    ...row,
    items: row.items.map(item => ({ ...item, lineTotalJpy: calculateLineTotal(item) })),
    createdAt: row.createdAt.toISOString(),
  };
}

/** One statement, so that the status and the timeline come from the same snapshot. */
const selectOrderDetail = prepareQuery((database, id: RawBuilder<string>) =>
  database
    .selectFrom('orders')
    .selectAll()
    .select([
      ORDER_ITEMS,
      aggregateChildRows<OrderEvent>('orderEvents', Object.keys(orderEventSchema.shape)).as(
        'events',
      ),
    ])
    .where('id', '=', id),
);

/** Returns the order with its timeline. Staff names are withheld when `reference` has a `userId`. */
export async function getOrder(database: Database, reference: OrderReference): Promise<Order> {
  const [row] = await selectOrderDetail(database, reference.id);
  if (!row || (reference.userId !== undefined && row.userId !== reference.userId)) {
    throw createNotFoundError(reference);
  }
  const events = row.events.map(event => ({
    ...event,
    actorName: reference.userId ? null : event.actorName,
    createdAt: new Date(event.createdAt).toISOString(),
  }));
  return { ...toOrderSummary(row), events };
}

export function listMemberOrders(
  database: Database,
  userId: string,
  page: number,
): Promise<Page<OrderSummary>> {
  const query = database
    .selectFrom('orders')
    .selectAll()
    .select(ORDER_ITEMS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  return selectPage(query, { page, pageSize: PAGE_SIZE }, toOrderSummary);
}
