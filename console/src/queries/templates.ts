import { designSchema } from '@surimono/contracts/designs';
import { formatListSchema } from '@surimono/contracts/formats';
import { createPageSchema } from '@surimono/contracts/paging';
import { staffTemplatePageSchema, type TemplateChanges } from '@surimono/contracts/staff/templates';
import type { TemplateQuery } from '@surimono/contracts/templates';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';

const PREVIEW_POLL_INTERVAL_MS = 2000;
const designPageSchema = createPageSchema(designSchema);

export function useTemplatesQuery(query: TemplateQuery) {
  return useQuery({
    queryKey: ['templates', query],
    queryFn: ({ signal }) =>
      requestJson('GET', '/staff/templates', staffTemplatePageSchema, { query, signal }),
    refetchInterval: ({ state }) =>
      state.data?.items.some(template => !template.previewPath) && PREVIEW_POLL_INTERVAL_MS,
  });
}

export function useFormatsQuery() {
  return useQuery({
    queryKey: ['formats'],
    queryFn: () => requestJson('GET', '/formats', formatListSchema),
  });
}

export function useOwnDesignsQuery(page: number) {
  return useQuery({
    queryKey: ['designs', page],
    queryFn: () => requestJson('GET', '/designs', designPageSchema, { query: { page } }),
  });
}

export type TemplateSource = { templateId: string } | { designId: string };

export function useSaveTemplate(source: TemplateSource) {
  return useMutation({
    mutationFn: (body: TemplateChanges) =>
      'templateId' in source
        ? sendRequest('PUT', `/staff/templates/${source.templateId}`, { body })
        : sendRequest('POST', '/staff/templates', { body: { ...body, ...source } }),
  });
}
