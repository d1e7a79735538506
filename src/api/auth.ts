import {
  identityProviderSchema,
  sessionSchema,
  type ChangePasswordRequest,
  type LoginRequest,
  type RegisterRequest,
  type ResetPasswordRequest,
  type SocialLoginRequest,
} from '@surimono/contracts/auth';
import { userSchema } from '@surimono/contracts/users';
import type { HttpClient } from './httpClient';

export type CodePurpose = 'verification' | 'password-reset';

export function registerAccount(http: HttpClient, body: RegisterRequest) {
  return http.requestJson('POST', '/auth/register', sessionSchema, { body });
}

export function logIn(http: HttpClient, body: LoginRequest) {
  return http.requestJson('POST', '/auth/login', sessionSchema, { body });
}

export function fetchIdentityProviders(http: HttpClient) {
  return http.requestJson('GET', '/auth/providers', identityProviderSchema.array());
}

export function logInWithProvider(http: HttpClient, body: SocialLoginRequest) {
  return http.requestJson('POST', '/auth/social', sessionSchema, { body });
}

export function logOut(http: HttpClient) {
  return http.sendRequest('POST', '/auth/logout');
}

export function requestCode(http: HttpClient, purpose: CodePurpose, email: string) {
  return http.sendRequest('POST', `/auth/${purpose}-code`, { body: { email } });
}

export function ensureVerificationCode(http: HttpClient) {
  return http.sendRequest('POST', '/auth/ensure-verification-code');
}

export function correctEmail(http: HttpClient, email: string) {
  return http.requestJson('POST', '/auth/correct-email', userSchema, { body: { email } });
}

export function verifyEmail(http: HttpClient, code: string) {
  return http.requestJson('POST', '/auth/verify-email', userSchema, { body: { code } });
}

export function resetPassword(http: HttpClient, body: ResetPasswordRequest) {
  return http.requestJson('POST', '/auth/reset-password', sessionSchema, { body });
}

export function changePassword(http: HttpClient, body: ChangePasswordRequest) {
  return http.sendRequest('POST', '/auth/change-password', { body });
}
