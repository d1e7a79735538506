import {
  designChangesSchema,
  designSchema,
  saveDesignResponseSchema,
  type DeleteDesignQuery,
  type SaveDesignRequest,
} from '@surimono/contracts/designs';
import { createPageSchema } from '@surimono/contracts/paging';
import type { HttpClient } from './httpClient';

export function fetchDesign(http: HttpClient, designId: string) {
  return http.requestJson('GET', `/designs/${designId}`, designSchema);
}

export function fetchLatestDesigns(http: HttpClient) {
  return http.requestJson('GET', '/designs', createPageSchema(designSchema));
}

export function fetchDesignChanges(http: HttpClient, cursor: number) {
  return http.requestJson('GET', '/designs/changes', designChangesSchema, { query: { cursor } });
}

export function saveDesign(http: HttpClient, designId: string, body: SaveDesignRequest) {
  return http.requestJson('PUT', `/designs/${designId}`, saveDesignResponseSchema, { body });
}

export function deleteDesign(http: HttpClient, designId: string, query: DeleteDesignQuery) {
  return http.sendRequest('DELETE', `/designs/${designId}`, { query });
}

export function setDesignFavourite(http: HttpClient, designId: string, favourite: boolean) {
  return http.sendRequest('PUT', `/designs/${designId}/favourite`, { body: { favourite } });
}
