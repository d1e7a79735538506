import { productListSchema } from '@surimono/contracts/products';
import type { HttpClient } from './httpClient';

export function fetchProducts(http: HttpClient) {
  return http.requestJson('GET', '/products', productListSchema);
}
