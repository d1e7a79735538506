import { type Kysely, sql } from 'kysely';

const TABLE_NAMES = [
  'asset_categories',
  'assets',
  'effect_presets',
  'formats',
  'product_variants',
  'products',
  'search_entries',
  'search_synonyms',
  'search_vocabulary',
  'templates',
];

const TRIGGERS = TABLE_NAMES.map(
  tableName => `
    create trigger count_catalog_write after insert or update or delete or truncate on ${tableName}
    for each statement execute function count_catalog_write();`,
);

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalog_write_counters (
      id integer generated always as identity primary key,
      write_count bigint not null default 1
    );

    -- Concurrent transactions take different rows, so none waits for another.
    create function count_catalog_write() returns trigger language plpgsql as $$
    begin
      update catalog_write_counters set write_count = write_count + 1
      where id = (select id from catalog_write_counters limit 1 for update skip locked);
      if not found then
        insert into catalog_write_counters default values;
      end if;
      return null;
    end $$;
    ${sql.raw(TRIGGERS.join(''))}

    create index on assets (published_at);
    create index on templates (published_at);
  `.execute(database);
}
