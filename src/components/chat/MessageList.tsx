import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Conversation } from '@/api/chat';
import { Button } from '@/components/common/Button';
import { ImageGallery, type GalleryImage } from '@/components/common/ImageGallery';
import { useShowError } from '@/hooks/useShowError';
import { useOlderMessagesMutation, type ChatOutbox } from '@/queries/chat';
import { listChatRows, type ChatHistory, type ChatRow } from '@/queries/chatHistory';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';
import { DaySeparator } from './DaySeparator';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view only if the list is within this distance of the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  conversation: Conversation;
  history: ChatHistory;
  outbox: ChatOutbox;
}

export function MessageList({ conversation, history, outbox }: MessageListProps) {
  const { t } = useTranslation();
  const showError = useShowError();
  const olderMessages = useOlderMessagesMutation(conversation);
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [openImage, setOpenImage] = useState<GalleryImage>();
  const rows = useMemo(
    () => listChatRows(history.messages, outbox.entries, conversation.role),
    [history.messages, outbox.entries, conversation.role],
  );

  const lastUnsentId = outbox.entries.at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastUnsentId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        extraData={outbox}
        initialNumToRender={20}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.startsDay && <DaySeparator sentAt={item.content.sentAt} />}
            <MessageBubble
              row={item}
              senderLabel={
                !item.isOwn && conversation.role === 'member' ? t('chat.support') : undefined
              }
              opensOrder={conversation.role === 'member'}
              onOpenImage={setOpenImage}
            />
            {item.outboxEntry && <DeliveryStatus entry={item.outboxEntry} outbox={outbox} />}
          </View>
        )}
        ListFooterComponent={
          history.hasOlder ? (
            <Button
              variant="plain"
              label={t('chat.showEarlier')}
              loading={olderMessages.isPending}
              onPress={() =>
                olderMessages.mutate(history.messages[0]?.sentAt, { onError: showError })
              }
            />
          ) : null
        }
      />
      {openImage && <ImageGallery images={[openImage]} onClose={() => setOpenImage(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { paddingVertical: spacing.xs },
});
