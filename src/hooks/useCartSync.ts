import { cartSchema, type Cart } from '@surimono/contracts/cart';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { refreshCart, storeCart } from '@/queries/cart';
import { submitApprovedLine } from '@/sync/operations/cartOperations';
import { useOutboxEntries } from './useOutboxEntries';
import type { QueuedLine } from './useQueuedLines';
import { useSyncEvent } from './useSyncEvent';

/** Applies sync events to the cached cart, and drops refused entries whose design or line is gone. */
export function useCartSync(cart: Cart | undefined, queuedLines: QueuedLine[]): void {
  const queryClient = useQueryClient();
  const { outbox } = useWorkspace();
  const entries = useOutboxEntries(submitApprovedLine);

  useSyncEvent(event => {
    if (event.type === 'designSynced' && cart?.items.length) {
      refreshCart(queryClient);
    }
    if (
      event.type === 'operationCompleted' &&
      event.kind === submitApprovedLine.kind &&
      event.result
    ) {
      storeCart(queryClient, cartSchema.parse(event.result));
    }
  });

  const orphanedEntryId = entries.find(({ id, refusal, payload: { cartItemId } }) => {
    const isDesignDeleted = !queuedLines.some(line => line.id === id);
    const isLineRemoved = cartItemId && cart?.items.every(item => item.id !== cartItemId);
    return refusal && (isDesignDeleted || isLineRemoved);
  })?.id;
  useEffect(() => {
    if (orphanedEntryId) {
      // No screen shows the entry, and a failed removal is repeated at the next start.
      void Promise.allSettled([outbox.removeEntry(orphanedEntryId)]);
    }
  }, [outbox, orphanedEntryId]);
}
