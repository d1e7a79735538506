import {
  postalCodeLookupSchema,
  savedAddressListSchema,
  type SaveAddressRequest,
} from '@surimono/contracts/addresses';
import type { HttpClient } from './httpClient';

export function fetchAddresses(http: HttpClient) {
  return http.requestJson('GET', '/addresses', savedAddressListSchema);
}

export function saveAddress(
  http: HttpClient,
  { id, ...body }: SaveAddressRequest & { id: string },
) {
  return http.requestJson('PUT', `/addresses/${id}`, savedAddressListSchema, { body });
}

export function deleteAddress(http: HttpClient, addressId: string) {
  return http.requestJson('DELETE', `/addresses/${addressId}`, savedAddressListSchema);
}

export function fetchPostalAreas(http: HttpClient, postalCode: string) {
  return http.requestJson('GET', '/postal-areas', postalCodeLookupSchema, {
    query: { postalCode },
  });
}
