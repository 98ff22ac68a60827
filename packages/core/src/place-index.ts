import { getDistanceMeters } from './geo';
import { memoizeByIdentity } from './memoize';
import { getNameKeys } from './names';
import type { PlaceDetails } from './place';
import { isSameRestaurant, MAX_DUPLICATE_DISTANCE_METERS } from './same-restaurant';

// Bounds the work for a file of thousands of similar names at one position.
const MAX_COMPARISON_COUNT = 10;

// Two names that `isSameRestaurant` accepts share a key. The keys are cached because the preview
// plans again after each selection, and folding every name each time is slow on a phone.
const getPlaceKeys = memoizeByIdentity(({ name }: PlaceDetails) => getNameKeys(name));

interface PlaceIndex {
  addPlace(place: PlaceDetails): void;
  /** Returns the added place with the same id, or else the one with the same name nearby. */
  findDuplicate(place: PlaceDetails): PlaceDetails | undefined;
}

/** Places in `distinctIds` are known to differ from one another, so they match by id only. */
export function createPlaceIndex(distinctIds: ReadonlySet<string>): PlaceIndex {
  const placesById = new Map<string, PlaceDetails>();
  const placesByNameKey = new Map<string, PlaceDetails[]>();

  return {
    addPlace(place) {
      placesById.set(place.providerPlaceId, place);
      if (distinctIds.has(place.providerPlaceId)) return;
      for (const key of getPlaceKeys(place)) {
        const placesWithKey = placesByNameKey.get(key) ?? [];
        placesWithKey.push(place);
        placesByNameKey.set(key, placesWithKey);
      }
    },
    findDuplicate: (place) =>
      placesById.get(place.providerPlaceId) ??
      getPlaceKeys(place)
        .flatMap((key) => selectNearbyPlaces(placesByNameKey.get(key) ?? [], place))
        .find((other) => isSameRestaurant(place, other)),
  };
}

function selectNearbyPlaces(places: PlaceDetails[], center: PlaceDetails): PlaceDetails[] {
  return places
    .filter((place) => getDistanceMeters(place, center) <= MAX_DUPLICATE_DISTANCE_METERS)
    .slice(0, MAX_COMPARISON_COUNT);
}
