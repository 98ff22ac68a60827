import { SECOND_MS } from '@restaurant-list/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME_MS } from './sessions';

const COOKIE_NAME = 'session';

export function getSessionCookie(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE_NAME];
}

export function setSessionCookie(reply: FastifyReply, token: string, publicUrl: string): void {
  // Phones send no Origin. Their token belongs in secure storage, not in a cookie store.
  if (reply.request.headers.origin === undefined) return;
  reply.setCookie(COOKIE_NAME, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / SECOND_MS,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME);
}
