import type { ChatThread } from '@surimono/contracts/chat';
import type { Page } from '@surimono/contracts/paging';
import type { Role, User } from '@surimono/contracts/users';
import { sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import { selectPage } from '../../database/selectPage';

const PAGE_SIZE = 30;

function selectUnreadMessages(database: Database, senderRole: Role) {
  return database
    .selectFrom('chatMessages')
    .where('senderRole', '=', sql.lit(senderRole))
    .where('isRead', '=', sql.lit(false));
}

const countUnreadReplies = prepareLookup(['uuid'], (database, userId) =>
  selectUnreadMessages(database, 'staff')
    .where('userId', '=', userId)
    .select(({ fn }) => fn.countAll<number>().as('unreadCount')),
);

/** Counts a member's unread replies, or for staff the threads that have unread messages. */
export async function countUnread(
  database: Database,
  user: User,
): Promise<{ unreadCount: number }> {
  const [row] = await (user.role === 'staff'
    ? selectUnreadMessages(database, 'member')
        .select(({ fn }) => fn.count<number>('userId').distinct().as('unreadCount'))
        .execute()
    : countUnreadReplies(database, user.id));
  return row!;
}

/** Marks a thread as needing no reply, unless it has a message after `sentAt`. */
export async function resolveThread(
  database: Database,
  userId: string,
  sentAt: string,
): Promise<void> {
  await database
    .updateTable('chatThreads')
    .set({ isUnanswered: false })
    .where('userId', '=', userId)
    .where('lastMessageAt', '<=', new Date(sentAt))
    .execute();
}

export function listThreads(database: Database, page: number): Promise<Page<ChatThread>> {
  const query = database
    .selectFrom('chatThreads as thread')
    .innerJoin('users', 'users.id', 'thread.userId')
    .crossJoinLateral(expression =>
      expression
        .selectFrom('chatMessages')
        .select(['senderRole', 'body', 'attachmentPath', 'sentAt'])
        .whereRef('chatMessages.userId', '=', 'thread.userId')
        .orderBy('sentAt', 'desc')
        .limit(1)
        .as('lastMessage'),
    )
    .selectAll('lastMessage')
    .select(['thread.userId', 'displayName', 'email', 'isUnanswered'])
    .select(
      selectUnreadMessages(database, 'member')
        .where('userId', '=', sql.ref<string>('thread.userId'))
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .as('unreadCount'),
    )
    .orderBy('thread.isUnanswered', 'desc')
    .orderBy('thread.lastMessageAt', 'desc')
    .orderBy('thread.userId');
  return selectPage(
    query,
    { page, pageSize: PAGE_SIZE },
    ({ senderRole, body, attachmentPath, sentAt, unreadCount, ...member }) => ({
      ...member,
      unreadCount: unreadCount ?? 0,
      lastMessage: { senderRole, body, attachmentPath, sentAt: sentAt.toISOString() },
    }),
  );
}
