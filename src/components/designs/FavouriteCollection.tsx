import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { TileGridSkeleton } from '@/components/browse/TileGridSkeleton';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryView } from '@/components/common/QueryView';
import { useDrafts } from '@/hooks/useDrafts';
import { useAppNavigation } from '@/navigation/routes';
import { useFavouriteTemplates } from '@/queries/favourites';
import { SearchableCardGrid, type CardGridProps } from './SearchableCardGrid';

export function FavouriteCollection(gridProps: CardGridProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, templates } = useFavouriteTemplates();
  const items = [...useDrafts().filter(draft => draft.favourite), ...templates];
  if (items.length > 0) {
    return <SearchableCardGrid {...gridProps} items={items} />;
  }
  return (
    <QueryView query={query} skeleton={<TileGridSkeleton />}>
      {() => (
        <EmptyView
          icon={Heart}
          title={t('browse.designs.noFavouritesTitle')}
          message={t('browse.designs.noFavouritesMessage')}
          action={{
            label: t('browse.designs.browseTemplates'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      )}
    </QueryView>
  );
}
