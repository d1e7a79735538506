import type { ApiError } from '../http/apiError';

export interface TaskRequest {
  moduleUrl: string;
  functionName: string;
  input: unknown;
  /** The length of the function's second argument, which follows on standard input. */
  byteCount: number;
}

/** An `ApiError` is sent as `refusal`, because structured cloning drops its `code`. */
export type TaskResponse =
  | { result: unknown }
  | { refusal: Pick<ApiError, 'code' | 'message' | 'cause'> }
  | { error: unknown };
