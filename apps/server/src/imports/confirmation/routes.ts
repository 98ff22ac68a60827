import { confirmationSchema, importSummarySchema } from '@restaurant-list/core/import-confirmation';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Context } from '../../services';
import { runScopeTransaction } from '../../sync/scope-transaction';
import { confirmImport } from './confirm-import';

export function registerConfirmationRoutes(
  api: Api,
  context: Pick<Context, 'database' | 'clock'>,
): void {
  api.post(
    '/imports/:id/confirm',
    {
      schema: {
        params: z.object({ id: z.uuid() }),
        body: confirmationSchema,
        response: { 200: importSummarySchema },
      },
    },
    ({ session, params, body }) =>
      runScopeTransaction(context, session.userId, (transaction) =>
        confirmImport(transaction, params.id, body),
      ),
  );
}
