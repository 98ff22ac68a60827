import type { SignInResponse } from '@restaurant-list/core/auth';
import type { User } from '@restaurant-list/core/user';
import type { FastifyReply } from 'fastify';
import type { Context } from '../services';
import { setSessionCookie } from './session-cookie';
import { createSession } from './sessions';

/** The last step of every sign-in method. Returns the response body. */
export async function startSession(
  { database, clock, settings }: Pick<Context, 'database' | 'clock' | 'settings'>,
  reply: FastifyReply,
  user: User,
): Promise<SignInResponse> {
  const token = await createSession(database, user.id, clock.now());
  setSessionCookie(reply, token, settings.publicUrl);
  return { token, user };
}
