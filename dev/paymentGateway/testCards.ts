import { declineReasonSchema } from '@surimono/contracts/payments';
import type { TokenizationResponse } from '@surimono/server/adapters/paymentGateway/tokenization';
import { z } from 'zod';
import cards from '../cards.json' with { type: 'json' };

const testCardSchema = z.object({
  cardNumber: z.string(),
  /** `timeout`: the charge succeeds, but the request that created it is never answered. */
  outcome: z.enum(['approved', 'declined', 'challenge', 'timeout']),
  declineReason: declineReasonSchema.optional(),
});

export type TestCard = z.infer<typeof testCardSchema>;

export const TEST_CARDS = z.array(testCardSchema).parse(cards);

/** Returns the number of the first test card with `outcome`. */
export function getTestCardNumber(outcome: TestCard['outcome']): string {
  const testCard = TEST_CARDS.find(card => card.outcome === outcome);
  if (!testCard) {
    throw new Error(`cards.json has no card with outcome "${outcome}"`);
  }
  return testCard.cardNumber;
}

/** Tokenizes a test card as the card entry page does, for clients that skip that page. */
export async function tokenizeTestCard(gatewayUrl: string, outcome: TestCard['outcome']) {
  const response = await fetch(`${gatewayUrl}/tokens`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      cardNumber: getTestCardNumber(outcome),
      expiryMonth: 12,
      expiryYear: new Date().getFullYear() + 3,
      cvc: '123',
    }),
  });
  return (await response.json()) as TokenizationResponse;
}
