import { ApiError } from '@restaurant-list/core/api-error';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { UnauthenticatedError } from '../http/errors';
import type { Context } from '../services';
import { getSessionCookie } from './session-cookie';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lets a route answer without a session. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Unset on public routes. */
    session: Session;
  }
}

/** Requires a session on every route of `api` that does not set `config.isPublic`. */
export function requireSessions(
  api: Api,
  { database, clock, settings }: Pick<Context, 'database' | 'clock' | 'settings'>,
): void {
  api.decorateRequest('session');
  api.addHook('onRequest', async (request) => {
    if (!hasTrustedOrigin(request, settings.publicUrl)) {
      throw new ApiError(403, 'forbidden_origin', 'The Origin header must match PUBLIC_URL');
    }
    if (request.routeOptions.config.isPublic) return;

    const token = getBearerToken(request) ?? getSessionCookie(request);
    const session = token && (await resumeSession(database, token, clock.now()));
    if (!session) throw new UnauthenticatedError();
    request.session = session;
  });
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Browsers attach cookies by themselves, so a write that relies on one must prove its origin. */
function hasTrustedOrigin(request: FastifyRequest, publicUrl: string): boolean {
  const { origin } = request.headers;
  if (origin !== undefined) {
    return origin === publicUrl || origin === `${request.protocol}://${request.host}`;
  }

  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return isRead || getBearerToken(request) !== undefined || getSessionCookie(request) === undefined;
}
