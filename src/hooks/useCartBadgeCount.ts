import { useCartQuery } from '@/queries/cart';
import { useCartSync } from './useCartSync';
import { useQueuedLines } from './useQueuedLines';

/** Returns the number of cart lines, queued ones included. */
export function useCartBadgeCount(): number {
  const cart = useCartQuery().data;
  const queuedLines = useQueuedLines();
  // The tab bar, unlike the Cart screen, is mounted for the whole session.
  useCartSync(cart, queuedLines);
  return (cart?.items.length ?? 0) + queuedLines.filter(line => !line.payload.cartItemId).length;
}
