import { cartSchema } from '@surimono/contracts/cart';
import { useQueryClient } from '@tanstack/react-query';
import { refreshCart, storeCart, useCartQuery } from '@/queries/cart';
import { submitApprovedLine } from '@/sync/operations/cartOperations';
import { useQueuedLines } from './useQueuedLines';
import { useSyncEvent } from './useSyncEvent';

/**
 * Returns the number of cart lines, queued ones included. The tab bar is mounted for the whole
 * session, so this hook also applies sync events to the cached cart.
 */
export function useCartBadgeCount(): number {
  const queryClient = useQueryClient();
  const lineCount = useCartQuery().data?.items.length ?? 0;

  useSyncEvent(event => {
    if (event.type === 'designSynced' && lineCount > 0) {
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

  return lineCount + useQueuedLines().filter(line => !line.payload.cartItemId).length;
}
