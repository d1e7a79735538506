import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { submitApprovedLine, type ApprovedLine } from '@/sync/operations/cartOperations';
import type { OutboxEntry } from '@/sync/Outbox';
import { useOutboxEntries } from './useOutboxEntries';

export type QueuedLine = OutboxEntry<ApprovedLine>;

/** Returns the approved lines that the server has not accepted, less those of deleted designs. */
export function useQueuedLines(): QueuedLine[] {
  const entries = useOutboxEntries(submitApprovedLine);
  return useStore(
    useWorkspace().designs.store,
    useShallow(({ drafts }) =>
      entries.filter(({ payload }) => drafts.get(payload.designId)?.isDeleted === false),
    ),
  );
}
