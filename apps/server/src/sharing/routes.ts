import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerSharingRoutes: (api: Api, context: Context) => void = () => {};
