import { parseDigits } from '@surimono/contracts/inputNormalization';
import { isTerminalOrderStatus } from '@surimono/contracts/orderTransitions';
import type { Page } from '@surimono/contracts/paging';
import {
  type MemberSummary,
  OPEN_ORDER_STATUSES,
  type StaffOrder,
  type StaffOrderQuery,
  type StaffOrderSummary,
} from '@surimono/contracts/staff/orders';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectPage } from '../../database/selectPage';
import { ApiError } from '../../http/apiError';
import { getOrder, ORDER_ITEMS, type OrderRow, toOrderSummary } from '../orders/repository';
import { quoteLexeme } from '../search/textSearchSyntax';

const PAGE_SIZE = 50;

/** Literal values, so that the planner can match the partial index `orders_open`. */
export const IS_OPEN_ORDER = sql<boolean>`orders.status in (${sql.join(
  OPEN_ORDER_STATUSES.map(status => sql.lit(status)),
)})`;

/** Returns "SM-100001" for "100001", "sm100001" or "ＳＭ－１００００１", and null for other text. */
export function parseOrderNumber(text: string): string | null {
  const digits = parseDigits(text.normalize('NFKC').replace(/^\s*#?(SM)?/i, ''));
  return digits && `SM-${digits}`;
}

function selectMembers(database: Database) {
  return database.selectFrom('users').select(['id', 'displayName', 'email']);
}

export function getMember(database: Database, id: string): Promise<MemberSummary> {
  return selectMembers(database)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `User ${id} does not exist`));
}

async function attachMembers<Order extends Pick<OrderRow, 'userId'>>(
  database: Database,
  orders: Order[],
) {
  const members = await selectMembers(database)
    .where('id', '=', sql<string>`any(${orders.map(order => order.userId)})`)
    .execute();
  return orders.map(order => ({
    ...order,
    member: members.find(member => member.id === order.userId) ?? null,
  }));
}

/** Each branch has its own index. The array keeps the planner from walking every order by date instead. */
function matchSearchText(text: string) {
  const prefix = `${quoteLexeme(text.normalize('NFKC').replaceAll(' ', ''))}:*`;
  const textQuery = sql`lower(${prefix})::tsquery`;
  return sql<boolean>`orders.id = any(array(
    select id from orders where order_number = ${parseOrderNumber(text)}
    union all
    select id from orders where get_name_lexemes(address ->> 'name') @@ ${textQuery}
    union all
    select id from orders where user_id = any(array(
      select id from users
      where (get_name_lexemes(display_name) || get_name_lexemes(email)) @@ ${textQuery}
    ))
  ))`;
}

/** Unfinished queues list the earliest ship-by date first, and the others the latest order first. */
export function selectOrderQueue(database: Database, { queue, q, userId }: StaffOrderQuery) {
  let query = database.selectFrom('orders').selectAll();
  if (q) {
    query = query.where(matchSearchText(q));
  }
  if (userId) {
    query = query.where('userId', '=', userId);
  }
  if (queue === 'all') {
    return query.orderBy('createdAt', 'desc').orderBy('id');
  }
  const direction = queue !== 'open' && isTerminalOrderStatus(queue) ? 'desc' : 'asc';
  return (queue === 'open' ? query.where(IS_OPEN_ORDER) : query.where('status', '=', queue))
    .orderBy('shipByDate', direction)
    .orderBy('createdAt', direction)
    .orderBy('id');
}

export async function listOrderQueue(
  database: Database,
  query: StaffOrderQuery,
): Promise<Page<StaffOrderSummary>> {
  const { items, next } = await selectPage(
    selectOrderQueue(database, query).select(ORDER_ITEMS),
    { page: query.page, pageSize: PAGE_SIZE },
    toOrderSummary,
  );
  return { items: await attachMembers(database, items), next };
}

export async function findSelectedOrders(database: Database, orderIds: string[]) {
  const rows = await database
    .selectFrom('orders')
    .selectAll()
    .select(ORDER_ITEMS)
    .where('id', 'in', orderIds)
    .orderBy('shipByDate')
    .orderBy('createdAt')
    .execute();
  return attachMembers(database, rows.map(toOrderSummary));
}

export async function getStaffOrder(database: Database, id: string): Promise<StaffOrder> {
  const order = await getOrder(database, { id });
  const member = await selectMembers(database).where('id', '=', order.userId).executeTakeFirst();
  return { ...order, member: member ?? null };
}
