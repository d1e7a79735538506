import type { RegisterRequest } from '@surimono/contracts/auth';
import type { Role } from '@surimono/contracts/users';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/queue';
import { hashPassword } from '../auth/passwords';
import { getUploadDirectory } from '../media/paths';
import { insertUser, selectUser, type UserRow } from './repository';

/** Creates an account on an operator's authority. Undefined if the address is registered. */
export async function createVerifiedUser(
  database: Database,
  { password, ...profile }: RegisterRequest & { role: Role },
): Promise<UserRow | undefined> {
  const passwordHash = await hashPassword(password);
  return insertUser(database, { ...profile, passwordHash, emailVerified: true });
}

/** Deletes the user's rows, most of them by cascade, and queues the deletion of the files. */
export function deleteAccount({ database, areas }: Dependencies, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    // The lock blocks new rows that refer to the user, so the hooks see every one.
    await selectUser(transaction, { id: userId }).forUpdate().execute();
    for (const area of areas) {
      await area.onAccountDeletion?.(transaction, userId);
    }
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    // Staff requests about the user have its id in their path.
    await transaction
      .deleteFrom('idempotencyKeys')
      .where(
        'userId',
        'in',
        transaction.selectFrom('users').select('id').where('role', '=', 'staff'),
      )
      .where('scope', 'like', `%${userId}%`)
      .execute();
    await enqueueJob(transaction, 'deleteFiles', { directories: [getUploadDirectory(userId)] });
  });
}
