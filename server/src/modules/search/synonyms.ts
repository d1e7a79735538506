import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import type { SynonymGroupInput } from '../catalog/inputs';
import { listTermKeys, parseQuery, type QueryTerm, removeStopWords } from './queryParser';
import { getTermKey, type Token, tokenizeText } from './tokenizer';
import { recordWords, SYNONYM_SCOPE } from './vocabulary';

const MAX_CACHED_GROUP_COUNT = 5000;

function tokenizeTerms(terms: readonly string[]): Token[][] {
  return terms.map(term => removeStopWords(tokenizeText(term))).filter(tokens => tokens.length > 0);
}

/** Adds synonym groups. A group whose key exists is skipped, unless `replacesExisting` is set. */
export function insertSynonymGroups(
  database: Database,
  groups: readonly SynonymGroupInput[],
  { replacesExisting = false } = {},
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const rows = await transaction
      .insertInto('searchSynonyms')
      .values(
        groups.map(group => ({ ...group, termKeys: tokenizeTerms(group.terms).map(getTermKey) })),
      )
      .onConflict(conflict =>
        replacesExisting
          ? conflict.column('key').doUpdateSet(({ ref }) => ({
              terms: ref('excluded.terms'),
              termKeys: ref('excluded.termKeys'),
              narrowerTerms: ref('excluded.narrowerTerms'),
            }))
          : conflict.doNothing(),
      )
      .returning('terms')
      .execute();
    await recordWords(
      transaction,
      rows.map(({ terms }) => ({ scope: SYNONYM_SCOPE, words: tokenizeTerms(terms).flat() })),
    );
  });
}

const selectGroups = prepareLookup(['text[]'], (database, termKeys) =>
  database
    .selectFrom('searchSynonyms')
    .select(sql<string>`json_build_array(term_keys, terms || narrower_terms)::text`.as('groupJson'))
    .where('termKeys', '&&', termKeys),
);

/** The key is a group's whole content, so an edit needs no invalidation. */
const tokenizedGroups = new LRUCache<string, { termKeys: Set<string>; synonyms: Token[][] }>({
  max: MAX_CACHED_GROUP_COUNT,
  memoMethod: groupJson => {
    const [termKeys, terms]: [string[], string[]] = JSON.parse(groupJson);
    return { termKeys: new Set(termKeys), synonyms: tokenizeTerms(terms) };
  },
});

/** Parses each of `queries` with the synonyms of its words, which are read in one statement. */
export async function parseQueries(
  database: Database,
  queries: readonly (readonly Token[])[],
): Promise<QueryTerm[][]> {
  if (queries.length === 0) {
    return [];
  }
  const groups = await selectGroups(database, [...new Set(queries.flatMap(listTermKeys))]);
  const synonymMap = new Map<string, Token[][]>();
  for (const { groupJson } of groups) {
    const { termKeys, synonyms } = tokenizedGroups.memo(groupJson);
    for (const termKey of termKeys) {
      synonymMap.set(termKey, synonymMap.get(termKey)?.concat(synonyms) ?? synonyms);
    }
  }
  return queries.map(tokens => parseQuery(tokens, synonymMap));
}
