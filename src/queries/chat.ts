import { chatMessageSchema, type ChatMessage } from '@surimono/contracts/chat';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import {
  fetchChatMessages,
  fetchChatThreads,
  fetchChatUnread,
  markChatRead,
  type Conversation,
} from '@/api/chat';
import { useHttpClient } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useSyncEvent } from '@/hooks/useSyncEvent';
import { sendChatMessage, type MessageContent } from '@/sync/operations/chatOperations';
import { mergeMessages, type ChatHistory } from './chatHistory';
import { usePagedQuery } from './usePagedQuery';

const VISIBLE_POLL_INTERVAL_MS = 3000;
const BACKGROUND_POLL_INTERVAL_MS = 30_000;
const INITIAL_CURSOR = new Date(0).toISOString();

export const EMPTY_HISTORY: ChatHistory = { messages: [], cursor: INITIAL_CURSOR, hasOlder: false };
const UNREAD_KEY = ['chat', 'unread'];

/** Polling starts after the first load; before it, each attempt would hide the error state. */
function getPollInterval({ state }: { state: { data: unknown } }) {
  return state.data !== undefined && VISIBLE_POLL_INTERVAL_MS;
}

function getHistoryKey(userId: string) {
  return ['chat', 'history', userId];
}

/** The thread's messages, polled while `isVisible`. */
export function useChatHistoryQuery(conversation: Conversation, isVisible: boolean) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = getHistoryKey(conversation.userId);
  const getCachedHistory = () => queryClient.getQueryData<ChatHistory>(queryKey);

  async function fetchHistory(): Promise<ChatHistory> {
    const previous = getCachedHistory();
    if (!previous) {
      const { items, hasMore } = await fetchChatMessages(http, conversation, {});
      return { messages: items, cursor: items.at(-1)?.sentAt ?? INITIAL_CURSOR, hasOlder: hasMore };
    }
    const additions: ChatMessage[] = [];
    let { cursor } = previous;
    for (let hasMore = true; hasMore;) {
      const page = await fetchChatMessages(http, conversation, { since: cursor });
      additions.push(...page.items);
      cursor = page.items.at(-1)?.sentAt ?? cursor;
      hasMore = page.hasMore;
    }
    // Sent or older messages may have entered the cache during the requests.
    return { ...mergeMessages(getCachedHistory() ?? previous, additions), cursor };
  }

  useSyncEvent(event => {
    if (event.type === 'operationCompleted' && event.kind === sendChatMessage.kind) {
      const message = chatMessageSchema.parse(event.result);
      queryClient.setQueryData<ChatHistory>(
        getHistoryKey(message.userId),
        history => history && mergeMessages(history, [message]),
      );
    }
  });

  return useQuery({
    queryKey,
    queryFn: fetchHistory,
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: getPollInterval,
  });
}

export function useOlderMessagesMutation(conversation: Conversation) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before: string | undefined) => fetchChatMessages(http, conversation, { before }),
    onSuccess({ items, hasMore }) {
      queryClient.setQueryData<ChatHistory>(
        getHistoryKey(conversation.userId),
        history => history && { ...mergeMessages(history, items), hasOlder: hasMore },
      );
    },
  });
}

/** Marks the thread as read up to `sentAt`, whenever that is given and changes. */
export function useReadReceipt({ userId, role }: Conversation, sentAt: string | undefined): void {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const { mutate: sendReceipt } = useMutation({
    mutationFn: (lastSentAt: string) => markChatRead(http, { userId, role }, lastSentAt),
    networkMode: 'online',
    retry: 3,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY }),
  });
  useEffect(() => {
    if (sentAt) {
      sendReceipt(sentAt);
    }
  }, [sentAt, sendReceipt]);
}

/** The thread's unsent messages. They survive a restart, and are retried in the background. */
export function useChatOutbox(conversation: Conversation) {
  const { outbox } = useWorkspace();
  const allEntries = useOutboxEntries(sendChatMessage);
  const delivery = useMutation({ mutationFn: () => outbox.sendEntries(sendChatMessage) });
  return {
    entries: useMemo(
      () => allEntries.filter(({ payload }) => payload.conversation.userId === conversation.userId),
      [allEntries, conversation.userId],
    ),
    hasDeliveryFailed: delivery.isError,
    retryDelivery: () => delivery.mutate(),
    discardEntry: (entryId: string) => outbox.removeEntry(entryId),
    async sendMessage(content: MessageContent) {
      const mediaRefs = content.attachmentPath ? [content.attachmentPath] : [];
      await outbox.addEntry(sendChatMessage, { conversation, content }, mediaRefs);
      delivery.mutate();
    },
  };
}

export type ChatOutbox = ReturnType<typeof useChatOutbox>;

export function useUnreadChatCount(): number {
  const http = useHttpClient();
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => fetchChatUnread(http),
    refetchInterval: BACKGROUND_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

export function useChatThreadsQuery(isVisible: boolean) {
  const http = useHttpClient();
  return usePagedQuery({
    queryKey: ['chat', 'threads'],
    async fetchPage(page, signal) {
      const { items, next } = await fetchChatThreads(http, page, signal);
      return { items: items.map(thread => ({ ...thread, id: thread.userId })), next };
    },
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: getPollInterval,
  });
}
