import { linkKindSchema, linkRevocationSchema, linkSchema } from '@restaurant-list/core/sharing';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { runScopeTransaction } from '../sync/scope-transaction';
import { removeAllFollowers, unfollowList } from './follows';
import { findOrCreateToken, replaceToken } from './links';
import { leaveList, removeMember } from './members';

const listParams = z.object({ listId: z.uuid() });
const linkParams = listParams.extend({ kind: linkKindSchema });
const memberParams = listParams.extend({ memberId: z.uuid() });

/** Registers the routes that a user with a role in the list calls. */
export function registerListRoutes(api: Api, context: Pick<Context, 'database' | 'clock'>): void {
  api.post(
    '/lists/:listId/links/:kind',
    { schema: { params: linkParams, response: { 200: linkSchema } } },
    ({ session, params: { listId, kind } }) =>
      runScopeTransaction(context, session.userId, async (transaction) => ({
        token: await findOrCreateToken(transaction, listId, kind),
      })),
  );

  api.post(
    '/lists/:listId/links/:kind/revoke',
    { schema: { params: linkParams, body: linkRevocationSchema, response: { 200: linkSchema } } },
    ({ session, body, params: { listId, kind } }) =>
      runScopeTransaction(context, session.userId, async (transaction) => {
        if (body.removeFollowers) await removeAllFollowers(transaction, listId);
        return { token: await replaceToken(transaction, listId, kind) };
      }),
  );

  api.delete(
    '/lists/:listId/follow',
    { schema: { params: listParams } },
    async ({ session, params }, reply) => {
      await runScopeTransaction(context, session.userId, (transaction) =>
        unfollowList(transaction, params.listId),
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/lists/:listId/membership',
    { schema: { params: listParams } },
    async ({ session, params }, reply) => {
      await runScopeTransaction(context, session.userId, (transaction) =>
        leaveList(transaction, params.listId),
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/lists/:listId/members/:memberId',
    { schema: { params: memberParams } },
    async ({ session, params }, reply) => {
      await runScopeTransaction(context, session.userId, (transaction) =>
        removeMember(transaction, params.listId, params.memberId),
      );
      return reply.code(204).send();
    },
  );
}
