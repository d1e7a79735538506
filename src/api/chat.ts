import {
  chatMessageSchema,
  chatMessagesSchema,
  chatThreadSchema,
  chatUnreadSchema,
  type ChatMessagesQuery,
  type SendChatMessageRequest,
} from '@surimono/contracts/chat';
import { createPageSchema } from '@surimono/contracts/paging';
import { roleSchema } from '@surimono/contracts/users';
import { z } from 'zod';
import type { HttpClient } from './httpClient';

/** A member's thread, and the side of it that the signed-in user writes for. */
export const conversationSchema = z.object({ userId: z.string(), role: roleSchema });
export type Conversation = z.infer<typeof conversationSchema>;

function getBasePath({ userId, role }: Conversation): string {
  return role === 'staff' ? `/staff/chat/threads/${userId}` : '/chat';
}

export function fetchChatMessages(
  http: HttpClient,
  conversation: Conversation,
  query: ChatMessagesQuery,
) {
  return http.requestJson('GET', `${getBasePath(conversation)}/messages`, chatMessagesSchema, {
    query,
  });
}

export function postChatMessage(
  http: HttpClient,
  conversation: Conversation,
  body: SendChatMessageRequest,
  idempotencyKey: string,
) {
  return http.requestJson('POST', `${getBasePath(conversation)}/messages`, chatMessageSchema, {
    body,
    idempotencyKey,
  });
}

export function markChatRead(http: HttpClient, conversation: Conversation, sentAt: string) {
  return http.sendRequest('POST', `${getBasePath(conversation)}/read`, { body: { sentAt } });
}

export function fetchChatUnread(http: HttpClient) {
  return http.requestJson('GET', '/chat/unread', chatUnreadSchema);
}

export function fetchChatThreads(http: HttpClient, page: number, signal: AbortSignal) {
  return http.requestJson('GET', '/staff/chat/threads', createPageSchema(chatThreadSchema), {
    query: { page },
    signal,
  });
}
