import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '@/api/chat';
import { EmptyView } from '@/components/common/EmptyView';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { EMPTY_HISTORY, useChatHistoryQuery, useChatOutbox, useReadReceipt } from '@/queries/chat';
import { ChatComposer, type OrderLink } from './ChatComposer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';

export function ConversationView({
  conversation,
  orderLink,
}: {
  conversation: Conversation;
  orderLink?: OrderLink;
}) {
  const { t } = useTranslation();
  const isVisible = useIsFocused();
  const isOnline = useIsOnline();
  const historyQuery = useChatHistoryQuery(conversation, isVisible);
  const outbox = useChatOutbox(conversation);
  const lastReceived = historyQuery.data?.messages
    .filter(message => message.senderRole !== conversation.role)
    .at(-1);
  useReadReceipt(conversation, isVisible ? lastReceived?.sentAt : undefined);
  // A message that is waiting stays visible even if the history has not loaded.
  const shownHistory = historyQuery.data ?? (outbox.entries.length > 0 ? EMPTY_HISTORY : undefined);

  return (
    <>
      {!isOnline && shownHistory && (
        <Notice
          icon={WifiOff}
          title={t('common.offlineTitle')}
          message={t('chat.offline')}
          style={styles.banner}
        />
      )}
      <View style={styles.history}>
        <QueryView
          query={{ data: shownHistory, error: historyQuery.error, refetch: historyQuery.refetch }}
          skeleton={<ConversationSkeleton />}
        >
          {history =>
            history.messages.length + outbox.entries.length > 0 ? (
              <MessageList conversation={conversation} history={history} outbox={outbox} />
            ) : (
              <EmptyView
                icon={MessageCircle}
                title={t('chat.emptyTitle')}
                message={t('chat.emptyMessage')}
              />
            )
          }
        </QueryView>
      </View>
      <ChatComposer
        threadUserId={conversation.userId}
        orderLink={orderLink}
        onSend={outbox.sendMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
  history: { flex: 1, overflow: 'hidden' },
});
