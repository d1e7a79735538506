import { z } from 'zod';
import { languageSchema } from './fields';

export const paymentConfigSchema = z.object({ cardFormUrl: z.url(), tokenizationUrl: z.url() });

export const declineReasonSchema = z.enum([
  'card_declined',
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'authentication_failed',
  'invalid_token',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

/** `voided`: the order was cancelled before any charge request was sent. */
export const paymentStatusSchema = z.enum([
  'pending',
  'charged',
  'declined',
  'voided',
  'refund_pending',
  'refunded',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** The card details that may be stored and displayed. */
export const cardSummarySchema = z.object({
  brand: z.string().max(40),
  last4: z.string().regex(/^\d{4}$/),
});
export type CardSummary = z.infer<typeof cardSummarySchema>;

export const cardFormQuerySchema = z.object({
  language: languageSchema.default('ja'),
  theme: z.enum(['light', 'dark']).default('light'),
});
export type CardFormQuery = z.infer<typeof cardFormQuerySchema>;

export const tokenizedCardSchema = z.object({ token: z.string().min(1), card: cardSummarySchema });
export type TokenizedCard = z.infer<typeof tokenizedCardSchema>;

/** Messages that the card entry page posts to its host, serialized as JSON. */
export const cardFormMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('resized'), heightPx: z.number() }),
  tokenizedCardSchema.extend({ type: z.literal('tokenized') }),
]);
export type CardFormMessage = z.infer<typeof cardFormMessageSchema>;

/** Formats a card as "Visa •••• 4242". */
export function formatCardSummary({ brand, last4 }: CardSummary): string {
  return `${brand} •••• ${last4}`;
}
