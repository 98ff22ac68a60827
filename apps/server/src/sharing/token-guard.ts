import { HOUR_MS, MINUTE_MS } from '@restaurant-list/core/time';
import type { FastifyRequest } from 'fastify';
import { getClientNetwork } from '../http/client-network';
import { NotFoundError } from '../http/errors';
import type { RateLimiters } from '../http/rate-limiter';

export const MAX_GUESSES_PER_USER = 30;
export const MAX_GUESSES_PER_NETWORK = 300;
const MAX_REQUESTS_PER_MINUTE = 120;

/** Returns a function that runs `operation` and counts its 404 as a guess at a link token. */
export function createTokenGuard(rateLimiters: RateLimiters) {
  const requestLimiter = rateLimiters.createRequestLimiter({
    name: 'link-requests',
    maxCount: MAX_REQUESTS_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  const userGuessLimiter = rateLimiters.createGuessLimiter({
    name: 'link-guesses-by-user',
    maxCount: MAX_GUESSES_PER_USER,
    windowMs: HOUR_MS,
  });
  const networkGuessLimiter = rateLimiters.createGuessLimiter({
    name: 'link-guesses-by-network',
    maxCount: MAX_GUESSES_PER_NETWORK,
    windowMs: HOUR_MS,
  });

  return async function guardToken<Result>(
    request: Pick<FastifyRequest, 'ip' | 'session'>,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const { userId } = request.session;
    const network = getClientNetwork(request.ip);
    await requestLimiter.consume(userId);
    // Counting before the lookup keeps parallel guesses within the limit.
    await userGuessLimiter.consume(userId);
    await networkGuessLimiter.consume(network);
    const refundGuess = () =>
      Promise.all([userGuessLimiter.refund(userId), networkGuessLimiter.refund(network)]);

    const result = await operation().catch(async (error: unknown) => {
      if (!(error instanceof NotFoundError)) await refundGuess();
      throw error;
    });
    await refundGuess();
    return result;
  };
}
