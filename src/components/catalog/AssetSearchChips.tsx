import type { AssetScope } from '@surimono/contracts/assets';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import type { AssetSearch } from '@/hooks/useAssetSearch';
import { useLocale } from '@/i18n/useLocale';
import { useAssetCategoriesQuery, useSuggestionsQuery } from '@/queries/assets';

interface AssetSearchChipsProps {
  scope: AssetScope;
  search: AssetSearch;
}

/** `children`, then suggestions or recent searches while the member types, then the categories. */
export function AssetSearchChips({
  scope,
  search,
  children,
}: PropsWithChildren<AssetSearchChipsProps>) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const { data: categories = [] } = useAssetCategoriesQuery(scope);
  const { data: suggestions = [] } = useSuggestionsQuery({
    ...scope,
    q: search.isEditing ? search.q : '',
  });
  const hasText = search.text !== '';
  const searches = hasText ? suggestions : search.recentSearches;
  const shownSearches = search.isEditing ? searches : [];
  return (
    // The key scrolls the row back to its start when suggestions appear.
    <ChipRow key={shownSearches.join()}>
      {children}
      {shownSearches.map(text => (
        <Chip
          key={text}
          icon={hasText ? Search : Clock}
          label={text}
          onPress={() => search.submitText(text)}
        />
      ))}
      {!hasText && shownSearches.length > 0 && (
        <Chip icon={X} label={t('catalog.search.clearHistory')} onPress={search.clearHistory} />
      )}
      <Chip
        label={t('catalog.all')}
        selected={!hasText && search.category === undefined}
        onPress={() => search.selectCategory(undefined)}
      />
      {categories.map(category => (
        <Chip
          key={category.key}
          label={getName(category)}
          selected={category.key === search.category}
          onPress={() =>
            search.selectCategory(category.key === search.category ? undefined : category.key)
          }
        />
      ))}
    </ChipRow>
  );
}
