import { isDeepStrictEqual } from 'node:util';
import { toPlaceRef, type Place, type PlaceDetails } from '@restaurant-list/core/place';
import { correctPlace, mergePlaceSave, type PlaceSave } from '@restaurant-list/core/place-merge';
import { deleteAuthoredEntries, updateAuthoredEntries } from '../lists/authored-entries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { deleteVisitsOfPlaces, moveVisits } from '../visits/visit-service';
import { deletePlaceRows, findPlaces, requirePlace, writePlaces } from './place-queries';

/** Returns one Place for each distinct `providerPlaceId` in `saves`, and the ids that are new. */
export async function savePlaces(
  transaction: ScopeTransaction,
  saves: PlaceSave[],
): Promise<{ places: Place[]; createdIds: Set<string> }> {
  const ids = saves.map((save) => save.details.providerPlaceId);
  const storedPlaces = await findPlaces(transaction.database, transaction.userId, ids);
  const storedById = new Map(storedPlaces.map((place) => [place.providerPlaceId, place]));

  const mergedById = new Map<string, Place>();
  for (const save of saves) {
    const id = save.details.providerPlaceId;
    mergedById.set(id, mergePlaceSave(mergedById.get(id) ?? storedById.get(id), save));
  }
  const places = [...mergedById.values()];
  await writePlaces(
    transaction,
    places.filter((place) => !isDeepStrictEqual(place, storedById.get(place.providerPlaceId))),
  );
  return { places, createdIds: new Set(ids.filter((id) => !storedById.has(id))) };
}

/** `change` must keep the `providerPlaceId`. */
export async function updatePlace(
  transaction: ScopeTransaction,
  providerPlaceId: string,
  change: (place: Place) => Place,
): Promise<void> {
  const place = await requirePlace(transaction, providerPlaceId);
  const changedPlace = change(place);
  await writePlaces(transaction, [changedPlace]);
  // A private change must not bump a list, whose viewers would see when it happened.
  if (!isDeepStrictEqual(toPlaceRef(place), toPlaceRef(changedPlace))) {
    await updateAuthoredEntries(transaction, providerPlaceId, changedPlace);
  }
}

/** Renames, moves or re-matches a place. Its note, tips, visits and entries go with it. */
export async function correctSavedPlace(
  transaction: ScopeTransaction,
  providerPlaceId: string,
  details: PlaceDetails,
): Promise<void> {
  if (details.providerPlaceId === providerPlaceId) {
    return updatePlace(transaction, providerPlaceId, (place) => correctPlace(place, details));
  }
  const { database, userId } = transaction;
  const place = await requirePlace(transaction, providerPlaceId);
  const [duplicate] = await findPlaces(database, userId, [details.providerPlaceId]);
  const correctedPlace = correctPlace(place, details, duplicate);

  await writePlaces(transaction, [correctedPlace]);
  await moveVisits(transaction, providerPlaceId, details.providerPlaceId);
  await updateAuthoredEntries(transaction, providerPlaceId, correctedPlace);
  await deletePlaceRows(transaction, [providerPlaceId]);
}

export async function deletePlaces(
  transaction: ScopeTransaction,
  providerPlaceIds: string[],
): Promise<void> {
  await deleteAuthoredEntries(transaction, providerPlaceIds);
  await deleteVisitsOfPlaces(transaction, providerPlaceIds);
  await deletePlaceRows(transaction, providerPlaceIds);
}
