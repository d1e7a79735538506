import {
  assetCategoryListSchema,
  materialPageSchema,
  photoPageSchema,
  suggestionListSchema,
  type AssetQuery,
  type AssetScope,
  type MaterialKind,
  type SuggestionQuery,
} from '@surimono/contracts/assets';
import type { HttpClient } from './httpClient';

export type PhotoQuery = Partial<Omit<AssetQuery, 'kind'>>;
export type MaterialQuery = PhotoQuery & { kind: MaterialKind };

export function fetchPhotos(http: HttpClient, query: PhotoQuery, signal: AbortSignal) {
  return http.requestJson('GET', '/assets', photoPageSchema, {
    query: { ...query, kind: 'stockImage' },
    signal,
  });
}

export function fetchMaterials(http: HttpClient, query: MaterialQuery, signal: AbortSignal) {
  return http.requestJson('GET', '/assets', materialPageSchema, { query, signal });
}

export function fetchAssetCategories(http: HttpClient, query: AssetScope) {
  return http.requestJson('GET', '/assets/categories', assetCategoryListSchema, { query });
}

export function fetchSuggestions(http: HttpClient, query: SuggestionQuery, signal: AbortSignal) {
  return http.requestJson('GET', '/assets/suggestions', suggestionListSchema, { query, signal });
}
