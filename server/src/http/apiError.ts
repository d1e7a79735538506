import {
  type ErrorCode,
  type ErrorResponse,
  errorResponseSchema,
  errorStatuses,
  isErrorCode,
} from '@surimono/contracts/errors';

/** A failure that the API reports as `{code, message, details}`, with the status of `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorResponse['details'],
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = errorStatuses[code];
  }

  /** Returns the `ApiError` that `createThreadError` encoded, or else `error` itself. */
  static restore(error: unknown): unknown {
    const { data } = errorResponseSchema.safeParse(error instanceof Error && error.cause);
    return data && isErrorCode(data.code) ? new ApiError(data.code, data.message) : error;
  }
}

/** An `ApiError` for a worker thread to throw: structured cloning keeps only `cause` of an error. */
export function createThreadError(code: ErrorCode, message: string): Error {
  return new Error(message, { cause: { code, message } });
}
