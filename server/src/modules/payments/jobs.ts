import type { Transaction } from '../../database/connection';
import type { Charge } from '../../adapters/paymentGateway/paymentGateway';
import type { Dependencies } from '../../dependencies';
import { removePurchasedItems } from '../cart/repository';
import { recordOrderEvent } from '../orders/events';
import { lockOrder, updateOrder } from '../orders/repository';
import { applyTransition } from '../orders/transitions';
import { enqueuePaymentJob } from './paymentQueue';

export interface PaymentJobPayload {
  orderId: string;
}

async function recordChargeOutcome(transaction: Transaction, orderId: string, charge: Charge) {
  const { status, paymentStatus, userId } = await lockOrder(transaction, { id: orderId });
  if (paymentStatus !== 'pending') {
    return;
  }
  const isCharged = charge.status === 'succeeded';
  const order = await updateOrder(transaction, orderId, {
    paymentId: charge.id,
    paymentToken: null,
    card: userId && charge.card ? JSON.stringify(charge.card) : null,
    ...(isCharged
      ? { paymentStatus: status === 'cancelled' ? 'refund_pending' : 'charged' }
      : { paymentStatus: 'declined', declineReason: charge.declineReason ?? 'card_declined' }),
  });

  if (order.paymentStatus === 'refund_pending') {
    await enqueuePaymentJob(transaction, 'refundOrder', orderId);
  }
  if (status === 'pending_payment') {
    const nextStatus = isCharged ? 'paid' : 'payment_failed';
    await applyTransition(transaction, order, { status: nextStatus }, { role: 'system' });
    if (isCharged && userId) {
      await removePurchasedItems(transaction, userId, orderId);
    }
  }
}

/**
 * Charges the order. Anything but a definite outcome throws, so the job is retried; this goes on
 * after a cancellation, because an earlier request may still reach the gateway.
 */
export async function chargeOrder(
  { database, paymentGateway }: Dependencies,
  { orderId }: PaymentJobPayload,
): Promise<void> {
  // Committed before the request, so that a cancellation knows that a charge may exist.
  const order = await database
    .updateTable('orders')
    .set(expression => ({ chargeAttemptCount: expression('chargeAttemptCount', '+', 1) }))
    .where('id', '=', orderId)
    .where('paymentStatus', '=', 'pending')
    .returning(['totalJpy', 'paymentToken', 'chargeAttemptCount'])
    .executeTakeFirst();
  if (!order?.paymentToken) {
    return;
  }
  const { totalJpy: amountJpy, paymentToken: token, chargeAttemptCount } = order;
  const existingCharge = chargeAttemptCount > 1 ? await paymentGateway.findCharge(orderId) : null;
  const charge =
    existingCharge ?? (await paymentGateway.createCharge(orderId, { amountJpy, token }));
  if (charge.status === 'pending') {
    throw new Error(`Charge ${charge.id} of order ${orderId} is pending`);
  }
  if (charge.amountJpy !== amountJpy) {
    throw new Error(`Charge ${charge.id} is ${charge.amountJpy} JPY; expected ${amountJpy} JPY`);
  }
  await database
    .transaction()
    .execute(transaction => recordChargeOutcome(transaction, orderId, charge));
}

/** Refunds a cancelled order in full. Throws, and is retried, until the gateway confirms. */
export async function refundOrder(
  { database, paymentGateway }: Dependencies,
  { orderId }: PaymentJobPayload,
): Promise<void> {
  const order = await database
    .selectFrom('orders')
    .select('totalJpy')
    .where('id', '=', orderId)
    .where('paymentStatus', '=', 'refund_pending')
    .executeTakeFirst();
  if (!order) {
    return;
  }
  const refund = await paymentGateway.createRefund(orderId, { amountJpy: order.totalJpy });
  if (refund.status === 'pending') {
    throw new Error(`Refund ${refund.id} of order ${orderId} is pending`);
  }
  await database.transaction().execute(async transaction => {
    const { paymentStatus } = await lockOrder(transaction, { id: orderId });
    if (paymentStatus === 'refund_pending') {
      const refundedOrder = await updateOrder(transaction, orderId, {
        paymentStatus: 'refunded',
        refundId: refund.id,
      });
      await recordOrderEvent(transaction, refundedOrder, 'refunded', { role: 'system' });
    }
  });
}

/**
 * Enqueues every unsettled charge and refund again. This caps their retry delay at the schedule's
 * period, and outlasts the queue's attempt limit.
 */
export async function reconcilePayments({ database }: Dependencies): Promise<void> {
  const orders = await database
    .selectFrom('orders')
    .select(['id', 'paymentStatus'])
    .where('paymentStatus', 'in', ['pending', 'refund_pending'])
    .execute();
  for (const { id, paymentStatus } of orders) {
    const jobName = paymentStatus === 'pending' ? 'chargeOrder' : 'refundOrder';
    await enqueuePaymentJob(database, jobName, id);
  }
}
