import { runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect } from 'kysely';
import { ConfigurationError } from '../environment';
import { createJobLogger } from '../jobs/jobLogger';
import type { Logger } from '../logger';
import { createConnectionPool } from './connection';
import * as accounts from './migrations/001_accounts';
import * as catalog from './migrations/002_catalog';
import * as designs from './migrations/003_designs';
import * as commerce from './migrations/004_commerce';
import * as chat from './migrations/005_chat';
import * as staff from './migrations/006_staff';
import * as workerLeases from './migrations/007_workerLeases';
import * as catalogVersion from './migrations/008_catalogVersion';
import * as searchEntryExistence from './migrations/009_searchEntryExistence';

export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_catalog': catalog,
  '003_designs': designs,
  '004_commerce': commerce,
  '005_chat': chat,
  '006_staff': staff,
  '007_workerLeases': workerLeases,
  '008_catalogVersion': catalogVersion,
  '009_searchEntryExistence': searchEntryExistence,
};

/** Applies pending job queue and application migrations. Concurrent callers take turns. */
export async function migrateDatabase(url: string, logger: Logger): Promise<void> {
  const pool = createConnectionPool({ url, poolSize: 3 }, logger);
  const lockHolder = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('surimono:migrations'))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    const { error } = await new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    lockHolder.release();
    await pool.end();
  }
}
