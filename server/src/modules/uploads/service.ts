import { detectFileType } from '@surimono/contracts/fileTypes';
import type { UploadPurpose, UserUpload } from '@surimono/contracts/uploads';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { findRecordedOutcome, type IdempotencyKey, runIdempotently } from '../../http/idempotency';
import { scheduleOrphanDeletion } from '../media/orphanDeletion';
import { getUploadDirectory } from '../media/paths';
import { writeImage } from '../media/renditions';
import type { ProcessedUpload } from './encodeUpload';
import { getCollectionTime, toUserUpload } from './repository';

interface UploadOptions {
  ownerId: string;
  purpose: UploadPurpose;
  bgRemoved?: boolean;
  idempotencyKey: IdempotencyKey | null;
}

/** A small PDF can describe a page that takes hours to draw. */
const CONVERSION_TIMEOUT_MS = 60_000;

/** Stores the files of a processed image, and then its row. */
export async function storeUpload(
  { database, storage }: Dependencies,
  image: ProcessedUpload,
  { ownerId, purpose, bgRemoved, idempotencyKey }: UploadOptions,
): Promise<UserUpload> {
  const id = randomUUID();
  const storagePath = `${getUploadDirectory(ownerId)}/${id}.${image.extension}`;

  const cancelDeletion = await scheduleOrphanDeletion(database, { storagePaths: [storagePath] });
  await writeImage(storage, storagePath, image);

  return runIdempotently(database, idempotencyKey, async transaction => {
    await cancelDeletion(transaction);
    const row = await transaction
      .insertInto('uploads')
      .values({
        id,
        ownerId,
        purpose,
        storagePath,
        bgRemoved,
        widthPx: image.widthPx,
        heightPx: image.heightPx,
        isBlank: image.isBlank,
        collectAfter: purpose === 'image' ? null : getCollectionTime(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toUserUpload(row);
  });
}

export async function createUpload(
  dependencies: Dependencies,
  bytes: Uint8Array,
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
    detectFileType(bytes) === 'pdf' ? AbortSignal.timeout(CONVERSION_TIMEOUT_MS) : undefined;
  const image = await dependencies.imagePool
    .run('processUpload', { bytes, purpose }, signal)
    .catch(error => {
      throw signal?.aborted
        ? new ApiError('file_too_complex', `Conversion exceeded ${CONVERSION_TIMEOUT_MS} ms`)
        : error;
    });
  return storeUpload(dependencies, image, options);
}
