import type {
  ChatMessage,
  ChatMessages,
  ChatMessagesQuery,
  SendChatMessageRequest,
} from '@surimono/contracts/chat';
import type { Role } from '@surimono/contracts/users';
import { type Selectable, sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database, Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/apiError';
import { type IdempotencyKey, runIdempotently } from '../../http/idempotency';
import { selectUser } from '../account/repository';
import { requireUpload } from '../uploads/repository';

/** A caller's position in a member's thread. */
export interface Participant {
  threadUserId: string;
  callerId: string;
  role: Role;
}

const PAGE_SIZE = 50;

function toChatMessage(row: Selectable<Tables['chatMessages']>): ChatMessage {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

function prepareMessageQuery(direction: 'asc' | 'desc') {
  return prepareLookup(['uuid', 'timestamptz', 'timestamptz'], (database, userId, since, before) =>
    database
      .selectFrom('chatMessages')
      .selectAll()
      .where('userId', '=', userId)
      .where('sentAt', '>', sql<Date>`coalesce(${since}, '-infinity')`)
      .where('sentAt', '<', sql<Date>`coalesce(${before}, 'infinity')`)
      .orderBy('sentAt', direction)
      .limit(sql.lit(PAGE_SIZE + 1)),
  );
}

const selectEarliestMessages = prepareMessageQuery('asc');
const selectLatestMessages = prepareMessageQuery('desc');

export async function listMessages(
  database: Database,
  { threadUserId }: Participant,
  { since, before }: ChatMessagesQuery,
): Promise<ChatMessages> {
  const parseBound = (timestamp?: string) => (timestamp ? new Date(timestamp) : null);
  const selectMessages = since ? selectEarliestMessages : selectLatestMessages;
  const rows = await selectMessages(database, threadUserId, parseBound(since), parseBound(before));
  const items = rows.slice(0, PAGE_SIZE).map(toChatMessage);
  return { items: since ? items : items.reverse(), hasMore: rows.length > PAGE_SIZE };
}

/**
 * Returns a time after the thread's last message, and holds the thread's row lock until the
 * transaction ends. A reader that has seen one message has therefore seen every earlier one.
 */
async function allocateSentAt(
  transaction: Transaction,
  userId: string,
  senderRole: Role,
): Promise<Date> {
  const isUnanswered = senderRole === 'member';
  await selectUser(transaction, { id: userId })
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `User ${userId} does not exist`));
  const { lastMessageAt } = await transaction
    .insertInto('chatThreads')
    .values({ userId, isUnanswered, lastMessageAt: sql`clock_timestamp()` })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({
        isUnanswered,
        lastMessageAt: sql`greatest(clock_timestamp(), chat_threads.last_message_at + '1 ms')`,
      }),
    )
    .returning('lastMessageAt')
    .executeTakeFirstOrThrow();
  return lastMessageAt;
}

function requireOrder(database: Database, userId: string, id: string) {
  return database
    .selectFrom('orders')
    .select(['id as orderId', 'orderNumber'])
    .where(expression => expression.and({ id, userId }))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Order ${id} does not exist`));
}

export async function sendMessage(
  database: Database,
  { threadUserId, callerId, role }: Participant,
  { body, attachmentPath, orderId }: SendChatMessageRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<ChatMessage> {
  // Only the id is recorded, because a staff member's key outlives the member's account.
  const { id } = await runIdempotently(database, idempotencyKey, async transaction => {
    const attachment = attachmentPath
      ? await requireUpload(transaction, callerId, 'chatAttachment', attachmentPath)
      : undefined;
    return transaction
      .insertInto('chatMessages')
      .values({
        userId: threadUserId,
        senderRole: role,
        body,
        attachmentPath,
        attachmentWidthPx: attachment?.widthPx,
        attachmentHeightPx: attachment?.heightPx,
        ...(orderId && (await requireOrder(transaction, threadUserId, orderId))),
        clientKey: idempotencyKey?.key,
        sentAt: await allocateSentAt(transaction, threadUserId, role),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const row = await database
    .selectFrom('chatMessages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'The thread was deleted'));
  return toChatMessage(row);
}

export async function markMessagesRead(
  database: Database,
  { threadUserId, role }: Participant,
  sentAt: string,
): Promise<void> {
  await database
    .updateTable('chatMessages')
    .set({ isRead: true })
    .where('userId', '=', threadUserId)
    .where('senderRole', '=', role === 'staff' ? 'member' : 'staff')
    .where('isRead', '=', false)
    .where('sentAt', '<=', new Date(sentAt))
    .execute();
}
