import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import { type DailySales, type Overview, SALES_DAY_COUNT } from '@surimono/contracts/staff/orders';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { IS_OPEN_ORDER } from './repository';

export function getOverview(database: Database): Promise<Overview> {
  const today = getTokyoDate(new Date());
  return database
    .selectFrom('orders')
    .where(IS_OPEN_ORDER)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('shipByDate', '<', today).as('lateCount'),
      fn.countAll<number>().filterWhere('shipByDate', '=', today).as('dueTodayCount'),
      fn.countAll<number>().filterWhere('status', '=', 'paid').as('paidCount'),
      fn.countAll<number>().filterWhere('status', '=', 'in_production').as('inProductionCount'),
      sql<number>`(select count(*) from chat_threads where is_unanswered)`.as(
        'unansweredChatCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function listDailySales(database: Database): Promise<DailySales> {
  const { rows } = await sql<DailySales[number]>`
    select day.date, sales.*
    from generate_series(${SALES_DAY_COUNT - 1}::integer, 0, -1) as age,
    lateral (select ${getTokyoDate(new Date())}::date - age as date) as day,
    lateral (
      select count(*) as order_count, coalesce(sum(total_jpy), 0)::bigint as total_jpy
      from orders
      where payment_status = 'charged'
        and created_at >= day.date::timestamp at time zone 'Asia/Tokyo'
        and created_at < (day.date + 1)::timestamp at time zone 'Asia/Tokyo'
    ) as sales
    order by day.date
  `.execute(database);
  return rows;
}
