import { userSchema } from '@restaurant-list/core/user';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { getUser } from './users';

export function registerAccountRoutes(
  api: Api,
  { database, clock }: Pick<Context, 'database' | 'clock'>,
): void {
  api.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(database, request.session.userId, clock.now()),
  );
}
