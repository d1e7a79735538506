import type { User } from '@surimono/contracts/users';
import type { Database, Transaction } from '../../database/connection';
import { deleteUploads } from '../uploads/repository';

/** A sent attachment is visible to the thread's member and to staff. */
export async function canReadAttachment(database: Database, user: User, storagePath: string) {
  const message = await database
    .selectFrom('chatMessages')
    .select('id')
    .where('attachmentPath', '=', storagePath)
    .$if(user.role !== 'staff', query => query.where('userId', '=', user.id))
    .executeTakeFirst();
  return message !== undefined;
}

export async function findAttachedUploads(database: Database, storagePaths: string[]) {
  const rows = await database
    .selectFrom('chatMessages')
    .select('attachmentPath')
    .where('attachmentPath', 'in', storagePaths)
    .execute();
  return rows.flatMap(({ attachmentPath }) => attachmentPath ?? []);
}

/** Deletes the user's thread with the files that staff attached only there. */
async function deleteThread(transaction: Transaction, userId: string): Promise<void> {
  const messages = await transaction
    .deleteFrom('chatMessages')
    .where('userId', '=', userId)
    .returning('attachmentPath')
    .execute();
  const storagePaths = messages.flatMap(({ attachmentPath }) => attachmentPath ?? []);
  if (storagePaths.length > 0) {
    const sharedPaths = await findAttachedUploads(transaction, storagePaths);
    await deleteUploads(
      transaction,
      storagePaths.filter(path => !sharedPaths.includes(path)),
    );
  }
}

/** Removes a staff member's files from the replies that stay in members' threads. */
async function detachUploads(transaction: Transaction, ownerId: string): Promise<void> {
  const ownedPaths = transaction
    .selectFrom('uploads')
    .select('storagePath')
    .where('ownerId', '=', ownerId);
  await transaction
    .deleteFrom('chatMessages')
    .where('attachmentPath', 'in', ownedPaths)
    .where('body', '=', '')
    .execute();
  await transaction
    .updateTable('chatMessages')
    .set({ attachmentPath: null, attachmentWidthPx: null, attachmentHeightPx: null })
    .where('attachmentPath', 'in', ownedPaths)
    .execute();
}

export async function deleteChatData(transaction: Transaction, userId: string): Promise<void> {
  await deleteThread(transaction, userId);
  await detachUploads(transaction, userId);
}
