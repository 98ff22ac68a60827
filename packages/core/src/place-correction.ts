import { getDistanceMeters } from './geo';
import { placeDetailsSchema, type Place, type PlaceDetails } from './place';
import {
  findSameRestaurant,
  MAX_DUPLICATE_DISTANCE_METERS,
  type NamedPosition,
} from './same-restaurant';

/** Renames and moves `place`. Its address no longer applies after more than a small move. */
export function applyPin(
  place: PlaceDetails,
  pin: NamedPosition,
  neighbourhood: string,
): PlaceDetails {
  const isRelocated = getDistanceMeters(place, pin) > MAX_DUPLICATE_DISTANCE_METERS;
  return { ...place, ...pin, ...(isRelocated && { address: '', neighbourhood }) };
}

/** Returns the details of the saved place that `details` duplicates, so that the two merge. */
export function resolveCorrection(
  details: PlaceDetails,
  otherPlaces: readonly Place[],
): PlaceDetails {
  return placeDetailsSchema.parse(findSameRestaurant(otherPlaces, details) ?? details);
}
