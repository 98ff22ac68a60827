import { ApiError } from '@restaurant-list/core/api-error';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { userSchema } from '@restaurant-list/core/user';
import { z } from 'zod';
import { getUser } from '../account/users';
import type { Api } from '../http/api';
import { registerNotSetUpRoutes } from '../http/not-set-up-routes';
import type { Context } from '../services';
import { createAppStoreVerifier } from './app-store-verifier';
import { recordSubscriptionUpdate } from './subscription-service';

const VERIFY_PATH = '/subscriptions/verify';
const NOTIFICATIONS_PATH = '/subscriptions/notifications';

// Well above the size of a notification, which nests three certificate chains.
const signedDataSchema = z.string().max(100_000);

export function registerBillingRoutes(
  api: Api,
  context: Pick<Context, 'apple' | 'clock' | 'database' | 'rateLimiters'>,
): void {
  const { apple, clock, database, rateLimiters } = context;
  if (!apple.appStore) {
    registerNotSetUpRoutes(api, 'The App Store', [VERIFY_PATH, NOTIFICATIONS_PATH]);
    return;
  }
  const verifier = createAppStoreVerifier(apple.appStore);
  const verificationsByUser = rateLimiters.createRequestLimiter({
    name: 'verifications-by-user',
    maxCount: 60,
    windowMs: MINUTE_MS,
  });

  api.post(
    VERIFY_PATH,
    {
      schema: {
        body: z.object({ signedTransaction: signedDataSchema }),
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const { userId } = request.session;
      await verificationsByUser.consume(userId);
      const update = await verifier.verifyTransaction(request.body.signedTransaction);
      if (!update) throw new ApiError(400, 'unknown_product', "This purchase isn't for Premium");

      const subscriberId = await recordSubscriptionUpdate(context, update, userId);
      if (subscriberId !== userId) {
        throw new ApiError(
          409,
          'subscription_in_use',
          'This subscription belongs to another account',
        );
      }
      return getUser(database, userId, clock.now());
    },
  );

  api.post(
    NOTIFICATIONS_PATH,
    {
      config: { isPublic: true },
      schema: {
        body: z.object({ signedPayload: signedDataSchema }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const update = await verifier.verifyNotification(request.body.signedPayload);
      if (update) await recordSubscriptionUpdate(context, update);
      return reply.code(204).send();
    },
  );
}
