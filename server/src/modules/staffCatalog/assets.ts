import type { Page } from '@surimono/contracts/paging';
import type {
  AssetChanges,
  NewAsset,
  StaffAsset,
  StaffAssetQuery,
} from '@surimono/contracts/staff/assets';
import type { Artwork } from '@surimono/document';
import type { Database } from '../../database/connection';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import type { Stores } from '../../stores';
import { findAssetRows, toAsset } from '../assets/repository';
import { buildAssetFilter } from '../assets/search';
import { addMaterials, addPhoto, updateAsset } from '../assets/service';
import { findPublication, resolvePublication, toPublicationFields } from './publicationState';
import { searchIds } from './searchIds';

export async function searchStaffAssets(
  database: Database,
  query: StaffAssetQuery,
  publicUrl: string,
): Promise<Page<StaffAsset>> {
  const { ids, next } = await searchIds(database, await buildAssetFilter(database, query), query);
  const items = (await findAssetRows(database, ids)).map(row => ({
    ...toAsset(row, publicUrl),
    ...toPublicationFields(row),
    palette: row.artwork?.palette ?? [],
  }));
  return { items, next };
}

/** Returns the descriptive fields, with `absentValue` in place of each empty text. */
function getMetadata<Absent extends null | undefined>(fields: AssetChanges, absentValue: Absent) {
  const resolveText = (text: string): string | Absent => text || absentValue;
  return {
    name: fields.name,
    nameJa: fields.nameJa,
    tags: fields.tags,
    source: fields.source,
    category: resolveText(fields.category),
    creator: resolveText(fields.creator),
    license: resolveText(fields.license),
    provider: resolveText(fields.provider),
    sourceUrl: resolveText(fields.sourceUrl),
  };
}

export async function addUploadedAsset(
  stores: Stores,
  fields: NewAsset,
  bytes: Buffer,
  convertSvgFile: (bytes: Buffer) => Promise<Artwork>,
): Promise<void> {
  const { kind } = fields;
  const contentHash = computeDigest(bytes);
  const metadata = {
    ...getMetadata(fields, undefined),
    key: `staff/${contentHash}`,
    placement: 'first',
    publishedAt: resolvePublication(fields).publishedAt,
  } as const;
  const isAdded =
    kind === 'stockImage'
      ? await addPhoto(stores, { ...metadata, bytes })
      : (await addMaterials(stores.database, [
          { ...metadata, kind, contentHash, artwork: await convertSvgFile(bytes) },
        ])) > 0;
  if (!isAdded) {
    throw new ApiError('asset_duplicate', `An asset has content hash ${contentHash}`);
  }
}

export async function editAsset(
  database: Database,
  id: string,
  changes: AssetChanges,
): Promise<void> {
  await updateAsset(database, id, {
    ...getMetadata(changes, null),
    ...resolvePublication(changes, await findPublication(database, 'assets', id)),
  });
}
