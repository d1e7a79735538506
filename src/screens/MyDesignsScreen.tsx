import { useFocusEffect } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DesignCollection } from '@/components/designs/DesignCollection';
import { FavouriteCollection } from '@/components/designs/FavouriteCollection';
import { useDesignMenu } from '@/components/designs/useDesignMenu';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { spacing } from '@/theme';

const SEGMENTS = ['designs', 'favourites'] as const;

export function MyDesignsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('designs');
  const [searchText, setSearchText] = useState('');
  const { openMenu, sheets } = useDesignMenu();
  const Collection = segment === 'designs' ? DesignCollection : FavouriteCollection;
  useFocusEffect(useWorkspace().requestSync);
  return (
    <Screen title={t('common.tabs.MyDesigns')}>
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('browse.designs.search')}
        />
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`browse.designs.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <Collection searchText={useDeferredValue(searchText)} onOpenMenu={openMenu} />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
