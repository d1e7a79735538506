import { randomUUID } from 'node:crypto';
import type { CardSummary, DeclineReason } from '@surimono/contracts/payments';
import {
  tokenizationRequestSchema,
  type TokenizationRefusal,
  type TokenizationResponse,
} from '@surimono/server/adapters/paymentGateway/tokenization';
import cardValidator from 'card-validator';
import type { FastifyInstance } from 'fastify';
import { CHALLENGE_PAGE_HTML } from './challengePage';
import { TEST_CARDS, type TestCard } from './testCards';

export interface TokenRecord {
  card: CardSummary;
  outcome: TestCard['outcome'];
  declineReason: DeclineReason | undefined;
}

/** Registers the browser-facing routes. A valid card that is not in cards.json is approved. */
export function registerTokenRoutes(server: FastifyInstance, tokens: Map<string, TokenRecord>) {
  server.post('/tokens', (request, reply) => {
    const refuseCard = (code: TokenizationRefusal['code']) => reply.code(422).send({ code });
    const { cardNumber, expiryMonth, expiryYear, cvc } = tokenizationRequestSchema.parse(
      request.body,
    );
    const { isValid, card } = cardValidator.number(cardNumber);
    if (!isValid || !card || !/^\d+$/.test(cardNumber)) {
      return refuseCard('invalid_card_number');
    }
    if (!cardValidator.expirationDate({ month: expiryMonth, year: expiryYear }).isValid) {
      return refuseCard('invalid_expiry');
    }
    if (!cardValidator.cvv(cvc, card.code.size).isValid) {
      return refuseCard('invalid_cvc');
    }

    const testCard = TEST_CARDS.find(candidate => candidate.cardNumber === cardNumber);
    const outcome = testCard?.outcome ?? 'approved';
    const token = `tok_${randomUUID()}`;
    tokens.set(token, {
      card: { brand: card.niceType, last4: cardNumber.slice(-4) },
      outcome,
      declineReason: outcome === 'challenge' ? 'authentication_failed' : testCard?.declineReason,
    });
    return reply.send({
      token,
      challengeUrl:
        outcome === 'challenge' ? `http://${request.host}/challenges/${token}` : undefined,
    } satisfies TokenizationResponse);
  });

  server.get('/challenges/:token', (_request, reply) =>
    reply.type('text/html').send(CHALLENGE_PAGE_HTML),
  );

  server.post<{ Params: { token: string }; Body: { authenticated: boolean } }>(
    '/challenges/:token',
    (request, reply) => {
      const record = tokens.get(request.params.token);
      if (record?.outcome !== 'challenge') {
        return reply.code(404).send();
      }
      record.declineReason = request.body.authenticated ? undefined : 'authentication_failed';
      return reply.code(204).send();
    },
  );
}
