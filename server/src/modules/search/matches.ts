import { type RawBuilder, sql } from 'kysely';
import { aggregateRows, type JsonQuery } from '../../database/aggregateRows';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import { getFilterLexeme } from './lexemes';
import { matchAll, matchAny, quoteLexeme } from './textSearchSyntax';

export interface EntryFilter {
  scopes: readonly string[];
  /** `tsquery` expressions that every result must match. */
  conditions?: readonly string[];
  includesUnpublished?: boolean;
}

export interface MatchRange {
  offset: number;
  limit: number;
}

export interface Matches<Row> {
  /** The matches within the range. */
  rows: Row[];
  /** The number of matches, counted up to the first one beyond the range. */
  matchCount: number;
}

/**
 * Lists the rows that match the first of `tsqueries` by rank, then those that match the next, and so
 * on; each must include the one before it. Without `tsqueries`, it lists all that pass `filter`.
 */
export type MatchFinder<Row> = (
  database: Database,
  filter: EntryFilter,
  range: MatchRange,
  tsqueries?: readonly string[],
) => Promise<Matches<Row>>;

/** Builds the query for the rows of `ids`, which it may return in any order. */
export type RowSelector<Row> = (
  database: Database,
  ids: RawBuilder<readonly string[]>,
) => JsonQuery<Row>;

/** Small, because a search can take tens of milliseconds and delays the rest of its batch. */
const MAX_SEARCH_BATCH_SIZE = 4;

function matchAttribute(name: string, value: string): string {
  return quoteLexeme(getFilterLexeme(name, value));
}

/** Returns one `tsquery` condition for each attribute that has a value. */
export function matchAttributes(attributes: Record<string, string | undefined>): string[] {
  return Object.entries(attributes).flatMap(([name, value]) =>
    value === undefined ? [] : [matchAttribute(name, value)],
  );
}

function formatFilter({ scopes, conditions = [] }: EntryFilter): string {
  return matchAll([matchAny(scopes.map(scope => matchAttribute('scope', scope))), ...conditions]);
}

/** Arranges `rows` in the order of `ids`. */
export function sortByIds<Row extends { id: string }>(rows: Row[], ids: readonly string[]): Row[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => rowsById.get(id)).filter(row => row !== undefined);
}

/** Finds the matches and selects their rows in one statement. */
export function prepareMatchFinder<Row extends { id: string }>(
  selectRows: RowSelector<Row>,
): MatchFinder<Row> {
  const selectMatches = prepareLookup(
    ['text[]', 'integer', 'integer', 'boolean'],
    (database, queries, offset, end, includesUnpublished) => {
      // A subquery is evaluated once instead of once per row.
      const ids = sql<string[]>`(select ids[${offset} + 1:${end}])::uuid[]`;
      const rows = aggregateRows(database, builder => selectRows(builder, ids));
      return sql<Matches<Row> & { ids: string[] }>`(
        select to_json(${ids}) as ids, cardinality(ids) as match_count, ${rows} as rows
        from find_search_entries(${queries}::tsquery[], ${end} + 1, ${includesUnpublished}) as ids
      )`;
    },
    { maxBatchSize: MAX_SEARCH_BATCH_SIZE },
  );
  return async (database, filter, { offset, limit }, tsqueries) => {
    const condition = formatFilter(filter);
    const [matches] = await selectMatches(
      database,
      tsqueries ? [...new Set(tsqueries)].map(query => matchAll([condition, query])) : [condition],
      offset,
      offset + limit,
      filter.includesUnpublished ?? false,
    );
    return { rows: sortByIds(matches!.rows, matches!.ids), matchCount: matches!.matchCount };
  };
}

const selectExistence = prepareLookup(
  ['text', 'boolean'],
  (database, tsquery, includesUnpublished) =>
    database.selectNoFrom(
      sql<boolean>`has_search_entry(${tsquery}::tsquery, ${includesUnpublished})`.as('exists'),
    ),
);

export async function hasMatch(database: Database, filter: EntryFilter, tsquery: string) {
  const [row] = await selectExistence(
    database,
    matchAll([formatFilter(filter), tsquery]),
    filter.includesUnpublished ?? false,
  );
  return row!.exists;
}
