import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TileGridSkeleton } from '@/components/browse/TileGridSkeleton';
import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { ErrorView } from '@/components/common/ErrorView';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useDrafts } from '@/hooks/useDrafts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/routes';
import { radii, spacing } from '@/theme';
import { SearchableCardGrid, type CardGridProps } from './SearchableCardGrid';

export function DesignCollection(gridProps: CardGridProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { statusStore, requestSync } = useWorkspace();
  const { hasSynced, error } = useStore(statusStore);
  const isOnline = useIsOnline();
  const drafts = useDrafts();
  const newDesignAction = {
    label: t('browse.newDesign'),
    icon: Plus,
    onPress: () => navigation.navigate('FormatPicker'),
  };

  if (drafts.length > 0) {
    return (
      <>
        <SearchableCardGrid {...gridProps} items={drafts} />
        <Button {...newDesignAction} style={styles.floatingButton} />
      </>
    );
  }
  if (!isOnline && !hasSynced) {
    return (
      <EmptyView
        icon={WifiOff}
        title={t('common.offlineTitle')}
        message={t('browse.designs.offlineMessage')}
        action={newDesignAction}
      />
    );
  }
  if (!hasSynced) {
    return error ? <ErrorView error={error} onRetry={requestSync} /> : <TileGridSkeleton />;
  }
  return (
    <EmptyView
      icon={LayoutGrid}
      title={t('browse.designs.emptyTitle')}
      message={t('browse.designs.emptyMessage')}
      action={newDesignAction}
    />
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: '0 4px 14px #00000047',
  },
});
