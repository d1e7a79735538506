import type { Template } from '@surimono/contracts/templates';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchFavourites } from '@/api/favourites';
import { useHttpClient } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useSyncEvent } from '@/hooks/useSyncEvent';
import { setTemplateFavourite } from '@/sync/operations/setTemplateFavourite';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

const queryKey = ['favourites'];

function applyChange(
  templates: Template[],
  { template, isFavourite }: { template: Template; isFavourite: boolean },
) {
  const otherTemplates = templates.filter(({ id }) => id !== template.id);
  return isFavourite ? [template, ...otherTemplates] : otherTemplates;
}

function useStoredFavouritesQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey,
    queryFn: async () => (await fetchFavourites(http)).map(favourite => favourite.template),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns the favourite templates, including the changes that wait in the outbox. */
export function useFavouriteTemplates() {
  const { outbox } = useWorkspace();
  const query = useStoredFavouritesQuery();
  const entries = useOutboxEntries(setTemplateFavourite);
  return {
    query,
    templates: useMemo(
      () => entries.map(entry => entry.payload).reduce(applyChange, query.data ?? []),
      [entries, query.data],
    ),
    setFavourite: (template: Template, isFavourite: boolean) =>
      outbox.addEntry(
        setTemplateFavourite,
        setTemplateFavourite.payloadSchema.parse({ template, isFavourite }),
      ),
  };
}

/** Keeps the cached favourites current for the whole session, as their changes leave the outbox. */
export function useFavouritesSync() {
  const queryClient = useQueryClient();
  useStoredFavouritesQuery();
  useSyncEvent(event => {
    if (event.type === 'operationCompleted' && event.kind === setTemplateFavourite.kind) {
      const change = setTemplateFavourite.payloadSchema.parse(event.result);
      queryClient.setQueryData<Template[]>(queryKey, templates =>
        applyChange(templates ?? [], change),
      );
      void queryClient.invalidateQueries({ queryKey });
    }
  });
}
