import type { FormatGroup } from '@surimono/contracts/formats';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmailVerificationPrompt } from '@/components/account/EmailVerificationPrompt';
import { InlineQueryStatus } from '@/components/common/InlineQueryStatus';
import { DesignCard } from '@/components/designs/DesignCard';
import { useDrafts } from '@/hooks/useDrafts';
import { useCatalogRefresh } from '@/queries/catalogRefresh';
import { useFormatsQuery } from '@/queries/formats';
import { useProductsQuery } from '@/queries/products';
import { useTemplateSectionsQuery } from '@/queries/templates';
import { spacing } from '@/theme';
import { ProductCard } from './ProductCard';
import { listOrderableProducts } from './productSummary';
import { TemplateCard } from './TemplateCard';
import { TileGridSkeleton } from './TileGridSkeleton';
import { getRowTileWidth, TileRow } from './TileRow';

const RECENT_DESIGN_COUNT = 8;
const RECENT_DESIGN_WIDTH = 124;

export function HomeFeed({ onSelectGroup }: { onSelectGroup(group: FormatGroup): void }) {
  const { t } = useTranslation();
  const sectionsQuery = useTemplateSectionsQuery();
  const products = listOrderableProducts(useProductsQuery().data ?? []);
  // Loaded here so that a blank design can be started offline later.
  useFormatsQuery();
  const refreshProps = useCatalogRefresh();
  const recentDrafts = useDrafts().slice(0, RECENT_DESIGN_COUNT);
  return (
    <FlatList
      {...refreshProps}
      data={sectionsQuery.data}
      keyExtractor={section => section.group}
      initialNumToRender={3}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <EmailVerificationPrompt style={styles.prompt} />
          <TileRow
            title={t('browse.home.makeGoods')}
            items={products}
            renderItem={product => <ProductCard product={product} />}
          />
          <TileRow
            title={t('browse.home.continueEditing')}
            items={recentDrafts}
            renderItem={draft => <DesignCard draft={draft} width={RECENT_DESIGN_WIDTH} />}
          />
        </>
      }
      ListEmptyComponent={
        sectionsQuery.data ? null : (
          <InlineQueryStatus
            query={sectionsQuery}
            skeleton={<TileGridSkeleton />}
            noticeStyle={styles.prompt}
          />
        )
      }
      renderItem={({ item: { group, templates } }) => (
        <TileRow
          title={t(`browse.groups.${group}`)}
          action={{ label: t('common.seeAll'), onPress: () => onSelectGroup(group) }}
          items={templates}
          renderItem={template => (
            <TemplateCard template={template} width={getRowTileWidth(template)} />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
