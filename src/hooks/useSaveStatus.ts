import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsOnline } from './useIsOnline';

type SaveStatus = 'saved' | 'saving' | 'savedOnDevice' | 'notSaved';

export function useSaveStatus(designId: string): SaveStatus {
  const { designs, statusStore } = useWorkspace();
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(statusStore, status => status.error !== null);
  return useStore(designs.store, ({ drafts, hasWriteFailed }) => {
    const draft = drafts.get(designId);
    if (!draft?.localDirty) {
      return 'saved';
    }
    if (hasWriteFailed) {
      return 'notSaved';
    }
    return isOnline && !hasSyncFailed && !draft.refusal ? 'saving' : 'savedOnDevice';
  });
}
