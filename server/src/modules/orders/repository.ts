import type { Order, OrderItem, OrderSummary } from '@surimono/contracts/orders';
import type { Page } from '@surimono/contracts/paging';
import { calculateLineTotal } from '@surimono/contracts/pricing';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { selectPage } from '../../database/selectPage';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/apiError';

const PAGE_SIZE = 20;

export type OrderRow = Selectable<Tables['orders']>;

/** With `userId`, only that member's order matches. Staff routes and jobs omit it. */
export type OrderReference = { id: string; userId?: string };

function selectOrder(database: Database, reference: OrderReference) {
  return database
    .selectFrom('orders')
    .selectAll()
    .where(expression => expression.and(reference));
}

const createNotFoundError = ({ id }: OrderReference) =>
  new ApiError('not_found', `Order ${id} does not exist`);

/** Returns the order's row, locked until the transaction ends. */
export function lockOrder(transaction: Transaction, reference: OrderReference): Promise<OrderRow> {
  return selectOrder(transaction, reference)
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

/** Adds each order's items, with one query. The response schemas drop the private columns. */
export async function attachOrderItems<Row extends OrderRow>(database: Database, rows: Row[]) {
  const itemsByOrderId = new Map(rows.map(row => [row.id, [] as OrderItem[]]));
  const itemRows = await database
    .selectFrom('orderItems')
    .selectAll()
    .where(({ eb, fn, val }) => eb('orderId', '=', fn.any(val(rows.map(row => row.id)))))
    .orderBy('position')
    .execute();
  for (const item of itemRows) {
    itemsByOrderId.get(item.orderId)?.push({ ...item, lineTotalJpy: calculateLineTotal(item) });
  }
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    items: itemsByOrderId.get(row.id) ?? [],
    createdAt: createdAt.toISOString(),
  }));
}

/** Returns the order with its timeline. Staff names are withheld when `reference` has a `userId`. */
export async function getOrder(database: Database, reference: OrderReference): Promise<Order> {
  const rows = await selectOrder(database, reference).execute();
  const [order] = await attachOrderItems(database, rows);
  if (!order) {
    throw createNotFoundError(reference);
  }
  const eventRows = await database
    .selectFrom('orderEvents')
    .select(['id', 'type', 'status', 'actorRole', 'actorName', 'createdAt'])
    .where('orderId', '=', order.id)
    .orderBy('position')
    .execute();
  const events = eventRows.map(event => ({
    ...event,
    actorName: reference.userId ? null : event.actorName,
    createdAt: event.createdAt.toISOString(),
  }));
  return { ...order, events };
}

export async function listMemberOrders(
  database: Database,
  userId: string,
  page: number,
): Promise<Page<OrderSummary>> {
  const query = database
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const { items, next } = await selectPage(query, { page, pageSize: PAGE_SIZE }, row => row);
  return { items: await attachOrderItems(database, items), next };
}
