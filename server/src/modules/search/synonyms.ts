import type { RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import type { SynonymGroupInput } from '../catalog/inputs';
import { listTermKeys, parseQuery, type QueryTerm, removeStopWords } from './queryParser';
import { getTermKey, type Token, tokenizeText } from './tokenizer';
import { recordWords, SYNONYM_SCOPE } from './vocabulary';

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

const selectGroups = prepareQuery((database, termKeys: RawBuilder<string[]>) =>
  database
    .selectFrom('searchSynonyms')
    .select(['terms', 'termKeys', 'narrowerTerms'])
    .where('termKeys', '&&', termKeys),
);

/** Parses each of `queries` with the synonyms of its words, which are read in one statement. */
export async function parseQueries(
  database: Database,
  queries: readonly (readonly Token[])[],
): Promise<QueryTerm[][]> {
  const groups = await selectGroups(database, [...new Set(queries.flatMap(listTermKeys))]);
  const synonymMap = new Map<string, Token[][]>();
  for (const { terms, termKeys, narrowerTerms } of groups) {
    const synonyms = tokenizeTerms([...terms, ...narrowerTerms]);
    for (const termKey of new Set(termKeys)) {
      synonymMap.set(termKey, [...(synonymMap.get(termKey) ?? []), ...synonyms]);
    }
  }
  return queries.map(tokens => parseQuery(tokens, synonymMap));
}
