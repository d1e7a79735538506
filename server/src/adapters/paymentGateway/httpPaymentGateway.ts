import type { z } from 'zod';
import { chargeSchema, refundSchema, type PaymentGateway } from './paymentGateway';

export interface HttpPaymentGatewayOptions {
  url: string;
  apiKey: string;
  timeoutMs: number;
}

async function parseResponse<Schema extends z.ZodType>(response: Response, schema: Schema) {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`Payment gateway returned HTTP ${response.status} for ${response.url}`);
  }
  return schema.parse(await response.json());
}

/** Creates the client of the HTTP contract in docs/payments.md. */
export function createHttpPaymentGateway({
  url,
  apiKey,
  timeoutMs,
}: HttpPaymentGatewayOptions): PaymentGateway {
  const baseUrl = url.replace(/\/$/, '');

  const sendRequest = (method: 'GET' | 'PUT', path: string, body?: object) =>
    fetch(baseUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });

  return {
    tokenizationUrl: `${baseUrl}/tokens`,

    async createCharge(orderId, request) {
      return parseResponse(await sendRequest('PUT', `/charges/${orderId}`, request), chargeSchema);
    },

    async findCharge(orderId) {
      const response = await sendRequest('GET', `/charges/${orderId}`);
      if (response.status === 404) {
        await response.body?.cancel();
        return null;
      }
      return parseResponse(response, chargeSchema);
    },

    async createRefund(orderId, request) {
      return parseResponse(await sendRequest('PUT', `/refunds/${orderId}`, request), refundSchema);
    },
  };
}
