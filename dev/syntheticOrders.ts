import type { Database } from '@surimono/server/database/connection';
import { sql } from 'kysely';

/**
 * Inserts orders without lines, one every 10 minutes up to now, with one member per five orders.
 * Order `n`, counted from the newest, goes to 「宛先n 見本」, and member `n` is member-n@example.com.
 */
export async function insertSyntheticOrders(database: Database, orderCount: number): Promise<void> {
  const memberCount = sql.lit(Math.ceil(orderCount / 5));
  await sql`
    insert into users (id, auth_subject, email, display_name)
    select md5(n::text)::uuid, 'synthetic:' || n, 'member-' || n || '@example.com', 'Circle ' || n
    from generate_series(0, ${memberCount} - 1) as n;

    insert into orders (
      id, user_id, status, payment_status, subtotal_jpy, shipping_jpy, total_jpy, address,
      ship_by_date, arrival_date, created_at
    )
    select
      gen_random_uuid(), md5((n % ${memberCount})::text)::uuid,
      case
        when n % 50 = 0 then 'cancelled'
        when n % 50 = 1 then 'payment_failed'
        when n < 400 then 'paid'
        when n < 1000 then 'in_production'
        when n < 1500 then 'shipped'
        else 'delivered'
      end,
      case n % 50 when 0 then 'refunded' when 1 then 'declined' else 'charged' end,
      3000, 770, 3770,
      jsonb_build_object(
        'name', '宛先' || n || ' 見本', 'postalCode', '1500001', 'prefecture', '東京都',
        'line1', '渋谷区神宮前1-2-3', 'phone', '09000000000'
      ),
      created_at::date + 7, created_at::date + 9, created_at
    from generate_series(${sql.lit(orderCount)}, 1, -1) as n,
    lateral (select now() - n * interval '10 minutes' as created_at) as time;

    analyze users, orders;
  `.execute(database);
}
