import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export type Logger = FastifyBaseLogger;

interface LoggedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: LoggedError;
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    // The route pattern, because a URL can contain a share token or a search query.
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: serializeError,
  };
  return pino({ level, serializers }, destination);
}

/** Omits the message and other properties, in which PostgreSQL and parsers quote their input. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, message, stack = '', cause } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}
