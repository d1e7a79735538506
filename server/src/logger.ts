import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';

export type Logger = FastifyBaseLogger;

export function redactEmailAddresses(text: string): string {
  return text.replace(/[^\s<>"(/@]{1,64}@[\w-]+(\.[\w-]+)+/g, '[redacted]');
}

/** An allowlist: other properties, such as PostgreSQL's `detail`, quote the values of a row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactEmailAddresses(String(error)) };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redactEmailAddresses(error.message),
    stack: redactEmailAddresses(error.stack ?? ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern, because a URL can hold a postal code or a search query. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a JSON logger that writes no header, body, URL or e-mail address. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
