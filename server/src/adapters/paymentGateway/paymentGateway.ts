import { cardSummarySchema, declineReasonSchema } from '@surimono/contracts/payments';
import { z } from 'zod';

export const chargeRequestSchema = z.object({ amountJpy: z.int().positive(), token: z.string() });

export const chargeSchema = z.object({
  id: z.string().min(1),
  status: z.enum(['succeeded', 'declined', 'pending']),
  amountJpy: z.int(),
  /** A reason outside the contract is still a definite decline. */
  declineReason: declineReasonSchema.nullish().catch('card_declined'),
  card: cardSummarySchema.nullish(),
});

export const refundRequestSchema = chargeRequestSchema.pick({ amountJpy: true });

export const refundSchema = z.object({
  id: z.string().min(1),
  status: z.enum(['succeeded', 'pending']),
  amountJpy: z.int(),
});

export type ChargeRequest = z.infer<typeof chargeRequestSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
export type Refund = z.infer<typeof refundSchema>;

/**
 * Every method is idempotent by `orderId`. A rejection means that the outcome is unknown; a
 * decline is a resolved `Charge`.
 */
export interface PaymentGateway {
  /** The endpoint to which the card entry page posts card details. */
  readonly tokenizationUrl: string;
  createCharge(orderId: string, request: ChargeRequest): Promise<Charge>;
  /** Resolves to null if the gateway has no charge for `orderId`. */
  findCharge(orderId: string): Promise<Charge | null>;
  createRefund(orderId: string, request: RefundRequest): Promise<Refund>;
}
