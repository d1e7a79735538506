import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useFocusedStore } from './useFocusedStore';

/** Returns the member's designs, last edited first. */
export function useDrafts() {
  const drafts = useFocusedStore(useWorkspace().designs.store, state => state.drafts);
  return useMemo(
    () =>
      [...drafts.values()]
        .filter(draft => !draft.isDeleted)
        .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1)),
    [drafts],
  );
}
