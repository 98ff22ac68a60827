import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerBillingRoutes: (api: Api, context: Context) => void = () => {};
