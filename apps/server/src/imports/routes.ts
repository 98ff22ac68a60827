import type { Api } from '../http/api';
import type { Context } from '../services';

export const registerImportRoutes: (api: Api, context: Context) => Promise<void> = async () => {};
