import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Operation } from '@/sync/operations/defineOperation';
import type { OutboxEntry } from '@/sync/Outbox';

/** Returns the waiting and refused entries of `operation`, oldest first. */
export function useOutboxEntries<Payload>(operation: Operation<Payload>): OutboxEntry<Payload>[] {
  const entries = useStore(useWorkspace().outbox.store);
  return useMemo(
    () =>
      entries
        .filter(entry => entry.kind === operation.kind)
        .map(entry => ({ ...entry, payload: operation.payloadSchema.parse(entry.payload) })),
    [entries, operation],
  );
}
