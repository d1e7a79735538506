import {
  type Order,
  type OrderEvent,
  orderEventSchema,
  orderItemSchema,
  type OrderSummary,
  orderSummarySchema,
} from '@surimono/contracts/orders';
import { createPage, type Page } from '@surimono/contracts/paging';
import { calculateLineTotal } from '@surimono/contracts/pricing';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database, Transaction } from '../../database/connection';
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

const SUMMARY_COLUMNS = orderSummarySchema.omit({ items: true }).keyof().options;

/** The result keeps any private column of `row`; the response schemas drop it. */
export function toOrderSummary(
  row: Pick<OrderRow, (typeof SUMMARY_COLUMNS)[number]> & { items: StoredItem[] },
): OrderSummary {
  return {
    ...row,
    items: row.items.map(item => ({ lineTotalJpy: calculateLineTotal(item), ...item })),
    createdAt: row.createdAt.toISOString(),
  };
}

/** One statement, so that the status and the timeline come from the same snapshot. */
const selectOrderDetail = prepareLookup(['uuid'], (database, id) =>
  database
    .selectFrom('orders')
    .select([
      ...SUMMARY_COLUMNS,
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

const selectMemberOrders = prepareLookup(['uuid', 'integer'], (database, userId, offset) =>
  database
    .selectFrom('orders')
    .select([...SUMMARY_COLUMNS, ORDER_ITEMS])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .offset(offset)
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function listMemberOrders(
  database: Database,
  userId: string,
  page: number,
): Promise<Page<OrderSummary>> {
  const rows = await selectMemberOrders(database, userId, (page - 1) * PAGE_SIZE);
  return createPage(rows.map(toOrderSummary), page, PAGE_SIZE);
}
