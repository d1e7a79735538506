import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs a request once, when it ends, so that one line has its route, status and duration. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, statusCode: reply.statusCode, responseTime: reply.elapsedTime };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'Request failed');
    } else {
      reply.log.info(fields, 'Request completed');
    }
  }
}
