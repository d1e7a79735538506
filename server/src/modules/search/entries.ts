import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { analyzeText, getFilterLexeme, type SearchableText } from './lexemes';
import { formatTsvector } from './textSearchSyntax';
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
