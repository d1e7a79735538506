import {
  administerServer,
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '@surimono/dev/database';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { migrateDatabase } from '../../src/database/migrate';
import { computeDigest } from '../../src/digest';
import { createLogger } from '../../src/logger';

const MIGRATION_DIRECTORY = new URL('../../src/database/migrations/', import.meta.url);

/** Named after the migrations' source, so that checkouts with other migrations can share a server. */
function getTemplateName() {
  const sources = readdirSync(MIGRATION_DIRECTORY)
    .sort()
    .map(fileName => readFileSync(new URL(fileName, MIGRATION_DIRECTORY), 'utf8'));
  return `surimono_test_template_${computeDigest(sources.join('')).slice(0, 16)}`;
}

/** Creates a migrated, empty database and returns its URL. Remove it with `dropDatabase`. */
export function createTestDatabase() {
  const templateName = getTemplateName();
  const name = `surimono_test_${randomBytes(8).toString('hex')}`;
  return administerServer(getDatabaseUrl(), async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);
    if (rowCount === 0) {
      // Renamed only when complete, so that an interrupted run leaves no partial template.
      const draftUrl = getDatabaseUrl(`${templateName}_draft`);
      await dropDatabase(draftUrl);
      await createDatabaseIfAbsent(draftUrl);
      await migrateDatabase(draftUrl, createLogger('error'));
      await client.query(`alter database ${templateName}_draft rename to ${templateName}`);
    }
    await client.query(`create database ${name} template ${templateName}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
    return getDatabaseUrl(name);
  });
}
