import { createHttpPaymentGateway } from '../../adapters/paymentGateway/httpPaymentGateway';
import type { PaymentGateway } from '../../adapters/paymentGateway/paymentGateway';
import type { Configuration } from '../../configuration';

/** The part of `Dependencies` that only commerce uses. */
export interface CommerceAdapters {
  paymentGateway: PaymentGateway;
}

export function createCommerceAdapters({ commerce }: Configuration): CommerceAdapters {
  return { paymentGateway: createHttpPaymentGateway(commerce.paymentGateway) };
}
