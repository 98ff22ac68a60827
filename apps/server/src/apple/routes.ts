import {
  appleCredentialSchema,
  appleSignInResponseSchema,
} from '@restaurant-list/core/apple-sign-in';
import { signInCodeSchema, signInResponseSchema } from '@restaurant-list/core/auth';
import { HOUR_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import { startSession } from '../auth/start-session';
import type { Api } from '../http/api';
import { getClientNetwork } from '../http/client-network';
import { registerNotSetUpRoutes } from '../http/not-set-up-routes';
import { registerAssociationRoutes } from './association-routes';
import type { AppleSignInOptions } from './services';
import { createAppleSignIn, type AppleSignInContext } from './sign-in';

const joinRequestSchema = z.object({ joinToken: z.string().max(8192), code: signInCodeSchema });

export function registerAppleRoutes(api: Api, context: AppleSignInContext): void {
  registerAssociationRoutes(api, context.apple);
  if (context.apple.signIn) registerSignInRoutes(api, context, context.apple.signIn);
  else registerNotSetUpRoutes(api, 'Sign in with Apple', ['/auth/apple', '/auth/apple/join']);
}

function registerSignInRoutes(
  api: Api,
  context: AppleSignInContext,
  options: AppleSignInOptions,
): void {
  const appleSignIn = createAppleSignIn(context, options);
  const signInsByNetwork = context.rateLimiters.createRequestLimiter({
    name: 'apple-sign-ins-by-network',
    maxCount: 300,
    windowMs: HOUR_MS,
  });

  api.post(
    '/auth/apple',
    {
      config: { isPublic: true },
      schema: { body: appleCredentialSchema, response: { 200: appleSignInResponseSchema } },
    },
    async (request, reply) => {
      const clientNetwork = getClientNetwork(request.ip);
      await signInsByNetwork.consume(clientNetwork);
      const result = await appleSignIn.authenticateUser(request.body, clientNetwork);
      return 'joinToken' in result ? result : startSession(context, reply, result);
    },
  );

  api.post(
    '/auth/apple/join',
    {
      config: { isPublic: true },
      schema: { body: joinRequestSchema, response: { 200: signInResponseSchema } },
    },
    async (request, reply) => {
      const { joinToken, code } = request.body;
      const user = await appleSignIn.joinAccount(joinToken, code, getClientNetwork(request.ip));
      return startSession(context, reply, user);
    },
  );
}
