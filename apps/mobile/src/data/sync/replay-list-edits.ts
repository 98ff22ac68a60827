import type { EditOf } from '@restaurant-list/core/edit';
import { canRemoveEntry, type List, type ListEntry } from '@restaurant-list/core/list';
import { toPlaceRef, type PlaceRef } from '@restaurant-list/core/place';
import type { ChunkedMap } from './chunked-map';
import { getEntries, type Collection } from './collection';

type Entries = ChunkedMap<ListEntry>;

export function createList(
  collection: Collection,
  { listId, name, emoji, isCollaborative }: EditOf<'list.create'>,
  createdAt: string,
): Collection {
  const { user, lists } = collection;
  if (lists.some((list) => list.id === listId)) return collection;
  const list: List = {
    id: listId,
    name,
    emoji,
    isCollaborative,
    role: 'owner',
    ownerId: user.id,
    ownerName: user.displayName,
    members: [],
    followerCount: 0,
    shareToken: null,
    inviteToken: null,
    createdAt,
    updatedAt: createdAt,
  };
  return { ...collection, lists: [...lists, list] };
}

export function updateList(
  collection: Collection,
  { listId, name, emoji }: EditOf<'list.update'>,
): Collection {
  const lists = collection.lists.map((list) =>
    list.id === listId ? { ...list, name: name ?? list.name, emoji: emoji ?? list.emoji } : list,
  );
  return { ...collection, lists };
}

export function deleteList(collection: Collection, listId: string): Collection {
  const entriesByListId = new Map(collection.entriesByListId);
  entriesByListId.delete(listId);
  const lists = collection.lists.filter((list) => list.id !== listId);
  return { ...collection, lists, entriesByListId };
}

export function addEntries(
  collection: Collection,
  listId: string,
  places: PlaceRef[],
  addedAt: string,
): Collection {
  const addedBy = collection.user.id;
  return updateEditableLists(collection, (entries, list) => {
    if (list.id !== listId) return entries;
    const newPlaces = places.filter((place) => !entries.has(place.providerPlaceId));
    return entries.withRows(
      newPlaces.map((place) => ({ listId, placeRef: toPlaceRef(place), addedBy, addedAt })),
    );
  });
}

export function removeEntries(
  collection: Collection,
  listId: string,
  providerPlaceIds: string[],
): Collection {
  return updateEditableLists(collection, (entries, list) => {
    if (list.id !== listId) return entries;
    const isAllowed = entries
      .getMany(providerPlaceIds)
      .every((entry) => canRemoveEntry(list.role, collection.user.id, entry));
    return isAllowed ? entries.withoutKeys(providerPlaceIds) : entries;
  });
}

export function moveEntries(
  collection: Collection,
  { listId, targetListId, providerPlaceIds }: EditOf<'list.moveEntries'>,
  addedAt: string,
): Collection {
  const places = getEntries(collection, listId)
    .getMany(providerPlaceIds)
    .map((entry) => entry.placeRef);
  return addEntries(
    removeEntries(collection, listId, providerPlaceIds),
    targetListId,
    places,
    addedAt,
  );
}

/** Applies `change` to the entries of each list that the user owns or is a member of. */
export function updateEditableLists(
  collection: Collection,
  change: (entries: Entries, list: List) => Entries,
): Collection {
  const changedEntries = new Map<string, Entries>();
  for (const list of collection.lists.filter(({ role }) => role !== 'follower')) {
    const entries = getEntries(collection, list.id);
    const nextEntries = change(entries, list);
    if (nextEntries !== entries) changedEntries.set(list.id, nextEntries);
  }
  if (changedEntries.size === 0) return collection;
  return {
    ...collection,
    entriesByListId: new Map([...collection.entriesByListId, ...changedEntries]),
  };
}
