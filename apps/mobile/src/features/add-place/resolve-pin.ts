import type { PlaceDetails } from '@restaurant-list/core/place';
import { toPlaceDetails, type PlaceSearch } from '@restaurant-list/core/place-search';
import { inferCuisine } from '@restaurant-list/core/place-type';
import { isSameRestaurant, type NamedPosition } from '@restaurant-list/core/same-restaurant';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { ApiClient } from '../../data/api-client';
import { SEARCH_TIMEOUT_MS } from '../../data/place-search';

const neighbourhoodSchema = z.object({ neighbourhood: z.string() });

/** Returns the dataset's record for a pinned restaurant, or else a place with an id of its own. */
export async function resolvePin(
  { api, placeSearch }: { api: ApiClient; placeSearch: PlaceSearch },
  { name, lat, lng }: NamedPosition,
): Promise<PlaceDetails> {
  const pin = {
    providerPlaceId: `pin:${randomUUID()}`,
    name,
    lat,
    lng,
    cuisine: inferCuisine('', name),
    address: '',
    type: '',
    neighbourhood: '',
    website: '',
    phone: '',
  };
  try {
    const [{ results }, { neighbourhood }] = await Promise.all([
      placeSearch.search(name, pin),
      api.requestJson({
        path: '/places/neighbourhood',
        query: { lat, lng },
        schema: neighbourhoodSchema,
        timeoutMs: SEARCH_TIMEOUT_MS,
      }),
    ]);
    const record = results.find((result) => isSameRestaurant(result, pin));
    return record ? toPlaceDetails(record) : { ...pin, neighbourhood };
  } catch {
    // The server only adds detail, and pinning must work offline.
    return pin;
  }
}
