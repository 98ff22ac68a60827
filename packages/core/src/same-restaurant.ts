import { getDistanceMeters, type Coordinates } from './geo';
import { getDistinctiveWords, splitNameWords } from './names';
import type { PlaceRef } from './place';

/** Sources disagree by up to this distance, because some give only the centre of a postcode. */
export const MAX_DUPLICATE_DISTANCE_METERS = 150;

export interface NamedPosition extends Coordinates {
  name: string;
}

/** The one duplicate rule. The same name farther away is another branch. */
export function isSameRestaurant(
  first: NamedPosition,
  second: NamedPosition,
  maxDistanceMeters = MAX_DUPLICATE_DISTANCE_METERS,
): boolean {
  const distanceMeters = getDistanceMeters(first, second);
  if (distanceMeters > maxDistanceMeters) return false;

  const firstWords = splitNameWords(first.name);
  const secondWords = splitNameWords(second.name);
  // A name of only emoji or punctuation folds to no words.
  if (firstWords.length === 0) return first.name.trim() === second.name.trim();
  if (firstWords.join('') === secondWords.join('')) return true;
  return distanceMeters <= maxDistanceMeters / 2 && differsByGenericWords(firstWords, secondWords);
}

/** Returns the one of `places` with the id of `target`, or else with the same name nearby. */
export function findSameRestaurant<Place extends PlaceRef>(
  places: readonly Place[],
  target: PlaceRef,
): Place | undefined {
  return (
    places.find((place) => place.providerPlaceId === target.providerPlaceId) ??
    places.find((place) => isSameRestaurant(place, target))
  );
}

/** True for "Roma" and "Pizzeria Roma", but not for "Café Roma" and "Pizzeria Roma". */
function differsByGenericWords(firstWords: string[], secondWords: string[]): boolean {
  return (
    getDistinctiveWords(firstWords).join('') === getDistinctiveWords(secondWords).join('') &&
    (firstWords.every((word) => secondWords.includes(word)) ||
      secondWords.every((word) => firstWords.includes(word)))
  );
}
