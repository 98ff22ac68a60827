import type { Api } from '../http/api';
import type { Context } from '../services';
import { registerActivityRoutes } from './activity/routes';
import { registerLinkRoutes } from './link-routes';
import { registerListRoutes } from './list-routes';
import { registerLiveRoutes } from './live/routes';

export function registerSharingRoutes(
  api: Api,
  context: Pick<Context, 'database' | 'clock' | 'settings' | 'logger' | 'rateLimiters'>,
): void {
  registerLinkRoutes(api, context);
  registerListRoutes(api, context);
  registerActivityRoutes(api, context);
  registerLiveRoutes(api, context);
}
