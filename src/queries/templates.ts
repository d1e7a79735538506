import type { TemplateQuery } from '@surimono/contracts/templates';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchTemplate, fetchTemplates, fetchTemplateSections } from '@/api/templates';
import { useHttpClient } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const EMPTY_CATALOG_POLL_INTERVAL_MS = 10_000;

export function useTemplateSectionsQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['templates', 'sections'],
    queryFn: () => fetchTemplateSections(http),
    // A new installation has no templates until its seed has rendered them.
    refetchInterval: query => query.state.data?.length === 0 && EMPTY_CATALOG_POLL_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** While online, the previous results stay visible until those of a new `query` arrive. */
export function useTemplatesQuery(query: Partial<Omit<TemplateQuery, 'page'>>) {
  const http = useHttpClient();
  return usePagedQuery({
    queryKey: ['templates', 'search', query],
    fetchPage: (page, signal) => fetchTemplates(http, { ...query, page }, signal),
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });
}

export function useTemplateQuery(templateId: string) {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['templates', 'detail', templateId],
    queryFn: () => fetchTemplate(http, templateId),
  });
}
