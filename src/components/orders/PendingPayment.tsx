import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineView } from '@/components/common/OfflineView';
import { Spinner } from '@/components/common/Spinner';
import { ThemedText } from '@/components/common/ThemedText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

export function PendingPayment() {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return <OfflineView message={t('commerce.payment.pending')} />;
  }
  return (
    <View aria-live="polite" style={styles.page}>
      <Spinner tone="accent" size="large" />
      <ThemedText role="heading" variant="title" centered>
        {t('commerce.confirmation.pending')}
      </ThemedText>
      <ThemedText tone="muted" centered>
        {t('commerce.payment.pending')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
