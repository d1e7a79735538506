import { z } from 'zod';
import { authErrorStatuses } from './auth';
import { designErrorStatuses } from './designs';
import { catalogErrorStatuses } from './errorCodes/catalog';
import { commerceErrorStatuses } from './errorCodes/commerce';
import { imageErrorStatuses } from './errorCodes/images';
import { staffErrorStatuses } from './errorCodes/staff';
import { uploadErrorStatuses } from './uploads';

/** The HTTP status of every error code that the API returns. */
export const errorStatuses = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  idempotency_key_reused: 422,
  too_many_attempts: 429,
  internal_error: 500,
  server_busy: 503,
  service_unavailable: 503,
  ...authErrorStatuses,
  ...catalogErrorStatuses,
  ...commerceErrorStatuses,
  ...designErrorStatuses,
  ...imageErrorStatuses,
  ...staffErrorStatuses,
  ...uploadErrorStatuses,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorResponseSchema = z.object({
  /** An `ErrorCode`; a newer server may return one that this client does not define. */
  code: z.string(),
  /** Technical English. The app shows its own translation of `code` instead. */
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
