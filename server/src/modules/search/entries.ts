import { type RawBuilder, sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import { analyzeText, getFilterLexeme, type SearchableText } from './lexemes';
import { formatTsvector, matchAll, matchAny, quoteLexeme } from './textSearchSyntax';
import { recordWords } from './vocabulary';

export interface SearchEntry extends SearchableText {
  id: string;
  /** The list that the entry belongs to. Each scope has a vocabulary of its own. */
  scope: string;
  /** The values by which the entry can be filtered. */
  attributes: Record<string, readonly string[]>;
  visibleFrom: Date | null;
  placement?: 'first' | 'last';
}

export interface EntryFilter {
  scopes: readonly string[];
  /** `tsquery` expressions that every result must match. */
  conditions?: readonly string[];
  includesUnpublished?: boolean;
}

export interface EntryRange {
  offset: number;
  limit: number;
}

export interface EntryMatches {
  /** The ids within the range. */
  ids: string[];
  /** The number of matches up to the end of the range. */
  matchCount: number;
}

/** Returns one `tsquery` condition for each attribute that has a value. */
export function matchAttributes(attributes: Record<string, string | undefined>): string[] {
  return Object.entries(attributes).flatMap(([name, value]) =>
    value === undefined ? [] : [quoteLexeme(getFilterLexeme(name, value))],
  );
}

/** Returns the `tsvector` literal of an entry, and its words. */
export function analyzeEntry(entry: Omit<SearchEntry, 'id' | 'visibleFrom'>) {
  const { lexemes, words } = analyzeText(entry);
  const filterLexemes = Object.entries({ ...entry.attributes, scope: [entry.scope] }).flatMap(
    ([name, values]) => values.map(value => getFilterLexeme(name, value)),
  );
  return { tsvector: formatTsvector([...lexemes, ...filterLexemes]), words };
}

/** Adds entries, ranked in the given order, or updates them, which keeps their rank. */
export async function saveEntries(
  transaction: Transaction,
  entries: readonly SearchEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const analyzedEntries = entries.map(entry => ({ ...entry, ...analyzeEntry(entry) }));
  await transaction
    .insertInto('searchEntries')
    .values(
      analyzedEntries.map(({ id, visibleFrom, placement, tsvector }) => ({
        id,
        visibleFrom,
        rank: sql<number>`nextval('search_rank') * ${sql.lit(placement === 'first' ? -1 : 1)}`,
        lexemes: tsvector,
      })),
    )
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        visibleFrom: ref('excluded.visibleFrom'),
        lexemes: ref('excluded.lexemes'),
      })),
    )
    .execute();
  await recordWords(transaction, analyzedEntries);
}

const selectMatches = prepareQuery(
  (
    _database,
    queries: RawBuilder<string[]>,
    offset: RawBuilder<number>,
    limit: RawBuilder<number>,
    includesUnpublished: RawBuilder<boolean>,
  ) => sql<EntryMatches>`
    select ids[${offset} + 1:] as ids, cardinality(ids) as match_count
    from find_search_entries(${queries}, ${offset}::integer + ${limit}, ${includesUnpublished}) as ids
  `,
);

/**
 * Lists the entries that match the first of `tsqueries` by rank, then those that match the next,
 * and so on; each must include the one before it. Without `tsqueries`, it lists every entry that passes the filter.
 */
export async function findEntries(
  database: Database,
  { scopes, conditions = [], includesUnpublished = false }: EntryFilter,
  { offset, limit }: EntryRange,
  tsqueries?: readonly string[],
): Promise<EntryMatches> {
  const filter = matchAll([
    matchAny(scopes.flatMap(scope => matchAttributes({ scope }))),
    ...conditions,
  ]);
  const queries = tsqueries
    ? [...new Set(tsqueries)].map(query => matchAll([filter, query]))
    : [filter];
  const [matches] = await selectMatches(database, queries, offset, limit, includesUnpublished);
  return matches!;
}

/** Arranges `rows` in the order of `ids`. */
export function sortByIds<Row extends { id: string }>(rows: Row[], ids: readonly string[]): Row[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => rowsById.get(id) ?? []);
}
