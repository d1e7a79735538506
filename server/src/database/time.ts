import { sql } from 'kysely';

/** The database's time plus `amount` units, so that every process uses one clock. */
export function addToNow(amount: number, unit: 'seconds' | 'minutes' | 'days') {
  return sql<Date>`now() + ${`${amount} ${unit}`}::interval`;
}
