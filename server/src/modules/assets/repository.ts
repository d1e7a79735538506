import type { MaterialAsset, Orientation, PhotoAsset } from '@surimono/contracts/assets';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import type { CatalogTables } from '../../database/tables/catalog';
import { getMediaUrl } from '../catalog/mediaUrls';
import { getVisibleFrom } from '../catalog/publication';
import { saveEntries, type SearchEntry } from '../search/entries';
import { sortByIds } from '../search/matches';
import { formatCreditLine } from './licenses';
import { getSearchScope } from './scopes';

export type AssetRow = CatalogTables['assets'];
export type NewAsset = AssetRow & Pick<SearchEntry, 'placement'>;

const MAX_SQUARE_ASPECT_RATIO = 1.1;

function getOrientation({ widthPx, heightPx }: AssetRow): Orientation {
  if (widthPx > heightPx * MAX_SQUARE_ASPECT_RATIO) {
    return 'landscape';
  }
  return heightPx > widthPx * MAX_SQUARE_ASPECT_RATIO ? 'portrait' : 'square';
}

export function toSearchEntry(asset: NewAsset): SearchEntry {
  return {
    id: asset.id,
    scope: getSearchScope(asset.kind, asset.source),
    titles: [asset.name, asset.nameJa],
    keywords: asset.tags,
    attributes: {
      orientation: [getOrientation(asset)],
      color: asset.colorFamilies,
      category: asset.category ? [asset.category] : [],
    },
    visibleFrom: getVisibleFrom(asset),
    placement: asset.placement,
  };
}

const PUBLIC_COLUMNS = [
  'id',
  'kind',
  'source',
  'name',
  'nameJa',
  'tags',
  'category',
  'creator',
  'license',
  'provider',
  'sourceUrl',
  'widthPx',
  'heightPx',
  'dominantColor',
  'storagePath',
  'artwork',
] as const;

/**
 * Extends `row` in place, because spreading it costs more than reading it. The response schemas drop
 * any private column.
 */
export function toAsset(
  row: Pick<AssetRow, (typeof PUBLIC_COLUMNS)[number]>,
  publicUrl: string,
): PhotoAsset | MaterialAsset {
  const { kind, storagePath, artwork } = row;
  const credit = formatCreditLine(row);
  if (kind === 'stockImage' && storagePath) {
    const fileUrl = getMediaUrl(publicUrl, storagePath);
    const thumbnailUrl = getMediaUrl(publicUrl, storagePath, 'thumbnail');
    return Object.assign(row, {
      credit,
      fileUrl,
      thumbnailUrl,
      recolourable: false,
      kind,
      storagePath,
    });
  }
  if (kind !== 'stockImage' && artwork) {
    const fileUrl = `${publicUrl}/assets/${row.id}/artwork.svg`;
    return Object.assign(row, {
      credit,
      fileUrl,
      thumbnailUrl: fileUrl,
      recolourable: true,
      kind,
      artwork,
    });
  }
  throw new Error(`Asset ${row.id} of kind ${kind} has no content`);
}

export function selectAssets(database: Database, ids: RawBuilder<readonly string[]>) {
  return database
    .selectFrom('assets')
    .select(PUBLIC_COLUMNS)
    .where('id', '=', sql<string>`any(${ids})`);
}

const selectAssetRows = prepareQuery((database, ids: RawBuilder<readonly string[]>) =>
  selectAssets(database, ids).select(['publishedAt', 'withdrawnAt']),
);

/** Returns rows in the order of `ids`, whether published or not. */
export async function findAssetRows(database: Database, ids: readonly string[]) {
  return sortByIds(await selectAssetRows(database, ids), ids);
}

export async function findAssets(database: Database, ids: readonly string[], publicUrl: string) {
  return (await findAssetRows(database, ids)).map(row => toAsset(row, publicUrl));
}

export async function hasContentHash(database: Database, contentHash: string): Promise<boolean> {
  const row = await database
    .selectFrom('assets')
    .select('id')
    .where('contentHash', '=', contentHash)
    .executeTakeFirst();
  return row !== undefined;
}

/** Inserts and indexes the assets whose id and content are new, and returns their number. */
export async function insertAssets(
  database: Database,
  assets: readonly NewAsset[],
): Promise<number> {
  if (assets.length === 0) {
    return 0;
  }
  return database.transaction().execute(async transaction => {
    const rows = await transaction
      .insertInto('assets')
      .values(assets.map(({ placement: _placement, ...row }) => row))
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    const insertedIds = new Set(rows.map(row => row.id));
    // `delete` is true once per id, which selects the first of several assets with that id.
    const insertedAssets = assets.filter(asset => insertedIds.delete(asset.id));
    await saveEntries(transaction, insertedAssets.map(toSearchEntry));
    return rows.length;
  });
}
