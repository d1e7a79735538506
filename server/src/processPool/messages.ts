import type { ApiError } from '../http/apiError';

export interface TaskRequest {
  moduleUrl: string;
  functionName: string;
  input: unknown;
}

/** An `ApiError` is sent as `refusal`, because structured cloning drops its `code`. */
export type TaskResponse =
  | { result: unknown }
  | { refusal: Pick<ApiError, 'code' | 'message' | 'cause'> }
  | { error: unknown };
