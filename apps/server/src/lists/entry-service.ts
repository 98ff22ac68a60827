import { randomUUID } from 'node:crypto';
import { ApiError } from '@restaurant-list/core/api-error';
import type { EditOf } from '@restaurant-list/core/edit';
import { canRemoveEntry } from '@restaurant-list/core/list';
import { toPlaceRef, type PlaceRef } from '@restaurant-list/core/place';
import { EDITOR_ROLES, requireListRole } from '../access/list-access';
import { findPlaces, PlaceNotFoundError } from '../places/place-queries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { deleteEntries, findEntries, writeEntries } from './entry-queries';

/** Adds those of `places` that the list lacks, as one batch. */
export async function addEntries(
  transaction: ScopeTransaction,
  listId: string,
  places: PlaceRef[],
): Promise<void> {
  const { database, userId, now } = transaction;
  await requireListRole(transaction, listId, EDITOR_ROLES);

  const newPlacesById = new Map(places.map((place) => [place.providerPlaceId, place]));
  for (const entry of await findEntries(database, listId, [...newPlacesById.keys()])) {
    newPlacesById.delete(entry.providerPlaceId);
  }
  const batch = { listId, addedBy: userId, addedAt: now, batchId: randomUUID() };
  const entries = [...newPlacesById.values()].map((place) => ({ ...toPlaceRef(place), ...batch }));
  await writeEntries(transaction, entries);
}

/** Skips places that another device deleted, and refuses only when none is left. */
export async function addSavedPlacesToList(
  transaction: ScopeTransaction,
  { listId, providerPlaceIds }: EditOf<'list.addEntries'>,
): Promise<void> {
  const places = await findPlaces(transaction.database, transaction.userId, providerPlaceIds);
  if (places.length === 0 && providerPlaceIds.length > 0) throw new PlaceNotFoundError();
  await addEntries(transaction, listId, places);
}

/** Returns the places of the removed entries. */
export async function removeEntries(
  transaction: ScopeTransaction,
  listId: string,
  providerPlaceIds: string[],
): Promise<PlaceRef[]> {
  const role = await requireListRole(transaction, listId, EDITOR_ROLES);
  const entries = await findEntries(transaction.database, listId, providerPlaceIds);
  if (!entries.every((entry) => canRemoveEntry(role, transaction.userId, entry))) {
    throw new ApiError(403, 'forbidden', 'You can only remove places you added');
  }
  await deleteEntries(transaction, entries);
  return entries.map(toPlaceRef);
}

export async function moveEntries(
  transaction: ScopeTransaction,
  { listId, targetListId, providerPlaceIds }: EditOf<'list.moveEntries'>,
): Promise<void> {
  await transaction.lockLists([listId, targetListId]);
  const places = await removeEntries(transaction, listId, providerPlaceIds);
  await addEntries(transaction, targetListId, places);
}
