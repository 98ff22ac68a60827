import { ApiError, apiErrorSchema } from '@restaurant-list/core/api-error';
import type { Api } from './api';

/** Responds with 501 on the POST `paths` of a feature whose optional settings are absent. */
export function registerNotSetUpRoutes(api: Api, featureName: string, paths: string[]): void {
  const options = { config: { isPublic: true }, schema: { response: { 501: apiErrorSchema } } };
  for (const path of paths) {
    api.post(path, options, () => {
      throw new ApiError(501, 'not_set_up', `${featureName} is not set up on this server`);
    });
  }
}
