import { randomUUID } from 'node:crypto';
import type { CoreJobPayloads } from '../../areas/core/jobs';
import type { Database, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { cancelJob, enqueueJob } from '../../jobs/queue';

const DELETION_DELAY_MS = 60 * 60_000;

/**
 * Schedules the deletion of `files` before they are written. The transaction that refers to them
 * must call the returned function, which cancels it, so it runs only if that never commits.
 */
export async function scheduleOrphanDeletion(
  database: Database,
  files: CoreJobPayloads['deleteFiles'],
): Promise<(transaction: Transaction) => Promise<void>> {
  const jobKey = `orphanDeletion:${randomUUID()}`;
  const runAt = new Date(Date.now() + DELETION_DELAY_MS);
  await enqueueJob(database, 'deleteFiles', files, { runAt, jobKey });
  return async transaction => {
    if (!(await cancelJob(transaction, jobKey))) {
      throw new ApiError('service_unavailable', "The request's files were collected as orphans");
    }
  };
}
