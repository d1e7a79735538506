import { errorResponseSchema } from '@surimono/contracts/errors';
import type { z } from 'zod';
import type { FileTransfer } from '@/platform/PlatformServices';
import { RequestError } from './RequestError';
import { runWithTimeout } from './requestTimeout';

const REQUEST_TIMEOUT_MS = 20_000;
/** A file transfer fails after this long without progress. */
const TRANSFER_IDLE_TIMEOUT_MS = 90_000;

type Query = Record<string, string | number | boolean | null | undefined>;

interface RequestOptions {
  query?: Query;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface TransferOptions extends Pick<RequestOptions, 'query' | 'idempotencyKey'> {
  /** A FileStorage path. */
  filePath: string;
  onProgress?(fraction: number): void;
}

interface HttpClientOptions {
  apiUrl: string;
  fileTransfer: FileTransfer;
  fetch: typeof fetch;
  /** Fixed for the client's lifetime, so one member's queued work never carries another's token. */
  token?: string;
  onUnauthenticated?(): void;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

function parseErrorResponse(status: number, body: string): RequestError {
  try {
    const { code, message, details } = errorResponseSchema.parse(JSON.parse(body));
    return new RequestError(code, message, status, details);
  } catch {
    return new RequestError(
      status === 401 ? 'unauthenticated' : 'unknown',
      `HTTP status ${status}`,
      status,
    );
  }
}

export class HttpClient {
  constructor(private readonly options: HttpClientOptions) {}

  /** Sends a request and returns its body, validated by `schema`. */
  async requestJson<Schema extends z.ZodType>(
    method: Method,
    path: string,
    schema: Schema,
    options?: RequestOptions,
  ): Promise<z.output<Schema>> {
    return schema.parse(JSON.parse(await this.requestText(method, path, options)));
  }

  /** Sends a request whose response has no body. */
  async sendRequest(method: Method, path: string, options?: RequestOptions): Promise<void> {
    await this.requestText(method, path, options);
  }

  async uploadFile<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    options: TransferOptions,
  ): Promise<z.output<Schema>> {
    return schema.parse(JSON.parse(await this.transferFile('uploadFile', path, options)));
  }

  async downloadFile(path: string, options: TransferOptions): Promise<void> {
    await this.transferFile('downloadFile', path, options);
  }

  getUrl(path: string, query: Query = {}): string {
    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined && value !== null) {
        search.append(name, String(value));
      }
    }
    return [this.options.apiUrl + path, search.toString()].filter(Boolean).join('?');
  }

  private async requestText(
    method: Method,
    path: string,
    { query, body, idempotencyKey, timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions = {},
  ) {
    const { fetch } = this.options;
    const headers = this.createHeaders(idempotencyKey);
    if (body !== undefined) {
      headers['Content-Type'] = 'application/json';
    }
    return this.readBody(
      await runWithTimeout(
        { description: `${method} ${path}`, timeoutMs, signal },
        async timeoutSignal => {
          const response = await fetch(this.getUrl(path, query), {
            method,
            headers,
            body: JSON.stringify(body),
            signal: timeoutSignal,
          });
          return { status: response.status, body: await response.text() };
        },
      ),
    );
  }

  private async transferFile(
    direction: keyof FileTransfer,
    path: string,
    { filePath, query, idempotencyKey, onProgress }: TransferOptions,
  ) {
    return this.readBody(
      await runWithTimeout(
        { description: `${direction} ${path}`, timeoutMs: TRANSFER_IDLE_TIMEOUT_MS },
        (signal, restartTimeout) =>
          this.options.fileTransfer[direction]({
            url: this.getUrl(path, query),
            headers: this.createHeaders(idempotencyKey),
            path: filePath,
            signal,
            onProgress(fraction) {
              restartTimeout();
              onProgress?.(fraction);
            },
          }),
      ),
    );
  }

  private createHeaders(idempotencyKey?: string): Record<string, string> {
    const { token } = this.options;
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
  }

  private readBody({ status, body = '' }: { status: number; body?: string }): string {
    if (status >= 200 && status < 300) {
      return body;
    }
    const error = parseErrorResponse(status, body);
    if (error.code === 'unauthenticated') {
      this.options.onUnauthenticated?.();
    }
    throw error;
  }
}
