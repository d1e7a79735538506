import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { EntryFilter } from '../search/matches';
import { prepareSearch } from '../search/service';

const searchEntries = prepareSearch((database, ids) =>
  database
    .selectFrom('searchEntries')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`),
);

/** Searches as members do, but includes drafts and scheduled and withdrawn items. */
export async function searchIds(
  database: Database,
  filter: EntryFilter,
  query: { q: string; page: number },
) {
  const { items, next } = await searchEntries(
    database,
    { ...filter, includesUnpublished: true },
    query,
  );
  return { ids: items.map(item => item.id), next };
}
