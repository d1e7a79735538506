import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table worker_leases (
      pool_id text primary key,
      expires_at timestamptz not null
    );
  `.execute(database);
}
