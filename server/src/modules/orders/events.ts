import type { OrderEvent } from '@surimono/contracts/orders';
import type { User } from '@surimono/contracts/users';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';
import { isMailedStatus } from '../orderMail/translations';
import type { OrderRow } from './repository';

/** Only a staff actor is identified, so that a timeline holds no member data. */
export type OrderActor = { role: 'member' | 'system' } | { role: 'staff'; user: User };

/** Appends an event at the order's current status, and enqueues its mail if it has one. */
export async function recordOrderEvent(
  transaction: Transaction,
  order: OrderRow,
  type: OrderEvent['type'],
  actor: OrderActor,
): Promise<void> {
  const event = await transaction
    .insertInto('orderEvents')
    .values({
      orderId: order.id,
      type,
      status: order.status,
      actorRole: actor.role,
      ...(actor.role === 'staff' && { actorId: actor.user.id, actorName: actor.user.displayName }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (type !== 'refunded' && isMailedStatus(order.status)) {
    await enqueueJob(transaction, 'sendOrderMail', { eventId: event.id });
  }
}
