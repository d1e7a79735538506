import { detectFileType, HEADER_BYTE_LENGTH } from '@surimono/contracts/fileTypes';
import type { UploadPurpose, UserUpload } from '@surimono/contracts/uploads';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { findRecordedOutcome, type IdempotencyKey, runIdempotently } from '../../http/idempotency';
import { scheduleOrphanDeletion } from '../media/orphanDeletion';
import { getUploadDirectory } from '../media/paths';
import { getCollectionTime, toUserUpload } from './repository';
import { listPossiblePaths, type StoredImage, type UploadTarget } from './uploadTarget';

interface UploadOptions {
  ownerId: string;
  purpose: UploadPurpose;
  bgRemoved?: boolean;
  idempotencyKey: IdempotencyKey | null;
}

/** A small PDF can describe a page that takes hours to draw. */
const CONVERSION_TIMEOUT_MS = 60_000;

/** Has `writeFiles` store the files of a new upload, and then inserts its row. */
export async function storeUpload(
  { database, configuration }: Dependencies,
  { ownerId, purpose, bgRemoved, idempotencyKey }: UploadOptions,
  writeFiles: (target: UploadTarget) => Promise<StoredImage>,
): Promise<UserUpload> {
  const id = randomUUID();
  const target = {
    storageOptions: configuration.storage,
    basePath: `${getUploadDirectory(ownerId)}/${id}`,
  };
  const cancelDeletion = await scheduleOrphanDeletion(database, {
    storagePaths: listPossiblePaths(target),
  });
  const image = await writeFiles(target);

  return runIdempotently(database, idempotencyKey, async transaction => {
    await cancelDeletion(transaction);
    const row = await transaction
      .insertInto('uploads')
      .values({
        id,
        ownerId,
        purpose,
        bgRemoved,
        ...image,
        collectAfter: purpose === 'image' ? null : getCollectionTime(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toUserUpload(row);
  });
}

export async function createUpload(
  dependencies: Dependencies,
  chunks: Uint8Array[],
  options: UploadOptions,
): Promise<UserUpload> {
  const { purpose, idempotencyKey } = options;
  const outcome =
    idempotencyKey &&
    (await findRecordedOutcome<UserUpload>(dependencies.database, idempotencyKey));
  if (outcome) {
    return outcome.result;
  }
  const signal =
    detectFileType(Buffer.concat(chunks, HEADER_BYTE_LENGTH)) === 'pdf'
      ? AbortSignal.timeout(CONVERSION_TIMEOUT_MS)
      : undefined;
  return storeUpload(dependencies, options, target =>
    dependencies.imagePool
      .run('storeImage', { purpose, target }, { chunks, signal })
      .catch(error => {
        throw signal?.aborted
          ? new ApiError('file_too_complex', `Conversion exceeded ${CONVERSION_TIMEOUT_MS} ms`)
          : error;
      }),
  );
}
