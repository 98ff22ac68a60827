import { inviteSchema, sharedListSchema } from '@restaurant-list/core/sharing';
import { textSchema } from '@restaurant-list/core/text';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { runScopeTransaction } from '../sync/scope-transaction';
import { followList } from './follows';
import { getInvite, getSharedList } from './link-previews';
import { joinList } from './members';
import { createTokenGuard } from './token-guard';

const params = z.object({ token: textSchema });

/** Registers the routes that the holder of a link calls. */
export function registerLinkRoutes(
  api: Api,
  context: Pick<Context, 'database' | 'clock' | 'rateLimiters'>,
): void {
  const { database } = context;
  const guardToken = createTokenGuard(context.rateLimiters);

  api.get(
    '/shares/:token',
    { schema: { params, response: { 200: sharedListSchema } } },
    (request) =>
      guardToken(request, () =>
        getSharedList(database, request.session.userId, request.params.token),
      ),
  );

  api.post('/shares/:token/follow', { schema: { params } }, async (request, reply) => {
    await guardToken(request, () =>
      runScopeTransaction(context, request.session.userId, (transaction) =>
        followList(transaction, request.params.token),
      ),
    );
    return reply.code(204).send();
  });

  api.get('/invites/:token', { schema: { params, response: { 200: inviteSchema } } }, (request) =>
    guardToken(request, () => getInvite(database, request.session.userId, request.params.token)),
  );

  api.post('/invites/:token/join', { schema: { params } }, async (request, reply) => {
    await guardToken(request, () =>
      runScopeTransaction(context, request.session.userId, (transaction) =>
        joinList(transaction, request.params.token),
      ),
    );
    return reply.code(204).send();
  });
}
