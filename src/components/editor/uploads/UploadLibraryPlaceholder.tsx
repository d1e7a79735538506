import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineQueryStatus } from '@/components/common/InlineQueryStatus';
import { Skeleton } from '@/components/common/Skeleton';
import { ThemedText } from '@/components/common/ThemedText';
import { spacing } from '@/theme';
import { PanelRow } from '../controls/PanelRow';

interface UploadLibraryPlaceholderProps {
  query: { isPending: boolean; isError: boolean; refetch(): unknown };
  columnCount: number;
}

/** Stands in for the grid while it has no image to show. */
export function UploadLibraryPlaceholder({ query, columnCount }: UploadLibraryPlaceholderProps) {
  const { t } = useTranslation();
  if (query.isPending || query.isError) {
    return (
      <InlineQueryStatus
        query={query}
        skeleton={
          <PanelRow>
            {Array.from({ length: columnCount }, (_, index) => (
              <Skeleton key={index} style={styles.skeleton} />
            ))}
          </PanelRow>
        }
      />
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
