import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useFocusedStore } from '@/hooks/useFocusedStore';

/** Returns a design on this device with its document, following later changes to either. */
export function useDesignQuery(designId: string) {
  const { designs } = useWorkspace();
  const draft = useFocusedStore(designs.store, state => state.drafts.get(designId));
  const {
    data: document,
    error,
    refetch,
  } = useQuery({
    queryKey: ['designDocument', designId, draft?.documentId],
    queryFn: async () => (await designs.readDesign(designId)).document,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const data = useMemo(() => draft && document && { draft, document }, [draft, document]);
  return { data, error, refetch };
}
