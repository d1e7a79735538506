import { paymentConfigSchema } from '@surimono/contracts/payments';
import { sellerSchema } from '@surimono/contracts/seller';
import type { HttpClient } from './httpClient';

export function fetchPaymentConfig(http: HttpClient) {
  return http.requestJson('GET', '/payments/config', paymentConfigSchema);
}

export function fetchSeller(http: HttpClient) {
  return http.requestJson('GET', '/seller', sellerSchema);
}
