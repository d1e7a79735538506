import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { deleteUploads, getCollectionTime } from './repository';

const BATCH_SIZE = 500;

/** Returns the number of uploads that were examined. */
async function collectBatch(transaction: Transaction, areas: Dependencies['areas']) {
  // A request that is adding a reference holds a lock on its upload, which is skipped here.
  const candidates = await transaction
    .selectFrom('uploads')
    .select('storagePath')
    .where('collectAfter', '<', sql<Date>`now()`)
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const candidatePaths = candidates.map(({ storagePath }) => storagePath);
  if (candidatePaths.length === 0) {
    return 0;
  }

  const unreferencedPaths = new Set(candidatePaths);
  for (const area of areas) {
    const referencedPaths = (await area.findReferencedUploads?.(transaction, candidatePaths)) ?? [];
    referencedPaths.forEach(storagePath => unreferencedPaths.delete(storagePath));
  }
  await deleteUploads(transaction, [...unreferencedPaths]);
  await transaction
    .updateTable('uploads')
    .set({ collectAfter: getCollectionTime() })
    .where('storagePath', 'in', candidatePaths)
    .execute();
  return candidatePaths.length;
}

/** Deletes the uploads that are past `collectAfter` and that no area refers to. */
export async function collectUploads({ database, areas }: Dependencies): Promise<void> {
  let examinedCount: number;
  do {
    examinedCount = await database
      .transaction()
      .execute(transaction => collectBatch(transaction, areas));
  } while (examinedCount === BATCH_SIZE);
}
