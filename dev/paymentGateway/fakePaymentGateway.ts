import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import {
  chargeRequestSchema,
  refundRequestSchema,
  type Charge,
  type Refund,
} from '@surimono/server/adapters/paymentGateway/paymentGateway';
import Fastify, { type FastifyReply } from 'fastify';
import { registerTokenRoutes, type TokenRecord } from './tokenRoutes';

type GatewayOperation = 'createCharge' | 'findCharge' | 'createRefund';

/**
 * `unavailable` answers 503 without applying the request. The other faults apply it first:
 * `connection_reset` then closes the socket, `timeout` never answers, and `pending` reports the
 * status as pending.
 */
type GatewayFault = 'unavailable' | 'connection_reset' | 'timeout' | 'pending';

/** Runs before each request is applied. It may delay the request and may select a fault. */
type GatewayInterceptor = (request: {
  operation: GatewayOperation;
  orderId: string;
}) => GatewayFault | undefined | Promise<GatewayFault | undefined>;

interface FakePaymentGateway {
  url: string;
  apiKey: string;
  /** Charges and refunds by order id. */
  ledger: { charges: ReadonlyMap<string, Charge>; refunds: ReadonlyMap<string, Refund> };
  setInterceptor(interceptor: GatewayInterceptor | null): void;
  close(): Promise<void>;
}

interface OperationResult {
  record: Charge | Refund | undefined;
  fault?: GatewayFault;
}

function sendResult(reply: FastifyReply, { record, fault }: OperationResult) {
  if (fault === 'timeout' || fault === 'connection_reset') {
    reply.hijack();
    if (fault === 'connection_reset') {
      reply.raw.destroy();
    }
  } else if (record) {
    reply.send(fault === 'pending' ? { ...record, status: 'pending' } : record);
  } else {
    reply.code(404).send();
  }
}

/** Starts an in-memory server of the gateway contract on loopback. */
export async function startFakePaymentGateway({ port = 0 } = {}): Promise<FakePaymentGateway> {
  const apiKey = randomUUID();
  const tokens = new Map<string, TokenRecord>();
  const charges = new Map<string, Charge>();
  const refunds = new Map<string, Refund>();
  let interceptor: GatewayInterceptor | null = null;

  function createCharge(orderId: string, body: unknown): OperationResult {
    const { token, amountJpy } = chargeRequestSchema.parse(body);
    if (charges.has(orderId)) {
      return { record: charges.get(orderId) };
    }
    const tokenRecord = tokens.get(token);
    tokens.delete(token);
    const declineReason = tokenRecord ? tokenRecord.declineReason : 'invalid_token';
    const record: Charge = {
      id: `ch_${randomUUID()}`,
      status: declineReason ? 'declined' : 'succeeded',
      amountJpy,
      declineReason,
      card: tokenRecord?.card,
    };
    charges.set(orderId, record);
    return { record, fault: tokenRecord?.outcome === 'timeout' ? 'timeout' : undefined };
  }

  // The charge is not required to exist: the dev database outlives this process's ledger.
  function createRefund(orderId: string, body: unknown): OperationResult {
    const { amountJpy } = refundRequestSchema.parse(body);
    if (!refunds.has(orderId)) {
      refunds.set(orderId, { id: `re_${randomUUID()}`, status: 'succeeded', amountJpy });
    }
    return { record: refunds.get(orderId) };
  }

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors);
  registerTokenRoutes(server, tokens);

  function registerOperation(
    operation: GatewayOperation,
    method: 'GET' | 'PUT',
    url: string,
    applyRequest: (orderId: string, body: unknown) => OperationResult,
  ) {
    server.route<{ Params: { orderId: string } }>({
      method,
      url,
      async handler({ headers, params: { orderId }, body }, reply) {
        if (headers.authorization !== `Bearer ${apiKey}`) {
          return reply.code(401).send();
        }
        const injectedFault = await interceptor?.({ operation, orderId });
        if (injectedFault === 'unavailable') {
          return reply.code(503).send();
        }
        const { record, fault } = applyRequest(orderId, body);
        sendResult(reply, { record, fault: injectedFault ?? fault });
        return reply;
      },
    });
  }

  registerOperation('createCharge', 'PUT', '/charges/:orderId', createCharge);
  registerOperation('findCharge', 'GET', '/charges/:orderId', orderId => ({
    record: charges.get(orderId),
  }));
  registerOperation('createRefund', 'PUT', '/refunds/:orderId', createRefund);

  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    apiKey,
    ledger: { charges, refunds },
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    close: () => server.close(),
  };
}
