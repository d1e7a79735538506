import type { ChatMessage } from '@surimono/contracts/chat';
import type { Role } from '@surimono/contracts/users';
import type { MessageContent } from '@/sync/operations/chatOperations';
import type { OutboxEntry } from '@/sync/Outbox';

export interface ChatHistory {
  /** Oldest first. */
  messages: ChatMessage[];
  /**
   * `sentAt` of the last polled message. A message that this device sent does not advance it,
   * because a reply may have been stored just before that message.
   */
  cursor: string;
  hasOlder: boolean;
}

export interface ChatRow {
  key: string;
  content: MessageContent;
  isOwn: boolean;
  startsDay: boolean;
  /** Present until the server has stored the message. */
  outboxEntry?: OutboxEntry;
}

export function mergeMessages(history: ChatHistory, additions: ChatMessage[]): ChatHistory {
  const messagesById = new Map(
    [...history.messages, ...additions].map(message => [message.id, message]),
  );
  const messages = [...messagesById.values()].sort(
    (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
  );
  return { ...history, messages };
}

/** Returns the stored messages and the unsent ones as list rows, newest first. */
export function listChatRows(
  messages: ChatMessage[],
  outboxEntries: OutboxEntry<{ content: MessageContent }>[],
  ownRole: Role,
): ChatRow[] {
  // A poll can return a message whose own response was lost, so that it is still in the outbox.
  const storedKeys = new Set(messages.map(message => message.clientKey));
  const rows = [
    ...messages.map(message => {
      const isOwn = message.senderRole === ownRole;
      return { key: (isOwn && message.clientKey) || message.id, content: message, isOwn };
    }),
    ...outboxEntries
      .filter(entry => !storedKeys.has(entry.id))
      .map(entry => ({
        key: entry.id,
        content: entry.payload.content,
        isOwn: true,
        outboxEntry: entry,
      })),
  ];
  const days = rows.map(({ content }) => new Date(content.sentAt).toDateString());
  return rows
    .map((row, index) => ({ ...row, startsDay: days[index] !== days[index - 1] }))
    .reverse();
}
