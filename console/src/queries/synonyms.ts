import {
  type SynonymGroup,
  synonymPageSchema,
  type SynonymQuery,
} from '@surimono/contracts/staff/synonyms';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';

export function useSynonymsQuery(query: SynonymQuery) {
  return useQuery({
    queryKey: ['synonyms', query],
    queryFn: ({ signal }) =>
      requestJson('GET', '/staff/synonyms', synonymPageSchema, { query, signal }),
  });
}

export function useSaveSynonymGroup() {
  return useMutation({
    mutationFn: (body: SynonymGroup) => sendRequest('PUT', '/staff/synonyms', { body }),
  });
}

export function useDeleteSynonymGroup() {
  return useMutation({
    mutationFn: (key: string) => sendRequest('DELETE', '/staff/synonyms', { query: { key } }),
  });
}
