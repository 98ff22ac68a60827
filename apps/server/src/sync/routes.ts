import { ApiError } from '@restaurant-list/core/api-error';
import {
  MAX_SYNC_REQUEST_BYTES,
  SYNC_PROTOCOL_VERSION,
  syncRequestSchema,
  syncResponseSchema,
} from '@restaurant-list/core/sync';
import { MINUTE_MS } from '@restaurant-list/core/time';
import type { Api } from '../http/api';
import { UnauthenticatedError } from '../http/errors';
import type { Context } from '../services';
import { pullChanges } from './pull';
import { pushMutations, type PushContext } from './push';

const protocolSchema = syncRequestSchema.pick({ protocolVersion: true });

type SyncContext = PushContext & Pick<Context, 'rateLimiters'>;

export function registerSyncRoutes(api: Api, context: SyncContext): void {
  const { database, clock, rateLimiters } = context;
  const limiter = rateLimiters.createRequestLimiter({
    name: 'sync',
    maxCount: 600,
    windowMs: MINUTE_MS,
  });

  api.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_REQUEST_BYTES,
      schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
      // Another protocol's body may not pass validation, and its sender must learn why.
      async preValidation(request) {
        await limiter.consume(request.session.userId);
        const { data } = protocolSchema.safeParse(request.body);
        if (data && data.protocolVersion !== SYNC_PROTOCOL_VERSION) {
          throw new ApiError(409, 'update_required', 'Update the app to keep syncing');
        }
      },
    },
    async ({ body, session }) => {
      if (body.userId !== session.userId) throw new UnauthenticatedError();
      const outcomes = await pushMutations(context, body.userId, body.mutations);
      return { outcomes, ...(await pullChanges(database, body, clock.now())) };
    },
  );
}
