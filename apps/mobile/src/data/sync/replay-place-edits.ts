import { toPlaceRef, type Place, type PlaceDetails } from '@restaurant-list/core/place';
import { correctPlace } from '@restaurant-list/core/place-merge';
import type { Collection } from './collection';
import { updateEditableLists } from './replay-list-edits';

export function setPlace(collection: Collection, place: Place): Collection {
  return { ...collection, places: collection.places.withRows([place]) };
}

/** Copies `place` into the entries that the user added for `providerPlaceId`. */
export function updateAuthoredEntries(
  collection: Collection,
  providerPlaceId: string,
  place: Place,
): Collection {
  return updateEditableLists(collection, (entries) => {
    const entry = entries.get(providerPlaceId);
    if (entry?.addedBy !== collection.user.id) return entries;
    const otherEntries = entries.withoutKeys([providerPlaceId]);
    if (otherEntries.has(place.providerPlaceId)) return otherEntries;
    return otherEntries.withRows([{ ...entry, placeRef: toPlaceRef(place) }]);
  });
}

export function correctSavedPlace(
  collection: Collection,
  place: Place,
  details: PlaceDetails,
): Collection {
  const { providerPlaceId } = details;
  const correctedPlace = correctPlace(place, details, collection.places.get(providerPlaceId));
  const movedVisits = collection.visits
    .values()
    .filter((visit) => visit.providerPlaceId === place.providerPlaceId)
    .map((visit) => ({ ...visit, providerPlaceId }));
  return {
    ...updateAuthoredEntries(collection, place.providerPlaceId, correctedPlace),
    places: collection.places.withoutKeys([place.providerPlaceId]).withRows([correctedPlace]),
    visits: collection.visits.withRows(movedVisits),
  };
}

export function deletePlaces(collection: Collection, providerPlaceIds: string[]): Collection {
  const { user, places, visits } = collection;
  const deletedIds = new Set(providerPlaceIds);
  const deletedVisits = visits.values().filter((visit) => deletedIds.has(visit.providerPlaceId));
  return {
    ...updateEditableLists(collection, (entries) =>
      entries.withoutKeys(providerPlaceIds.filter((id) => entries.get(id)?.addedBy === user.id)),
    ),
    places: places.withoutKeys(providerPlaceIds),
    visits: visits.withoutKeys(deletedVisits.map((visit) => visit.id)),
  };
}
