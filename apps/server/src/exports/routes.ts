import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerExportRoutes: (api: Api, context: Context) => void = () => {};
