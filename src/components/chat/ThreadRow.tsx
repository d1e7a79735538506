import type { ChatThread } from '@surimono/contracts/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { StatusPill } from '@/components/common/StatusPill';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';

export function ThreadRow({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const navigation = useAppNavigation();
  const { userId, displayName, lastMessage, unreadCount } = thread;
  const preview = lastMessage.body || t('chat.attachment');
  return (
    <Touchable
      onPress={() => navigation.navigate('ChatThread', { userId, displayName })}
      style={[styles.line, styles.row]}
    >
      <Avatar displayName={displayName} size={44} />
      <View style={styles.summary}>
        <View style={styles.line}>
          <ThemedText bold numberOfLines={1} style={styles.summary}>
            {displayName}
          </ThemedText>
          <ThemedText variant="caption" tone="muted" tabular>
            {formatDateTime(lastMessage.sentAt)}
          </ThemedText>
        </View>
        <View style={styles.line}>
          <ThemedText
            variant="footnote"
            tone={unreadCount > 0 ? 'primary' : 'muted'}
            numberOfLines={1}
            style={styles.summary}
          >
            {lastMessage.senderRole === 'staff' ? t('chat.threads.reply', { preview }) : preview}
          </ThemedText>
          {unreadCount > 0 && (
            <StatusPill tone="accent" label={t('chat.threads.unread', { unreadCount })} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
