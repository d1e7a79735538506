import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table formats (id uuid primary key);
    create table product_variants (id uuid primary key);
  `.execute(database);
}
