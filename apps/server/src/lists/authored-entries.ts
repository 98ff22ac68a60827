import { toPlaceRef, type PlaceRef } from '@restaurant-list/core/place';
import { EDITOR_ROLES, selectListAccess } from '../access/list-access';
import { equalsAny } from '../database/bulk-queries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { deleteEntries, writeEntries, type EntryRow } from './entry-queries';

// An entry copies its author's place, and follows it for as long as they can edit the list.

/** Copies `place` into the entries that the user added for `providerPlaceId`. */
export async function updateAuthoredEntries(
  transaction: ScopeTransaction,
  providerPlaceId: string,
  place: PlaceRef,
): Promise<void> {
  const entries = await lockAuthoredEntries(transaction, [providerPlaceId]);
  const updatedEntries = entries.map((entry) => ({ ...entry, ...toPlaceRef(place) }));
  if (place.providerPlaceId === providerPlaceId) return writeEntries(transaction, updatedEntries);

  const listIds = entries.map((entry) => entry.listId);
  const duplicates = await transaction.database
    .selectFrom('listEntries')
    .select('listId')
    .where(equalsAny('listId', listIds))
    .where('providerPlaceId', '=', place.providerPlaceId)
    .execute();
  const listIdsWithDuplicate = new Set(duplicates.map((entry) => entry.listId));
  await deleteEntries(transaction, entries);
  await writeEntries(
    transaction,
    updatedEntries.filter((entry) => !listIdsWithDuplicate.has(entry.listId)),
  );
}

export async function deleteAuthoredEntries(
  transaction: ScopeTransaction,
  providerPlaceIds: string[],
): Promise<void> {
  await deleteEntries(transaction, await lockAuthoredEntries(transaction, providerPlaceIds));
}

async function lockAuthoredEntries(
  transaction: ScopeTransaction,
  providerPlaceIds: string[],
): Promise<EntryRow[]> {
  const { database, userId } = transaction;
  const authoredEntries = database
    .selectFrom('listEntries')
    .where('addedBy', '=', userId)
    .where(equalsAny('providerPlaceId', providerPlaceIds));

  const lists = await authoredEntries.select('listId').distinct().execute();
  await transaction.lockLists(lists.map((list) => list.listId));
  // Until the lists were locked, an owner could remove the entries or their author.
  return authoredEntries
    .innerJoin(selectListAccess(userId), 'access.listId', 'listEntries.listId')
    .where('access.role', 'in', EDITOR_ROLES)
    .selectAll('listEntries')
    .execute();
}
