import {
  CONFLICT_COPY_SUFFIX,
  type DeleteDesignQuery,
  MAX_TITLE_LENGTH,
} from '@surimono/contracts/designs';
import { truncateText } from '@surimono/contracts/fields';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Transaction } from '../../database/connection';
import {
  allocateChangeNumber,
  type DesignRow,
  findDesign,
  findTombstone,
  writeDesign,
} from './repository';

/** Whether `stored` holds an edit that the writing device has not seen. */
export function hasDiverged(stored: DesignRow, { baseUpdatedAt, deviceId }: DeleteDesignQuery) {
  const isSameBase = baseUpdatedAt && Date.parse(baseUpdatedAt) === stored.updatedAt.getTime();
  const isSameDevice = deviceId && deviceId === stored.deviceId;
  return !isSameBase && !isSameDevice;
}

/** Identifies what a member would regard as one version of a design. */
export function getContentKey({ formatId, variantId, title, documentHash }: DesignRow): string {
  return JSON.stringify([formatId, variantId, title, documentHash]);
}

/**
 * Stores a losing version as a design of its own, and returns its id. The id derives from the
 * content, so a repeated request adds nothing. Null if the member has already deleted that copy.
 */
export async function storeConflictCopy(
  transaction: Transaction,
  version: DesignRow,
): Promise<string | null> {
  const { ownerId } = version;
  const name = `surimono:${ownerId}/${version.id}/${getContentKey(version)}`;
  const id = createNameBasedUuid(Buffer.from(name), createNameBasedUuid.URL);
  if (await findTombstone(transaction, { id, ownerId })) {
    return null;
  }
  if (!(await findDesign(transaction, { id, ownerId }))) {
    const title = truncateText(version.title, MAX_TITLE_LENGTH - CONFLICT_COPY_SUFFIX.length);
    await writeDesign(transaction, {
      ...version,
      id,
      title: `${title}${CONFLICT_COPY_SUFFIX}`.trim(),
      favourite: false,
      conflictSourceId: version.id,
      deviceId: null,
      changeNumber: await allocateChangeNumber(transaction, ownerId),
    });
  }
  return id;
}
