import { userSchema, type UpdateAccountRequest } from '@surimono/contracts/users';
import type { HttpClient } from './httpClient';

export function fetchAccount(http: HttpClient, signal: AbortSignal) {
  return http.requestJson('GET', '/account', userSchema, { signal });
}

export function updateAccount(http: HttpClient, body: UpdateAccountRequest) {
  return http.requestJson('PATCH', '/account', userSchema, { body });
}

export function deleteAccount(http: HttpClient) {
  return http.sendRequest('DELETE', '/account');
}
