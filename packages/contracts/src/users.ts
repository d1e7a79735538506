import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema, timestampSchema } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 50;

export const roleSchema = z.enum(['member', 'staff']);
export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1);

export const userSchema = z.object({
  id: idSchema,
  /** How the account was created: `password:<id>` or `<provider>:<subject>`. */
  authSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  emailVerified: z.boolean(),
  /** False for an account that has only used social sign-in. */
  hasPassword: z.boolean(),
  /** The language of mail sent to this user. */
  language: languageSchema,
  createdAt: timestampSchema,
});

/** `PATCH /account`, which returns the user, as `GET /account` does. */
export const updateAccountRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  language: languageSchema.optional(),
});

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
