import { type ErrorCode, type ErrorResponse, errorStatuses } from '@surimono/contracts/errors';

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
}
