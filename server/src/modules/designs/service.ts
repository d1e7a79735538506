import type { DeleteDesignQuery, Design } from '@surimono/contracts/designs';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { hasDiverged, storeConflictCopy } from './conflicts';
import {
  allocateChangeNumber,
  createDesignNotFoundError,
  type DesignKey,
  findDesign,
  findTombstone,
  toDesign,
} from './repository';

export async function getDesign(database: Database, key: DesignKey): Promise<Design> {
  const row = await findDesign(database, key);
  if (!row) {
    throw createDesignNotFoundError(key.id);
  }
  return toDesign(row);
}

export async function setDesignFavourite(database: Database, key: DesignKey, favourite: boolean) {
  await database.transaction().execute(async transaction =>
    transaction
      .updateTable('designs')
      .set({ favourite, changeNumber: await allocateChangeNumber(transaction, key.ownerId) })
      .where(expression => expression.and(key))
      .returning('id')
      .executeTakeFirstOrThrow(() => createDesignNotFoundError(key.id)),
  );
}

export function deleteDesign(
  { database, areas }: Dependencies,
  key: DesignKey,
  origin: DeleteDesignQuery,
): Promise<void> {
  const { deviceId, baseUpdatedAt } = origin;
  return database.transaction().execute(async transaction => {
    const changeNumber = await allocateChangeNumber(transaction, key.ownerId);
    if (await findTombstone(transaction, key)) {
      return;
    }
    const stored = await findDesign(transaction, key);
    // A device may delete a design whose first write is still in flight; the tombstone stops it.
    if (!stored && !deviceId) {
      throw createDesignNotFoundError(key.id);
    }
    if (stored) {
      if ((deviceId || baseUpdatedAt) && hasDiverged(stored, origin)) {
        await storeConflictCopy(transaction, stored);
      }
      for (const area of areas) {
        await area.onDesignDeletion?.(transaction, key);
      }
      await transaction.deleteFrom('designs').where('id', '=', key.id).execute();
    }
    await transaction
      .insertInto('designTombstones')
      .values({ ...key, deviceId, changeNumber, documentHash: stored?.documentHash })
      .execute();
  });
}
