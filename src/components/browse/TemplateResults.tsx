import type { FormatGroup } from '@surimono/contracts/formats';
import { MAX_SEARCH_QUERY_LENGTH, searchQuerySchema } from '@surimono/contracts/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { QueryView } from '@/components/common/QueryView';
import { useAppNavigation } from '@/navigation/routes';
import { useTemplatesQuery } from '@/queries/templates';
import { TemplateCard } from './TemplateCard';
import { TileGrid } from '@/components/common/TileGrid';
import { TileGridSkeleton } from './TileGridSkeleton';

export function TemplateResults({
  searchText,
  group,
}: {
  searchText: string;
  group?: FormatGroup;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useTemplatesQuery({ q: searchText, group });
  const renderEmptyView = (message: string) => (
    <EmptyView
      icon={SearchX}
      title={t('browse.home.noResultsTitle')}
      message={message}
      action={{
        label: t('browse.home.startBlank'),
        variant: 'tonal',
        onPress: () => navigation.navigate('FormatPicker'),
      }}
    />
  );
  if (!searchQuerySchema.safeParse(searchText).success) {
    return renderEmptyView(t('browse.home.queryTooLong', { maximum: MAX_SEARCH_QUERY_LENGTH }));
  }
  return (
    <QueryView query={query} skeleton={<TileGridSkeleton />}>
      {templates =>
        templates.length === 0 ? (
          renderEmptyView(t('browse.home.noResultsMessage'))
        ) : (
          <TileGrid
            // New results start at the top.
            key={templates[0]?.id}
            masonry
            data={templates}
            renderItem={template => <TemplateCard template={template} />}
            onEndReached={query.loadNextPage}
            ListFooterComponent={<PagedListFooter query={query} />}
          />
        )
      }
    </QueryView>
  );
}
