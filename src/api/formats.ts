import { formatListSchema } from '@surimono/contracts/formats';
import type { HttpClient } from './httpClient';

export function fetchFormats(http: HttpClient) {
  return http.requestJson('GET', '/formats', formatListSchema);
}
