import {
  orderSchema,
  orderSummarySchema,
  reorderResponseSchema,
  type PlaceOrderRequest,
  type ReceiptQuery,
} from '@surimono/contracts/orders';
import { createPageSchema } from '@surimono/contracts/paging';
import type { HttpClient } from './httpClient';

const orderPageSchema = createPageSchema(orderSummarySchema);

export function placeOrder(http: HttpClient, body: PlaceOrderRequest, idempotencyKey: string) {
  return http.requestJson('POST', '/orders', orderSchema, { body, idempotencyKey });
}

export function fetchOrders(http: HttpClient, page: number) {
  return http.requestJson('GET', '/orders', orderPageSchema, { query: { page } });
}

export function fetchOrder(http: HttpClient, orderId: string) {
  return http.requestJson('GET', `/orders/${orderId}`, orderSchema);
}

export function cancelOrder(http: HttpClient, orderId: string) {
  return http.requestJson('POST', `/orders/${orderId}/cancel`, orderSchema);
}

export function reorderItems(http: HttpClient, orderId: string, idempotencyKey: string) {
  return http.requestJson('POST', `/orders/${orderId}/reorder`, reorderResponseSchema, {
    idempotencyKey,
  });
}

export function downloadReceipt(
  http: HttpClient,
  orderId: string,
  query: ReceiptQuery,
  filePath: string,
) {
  return http.downloadFile(`/orders/${orderId}/receipt`, { query, filePath });
}
