import type { AssetCategory, AssetScope } from '@surimono/contracts/assets';
import type { Database } from '../../database/connection';
import type { CategoryInput } from '../catalog/inputs';
import { hasMatch, matchAttributes } from '../search/matches';
import { formatTsquery, SYNONYM_LEVEL } from '../search/queryParser';
import { parseQueries } from '../search/synonyms';
import { matchAny } from '../search/textSearchSyntax';
import { tokenizeText } from '../search/tokenizer';
import { listSearchScopes, listStoredKinds } from './scopes';

export async function insertCategories(
  database: Database,
  categories: readonly CategoryInput[],
): Promise<void> {
  await database
    .insertInto('assetCategories')
    .values(categories.map(({ keywords = [], ...category }) => ({ ...category, keywords })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

function selectCategories(database: Database, scope: AssetScope) {
  return database
    .selectFrom('assetCategories')
    .selectAll()
    .where('kind', 'in', listStoredKinds(scope))
    .orderBy('position');
}

async function buildCondition(database: Database, key: string, keywords: readonly string[]) {
  const queries = keywords.map(tokenizeText).filter(tokens => tokens.length > 0);
  const parsedQueries = await parseQueries(database, queries);
  return matchAny([
    ...matchAttributes({ category: key }),
    ...parsedQueries.map(terms => formatTsquery(terms, SYNONYM_LEVEL)),
  ]);
}

/** Returns the `tsquery` of the assets in category `key`. */
export async function matchCategory(database: Database, scope: AssetScope, key: string) {
  const categories = await selectCategories(database, scope).where('key', '=', key).execute();
  return buildCondition(
    database,
    key,
    categories.flatMap(category => category.keywords),
  );
}

/** Lists the categories that have a published asset in `scope`. */
export async function listCategories(database: Database, scope: AssetScope) {
  const filter = { scopes: listSearchScopes(scope) };
  const categories = await selectCategories(database, scope).execute();
  const entries = await Promise.all(
    categories.map(async ({ key, name, nameJa, keywords }): Promise<[string, AssetCategory][]> =>
      (await hasMatch(database, filter, await buildCondition(database, key, keywords)))
        ? [[key, { key, name, nameJa }]]
        : [],
    ),
  );
  return [...new Map(entries.flat()).values()];
}
