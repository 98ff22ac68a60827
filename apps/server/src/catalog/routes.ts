import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerCatalogRoutes: (api: Api, context: Context) => void = () => {};
