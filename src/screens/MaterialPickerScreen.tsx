import {
  materialKindSchema,
  type MaterialAsset,
  type MaterialKind,
} from '@surimono/contracts/assets';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AssetSearchChips } from '@/components/catalog/AssetSearchChips';
import { AssetSearchField } from '@/components/catalog/AssetSearchField';
import { MaterialResults } from '@/components/catalog/materials/MaterialResults';
import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useAssetSearch } from '@/hooks/useAssetSearch';
import { useRecentMaterials } from '@/hooks/useRecentMaterials';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

/** A category that exists only on the device. */
const RECENT_CATEGORY = 'local:recent';

export function MaterialPickerScreen({ navigation, route }: ScreenProps<'MaterialPicker'>) {
  const { t } = useTranslation();
  const search = useAssetSearch('recentMaterialSearches');
  const [kind, setKind] = useState<MaterialKind>('illustration');
  const { recentMaterials, recordMaterial } = useRecentMaterials(kind);
  const showsRecent = search.category === RECENT_CATEGORY;

  function changeKind(nextKind: MaterialKind) {
    setKind(nextKind);
    search.clearCategory();
  }

  function chooseMaterial(material: MaterialAsset) {
    const { id: assetId, artwork, credit } = material;
    const pickedArtwork = { artwork, assetId, credit, isPattern: material.kind === 'pattern' };
    search.recordSearch();
    void recordMaterial(material);
    navigation.popTo('Editor', { designId: route.params.designId, pickedArtwork }, { merge: true });
  }

  return (
    <Screen title={t('catalog.materials.title')}>
      <View style={styles.controls}>
        <AssetSearchField search={search} placeholder={t(`catalog.materials.search.${kind}`)} />
        <SegmentedControl
          options={materialKindSchema.options.map(value => ({
            value,
            label: t(`catalog.materials.kinds.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
        />
      </View>
      <AssetSearchChips scope={{ kind, source: 'builtin' }} search={search}>
        {recentMaterials.length > 0 && search.text === '' && (
          <Chip
            icon={History}
            label={t('catalog.materials.recent')}
            selected={showsRecent}
            onPress={() => search.selectCategory(showsRecent ? undefined : RECENT_CATEGORY)}
          />
        )}
      </AssetSearchChips>
      <MaterialResults
        criteria={{ kind, q: search.q, category: showsRecent ? undefined : search.category }}
        localMaterials={showsRecent ? recentMaterials : undefined}
        onShowAll={() => search.selectCategory(undefined)}
        onChoose={chooseMaterial}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
