import { sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import type { CatalogTables } from '../../database/tables/catalog';
import { listSpellingVariants } from './spellingVariants';
import { createToken, isLatinWord, type Token } from './tokenizer';

/** The scope of the words in the synonym table, which every search consults. */
export const SYNONYM_SCOPE = 'synonym';

/** A longer query is pasted text, and is neither completed nor corrected. */
export const MAX_TYPED_TOKEN_COUNT = 8;

const MAX_WORD_LENGTH = 24;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_COMPLETION_COUNT_PER_SCOPE = 6;
const MAX_CODE_POINT = String.fromCodePoint(0x10ffff);

/** Counts each word once per item, in the item's scope. */
export async function recordWords(
  database: Database,
  items: readonly { scope: string; words: readonly Token[] }[],
): Promise<void> {
  const rows = new Map<string, CatalogTables['searchVocabulary']>();
  for (const { scope, words } of items) {
    for (const [word, spelling] of new Map(words.map(token => [token.text, token.spelling]))) {
      const key = `${scope} ${word}`;
      rows.set(key, { scope, word, spelling, frequency: (rows.get(key)?.frequency ?? 0) + 1 });
    }
  }
  // Concurrent writers lock rows in the same order, so they cannot deadlock.
  await sql`
    insert into search_vocabulary
    select * from json_populate_recordset(null::search_vocabulary, ${JSON.stringify([...rows.values()])})
    where length(word) <= ${MAX_WORD_LENGTH}
    order by scope, word
    on conflict (scope, word)
    do update set frequency = search_vocabulary.frequency + excluded.frequency
  `.execute(database);
}

/** Selects the most frequent words that extend `prefix`: those of the catalog, then synonyms. */
const selectCompletions = prepareLookup(
  ['text[]', 'text'],
  (_database, scopes, prefix) => sql<{ word: string; spelling: string }>`(
    select word, spelling
    from unnest(${scopes}) as scopes (name),
    lateral (
      select * from search_vocabulary
      where scope = scopes.name and word > ${prefix} and word < ${prefix} || ${sql.lit(MAX_CODE_POINT)}
      order by frequency desc, length(word), word
      limit ${sql.lit(MAX_COMPLETION_COUNT_PER_SCOPE)}
    ) as completions
    order by scope = ${sql.lit(SYNONYM_SCOPE)}, frequency desc, length(word), word
  )`,
);

/** Returns the queries that result from completing the last of `tokens`. */
export async function completeQuery(
  database: Database,
  scopes: readonly string[],
  tokens: readonly Token[],
): Promise<Token[][]> {
  const prefix = tokens.at(-1);
  if (!prefix || tokens.length > MAX_TYPED_TOKEN_COUNT) {
    return [];
  }
  const rows = await selectCompletions(database, [...scopes, SYNONYM_SCOPE], prefix.text);
  return rows
    .filter((row, index) => rows.findIndex(({ word }) => word === row.word) === index)
    .map(({ spelling }) => [...tokens.slice(0, -1), createToken(spelling, prefix.isJapanese)]);
}

function includeSingular(word: string): string[] {
  return word.endsWith('s') ? [word, word.slice(0, -1)] : [word];
}

/** Returns the likeliest word within one edit of an unknown Latin word, or else `token` itself. */
export async function correctSpelling(
  database: Database,
  scopes: readonly string[],
  token: Token,
): Promise<Token> {
  const { text } = token;
  if (!isLatinWord(text) || text.length < MIN_CORRECTABLE_LENGTH || text.length > MAX_WORD_LENGTH) {
    return token;
  }
  const typedForms = includeSingular(text);
  const candidates = [...typedForms, ...listSpellingVariants(text).flatMap(includeSingular)];
  // `offset 0` keeps the subquery an index lookup; with `= any`, the planner scans the table.
  const { rows } = await sql<{ word: string }>`
    select word
    from unnest(${[...new Set(candidates)]}::text[]) as candidate,
    lateral (
      select * from search_vocabulary where word = candidate offset 0
    ) as entry
    where scope = any(${[...scopes, SYNONYM_SCOPE]})
    order by word <> all(${typedForms}), scope = ${SYNONYM_SCOPE}, frequency desc, word
    limit 1
  `.execute(database);
  const word = rows[0]?.word;
  return word && !typedForms.includes(word) ? createToken(word, false) : token;
}
