import type { Page } from '@surimono/contracts/paging';
import type { Database } from '../../database/connection';
import {
  type EntryFilter,
  hasMatch,
  type Matches,
  type MatchFinder,
  type MatchRange,
  prepareMatchFinder,
  type RowSelector,
} from './matches';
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
import { matchAll, matchAny, matchNot } from './textSearchSyntax';
import { type Token, tokenizeQuery } from './tokenizer';
import { completeQuery, correctSpelling, MAX_TYPED_TOKEN_COUNT } from './vocabulary';

export const SEARCH_PAGE_SIZE = 30;

const WORD_LEVELS = [
  EXACT_TITLE_LEVEL,
  EXACT_LEVEL,
  SYNONYM_TITLE_LEVEL,
  SYNONYM_LEVEL,
  SUBSTRING_LEVEL,
];
const COMPLETION_LEVELS = [EXACT_TITLE_LEVEL, SYNONYM_LEVEL];

const NO_MATCHES: Matches<never> = { rows: [], matchCount: 0 };

interface Search<Row> {
  database: Database;
  filter: EntryFilter;
  range: MatchRange;
  findMatches: MatchFinder<Row>;
}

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

/** Finds the tokens as typed. If those matches do not fill a page, prefix matches follow them. */
async function findTokens<Row>(
  { database, filter, range, findMatches }: Search<Row>,
  tokens: Token[],
): Promise<Matches<Row>> {
  const tsqueries = await buildWordTsqueries(database, tokens);
  const matches = await findMatches(database, filter, range, tsqueries);
  const { rows, matchCount } = matches;
  const completions =
    matchCount < SEARCH_PAGE_SIZE ? await completeQuery(database, filter.scopes, tokens) : [];
  if (completions.length === 0) {
    return matches;
  }
  const exclusions = matchCount > 0 ? tsqueries.slice(-1).map(matchNot) : [];
  const prefixTsqueries = await buildTsqueries(database, completions, COMPLETION_LEVELS);
  const prefixMatches = await findMatches(
    database,
    filter,
    { offset: Math.max(range.offset - matchCount, 0), limit: range.limit - rows.length },
    prefixTsqueries.map(tsquery => matchAll([tsquery, ...exclusions])),
  );
  return {
    rows: [...rows, ...prefixMatches.rows],
    matchCount: matchCount + prefixMatches.matchCount,
  };
}

/** Finds a subset of the words: each is kept, in order of importance, if a match remains. */
async function findSomeTokens<Row>(
  { database, filter, range, findMatches }: Search<Row>,
  tokens: Token[],
): Promise<Matches<Row>> {
  const terms = sortTermsByImportance((await parseQueries(database, [tokens])).flat());
  if (terms.length < 2 || terms.length > MAX_TYPED_TOKEN_COUNT) {
    return NO_MATCHES;
  }
  const matchingTerms: QueryTerm[] = [];
  for (const term of terms) {
    if (
      await hasMatch(database, filter, formatTsquery([...matchingTerms, term], SUBSTRING_LEVEL))
    ) {
      matchingTerms.push(term);
    }
  }
  if (matchingTerms.length === 0) {
    return NO_MATCHES;
  }
  const tsqueries = WORD_LEVELS.map(level => formatTsquery(matchingTerms, level));
  return findMatches(database, filter, range, tsqueries);
}

async function findText<Row>(search: Search<Row>, text: string): Promise<Matches<Row>> {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) {
    return NO_MATCHES;
  }
  const matches = await findTokens(search, tokens);
  if (matches.matchCount > 0 || tokens.length > MAX_TYPED_TOKEN_COUNT) {
    return matches;
  }
  const correctedTokens = await Promise.all(
    tokens.map(token => correctSpelling(search.database, search.filter.scopes, token)),
  );
  if (correctedTokens.some(token => !tokens.includes(token))) {
    const correctedMatches = await findTokens(search, correctedTokens);
    if (correctedMatches.matchCount > 0) {
      return correctedMatches;
    }
  }
  return findSomeTokens(search, removeMoodWords(correctedTokens) ?? correctedTokens);
}

/**
 * Returns a function that lists a page of the rows that match `q`, best first. An empty `q` lists
 * every row by rank.
 */
export function prepareSearch<Row extends { id: string }>(selectRows: RowSelector<Row>) {
  const findMatches = prepareMatchFinder(selectRows);
  return async (
    database: Database,
    filter: EntryFilter,
    { q, page }: { q: string; page: number },
  ): Promise<Page<Row>> => {
    const range = { offset: (page - 1) * SEARCH_PAGE_SIZE, limit: SEARCH_PAGE_SIZE };
    const { rows, matchCount } = await (q
      ? findText({ database, filter, range, findMatches }, q)
      : findMatches(database, filter, range));
    return { items: rows, next: matchCount > page * SEARCH_PAGE_SIZE ? page + 1 : null };
  };
}
