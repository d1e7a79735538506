import {
  MAX_SAVED_ADDRESS_COUNT,
  type SaveAddressRequest,
  type SavedAddress,
} from '@surimono/contracts/addresses';
import { sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import { acquireAdvisoryLock } from '../../database/locks';
import { ApiError } from '../../http/apiError';

const selectAddresses = prepareLookup(['uuid'], (database, userId) =>
  database
    .selectFrom('addresses')
    .select(['id', 'address'])
    .where('userId', '=', userId)
    .orderBy('defaultedAt', order => order.desc().nullsLast())
    .orderBy('createdAt'),
);

/** The default is first: the address most recently chosen as such, or else the oldest. */
export async function listAddresses(database: Database, userId: string): Promise<SavedAddress[]> {
  const rows = await selectAddresses(database, userId);
  return rows.map(({ id, address }, index) => ({ ...address, id, isDefault: index === 0 }));
}

/** Creates or replaces the address with the client-generated `id`. */
export function saveAddress(
  database: Database,
  userId: string,
  id: string,
  { isDefault, ...address }: SaveAddressRequest,
): Promise<void> {
  const columns = {
    address: JSON.stringify(address),
    ...(isDefault && { defaultedAt: sql<Date>`now()` }),
  };
  return database.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `addresses:${userId}`);
    await transaction
      .insertInto('addresses')
      .values({ id, userId, ...columns })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(columns).where('addresses.userId', '=', userId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError(id));
    if ((await listAddresses(transaction, userId)).length > MAX_SAVED_ADDRESS_COUNT) {
      throw new ApiError(
        'address_limit_reached',
        `An account holds at most ${MAX_SAVED_ADDRESS_COUNT} addresses`,
      );
    }
  });
}

export async function deleteAddress(database: Database, userId: string, id: string): Promise<void> {
  await database
    .deleteFrom('addresses')
    .where(expression => expression.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

function createNotFoundError(id: string) {
  return new ApiError('not_found', `Address ${id} does not exist`);
}
