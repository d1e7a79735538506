import {
  withAdminClient,
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '@surimono/dev/database';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type pg from 'pg';
import { migrateDatabase } from '../../src/database/migrate';
import { computeDigest } from '../../src/digest';
import { createLogger } from '../../src/logger';

const MIGRATION_DIRECTORY = new URL('../../src/database/migrations/', import.meta.url);
const TEMPLATE_PREFIX = 'surimono_test_template_';

/** Named after the migrations' source, so that checkouts with other migrations can share a server. */
function getTemplateName() {
  const sources = readdirSync(MIGRATION_DIRECTORY)
    .sort()
    .map(fileName => readFileSync(new URL(fileName, MIGRATION_DIRECTORY), 'utf8'));
  return TEMPLATE_PREFIX + computeDigest(sources.join('')).slice(0, 16);
}

/**
 * Drops the templates of other migrations, except one whose lock shows that it is being built or
 * copied. A checkout that still needs one builds it again.
 */
async function dropOtherTemplates(client: pg.Client) {
  const { rows } = await client.query<{ name: string }>(
    'select datname as name from pg_database where starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  for (const { name } of rows) {
    const lockName = name.replace(/_draft$/, '');
    const lock = await client.query('select where pg_try_advisory_lock(hashtext($1))', [lockName]);
    if (lock.rowCount === 1) {
      await dropDatabase(getDatabaseUrl(name));
    }
  }
}

/** Creates a migrated, empty database and returns its URL. Remove it with `dropDatabase`. */
export function createTestDatabase() {
  const templateName = getTemplateName();
  const name = `surimono_test_${randomBytes(8).toString('hex')}`;
  return withAdminClient(getDatabaseUrl(), async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);
    if (rowCount === 0) {
      await dropOtherTemplates(client);
      // Renamed only when complete, so that an interrupted run leaves no partial template.
      const draftUrl = getDatabaseUrl(`${templateName}_draft`);
      await createDatabaseIfAbsent(draftUrl);
      await migrateDatabase(draftUrl, createLogger('error'));
      await client.query(`alter database ${templateName}_draft rename to ${templateName}`);
    }
    await client.query(`create database ${name} template ${templateName}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
    return getDatabaseUrl(name);
  });
}
