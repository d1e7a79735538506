import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/**
 * Returns the member's designs, last edited first. It follows changes only while its screen is
 * focused, so that edits do not render the lists beneath the editor.
 */
export function useDrafts() {
  const { store } = useWorkspace().designs;
  const [drafts, setDrafts] = useState(store.getState().drafts);
  useFocusEffect(
    useCallback(() => {
      setDrafts(store.getState().drafts);
      return store.subscribe(state => setDrafts(state.drafts));
    }, [store]),
  );
  return useMemo(
    () =>
      [...drafts.values()]
        .filter(draft => !draft.isDeleted)
        .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1)),
    [drafts],
  );
}
