import type { PhotoAsset } from '@surimono/contracts/assets';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoQuery } from '@/api/assets';
import { EmptyView } from '@/components/common/EmptyView';
import { ErrorView } from '@/components/common/ErrorView';
import { OfflineView } from '@/components/common/OfflineView';
import { ThemedText } from '@/components/common/ThemedText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotosQuery } from '@/queries/assets';
import { spacing } from '@/theme';
import { AssetGrid } from '../AssetGrid';
import { PhotoTile } from './PhotoTile';

interface PhotoResultsProps {
  criteria: PhotoQuery;
  /** Offered when there is no result. */
  emptyAction: { label: string; onPress(): void };
  onChoose(photo: PhotoAsset): void;
  onPreview(preview: { photos: PhotoAsset[]; initialIndex: number }): void;
}

const MIN_TILE_WIDTH = 180;
const SKELETON_ASPECT_RATIOS = [1.5, 0.8, 1.2];

export function PhotoResults({ criteria, emptyAction, onChoose, onPreview }: PhotoResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = usePhotosQuery(criteria);
  const isNarrowed = Boolean(
    criteria.q || criteria.category || criteria.color || criteria.orientation,
  );

  function renderMessage() {
    // Cached results are withheld too, since a photo could not be downloaded once chosen.
    if (!isOnline) {
      return <OfflineView />;
    }
    if (!query.data) {
      return query.error && <ErrorView error={query.error} onRetry={query.refetch} />;
    }
    return (
      query.data.length === 0 && (
        <EmptyView
          icon={isNarrowed ? SearchX : Images}
          title={t(isNarrowed ? 'catalog.search.noResultsTitle' : 'catalog.photos.emptyTitle')}
          message={t(
            isNarrowed ? 'catalog.search.noResultsMessage' : 'catalog.photos.emptyMessage',
          )}
          action={{ ...emptyAction, variant: 'tonal' }}
        />
      )
    );
  }

  return (
    <AssetGrid
      items={query.data}
      query={query}
      minTileWidth={MIN_TILE_WIDTH}
      skeletonAspectRatios={SKELETON_ASPECT_RATIOS}
      message={renderMessage()}
      header={
        <ThemedText variant="caption" tone="muted" style={styles.hint}>
          {t('catalog.photos.previewHint')}
        </ThemedText>
      }
      renderTile={(photo, initialIndex) => (
        <PhotoTile
          photo={photo}
          onChoose={() => onChoose(photo)}
          onPreview={() => onPreview({ photos: query.data ?? [], initialIndex })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs + 2, paddingBottom: spacing.xs },
});
