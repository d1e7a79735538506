import { favouriteListSchema } from '@surimono/contracts/favourites';
import type { HttpClient } from './httpClient';

export function fetchFavourites(http: HttpClient) {
  return http.requestJson('GET', '/favourites', favouriteListSchema);
}
