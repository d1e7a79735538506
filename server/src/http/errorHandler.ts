import type { ErrorResponse } from '@surimono/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  isConnectionError,
  isInvalidTextError,
  isQueryTimeout,
  isStalePlanError,
} from '../database/errors';
import { ApiError } from './apiError';

const MAX_MESSAGE_LENGTH = 1000;

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = `${Math.floor(request.routeOptions.bodyLimit / 2 ** 20)} MB`;
    return new ApiError('request_too_large', `The request body exceeds the limit of ${limit}`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isInvalidTextError(error)) {
    return new ApiError('invalid_request', 'Text must not contain the character U+0000');
  }
  if (isConnectionError(error) || isQueryTimeout(error) || isStalePlanError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', `Request ${request.id} failed unexpectedly`);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = toApiError(error, request);
  if (status >= 500) {
    request.log[code === 'server_busy' ? 'warn' : 'error']({ err: error, req: request }, code);
  }
  if (details?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  if (code === 'request_too_large') {
    // Fastify would close the connection, and a client that is still sending would get EPIPE
    // instead of this response. The rest of the body is discarded, within `requestTimeout`.
    reply.removeHeader('connection');
  }
  // The route may already have set the headers of the file that it failed to send.
  reply.header('cache-control', 'no-store').type('application/json');
  reply.status(status).send({ code, message, details } satisfies ErrorResponse);
}

export function handleNotFound(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches the URL`);
}
