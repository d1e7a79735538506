import type { ErrorCode } from '@surimono/contracts/errors';

/** The codes of a request that received no response. */
type TransportErrorCode = 'offline' | 'no_network' | 'timeout';

const TRANSIENT_STATUSES = [0, 401, 408, 429];

export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status; 0 without a response. */
    readonly status = 0,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: (ErrorCode | TransportErrorCode)[]
): boolean {
  return error instanceof RequestError && codes.some(code => code === error.code);
}

/** Tests whether the API refused the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    // A proxy or captive portal answers without an error code.
    error.code !== 'unknown' &&
    error.status < 500 &&
    !TRANSIENT_STATUSES.includes(error.status)
  );
}
