import { sql } from 'kysely';

/** The database's time plus `amount` units, so that every process uses one clock. */
export function addToNow(amount: number, unit: 'seconds' | 'minutes' | 'days') {
  return sql<Date>`now() + ${sql.lit(`${amount} ${unit}`)}::interval`;
}

/** Selects a timestamp as `toISOString` formats it. In a long list, that is cheaper than a `Date`. */
export function formatTimestamp(column: string) {
  return sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
