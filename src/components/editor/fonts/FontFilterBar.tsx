import { FONT_CATEGORIES } from '@surimono/fonts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { spacing } from '@/theme';
import { EMPTY_FONT_FILTER, type FontFilter, type FontGroup } from './fontSearch';

const FONT_GROUPS: readonly FontGroup[] = ['recent', 'starred', ...FONT_CATEGORIES];

interface FontFilterBarProps {
  filter: FontFilter;
  onChange(filter: FontFilter): void;
}

/** The filter chips and the search field share one row, which leaves the panel to the list. */
export function FontFilterBar({ filter, onChange }: FontFilterBarProps) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch() {
    setIsSearching(!isSearching);
    onChange(EMPTY_FONT_FILTER);
  }

  if (isSearching) {
    return (
      <View style={styles.searchRow}>
        <IconButton icon={ChevronLeft} label={t('text.fonts.closeSearch')} onPress={toggleSearch} />
        <SearchField
          autoFocus
          placeholder={t('text.fonts.search')}
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
          style={styles.searchField}
        />
      </View>
    );
  }
  return (
    <ChipRow>
      <IconButton
        icon={Search}
        iconSize={20}
        label={t('text.fonts.search')}
        onPress={toggleSearch}
        style={styles.searchButton}
      />
      <Chip
        label={t('text.fonts.japanese')}
        selected={filter.isJapaneseOnly}
        onPress={() => onChange({ ...filter, isJapaneseOnly: !filter.isJapaneseOnly })}
      />
      {FONT_GROUPS.map(group => (
        <Chip
          key={group}
          label={t(`text.fonts.groups.${group}`)}
          selected={filter.group === group}
          onPress={() => onChange({ ...filter, group: filter.group === group ? null : group })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  searchField: { flex: 1 },
  searchButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
