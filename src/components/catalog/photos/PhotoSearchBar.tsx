import { assetSourceSchema, type AssetSource } from '@surimono/contracts/assets';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { AssetSearch } from '@/hooks/useAssetSearch';
import { spacing } from '@/theme';
import { AssetSearchChips } from '../AssetSearchChips';
import { AssetSearchField } from '../AssetSearchField';
import { ColorFamilyChip } from './ColorFamilyChip';
import { OrientationChip } from './OrientationChip';
import { PhotoFilterSheet, type PhotoFilters } from './PhotoFilterSheet';

interface PhotoSearchBarProps {
  search: AssetSearch;
  source: AssetSource;
  filters: PhotoFilters;
  onSourceChange(source: AssetSource): void;
  onFiltersChange(filters: PhotoFilters): void;
}

export function PhotoSearchBar({
  search,
  source,
  filters,
  onSourceChange,
  onFiltersChange,
}: PhotoSearchBarProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <AssetSearchField
            search={search}
            placeholder={t('catalog.photos.search')}
            style={styles.field}
          />
          <IconButton
            icon={SlidersHorizontal}
            iconSize={20}
            variant="tonal"
            tone={filters.color || filters.orientation ? 'accent' : 'primary'}
            label={t('catalog.filters.title')}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
        <SegmentedControl
          options={assetSourceSchema.options.map(value => ({
            value,
            label: t(`catalog.photos.sources.${value}`),
          }))}
          value={source}
          onChange={onSourceChange}
        />
      </View>
      <AssetSearchChips scope={{ kind: 'stockImage', source }} search={search}>
        {filters.orientation && (
          <OrientationChip
            selected
            orientation={filters.orientation}
            onChange={orientation => onFiltersChange({ ...filters, orientation })}
          />
        )}
        {filters.color && (
          <ColorFamilyChip
            selected
            color={filters.color}
            onChange={color => onFiltersChange({ ...filters, color })}
          />
        )}
      </AssetSearchChips>
      <PhotoFilterSheet
        visible={isSheetVisible}
        filters={filters}
        onChange={onFiltersChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
