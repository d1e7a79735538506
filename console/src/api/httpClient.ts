import { readLocalStorageValue } from '@mantine/hooks';
import { type ErrorResponse, errorResponseSchema } from '@surimono/contracts/errors';
import type { z } from 'zod';

/** Empty in a build, because the API serves the console from its own origin. */
const API_URL: string = import.meta.env.VITE_API_URL ?? '';
export const TOKEN_STORAGE_KEY = 'surimono-console/token';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface RequestOptions {
  query?: Record<string, string | number | string[] | null | undefined>;
  /** A `File` is sent as the multipart field `file`, and any other value as JSON. */
  body?: object;
  idempotencyKey?: string;
  /** Replaces the stored session's token. */
  token?: string;
  signal?: AbortSignal;
}

export class RequestError extends Error {
  readonly code: string;
  readonly details: ErrorResponse['details'];

  constructor({ code, message, details }: ErrorResponse) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

function encodeBody(body: object | undefined): FormData | Blob | undefined {
  if (body instanceof File) {
    const form = new FormData();
    form.set('file', body);
    return form;
  }
  return body && new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Rejects with a `RequestError` unless the response is a success. */
export async function sendRequest(
  method: Method,
  path: string,
  options: RequestOptions = {},
): Promise<Response> {
  const { query = {}, body, idempotencyKey, signal } = options;
  const token = options.token ?? readLocalStorageValue<string | null>({ key: TOKEN_STORAGE_KEY });
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map(item => [name, String(item)]),
    ),
  );
  const response = await fetch(`${API_URL}${path}${search.size > 0 ? `?${search}` : ''}`, {
    method,
    signal,
    body: encodeBody(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
  }).catch((error: Error) => {
    throw new RequestError({ code: 'network_error', message: error.message });
  });
  if (!response.ok) {
    const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
    throw new RequestError(
      data ?? {
        code: 'service_unavailable',
        message: `${method} ${path} returned ${response.status}`,
      },
    );
  }
  return response;
}

export async function requestJson<Result>(
  method: Method,
  path: string,
  schema: z.ZodType<Result>,
  options?: RequestOptions,
): Promise<Result> {
  return schema.parse(await (await sendRequest(method, path, options)).json());
}

export async function requestBlob(
  method: Method,
  path: string,
  options?: RequestOptions,
): Promise<Blob> {
  return (await sendRequest(method, path, options)).blob();
}
