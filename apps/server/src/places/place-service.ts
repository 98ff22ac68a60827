import { isDeepStrictEqual } from 'node:util';
import type { EditOf } from '@restaurant-list/core/edit';
import { placeSchema, type Place } from '@restaurant-list/core/place';
import { correctPlace, mergePlaceSave, type PlaceSave } from '@restaurant-list/core/place-merge';
import { deleteAuthoredEntries, updateAuthoredEntries } from '../lists/authored-entries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { deleteVisitsOfPlaces } from '../visits/visit-queries';
import { moveVisits } from '../visits/visit-service';
import { deletePlaceRows, findPlaces, requirePlace, writePlaces } from './place-queries';

/** Returns one Place for each distinct `providerPlaceId` in `saves`. */
export async function savePlaces(
  transaction: ScopeTransaction,
  saves: PlaceSave[],
): Promise<Place[]> {
  const ids = saves.map((save) => save.details.providerPlaceId);
  const storedPlaces = await findPlaces(transaction.database, transaction.userId, ids);
  const storedById = new Map(storedPlaces.map((place) => [place.providerPlaceId, place]));

  const mergedById = new Map<string, Place>();
  for (const save of saves) {
    const id = save.details.providerPlaceId;
    mergedById.set(id, mergePlaceSave(mergedById.get(id) ?? storedById.get(id), save));
  }
  // One invalid row would fail the response schema of every later sync.
  const places = placeSchema.array().parse([...mergedById.values()]);
  await writePlaces(
    transaction,
    places.filter((place) => !isDeepStrictEqual(place, storedById.get(place.providerPlaceId))),
  );
  return places;
}

/** `change` must keep the fields that entries copy. */
export async function updatePrivateFields(
  transaction: ScopeTransaction,
  providerPlaceId: string,
  change: (place: Place) => Place,
): Promise<void> {
  await writePlaces(transaction, [change(await requirePlace(transaction, providerPlaceId))]);
}

export async function setCuisine(
  transaction: ScopeTransaction,
  { providerPlaceId, cuisine }: EditOf<'place.setCuisine'>,
): Promise<void> {
  const place = { ...(await requirePlace(transaction, providerPlaceId)), cuisine };
  await writePlaces(transaction, [place]);
  await updateAuthoredEntries(transaction, providerPlaceId, place);
}

/** Renames, moves or re-matches a place. Its note, tips, visits and entries go with it. */
export async function correctSavedPlace(
  transaction: ScopeTransaction,
  { providerPlaceId, details }: EditOf<'place.correct'>,
): Promise<void> {
  const { database, userId } = transaction;
  const place = await requirePlace(transaction, providerPlaceId);
  const [duplicate] = await findPlaces(database, userId, [details.providerPlaceId]);
  const correctedPlace = correctPlace(place, details, duplicate);
  await writePlaces(transaction, [correctedPlace]);
  await updateAuthoredEntries(transaction, providerPlaceId, correctedPlace);

  if (details.providerPlaceId === providerPlaceId) return;
  await moveVisits(transaction, providerPlaceId, details.providerPlaceId);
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
