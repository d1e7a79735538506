import type { Database } from '../../database/connection';
import { type EntryFilter, hasMatch } from './matches';
import { formatTsquery, SYNONYM_LEVEL } from './queryParser';
import { parseQueries } from './synonyms';
import { tokenizeQuery } from './tokenizer';
import { completeQuery } from './vocabulary';

/** Returns completions of `text` that have a result, so none reveals an unpublished entry. */
export async function suggestQueries(
  database: Database,
  filter: EntryFilter,
  text: string,
): Promise<string[]> {
  const typedTokens = tokenizeQuery(text);
  const completions = await completeQuery(database, filter.scopes, typedTokens);
  const parsedCompletions = await parseQueries(database, completions);
  const hasResults = await Promise.all(
    parsedCompletions.map(terms => hasMatch(database, filter, formatTsquery(terms, SYNONYM_LEVEL))),
  );
  const seenStems = new Set(typedTokens.map(token => token.stem));
  const suggestions: string[] = [];
  for (const [index, tokens] of completions.entries()) {
    const newToken = tokens.find(({ stem }) => !seenStems.has(stem));
    if (newToken && hasResults[index]) {
      seenStems.add(newToken.stem);
      suggestions.push(tokens.map(token => token.spelling).join(' '));
    }
  }
  return suggestions;
}
