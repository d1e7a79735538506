import { useQuery } from '@tanstack/react-query';
import { fetchProducts } from '@/api/products';
import { useHttpClient } from '@/contexts/SessionContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export function useProductsQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => fetchProducts(http),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
