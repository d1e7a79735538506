import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';

/** Ahead of mail and previews: a member is waiting on the confirmation screen. */
const PAYMENT_JOB_PRIORITY = -10;

/** Enqueues the order's charge or refund, replacing one that is waiting for a retry. */
export function enqueuePaymentJob(
  database: Database,
  name: 'chargeOrder' | 'refundOrder',
  orderId: string,
): Promise<void> {
  return enqueueJob(
    database,
    name,
    { orderId },
    { jobKey: `${name}:${orderId}`, priority: PAYMENT_JOB_PRIORITY },
  );
}
