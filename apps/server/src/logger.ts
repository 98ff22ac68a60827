import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export type Logger = FastifyBaseLogger;

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    // The route pattern, because a URL can contain a share token or a search query.
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    // The other properties of a PostgreSQL error quote the failing row.
    err: (error: NodeJS.ErrnoException) => ({
      type: error.name,
      code: error.code,
      stack: error.stack,
    }),
  };
  return pino({ level, serializers }, destination);
}
