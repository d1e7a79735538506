import type { MaterialAsset } from '@surimono/contracts/assets';
import SearchX from 'lucide-react-native/icons/search-x';
import Sticker from 'lucide-react-native/icons/sticker';
import { useTranslation } from 'react-i18next';
import type { MaterialQuery } from '@/api/assets';
import { EmptyView } from '@/components/common/EmptyView';
import { ErrorView } from '@/components/common/ErrorView';
import { OfflineView } from '@/components/common/OfflineView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMaterialsQuery } from '@/queries/materials';
import { AssetGrid } from '../AssetGrid';
import { MaterialTile } from './MaterialTile';

interface MaterialResultsProps {
  criteria: MaterialQuery;
  /** Shown in place of the results of `criteria`. */
  localMaterials?: MaterialAsset[];
  onShowAll(): void;
  onChoose(material: MaterialAsset): void;
}

const MIN_TILE_WIDTHS = { illustration: 92, pattern: 104, calligraphy: 104 };
const SKELETON_ASPECT_RATIOS = [1];

export function MaterialResults({
  criteria,
  localMaterials,
  onShowAll,
  onChoose,
}: MaterialResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useMaterialsQuery(criteria);
  const materials = localMaterials ?? query.data;

  function renderMessage() {
    if (!materials) {
      return isOnline ? (
        query.error && <ErrorView error={query.error} onRetry={query.refetch} />
      ) : (
        <OfflineView message={t('catalog.materials.offlineMessage')} />
      );
    }
    if (materials.length > 0) {
      return null;
    }
    return criteria.q || criteria.category ? (
      <EmptyView
        icon={SearchX}
        title={t('catalog.search.noResultsTitle')}
        message={t('catalog.search.noResultsMessage')}
        action={{ label: t('catalog.materials.showAll'), variant: 'tonal', onPress: onShowAll }}
      />
    ) : (
      <EmptyView
        icon={Sticker}
        title={t('catalog.materials.emptyTitle')}
        message={t('catalog.materials.emptyMessage')}
        action={{ label: t('common.retry'), variant: 'tonal', onPress: query.refetch }}
      />
    );
  }

  return (
    <AssetGrid
      items={materials}
      query={localMaterials ? undefined : query}
      minTileWidth={MIN_TILE_WIDTHS[criteria.kind]}
      skeletonAspectRatios={SKELETON_ASPECT_RATIOS}
      message={renderMessage()}
      renderTile={material => (
        <MaterialTile material={material} onChoose={() => onChoose(material)} />
      )}
    />
  );
}
