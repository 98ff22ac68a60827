import { accountDeletionSchema } from '@restaurant-list/core/account-deletion';
import { userSchema } from '@restaurant-list/core/user';
import { clearSessionCookie } from '../auth/session-cookie';
import type { Api } from '../http/api';
import { deleteAccount, type AccountContext } from './delete-account';
import { getUser } from './users';

export function registerAccountRoutes(api: Api, context: AccountContext): void {
  api.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(context.database, request.session.userId, context.clock.now()),
  );

  api.delete(
    '/me',
    { schema: { response: { 200: accountDeletionSchema } } },
    async (request, reply) => {
      const deletion = await deleteAccount(context, request.session.userId);
      clearSessionCookie(reply);
      return deletion;
    },
  );
}
