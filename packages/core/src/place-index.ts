import { getDistinctiveWords, splitNameWords } from './names';
import type { PlaceDetails } from './place';
import { isSameRestaurant } from './same-restaurant';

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
      for (const key of getNameKeys(place.name)) {
        const placesWithKey = placesByNameKey.get(key) ?? [];
        placesWithKey.push(place);
        placesByNameKey.set(key, placesWithKey);
      }
    },
    findDuplicate: (place) =>
      placesById.get(place.providerPlaceId) ??
      getNameKeys(place.name)
        .map((key) => placesByNameKey.get(key)?.find((other) => isSameRestaurant(place, other)))
        .find(Boolean),
  };
}

/** Two names that `isSameRestaurant` accepts share at least one of these keys. */
function getNameKeys(name: string): string[] {
  const words = splitNameWords(name);
  return [...new Set([words.join(''), getDistinctiveWords(words).join('')])];
}
