import type { Page } from '@surimono/contracts/paging';
import type { UploadPurpose, UserUpload } from '@surimono/contracts/uploads';
import { type Selectable, sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { selectPage } from '../../database/selectPage';
import type { Tables } from '../../database/tables';
import { addToNow } from '../../database/time';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/queue';

type UploadRow = Selectable<Tables['uploads']>;

const PAGE_SIZE = 40;
/** How long an offline device has to send the design, line or message that uses its upload. */
const UNREFERENCED_RETENTION_DAYS = 30;

export function getCollectionTime() {
  return addToNow(UNREFERENCED_RETENTION_DAYS, 'days');
}

export function toUserUpload(row: UploadRow): UserUpload {
  const { id, ownerId, storagePath, widthPx, heightPx, bgRemoved } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, ownerId, storagePath, widthPx, heightPx, bgRemoved, createdAt };
}

function selectOwnedUploads(database: Database, ownerId: string) {
  return database.selectFrom('uploads').selectAll().where('ownerId', '=', ownerId);
}

export function findOwnedUpload(database: Database, ownerId: string, id: string) {
  return selectOwnedUploads(database, ownerId).where('id', '=', id).executeTakeFirst();
}

/**
 * Returns the uploads that a request refers to, or throws `upload_not_found` unless each is
 * `ownerId`'s and has `purpose`. In a transaction, they cannot be collected until it ends.
 */
export async function requireUploads(
  database: Database,
  ownerId: string,
  purpose: UploadPurpose,
  storagePaths: string[],
): Promise<UploadRow[]> {
  if (storagePaths.length === 0) {
    return [];
  }
  const rows = await selectOwnedUploads(database, ownerId)
    .where('purpose', '=', purpose)
    .where('storagePath', '=', sql<string>`any(${storagePaths})`)
    .forKeyShare()
    .execute();
  const foundPaths = new Set(rows.map(row => row.storagePath));
  const missingPaths = storagePaths.filter(storagePath => !foundPaths.has(storagePath));
  if (missingPaths.length > 0) {
    throw new ApiError(
      'upload_not_found',
      `The caller has no upload with purpose ${purpose} at "${missingPaths[0]}"`,
      { purpose, storagePaths: missingPaths },
    );
  }
  return rows;
}

export async function requireUpload(
  database: Database,
  ownerId: string,
  purpose: UploadPurpose,
  storagePath: string,
): Promise<UploadRow> {
  const [upload] = await requireUploads(database, ownerId, purpose, [storagePath]);
  return upload!;
}

/** Lists "My uploads", newest first. */
export function listLibraryUploads(
  database: Database,
  ownerId: string,
  page: number,
): Promise<Page<UserUpload>> {
  const query = selectOwnedUploads(database, ownerId)
    .where('collectAfter', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  return selectPage(query, { page, pageSize: PAGE_SIZE }, toUserUpload);
}

/** Removes an image from "My uploads". Its file stays for as long as a design uses it. */
export async function removeLibraryUpload(database: Database, ownerId: string, id: string) {
  const { numUpdatedRows } = await database
    .updateTable('uploads')
    .set({ collectAfter: getCollectionTime() })
    .where(expression => expression.and({ id, ownerId, purpose: 'image' }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('not_found', `Upload ${id} does not exist`);
  }
}

/** Deletes uploads and queues the deletion of their files. */
export async function deleteUploads(transaction: Transaction, storagePaths: string[]) {
  if (storagePaths.length > 0) {
    await transaction.deleteFrom('uploads').where('storagePath', 'in', storagePaths).execute();
    await enqueueJob(transaction, 'deleteFiles', { storagePaths });
  }
}
