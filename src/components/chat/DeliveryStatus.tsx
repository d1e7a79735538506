import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useShowError } from '@/hooks/useShowError';
import type { ChatOutbox } from '@/queries/chat';
import type { OutboxEntry } from '@/sync/Outbox';
import { spacing } from '@/theme';

/** The state of an unsent message: sending, failed and retryable, or refused by the server. */
export function DeliveryStatus({ entry, outbox }: { entry: OutboxEntry; outbox: ChatOutbox }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showError = useShowError();
  if (!entry.refusal && !outbox.hasDeliveryFailed) {
    return (
      <View style={[styles.status, styles.sending]}>
        <Icon icon={Clock} tone="muted" size={12} />
        <ThemedText variant="caption" tone="muted">
          {t('chat.sending')}
        </ThemedText>
      </View>
    );
  }
  return (
    <View role="alert" style={styles.status}>
      <Icon icon={CircleAlert} tone="danger" size={15} />
      <ThemedText variant="footnote" tone="danger" style={styles.reason}>
        {entry.refusal ? getErrorMessage(entry.refusal) : t('chat.notSent')}
      </ThemedText>
      {!entry.refusal && (
        <Button compact variant="plain" label={t('common.retry')} onPress={outbox.retryDelivery} />
      )}
      <Button
        compact
        variant="plain"
        label={t('common.delete')}
        onPress={() => outbox.discardEntry(entry.id).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  sending: { marginTop: spacing.xs },
  reason: { flexShrink: 1 },
});
