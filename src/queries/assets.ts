import type { AssetScope, SuggestionQuery } from '@surimono/contracts/assets';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchAssetCategories, fetchPhotos, fetchSuggestions, type PhotoQuery } from '@/api/assets';
import { useHttpClient } from '@/contexts/SessionContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

export function usePhotosQuery(query: PhotoQuery) {
  const http = useHttpClient();
  return usePagedQuery({
    queryKey: ['assets', 'photos', query],
    fetchPage: (page, signal) => fetchPhotos(http, { ...query, page }, signal),
    placeholderData: keepPreviousData,
  });
}

export function useAssetCategoriesQuery(scope: AssetScope) {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['assets', 'categories', scope],
    queryFn: () => fetchAssetCategories(http, scope),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSuggestionsQuery(query: SuggestionQuery) {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['assets', 'suggestions', query],
    queryFn: ({ signal }) => (query.q === '' ? [] : fetchSuggestions(http, query, signal)),
    placeholderData: keepPreviousData,
  });
}
