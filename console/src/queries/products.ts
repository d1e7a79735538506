import { productListSchema } from '@surimono/contracts/products';
import type { ProductChanges, VariantFields } from '@surimono/contracts/staff/products';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';
import { REFRESH_INTERVAL_MS } from './queryClient';

export function useProductsQuery() {
  return useQuery({
    queryKey: ['products'],
    queryFn: () => requestJson('GET', '/products', productListSchema),
    staleTime: REFRESH_INTERVAL_MS,
  });
}

export function useEditProduct(productId: string) {
  return useMutation({
    mutationFn: (body: ProductChanges) =>
      sendRequest('PUT', `/staff/products/${productId}`, { body }),
  });
}

export function useSaveVariant(productId: string, variantId?: string) {
  return useMutation({
    mutationFn: (body: VariantFields) =>
      variantId
        ? sendRequest('PUT', `/staff/variants/${variantId}`, { body })
        : sendRequest('POST', `/staff/products/${productId}/variants`, { body }),
  });
}
