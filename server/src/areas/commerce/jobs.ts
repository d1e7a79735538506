import { type OrderMailJobPayload, sendOrderMail } from '../../modules/orderMail/jobs';
import {
  chargeOrder,
  type PaymentJobPayload,
  reconcilePayments,
  refundOrder,
} from '../../modules/payments/jobs';
import type { AreaJobs, EmptyPayload } from '../area';

export interface CommerceJobPayloads {
  chargeOrder: PaymentJobPayload;
  refundOrder: PaymentJobPayload;
  reconcilePayments: EmptyPayload;
  sendOrderMail: OrderMailJobPayload;
}

export const commerceJobs: AreaJobs<CommerceJobPayloads> = {
  handlers: { chargeOrder, refundOrder, reconcilePayments, sendOrderMail },
  schedules: { reconcilePayments: '* * * * *' },
};
