import { sql } from 'kysely';
import type { Transaction } from './connection';

/** Waits for an exclusive lock on `name`, which is released when the transaction ends. */
export async function acquireAdvisoryLock(transaction: Transaction, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
