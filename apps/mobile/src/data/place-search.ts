import { searchResponseSchema, type PlaceSearch } from '@restaurant-list/core/place-search';
import type { ApiClient } from './api-client';

export const SEARCH_TIMEOUT_MS = 8000;

export function createPlaceSearch(api: ApiClient): PlaceSearch {
  return {
    search: (query, locationBias) =>
      api.requestJson({
        path: '/places/search',
        query: { q: query, lat: locationBias?.lat, lng: locationBias?.lng },
        schema: searchResponseSchema,
        timeoutMs: SEARCH_TIMEOUT_MS,
      }),
  };
}
