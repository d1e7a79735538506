import { useQuery } from '@tanstack/react-query';
import { fetchFavourites } from '@/api/favourites';
import { useHttpClient } from '@/contexts/SessionContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const FAVOURITES_QUERY_KEY = ['favourites'];

/** Returns the favourites that the server has, without the changes that wait in the outbox. */
export function useFavouritesQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: () => fetchFavourites(http),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
