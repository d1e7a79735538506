import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useCallback } from 'react';

const CATALOG_QUERY_NAMES: unknown[] = ['formats', 'products', 'templates'];
const catalogFilters: QueryFilters = {
  type: 'active',
  predicate: query => CATALOG_QUERY_NAMES.includes(query.queryKey[0]),
};

/** Refetches the stale parts of the catalog whenever the screen is focused, and all of it on a pull. */
export function useCatalogRefresh() {
  const queryClient = useQueryClient();
  const refresh = useMutation({ mutationFn: () => queryClient.refetchQueries(catalogFilters) });
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ ...catalogFilters, stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
  return { refreshing: refresh.isPending, onRefresh: () => refresh.mutate() };
}
