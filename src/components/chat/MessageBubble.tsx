import Package from 'lucide-react-native/icons/package';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import type { GalleryImage } from '@/components/common/ImageGallery';
import { StatusPill } from '@/components/common/StatusPill';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import type { ChatRow } from '@/queries/chatHistory';
import { createThemedStyles, radii, spacing } from '@/theme';
import { MessageAttachment } from './MessageAttachment';

interface MessageBubbleProps {
  row: ChatRow;
  senderLabel?: string;
  /** Staff open orders in the console, so for them the order is only named. */
  opensOrder: boolean;
  onOpenImage(image: GalleryImage): void;
}

export const MessageBubble = memo(function Bubble({
  row,
  senderLabel,
  opensOrder,
  onOpenImage,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { content, isOwn, outboxEntry } = row;
  const { body, attachmentPath, orderId, orderNumber } = content;
  const orderLabel = t('chat.order', { orderNumber });
  return (
    <View style={[styles.message, isOwn ? styles.own : styles.received]}>
      {orderId !== null && (
        <View>
          {opensOrder ? (
            <Chip
              icon={Package}
              label={orderLabel}
              onPress={() => navigation.navigate('OrderDetail', { orderId })}
            />
          ) : (
            <StatusPill icon={Package} tone="info" label={orderLabel} />
          )}
        </View>
      )}
      {attachmentPath !== null && (
        <MessageAttachment
          mediaRef={attachmentPath}
          widthPx={content.attachmentWidthPx ?? 1}
          heightPx={content.attachmentHeightPx ?? 1}
          onOpen={onOpenImage}
        />
      )}
      {body !== '' && (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
          <ThemedText selectable tone={isOwn ? 'onAccent' : 'primary'}>
            {body}
          </ThemedText>
        </View>
      )}
      {!outboxEntry && (
        <ThemedText variant="caption" tone="muted" tabular>
          {[senderLabel, formatTime(content.sentAt)].filter(Boolean).join(' · ')}
        </ThemedText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  message: { maxWidth: '82%', gap: spacing.xs },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  received: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accentFill },
  receivedBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surfaceControl },
}));
