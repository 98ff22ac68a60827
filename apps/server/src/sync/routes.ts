import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerSyncRoutes: (api: Api, context: Context) => void = () => {};
