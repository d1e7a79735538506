import { createPage, type Page } from '@surimono/contracts/paging';
import type { Database } from '../../database/connection';
import { type EntryFilter, type EntryMatches, type EntryRange, findEntries } from './entries';
import {
  EXACT_LEVEL,
  EXACT_TITLE_LEVEL,
  formatTsquery,
  type MatchLevel,
  type QueryTerm,
  removeMoodWords,
  sortTermsByImportance,
  SUBSTRING_LEVEL,
  SYNONYM_LEVEL,
  SYNONYM_TITLE_LEVEL,
} from './queryParser';
import { parseQueries } from './synonyms';
import { matchAny } from './textSearchSyntax';
import { getStem, type Token, tokenizeQuery } from './tokenizer';
import { correctSpelling, findCompletions } from './vocabulary';

export const SEARCH_PAGE_SIZE = 30;

const WORD_LEVELS = [
  EXACT_TITLE_LEVEL,
  EXACT_LEVEL,
  SYNONYM_TITLE_LEVEL,
  SYNONYM_LEVEL,
  SUBSTRING_LEVEL,
];
const COMPLETION_LEVELS = [EXACT_TITLE_LEVEL, SYNONYM_LEVEL];

/** A longer query is pasted text, and is neither completed nor corrected. */
const MAX_TYPED_TOKEN_COUNT = 8;

/** Returns one `tsquery` per level, which matches any of `queries`. */
async function buildTsqueries(
  database: Database,
  queries: readonly Token[][],
  levels: readonly MatchLevel[],
): Promise<string[]> {
  const parsedQueries = await parseQueries(database, queries);
  return levels.map(level => matchAny(parsedQueries.map(terms => formatTsquery(terms, level))));
}

/** Returns the levels of `tokens`, then those without their mood words, which few items are tagged with. */
async function buildWordTsqueries(database: Database, tokens: Token[]): Promise<string[]> {
  const tsqueries = await buildTsqueries(database, [tokens], WORD_LEVELS);
  const subjectTokens = removeMoodWords(tokens);
  const subjectTsqueries = subjectTokens
    ? await buildTsqueries(database, [subjectTokens], WORD_LEVELS)
    : [];
  return [
    ...tsqueries,
    ...subjectTsqueries.map(tsquery => matchAny([...tsqueries.slice(-1), tsquery])),
  ];
}

/** Returns the queries that result from completing the last token. */
async function completeQuery(database: Database, { scopes }: EntryFilter, tokens: Token[]) {
  const prefix = tokens.at(-1);
  if (!prefix || tokens.length > MAX_TYPED_TOKEN_COUNT) {
    return [];
  }
  const completions = await findCompletions(database, scopes, prefix);
  return completions.map(completion => [...tokens.slice(0, -1), completion]);
}

/** Finds the tokens as typed. If those matches do not fill a page, prefix matches follow them. */
async function findTokens(
  database: Database,
  filter: EntryFilter,
  range: EntryRange,
  tokens: Token[],
): Promise<EntryMatches> {
  const tsqueries = await buildWordTsqueries(database, tokens);
  const matches = await findEntries(database, filter, range, tsqueries);
  const completions =
    matches.matchCount < SEARCH_PAGE_SIZE ? await completeQuery(database, filter, tokens) : [];
  if (completions.length === 0) {
    return matches;
  }
  const fullRange = { offset: 0, limit: range.offset + range.limit };
  const wordMatches =
    range.offset === 0 ? matches : await findEntries(database, filter, fullRange, tsqueries);
  const prefixMatches = await findEntries(
    database,
    filter,
    fullRange,
    await buildTsqueries(database, completions, COMPLETION_LEVELS),
  );
  const ids = [...new Set([...wordMatches.ids, ...prefixMatches.ids])].slice(0, fullRange.limit);
  return { ids: ids.slice(range.offset), matchCount: ids.length };
}

/** Finds a subset of the words: each is kept, in order of importance, if a match remains. */
async function findSomeTokens(
  database: Database,
  filter: EntryFilter,
  range: EntryRange,
  tokens: Token[],
): Promise<string[]> {
  const terms = sortTermsByImportance((await parseQueries(database, [tokens])).flat());
  if (terms.length < 2 || terms.length > MAX_TYPED_TOKEN_COUNT) {
    return [];
  }
  const matchingTerms: QueryTerm[] = [];
  for (const term of terms) {
    if (
      await hasEntry(database, filter, formatTsquery([...matchingTerms, term], SUBSTRING_LEVEL))
    ) {
      matchingTerms.push(term);
    }
  }
  if (matchingTerms.length === 0) {
    return [];
  }
  const tsqueries = WORD_LEVELS.map(level => formatTsquery(matchingTerms, level));
  return (await findEntries(database, filter, range, tsqueries)).ids;
}

async function findText(database: Database, filter: EntryFilter, range: EntryRange, text: string) {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) {
    return [];
  }
  const { ids, matchCount } = await findTokens(database, filter, range, tokens);
  if (matchCount > 0 || tokens.length > MAX_TYPED_TOKEN_COUNT) {
    return ids;
  }
  const correctedTokens = await Promise.all(
    tokens.map(token => correctSpelling(database, filter.scopes, token)),
  );
  if (correctedTokens.some(token => !tokens.includes(token))) {
    const correctedMatches = await findTokens(database, filter, range, correctedTokens);
    if (correctedMatches.matchCount > 0) {
      return correctedMatches.ids;
    }
  }
  return findSomeTokens(
    database,
    filter,
    range,
    removeMoodWords(correctedTokens) ?? correctedTokens,
  );
}

/** Returns a page of the ids that match `q`, best first. An empty `q` lists every entry by rank. */
export async function searchEntries(
  database: Database,
  filter: EntryFilter,
  { q, page }: { q: string; page: number },
): Promise<Page<string>> {
  const range = { offset: (page - 1) * SEARCH_PAGE_SIZE, limit: SEARCH_PAGE_SIZE + 1 };
  const ids = q
    ? await findText(database, filter, range, q)
    : (await findEntries(database, filter, range)).ids;
  return createPage(ids, page, SEARCH_PAGE_SIZE);
}

export async function hasEntry(database: Database, filter: EntryFilter, tsquery: string) {
  const { matchCount } = await findEntries(database, filter, { offset: 0, limit: 1 }, [tsquery]);
  return matchCount > 0;
}

/** Returns completions of `text` that have a result, so none reveals an unpublished entry. */
export async function suggestQueries(
  database: Database,
  filter: EntryFilter,
  text: string,
): Promise<string[]> {
  const typedTokens = tokenizeQuery(text);
  const completions = await completeQuery(database, filter, typedTokens);
  const parsedCompletions = await parseQueries(database, completions);
  const seenStems = new Set(typedTokens.map(getStem));
  const suggestions: string[] = [];
  for (const [index, tokens] of completions.entries()) {
    const tsquery = formatTsquery(parsedCompletions[index] ?? [], SYNONYM_LEVEL);
    const newStem = tokens.map(getStem).find(stem => !seenStems.has(stem));
    if (newStem && (await hasEntry(database, filter, tsquery))) {
      seenStems.add(newStem);
      suggestions.push(tokens.map(token => token.spelling).join(' '));
    }
  }
  return suggestions;
}
