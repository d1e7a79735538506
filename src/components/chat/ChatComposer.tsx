import { MAX_MESSAGE_LENGTH, sendChatMessageRequestSchema } from '@surimono/contracts/chat';
import type { ImageSource } from '@surimono/document';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Package from 'lucide-react-native/icons/package';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MediaImage } from '@/components/common/MediaImage';
import { Notice } from '@/components/common/Notice';
import { ThemedText } from '@/components/common/ThemedText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowError } from '@/hooks/useShowError';
import { useLocale } from '@/i18n/useLocale';
import type { MessageContent } from '@/sync/operations/chatOperations';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme';
import { AttachImageButton } from './AttachImageButton';
import { MessageInput } from './MessageInput';
import { useMessageDraft } from './useMessageDraft';

/** The order that the next message is about. */
export interface OrderLink {
  orderId: string;
  orderNumber: string;
  onRemove(): void;
}

interface ChatComposerProps {
  threadUserId: string;
  orderLink?: OrderLink;
  onSend(content: MessageContent): Promise<void>;
}

export function ChatComposer({ threadUserId, orderLink, onSend }: ChatComposerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const showError = useShowError();
  const [text, setText] = useMessageDraft(threadUserId);
  const [attachment, setAttachment] = useState<ImageSource>();
  const request = sendChatMessageRequestSchema.safeParse({
    body: text,
    attachmentPath: attachment?.imageRef,
  });
  const isTooLong = !request.success && text.trim() !== '';

  function sendMessage() {
    onSend({
      body: text.trim(),
      attachmentPath: attachment?.imageRef ?? null,
      attachmentWidthPx: attachment?.sourceSize?.width ?? null,
      attachmentHeightPx: attachment?.sourceSize?.height ?? null,
      orderId: orderLink?.orderId ?? null,
      orderNumber: orderLink?.orderNumber ?? null,
      sentAt: new Date().toISOString(),
    }).catch(showError);
    setText('');
    setAttachment(undefined);
    orderLink?.onRemove();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        {isTooLong && (
          <Notice
            tone="danger"
            message={t('chat.tooLong', { maximum: formatNumber(MAX_MESSAGE_LENGTH) })}
          />
        )}
        {orderLink && (
          <View style={[styles.addition, styles.order]}>
            <Icon icon={Package} tone="accent" size={18} />
            <ThemedText variant="footnote" bold>
              {t('chat.aboutOrder', { orderNumber: orderLink.orderNumber })}
            </ThemedText>
            <IconButton
              icon={X}
              iconSize={18}
              tone="muted"
              label={t('chat.removeOrder')}
              onPress={orderLink.onRemove}
            />
          </View>
        )}
        {attachment && (
          <View style={styles.addition}>
            <MediaImage
              mediaRef={attachment.imageRef}
              label={t('chat.attachment')}
              style={styles.preview}
            />
            <IconButton
              icon={X}
              iconSize={18}
              tone="muted"
              label={t('chat.removeAttachment')}
              onPress={() => setAttachment(undefined)}
            />
          </View>
        )}
        <View style={styles.controls}>
          <AttachImageButton onAttach={setAttachment} />
          <MessageInput value={text} onChangeText={setText} />
          <IconButton
            icon={ArrowUp}
            variant="filled"
            label={t('chat.send')}
            disabled={!isOnline || !request.success}
            onPress={sendMessage}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.sm },
  addition: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceControl,
  },
  order: { gap: spacing.sm, paddingLeft: spacing.md },
  preview: { width: 64, height: 64 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
