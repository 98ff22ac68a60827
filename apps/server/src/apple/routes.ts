import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerAppleRoutes: (api: Api, context: Context) => void = () => {};
