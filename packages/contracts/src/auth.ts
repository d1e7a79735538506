import { z } from 'zod';
import { languageSchema } from './fields';
import { displayNameSchema, userSchema } from './users';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPTS = 5;

export const authErrorStatuses = {
  /** Unlike `unauthenticated`, this 401 says nothing about the current session. */
  invalid_credentials: 401,
  invalid_id_token: 401,
  email_unverified: 403,
  provider_email_unverified: 403,
  email_taken: 409,
  incorrect_password: 400,
  invalid_code: 400,
  /** Unlike `too_many_attempts`, it ends as soon as a new code is requested. */
  too_many_code_attempts: 429,
  unknown_provider: 400,
} as const;

/** NFKC folds the full-width letters and digits that a Japanese keyboard produces. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  // Older Japanese carrier addresses have consecutive or trailing dots before the @.
  .regex(z.regexes.html5Email, { message: 'is not an e-mail address', abort: true })
  .regex(/\.[^.@]{2,}$/, 'has no top-level domain');

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `is not ${CODE_LENGTH} digits`);

/** `POST /auth/register` */
export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  language: languageSchema.optional(),
});

/** `POST /auth/login`. After `email_unverified`, repeat the request with the mailed `code`. */
export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  code: codeSchema.optional(),
});

/** `POST /auth/social` */
export const socialLoginRequestSchema = z.object({
  provider: z.string().min(1).max(100),
  idToken: z.string().min(1).max(10_000),
  language: languageSchema.optional(),
});

/** `POST /auth/verify-email`, while signed in. Returns the user. */
export const verifyEmailRequestSchema = z.object({ code: codeSchema });

/**
 * `POST /auth/verification-code` and `POST /auth/password-reset-code`: 204 for any address.
 * `POST /auth/correct-email`, while signed in and unverified: returns the user.
 */
export const codeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/reset-password`. Returns a session and revokes every other one. */
export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});

/** `POST /auth/change-password`. Revokes every session but the caller's. */
export const changePasswordRequestSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

/** An element of `GET /auth/providers`: what the app needs to obtain an ID token. */
export const identityProviderSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  issuer: z.url(),
  clientId: z.string().min(1),
});

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type SocialLoginRequest = z.infer<typeof socialLoginRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type IdentityProvider = z.infer<typeof identityProviderSchema>;
