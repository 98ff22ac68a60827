import type { Cuisine } from '@restaurant-list/core/cuisine';
import type { PlaceRef } from '@restaurant-list/core/place';
import type { Visit } from '@restaurant-list/core/visit';

/** A null field does not filter. */
export interface MapFilter {
  listId: string | null;
  cuisine: Cuisine | null;
  isVisited: boolean | null;
}

export const EMPTY_FILTER: MapFilter = { listId: null, cuisine: null, isVisited: null };

export function filterPlaces(
  places: readonly PlaceRef[],
  visits: readonly Visit[],
  { cuisine, isVisited }: MapFilter,
): PlaceRef[] {
  const visitedIds = new Set(visits.map((visit) => visit.providerPlaceId));
  return places.filter(
    (place) =>
      (cuisine === null || place.cuisine === cuisine) &&
      (isVisited === null || visitedIds.has(place.providerPlaceId) === isVisited),
  );
}
