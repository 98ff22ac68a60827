import { activityCursorSchema, activityPageSchema } from '@restaurant-list/core/activity';
import { timestampSchema } from '@restaurant-list/core/time';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Context } from '../../services';
import { runScopeTransaction } from '../../sync/scope-transaction';
import { getActivityPage } from './activity-page';
import { markActivitySeen } from './unread-items';

export function registerActivityRoutes(
  api: Api,
  context: Pick<Context, 'database' | 'clock'>,
): void {
  api.get(
    '/activity',
    {
      schema: {
        querystring: activityCursorSchema.partial(),
        response: { 200: activityPageSchema },
      },
    },
    ({ session, query: { addedAt, id } }) => {
      const cursor = addedAt && id ? { addedAt, id } : undefined;
      return getActivityPage(context.database, session.userId, cursor);
    },
  );

  api.post(
    '/activity/seen',
    { schema: { body: z.object({ until: timestampSchema }) } },
    async ({ session, body }, reply) => {
      await runScopeTransaction(context, session.userId, (transaction) =>
        markActivitySeen(transaction, new Date(body.until)),
      );
      return reply.code(204).send();
    },
  );
}
