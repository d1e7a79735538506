import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getCatalogId } from './ids';

/** Returns those of `keys` that have not been added. */
export async function findMissingKeys(
  database: Database,
  entity: 'asset' | 'template',
  keys: readonly string[],
): Promise<Set<string>> {
  const keysById = new Map(keys.map(key => [getCatalogId(entity, key), key]));
  const rows = await database
    .selectFrom('searchEntries')
    .select('id')
    .where('id', '=', sql<string>`any(${[...keysById.keys()]})`)
    .execute();
  rows.forEach(({ id }) => keysById.delete(id));
  return new Set(keysById.values());
}
