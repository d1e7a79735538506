import {
  CamelCasePlugin,
  Kysely,
  type Transaction as KyselyTransaction,
  PostgresDialect,
} from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { createDialectPool } from './dialectPool';
import type { Tables } from './tables';

/** A `Transaction` is also a `Database`. Identifiers are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

interface ConnectionOptions {
  url: string;
  poolSize: number;
  /** Migrations and commands have none. */
  queryTimeoutMs?: number;
}

const CONNECTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the locks of a process whose host has vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;
/** How long PostgreSQL has to report a timeout itself before the connection counts as lost. */
const CANCELLATION_GRACE_MS = 2000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser would interpret a calendar date in the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createConnectionPool(
  { url, poolSize, queryTimeoutMs }: ConnectionOptions,
  logger: Logger,
) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs && queryTimeoutMs + CANCELLATION_GRACE_MS,
    types,
  });
  // Without listeners, a dropped connection would end the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  return pool.on('error', logError).on('connect', client => client.on('error', logError));
}

export function createDatabase(options: ConnectionOptions, logger: Logger): Database {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: createDialectPool(createConnectionPool(options, logger)),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
