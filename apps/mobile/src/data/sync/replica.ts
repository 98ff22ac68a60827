import type { Cursor, SyncResponse } from '@restaurant-list/core/sync';
import type { User } from '@restaurant-list/core/user';
import { getEntries, NO_ENTRIES, NO_PLACES, NO_VISITS, type Collection } from './collection';

/** The data that the server has confirmed. */
export interface Replica extends Collection {
  userCursor: Cursor | undefined;
  listCursors: Record<string, Cursor>;
  /** False until the last page of the first download. */
  isDownloaded: boolean;
}

export function createEmptyReplica(user: User): Replica {
  return {
    user,
    places: NO_PLACES,
    visits: NO_VISITS,
    lists: [],
    entriesByListId: new Map(),
    userCursor: undefined,
    listCursors: {},
    isDownloaded: false,
  };
}

export function applyResponse(replica: Replica, response: SyncResponse): Replica {
  return {
    ...applyUserChanges(replica, response),
    ...applyListChanges(replica, response),
    user: reuseIfEqual(replica.user, response.user),
    lists: reuseIfEqual(replica.lists, response.lists),
    isDownloaded: replica.isDownloaded || !response.hasMore,
  };
}

function applyUserChanges({ places, visits, userCursor }: Replica, { userChanges }: SyncResponse) {
  if (!userChanges) return { places, visits, userCursor };
  const isReset = userChanges.baseVersion === 0;
  return {
    places: (isReset ? NO_PLACES : places)
      .withoutKeys(userChanges.deletedProviderPlaceIds)
      .withRows(userChanges.places),
    visits: (isReset ? NO_VISITS : visits)
      .withoutKeys(userChanges.deletedVisitIds)
      .withRows(userChanges.visits),
    userCursor: userChanges.cursor,
  };
}

/** A list that the manifest lacks leaves the device, with its entries and cursor. */
function applyListChanges(replica: Replica, { lists, listChanges }: SyncResponse) {
  const visibleIds = new Set(lists.map((list) => list.id));
  const isVisible = ([listId]: [string, unknown]) => visibleIds.has(listId);
  const entriesByListId = new Map([...replica.entriesByListId].filter(isVisible));
  const listCursors = Object.fromEntries(Object.entries(replica.listCursors).filter(isVisible));

  for (const { listId, baseVersion, cursor, entries, deletedProviderPlaceIds } of listChanges) {
    const baseEntries = baseVersion === 0 ? NO_ENTRIES : getEntries(replica, listId);
    entriesByListId.set(listId, baseEntries.withoutKeys(deletedProviderPlaceIds).withRows(entries));
    listCursors[listId] = cursor;
  }
  const isUnchanged =
    listChanges.length === 0 && entriesByListId.size === replica.entriesByListId.size;
  return { entriesByListId: isUnchanged ? replica.entriesByListId : entriesByListId, listCursors };
}

/** Every response repeats the user and the manifest, and an equal copy must not cause a render. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}
