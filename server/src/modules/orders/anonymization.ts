import { isTerminalOrderStatus } from '@surimono/contracts/orderTransitions';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';
import { getOrderDirectory } from './orderFiles';
import { type OrderRow, updateOrder } from './repository';

/**
 * Removes the personal data and artwork of an order that has ended and whose account is deleted,
 * and does nothing to any other. Amounts, goods and the timeline stay for accounting.
 */
export async function anonymizeOrderIfDue(
  transaction: Transaction,
  { id, userId, status }: Pick<OrderRow, 'id' | 'userId' | 'status'>,
): Promise<void> {
  if (userId !== null || !isTerminalOrderStatus(status)) {
    return;
  }
  await updateOrder(transaction, id, { address: null, card: null, trackingNo: null });
  await transaction
    .updateTable('orderItems')
    .set({ title: '', renderPath: null, acknowledgedWarnings: '[]' })
    .where('orderId', '=', id)
    .execute();
  await enqueueJob(transaction, 'deleteFiles', { directories: [getOrderDirectory(id)] });
}

/** Detaches a member's orders from the account. Open orders are anonymized when they end. */
export async function detachMemberOrders(transaction: Transaction, userId: string): Promise<void> {
  const orders = await transaction
    .updateTable('orders')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returning(['id', 'userId', 'status'])
    .execute();
  for (const order of orders) {
    await anonymizeOrderIfDue(transaction, order);
  }
}
