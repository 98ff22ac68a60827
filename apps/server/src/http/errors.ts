import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@restaurant-list/core/api-error';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue');
  }
}

/** Also the answer for a forbidden record, so that a response does not reveal that it exists. */
export class NotFoundError extends ApiError {
  constructor(message = 'Not found') {
    super(404, 'not_found', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', 'Too many attempts. Try again later.');
  }
}

/** Reports only the first of `errors`, because a large body can have thousands. */
export function formatSchemaErrors(
  errors: FastifySchemaValidationError[],
  requestPart: string,
): Error {
  return new Error(`${requestPart}${errors[0]?.instancePath} ${errors[0]?.message}`);
}

/** Sends every error as `{code, message}`, with the details of a server fault in the log only. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  if (error instanceof ApiError) {
    return reply.code(error.statusCode).send({ code: error.code, message: error.message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply
    .code(500)
    .send({ code: 'internal_error', message: 'Something went wrong. Try again.' });
}

/** Logs at `warn` level, because any client can cause this with a malformed frame. */
export function handleSocketError(error: Error, socket: WebSocket, request: FastifyRequest): void {
  request.log.warn({ err: error }, 'Closing a WebSocket after an error');
  socket.terminate();
}
