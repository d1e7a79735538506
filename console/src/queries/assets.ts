import { assetCategoryListSchema } from '@surimono/contracts/assets';
import {
  artworkPreviewSchema,
  type AssetChanges,
  type NewAsset,
  staffAssetPageSchema,
  type StaffAssetQuery,
  type UploadableKind,
} from '@surimono/contracts/staff/assets';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';

export function useAssetsQuery(query: StaffAssetQuery) {
  return useQuery({
    queryKey: ['assets', query],
    queryFn: ({ signal }) =>
      requestJson('GET', '/staff/assets', staffAssetPageSchema, { query, signal }),
  });
}

export function useCategoriesQuery(kind: UploadableKind, source: StaffAssetQuery['source']) {
  return useQuery({
    queryKey: ['categories', kind, source],
    queryFn: () =>
      requestJson('GET', '/assets/categories', assetCategoryListSchema, {
        query: { kind, source },
      }),
  });
}

export function useEditAsset(assetId: string) {
  return useMutation({
    mutationFn: (body: AssetChanges) => sendRequest('PUT', `/staff/assets/${assetId}`, { body }),
  });
}

export function previewArtwork(file: File) {
  return requestJson('POST', '/staff/assets/preview', artworkPreviewSchema, { body: file });
}

export function uploadAsset(file: File, query: NewAsset) {
  return sendRequest('POST', '/staff/assets', { query, body: file });
}
