import type { AssetSource, PhotoAsset } from '@surimono/contracts/assets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhotoFilters } from '@/components/catalog/photos/PhotoFilterSheet';
import { PhotoGallery } from '@/components/catalog/photos/PhotoGallery';
import { PhotoResults } from '@/components/catalog/photos/PhotoResults';
import { PhotoSearchBar } from '@/components/catalog/photos/PhotoSearchBar';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAssetSearch } from '@/hooks/useAssetSearch';
import type { ScreenProps } from '@/navigation/routes';
import { useFormatsQuery } from '@/queries/formats';

export function StockPickerScreen({ navigation, route }: ScreenProps<'StockPicker'>) {
  const { designId, replaceLayerId } = route.params;
  const { t } = useTranslation();
  const search = useAssetSearch('recentPhotoSearches');
  const [source, setSource] = useState(route.params.source ?? 'builtin');
  const [filters, setFilters] = useState<PhotoFilters>({});
  const [preview, setPreview] = useState<{ photos: PhotoAsset[]; initialIndex: number }>();
  const formatId = useStore(
    useWorkspace().designs.store,
    state => state.drafts.get(designId)?.formatId,
  );
  const format = useFormatsQuery().data?.find(({ id }) => id === formatId);
  const otherSource = source === 'builtin' ? 'provider' : 'builtin';

  function changeSource(nextSource: AssetSource) {
    setSource(nextSource);
    search.clearCategory();
  }

  function choosePhoto({ id, storagePath, widthPx, heightPx, credit }: PhotoAsset) {
    const sourceSize = { width: widthPx, height: heightPx };
    const image = { imageRef: storagePath, sourceSize, assetId: id, credit };
    search.recordSearch();
    setPreview(undefined);
    navigation.popTo(
      'Editor',
      { designId, pickedImage: { image, replaceLayerId } },
      { merge: true },
    );
  }

  return (
    <Screen title={t(replaceLayerId ? 'catalog.photos.replaceTitle' : 'catalog.photos.title')}>
      <PhotoSearchBar
        search={search}
        source={source}
        filters={filters}
        onSourceChange={changeSource}
        onFiltersChange={setFilters}
      />
      <PhotoResults
        criteria={{ ...filters, source, q: search.q, category: search.category }}
        emptyAction={
          filters.color || filters.orientation
            ? { label: t('catalog.filters.clear'), onPress: () => setFilters({}) }
            : {
                label: t(`catalog.photos.switchTo.${otherSource}`),
                onPress: () => changeSource(otherSource),
              }
        }
        onChoose={choosePhoto}
        onPreview={setPreview}
      />
      {preview && (
        <PhotoGallery
          {...preview}
          isForPrint={format?.kind === 'product'}
          chooseLabel={t(replaceLayerId ? 'catalog.photos.replace' : 'catalog.photos.add')}
          onChoose={choosePhoto}
          onClose={() => setPreview(undefined)}
        />
      )}
    </Screen>
  );
}
