import {
  chatMessagesSchema,
  chatThreadSchema,
  type SendChatMessageRequest,
} from '@surimono/contracts/chat';
import { createPageSchema } from '@surimono/contracts/paging';
import { memberSummarySchema } from '@surimono/contracts/staff/orders';
import { uploadSchema } from '@surimono/contracts/uploads';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';

const POLL_INTERVAL_MS = 3000;
const threadPageSchema = createPageSchema(chatThreadSchema);

const getThreadPath = (userId: string) => `/staff/chat/threads/${userId}`;

export function useThreadsQuery(page: number) {
  return useQuery({
    queryKey: ['threads', page],
    queryFn: () => requestJson('GET', '/staff/chat/threads', threadPageSchema, { query: { page } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useMemberQuery(userId: string) {
  return useQuery({
    queryKey: ['member', userId],
    queryFn: () =>
      requestJson('GET', `/staff/members/${encodeURIComponent(userId)}`, memberSummarySchema),
  });
}

/** `data` is oldest first; the next page holds earlier messages. */
export function useMessagesQuery(userId: string) {
  return useInfiniteQuery({
    queryKey: ['messages', userId],
    queryFn: ({ pageParam }) =>
      requestJson('GET', `${getThreadPath(userId)}/messages`, chatMessagesSchema, {
        query: { before: pageParam },
      }),
    initialPageParam: '',
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items[0]?.sentAt : null),
    select: ({ pages }) => pages.toReversed().flatMap(page => page.items),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useUploadAttachment() {
  return useMutation({
    mutationFn: (file: File) =>
      requestJson('POST', '/uploads', uploadSchema, {
        query: { purpose: 'chatAttachment' },
        body: file,
      }),
  });
}

export function useSendReply(userId: string) {
  return useMutation({
    mutationFn: (options: { body: SendChatMessageRequest; idempotencyKey: string }) =>
      sendRequest('POST', `${getThreadPath(userId)}/messages`, options),
  });
}

/** Marks the thread as read, or as needing no reply, up to a message's `sentAt`. */
export function useMarkThread(userId: string, action: 'read' | 'resolve') {
  return useMutation({
    mutationFn: (sentAt: string) =>
      sendRequest('POST', `${getThreadPath(userId)}/${action}`, { body: { sentAt } }),
  });
}
