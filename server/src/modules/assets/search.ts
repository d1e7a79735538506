import type { AssetQuery } from '@surimono/contracts/assets';
import type { Database } from '../../database/connection';
import { type EntryFilter, matchAttributes } from '../search/matches';
import { prepareSearch } from '../search/service';
import { matchCategory } from './categories';
import { selectAssets, toAsset } from './repository';
import { listSearchScopes } from './scopes';

export async function buildAssetFilter(
  database: Database,
  query: AssetQuery,
): Promise<EntryFilter> {
  const { category, orientation, color } = query;
  return {
    scopes: listSearchScopes(query),
    conditions: [
      ...matchAttributes({ orientation, color }),
      ...(category ? [await matchCategory(database, query, category)] : []),
    ],
  };
}

const searchAssetRows = prepareSearch(selectAssets);

export async function searchAssets(database: Database, query: AssetQuery, publicUrl: string) {
  const filter = await buildAssetFilter(database, query);
  const { items, next } = await searchAssetRows(database, filter, query);
  return { items: items.map(row => toAsset(row, publicUrl)), next };
}
