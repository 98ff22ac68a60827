import { emailSchema, signInCodeSchema, signInResponseSchema } from '@restaurant-list/core/auth';
import { z } from 'zod';
import { findOrCreateUser } from '../account/users';
import type { Api } from '../http/api';
import { getClientNetwork } from '../http/client-network';
import { notifyUserSockets } from '../sync/scope-notifications';
import { clearSessionCookie } from './session-cookie';
import { deleteSession } from './sessions';
import { createSignInCodes, type SignInCodesContext } from './sign-in-codes';
import { startSession } from './start-session';

export function registerAuthRoutes(api: Api, context: SignInCodesContext): void {
  const { database, clock } = context;
  const signInCodes = createSignInCodes(context);

  api.post(
    '/auth/otp/request',
    { config: { isPublic: true }, schema: { body: z.object({ email: emailSchema }) } },
    async (request, reply) => {
      await signInCodes.sendCode(request.body.email, getClientNetwork(request.ip));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/otp',
    {
      config: { isPublic: true },
      schema: {
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        response: { 200: signInResponseSchema },
      },
    },
    async (request, reply) => {
      const { email, code } = request.body;
      await signInCodes.verifyCode(email, code, getClientNetwork(request.ip));
      return startSession(context, reply, await findOrCreateUser(database, email, clock.now()));
    },
  );

  api.delete('/auth/session', async (request, reply) => {
    await deleteSession(database, request.session);
    await notifyUserSockets(database, request.session.userId);
    clearSessionCookie(reply);
    return reply.code(204).send();
  });
}
