import { artworkSchema } from '@surimono/document';
import type { Storage } from '../../adapters/storage';
import type { Database } from '../../database/connection';
import type { Publication } from '../../database/tables/catalog';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import type { Stores } from '../../stores';
import { getCatalogId } from '../catalog/ids';
import type { AssetMetadata, MaterialInput, PhotoInput } from '../catalog/inputs';
import { createPublication } from '../catalog/publication';
import { writeImage } from '../media/renditions';
import { saveEntries } from '../search/entries';
import { processUpload } from '../uploads/processUpload';
import { analyzeArtworkColors, analyzeImageColors } from './colorAnalysis';
import { findLicenseRestriction, normalizeLicense, requiresAttribution } from './licenses';
import { type AssetRow, insertAssets, type NewAsset, toSearchEntry } from './repository';

type AssetChanges = Partial<Pick<AssetRow, keyof AssetRow & keyof AssetMetadata> & Publication>;

function assertRights(asset: Pick<AssetRow, 'source' | 'creator' | 'license' | 'provider'>): void {
  const { source, creator, license, provider } = asset;
  const restriction = license && findLicenseRestriction(license);
  if (restriction) {
    throw new ApiError(
      'license_not_allowed',
      `license "${license}" is ${restriction}, so the work cannot be edited and printed for sale`,
    );
  }
  if (source === 'provider' && !(license && provider)) {
    const fieldName = license ? 'provider' : 'license';
    throw new ApiError(
      'attribution_incomplete',
      `${fieldName} is required when source is provider`,
    );
  }
  if (license && requiresAttribution(license) && !creator) {
    throw new ApiError('attribution_incomplete', `creator is required by license "${license}"`);
  }
}

function resolveMetadata(metadata: AssetMetadata) {
  const fields = {
    ...createPublication(metadata.publishedAt),
    id: getCatalogId('asset', metadata.key),
    placement: metadata.placement,
    source: metadata.source ?? 'builtin',
    name: metadata.name,
    nameJa: metadata.nameJa ?? metadata.name,
    tags: [...new Set(metadata.tags)],
    category: metadata.category ?? null,
    creator: metadata.creator ?? null,
    license: metadata.license ? normalizeLicense(metadata.license) : null,
    provider: metadata.provider ?? null,
    sourceUrl: metadata.sourceUrl ?? null,
  };
  // As written, because normalizing drops any wording after the license's name.
  assertRights({ ...fields, license: metadata.license ?? null });
  return fields;
}

export function prepareMaterial(material: MaterialInput): NewAsset {
  const artwork = artworkSchema.parse(material.artwork);
  return {
    ...resolveMetadata(material),
    ...analyzeArtworkColors(artwork),
    kind: material.kind,
    contentHash: material.contentHash ?? null,
    widthPx: Math.ceil(artwork.width),
    heightPx: Math.ceil(artwork.height),
    storagePath: null,
    artwork,
  };
}

/** Normalizes a photo as an upload would be, and stores it with its renditions under its digest. */
export async function preparePhoto(storage: Storage, photo: PhotoInput): Promise<NewAsset> {
  const metadata = resolveMetadata(photo);
  const image = await processUpload({ bytes: photo.bytes, purpose: 'image' });
  const contentHash = computeDigest(photo.bytes);
  const storagePath = `catalog/photos/${contentHash.slice(0, 2)}/${contentHash}.${image.extension}`;
  await writeImage(storage, storagePath, image);
  return {
    ...metadata,
    ...(await analyzeImageColors(image.renditions.thumbnail)),
    kind: 'stockImage',
    contentHash,
    widthPx: image.widthPx,
    heightPx: image.heightPx,
    storagePath,
    artwork: null,
  };
}

/** Returns the number of materials that were new. */
export async function addMaterials(database: Database, materials: readonly MaterialInput[]) {
  return insertAssets(database, materials.map(prepareMaterial));
}

/** Returns false if the key or the file's content is already in the catalog. */
export async function addPhoto({ database, storage }: Stores, photo: PhotoInput): Promise<boolean> {
  return (await insertAssets(database, [await preparePhoto(storage, photo)])) > 0;
}

/** Edits, schedules or withdraws an asset. Its files stay, so designs that use it keep working. */
export function updateAsset(database: Database, id: string, changes: AssetChanges) {
  return database.transaction().execute(async transaction => {
    const row = await transaction
      .updateTable('assets')
      .set({ ...changes, license: changes.license && normalizeLicense(changes.license) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `No asset has id ${id}`));
    assertRights({ ...row, license: changes.license ?? row.license });
    await saveEntries(transaction, [toSearchEntry(row)]);
    return row;
  });
}
