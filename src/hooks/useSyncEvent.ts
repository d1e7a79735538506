import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { SyncEvent } from '@/sync/syncContext';

export function useSyncEvent(listener: (event: SyncEvent) => void): void {
  const workspace = useWorkspace();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => workspace.subscribeToEvents(event => handleEvent(event)), [workspace]);
}
