import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { ThemedText } from '@/components/common/ThemedText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { PanelRow } from '../controls/PanelRow';

interface UploadLibraryPlaceholderProps {
  query: { isPending: boolean; isError: boolean; refetch(): unknown };
  columnCount: number;
}

/** Stands in for the grid while it has no image to show. */
export function UploadLibraryPlaceholder({ query, columnCount }: UploadLibraryPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline && (query.isPending || query.isError)) {
    return <Notice title={t('common.offlineTitle')} message={t('common.offlineMessage')} />;
  }
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Notice tone="danger" message={t('common.errorTitle')} action={action} />;
  }
  if (query.isPending) {
    return (
      <PanelRow>
        {Array.from({ length: columnCount }, (_, index) => (
          <Skeleton key={index} style={styles.skeleton} />
        ))}
      </PanelRow>
    );
  }
  return (
    <ThemedText variant="footnote" tone="muted" centered style={styles.message}>
      {t('images.library.empty')}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, aspectRatio: 1 },
  message: { paddingVertical: spacing.md },
});
