import { foldSearchText } from '@surimono/contracts/kana';
import type { Template } from '@surimono/contracts/templates';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TemplateCard } from '@/components/browse/TemplateCard';
import { TileGrid } from '@/components/common/TileGrid';
import { EmptyView } from '@/components/common/EmptyView';
import type { Draft } from '@/sync/draft';
import { DesignCard } from './DesignCard';

const isTemplate = (item: Draft | Template) => 'previewPath' in item;

export interface CardGridProps {
  searchText: string;
  onOpenMenu(draft: Draft): void;
}

export function SearchableCardGrid({
  items,
  searchText,
  onOpenMenu,
}: CardGridProps & { items: (Draft | Template)[] }) {
  const { t } = useTranslation();
  const foldedTitles = useMemo(
    () =>
      items.map(item =>
        foldSearchText(isTemplate(item) ? `${item.title} ${item.titleJa}` : item.title),
      ),
    [items],
  );
  const words = foldSearchText(searchText).split(/\s+/);
  const matches = items.filter((_, index) =>
    words.every(word => foldedTitles[index]?.includes(word)),
  );
  if (matches.length === 0) {
    return (
      <EmptyView
        icon={SearchX}
        title={t('browse.designs.noMatchesTitle')}
        message={t('browse.designs.noMatchesMessage')}
      />
    );
  }
  return (
    <TileGrid
      masonry={items.some(isTemplate)}
      data={matches}
      getItemType={item => (isTemplate(item) ? 'template' : 'design')}
      renderItem={item =>
        isTemplate(item) ? (
          <TemplateCard template={item} />
        ) : (
          <DesignCard draft={item} onOpenMenu={onOpenMenu} />
        )
      }
      ListFooterComponent={<View style={styles.floatingButtonClearance} />}
    />
  );
}

const styles = StyleSheet.create({ floatingButtonClearance: { height: 64 } });
