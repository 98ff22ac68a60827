import { editSchema } from '@restaurant-list/core/edit';
import type { Outcome, SyncRequest, SyncResponse } from '@restaurant-list/core/sync';
import { expect } from 'vitest';
import { getEntries, type Collection } from '../../src/data/sync/collection';
import { replayEdit } from '../../src/data/sync/replay-edit';
import { getPrivateMarker } from './random-edits';

/**
 * Sees every exchange that reaches the server, and applies each accepted edit exactly once, in
 * memory. A server that lost an edit or applied one twice ends up different from it.
 */
export function createReferenceModel(initialCollections: Collection[]) {
  const collectionsByUserId = new Map(
    initialCollections.map((collection) => [collection.user.id, collection]),
  );
  const outcomesById = new Map<string, Outcome>();
  // Users who see the same list share its name and entries.
  const listNamesById = new Map<string, string>();
  let entriesByListId: Collection['entriesByListId'] = new Map();

  function getCollection(userId: string): Collection {
    const collection = collectionsByUserId.get(userId);
    if (!collection) throw new Error(`The model has no user ${userId}`);
    const lists = collection.lists.map((list) => ({
      ...list,
      name: listNamesById.get(list.id) ?? list.name,
    }));
    return { ...collection, lists, entriesByListId };
  }

  function getExpectedData(userId: string) {
    const collection = getCollection(userId);
    const visibleEntries = collection.lists.map(({ id, role }) => {
      const entries = getEntries(collection, id);
      const anonymousEntries = entries.values().map((entry) => ({ ...entry, addedBy: null }));
      return [id, role === 'follower' ? entries.withRows(anonymousEntries) : entries] as const;
    });
    return getPredictableData({ ...collection, entriesByListId: new Map(visibleEntries) });
  }

  function recordExchange({ userId, mutations }: SyncRequest, response: SyncResponse) {
    const otherUsersText = JSON.stringify(response).replaceAll(getPrivateMarker(userId), '');
    expect(otherUsersText).not.toContain(getPrivateMarker(''));

    for (const [index, { id, createdAt, edit }] of mutations.entries()) {
      const outcome = response.outcomes[index];
      expect(outcome.status).not.toBe('failed');
      if (outcomesById.has(id)) {
        expect(outcome).toEqual(outcomesById.get(id));
      } else if (outcome.status === 'applied') {
        const collection = replayEdit(getCollection(userId), {
          edit: editSchema.parse(edit),
          createdAt,
        });
        collectionsByUserId.set(userId, collection);
        entriesByListId = collection.entriesByListId;
        for (const list of collection.lists) listNamesById.set(list.id, list.name);
      }
      outcomesById.set(id, outcome);
    }
  }

  return { getExpectedData, recordExchange, outcomesById };
}

/** What the model predicts of `collection`: everything but the server's times and counts. */
export function getPredictableData(collection: Collection) {
  return {
    displayName: collection.user.displayName,
    places: Object.fromEntries(
      collection.places.values().map((place) => [place.providerPlaceId, place]),
    ),
    visits: Object.fromEntries(collection.visits.values().map((visit) => [visit.id, visit])),
    lists: Object.fromEntries(collection.lists.map(({ id, name, role }) => [id, { name, role }])),
    entries: Object.fromEntries(
      collection.lists
        .flatMap((list) => getEntries(collection, list.id).values())
        .map(({ addedAt, ...entry }) => [
          `${entry.listId}/${entry.placeRef.providerPlaceId}`,
          entry,
        ]),
    ),
  };
}
