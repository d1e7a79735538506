import type { BulkResult } from '@surimono/contracts/staff/orders';
import { ApiError } from '../../http/apiError';

/** Applies each change separately, so that an order that refuses its change does not block the rest. */
export async function applyOrderChanges<Change extends { orderId: string }>(
  changes: readonly Change[],
  applyChange: (change: Change) => Promise<void>,
): Promise<BulkResult> {
  const result: BulkResult = { changedOrderIds: [], skippedOrderIds: [] };
  for (const change of changes) {
    try {
      await applyChange(change);
      result.changedOrderIds.push(change.orderId);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) {
        throw error;
      }
      result.skippedOrderIds.push(change.orderId);
    }
  }
  return result;
}
