import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';

interface PagedListFooterProps {
  query: {
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    isFetching: boolean;
    loadNextPage(): void;
  };
}

/** The end of an endless list: the next page is loading, waits for the network, or has failed. */
export function PagedListFooter({ query }: PagedListFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) {
    return null;
  }
  const hasFailed = query.isFetchNextPageError && !query.isFetching;
  return (
    <View style={styles.footer}>
      {isOnline && !hasFailed ? (
        <Spinner />
      ) : (
        <ThemedText variant="footnote" tone="muted">
          {t(isOnline ? 'catalog.loadMoreFailed' : 'common.offlineTitle')}
        </ThemedText>
      )}
      {isOnline && hasFailed && (
        <Button compact variant="tonal" label={t('common.retry')} onPress={query.loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
