import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';

const SCHEDULED_TABLE_NAMES = ['assets', 'templates', 'effectPresets'] as const;

const selectVersion = prepareQuery(database => {
  const parts = [
    database.selectFrom('catalogWriteCounters').select(({ fn }) => fn.sum('writeCount').as('sum')),
    ...SCHEDULED_TABLE_NAMES.map(tableName =>
      database
        .selectFrom(tableName)
        .select(({ fn }) => fn.min('publishedAt').as('min'))
        .where('publishedAt', '>', sql<Date>`now()`),
    ),
  ];
  return database.selectNoFrom(sql<string>`concat_ws(',', ${sql.join(parts)})`.as('version'));
});

/**
 * Returns a function that reads the catalog's version, which changes with every committed write and
 * whenever a scheduled item becomes due. The calls of one event loop turn share a query.
 */
export function createCatalogVersionReader(database: Database): () => Promise<string> {
  const loader = new DataLoader(
    async (keys: readonly 'version'[]) => {
      const [row] = await selectVersion(database);
      return keys.map(key => row![key]);
    },
    { cache: false },
  );
  return () => loader.load('version');
}
