import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table production_sets (
      order_id uuid primary key references orders,
      status text not null default 'pending' check (status in ('pending', 'ready', 'failed')),
      files jsonb not null default '[]',
      attempted_at timestamptz not null default now()
    );

    -- Each word of a name, and the whole name without spaces.
    create function get_name_lexemes(name text) returns tsvector
    language sql immutable strict parallel safe as $$
      select array_to_tsvector(array_remove(words || array_to_string(words, ''), ''))
      from string_to_array(lower(normalize(name, nfkc)), ' ') as words
    $$;

    create index orders_by_date on orders (created_at desc, id);
    create index orders_open on orders (ship_by_date, created_at, id)
      where status in ('paid', 'in_production');
    create index orders_by_recipient on orders using gin (get_name_lexemes(address ->> 'name'))
      with (fastupdate = off);
    create index users_by_name on users
      using gin ((get_name_lexemes(display_name) || get_name_lexemes(email))) with (fastupdate = off);
  `.execute(database);
}
