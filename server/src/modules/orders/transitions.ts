import { calculateArrivalDate, getTokyoDate } from '@surimono/contracts/deliverySchedule';
import type { ChangeOrderStatusRequest, Shipment } from '@surimono/contracts/orders';
import { canTransitionOrder } from '@surimono/contracts/orderTransitions';
import type { Database, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { enqueuePaymentJob } from '../payments/paymentQueue';
import { anonymizeOrderIfDue } from './anonymization';
import { type OrderActor, recordOrderEvent } from './events';
import { lockOrder, type OrderReference, type OrderRow, updateOrder } from './repository';

function validateShipment({ trackingNo, carrier }: Shipment) {
  if (!trackingNo) {
    throw new ApiError('tracking_number_required', 'A shipped order requires trackingNo');
  }
  return { trackingNo, carrier: carrier || null };
}

/** A charge that may be in flight stays `pending`; the charge job refunds it if it succeeds. */
function getCancellationChanges({ paymentStatus, chargeAttemptCount }: OrderRow) {
  if (paymentStatus === 'charged') {
    return { paymentStatus: 'refund_pending' } as const;
  }
  return chargeAttemptCount === 0 && ({ paymentStatus: 'voided', paymentToken: null } as const);
}

/** Moves a locked order to `request.status`, with its timeline event and jobs. */
export async function applyTransition(
  transaction: Transaction,
  order: OrderRow,
  request: ChangeOrderStatusRequest,
  actor: OrderActor,
): Promise<void> {
  const { status } = request;
  if (!canTransitionOrder(order.status, status, actor.role)) {
    throw new ApiError(
      'invalid_transition',
      `Role ${actor.role} cannot move an order from ${order.status} to ${status}`,
      { currentStatus: order.status },
    );
  }
  const updatedOrder = await updateOrder(transaction, order.id, {
    status,
    ...(status === 'shipped' && {
      ...validateShipment(request),
      arrivalDate: calculateArrivalDate(getTokyoDate(new Date())),
    }),
    ...(status === 'cancelled' && getCancellationChanges(order)),
  });
  await recordOrderEvent(transaction, updatedOrder, 'status_changed', actor);
  if (updatedOrder.paymentStatus === 'refund_pending') {
    await enqueuePaymentJob(transaction, 'refundOrder', order.id);
  }
  await anonymizeOrderIfDue(transaction, updatedOrder);
}

export function changeOrderStatus(
  database: Database,
  reference: OrderReference,
  request: ChangeOrderStatusRequest,
  actor: OrderActor,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await applyTransition(transaction, await lockOrder(transaction, reference), request, actor);
  });
}

/** Replaces the carrier and tracking number of a shipped order. */
export function correctShipment(
  database: Database,
  orderId: string,
  request: Shipment,
  actor: OrderActor,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const order = await lockOrder(transaction, { id: orderId });
    if (order.status !== 'shipped') {
      throw new ApiError('invalid_transition', `The order is ${order.status}, not shipped`, {
        currentStatus: order.status,
      });
    }
    const shipment = validateShipment(request);
    if (shipment.trackingNo !== order.trackingNo || shipment.carrier !== order.carrier) {
      const updatedOrder = await updateOrder(transaction, orderId, shipment);
      await recordOrderEvent(transaction, updatedOrder, 'tracking_corrected', actor);
    }
  });
}
