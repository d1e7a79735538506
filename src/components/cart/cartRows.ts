import type { CartItem } from '@surimono/contracts/cart';
import type { QueuedLine } from '@/hooks/useQueuedLines';

export type CartRow = CartItem | QueuedLine;

/** Groups the lines by design, with the design that was added to last on top. */
export function listCartRows(items: CartItem[], newLines: QueuedLine[]): CartRow[] {
  const rows = [...items, ...newLines];
  const getDesignId = (row: CartRow) => ('payload' in row ? row.payload : row).designId;
  const designIds = rows.map(getDesignId);
  const getLastIndex = (row: CartRow) => designIds.lastIndexOf(getDesignId(row));
  return rows.sort((first, second) => getLastIndex(second) - getLastIndex(first));
}
