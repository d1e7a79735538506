import type { AssetQuery } from '@surimono/contracts/assets';
import type { Database } from '../../database/connection';
import { type EntryFilter, matchAttributes } from '../search/entries';
import { searchEntries } from '../search/service';
import { matchCategory } from './categories';
import { findAssets } from './repository';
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

export async function searchAssets(database: Database, query: AssetQuery, publicUrl: string) {
  const { items, next } = await searchEntries(
    database,
    await buildAssetFilter(database, query),
    query,
  );
  return { items: await findAssets(database, items, publicUrl), next };
}
