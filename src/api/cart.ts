import {
  cartSchema,
  type AddCartItemRequest,
  type UpdateCartItemRequest,
} from '@surimono/contracts/cart';
import type { HttpClient } from './httpClient';

export function fetchCart(http: HttpClient, signal: AbortSignal) {
  return http.requestJson('GET', '/cart', cartSchema, { signal });
}

export function addCartItem(http: HttpClient, body: AddCartItemRequest, idempotencyKey: string) {
  return http.requestJson('POST', '/cart/items', cartSchema, { body, idempotencyKey });
}

export function updateCartItem(http: HttpClient, itemId: string, body: UpdateCartItemRequest) {
  return http.requestJson('PATCH', `/cart/items/${itemId}`, cartSchema, { body });
}

export function removeCartItem(http: HttpClient, itemId: string) {
  return http.requestJson('DELETE', `/cart/items/${itemId}`, cartSchema);
}

export function restoreCartItem(http: HttpClient, itemId: string) {
  return http.requestJson('POST', `/cart/items/${itemId}/restore`, cartSchema);
}
