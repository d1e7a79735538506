import type { Dependencies } from '../../dependencies';
import { getOrder } from '../orders/repository';
import { composeOrderMail } from './composeOrderMail';
import { isMailedStatus } from './translations';

export interface OrderMailJobPayload {
  eventId: string;
}

/** Mails the member about a timeline event, unless that is done or the account is deleted. */
export async function sendOrderMail(
  { configuration, database, mailer }: Dependencies,
  { eventId }: OrderMailJobPayload,
): Promise<void> {
  const row = await database
    .selectFrom('orderEvents')
    .innerJoin('orders', 'orders.id', 'orderEvents.orderId')
    .innerJoin('users', 'users.id', 'orders.userId')
    .select(['orderId', 'type', 'orderEvents.status', 'email', 'displayName', 'language'])
    .where('orderEvents.id', '=', eventId)
    .where('isMailed', '=', false)
    .executeTakeFirst();
  if (!row || !isMailedStatus(row.status)) {
    return;
  }
  await mailer.sendMail(
    composeOrderMail({
      order: await getOrder(database, { id: row.orderId }),
      event: { type: row.type, status: row.status },
      recipient: row,
      seller: configuration.commerce.seller,
    }),
  );
  await database
    .updateTable('orderEvents')
    .set({ isMailed: true })
    .where('id', '=', eventId)
    .execute();
}
