import { CUISINES } from '@restaurant-list/core/cuisine';
import type { Edit, EditOf, EditType } from '@restaurant-list/core/edit';
import fc from 'fast-check';
import { buildPlaceDetails, buildVisit } from '../../../server/test/builders';
import type { Collection } from '../../src/data/sync/collection';

// Few places, so that devices often edit the same one.
const providerPlaceIdArbitrary = fc.nat(11).map((index) => `p_${index}`);

export const editSeedArbitrary = fc.record({
  newId: fc.uuid({ version: 4 }),
  providerPlaceId: providerPlaceIdArbitrary,
  otherPlaceId: providerPlaceIdArbitrary,
  cuisine: fc.constantFrom(...CUISINES),
  isEnabled: fc.boolean(),
  index: fc.nat(1000),
  otherIndex: fc.nat(1000),
});
export type EditSeed = typeof editSeedArbitrary extends fc.Arbitrary<infer Seed> ? Seed : never;

/** Starts every note, tip and comment, so that a leak can be traced to its author. */
export function getPrivateMarker(userId: string) {
  return `private:${userId}`;
}

/** Builds an edit of `type` that a user who sees `collection` might make. */
export function buildEdit(type: EditType, seed: EditSeed, collection: Collection): Edit {
  const { newId, providerPlaceId, otherPlaceId, cuisine, isEnabled, index, otherIndex } = seed;
  const pickId = (rows: readonly { id: string }[], rowIndex: number) =>
    rows[rowIndex % rows.length]?.id ?? newId;
  const listId = pickId(collection.lists, index);
  const privateLists = collection.lists.filter((list) => list.followerCount === 0);
  const visitId = pickId(collection.visits.values(), index);
  const providerPlaceIds = [providerPlaceId, otherPlaceId];
  const { note: previousNote = '', conflictingNotes = [] } =
    collection.places.get(providerPlaceId) ?? {};
  const name = `Name ${index}`;
  const text = `${getPrivateMarker(collection.user.id)} ${newId}`;
  const timeZone = 'UTC';

  const fieldsByType: { [Type in EditType]: Omit<EditOf<Type>, 'type'> } = {
    'place.save': {
      details: buildPlaceDetails({ providerPlaceId, name }),
      source: 'manual',
      ...(isEnabled ? { note: text } : { tips: [{ text, url: null }] }),
    },
    'place.setNote': { providerPlaceId, note: text, previousNote },
    'place.chooseNote': {
      providerPlaceId,
      note: conflictingNotes[0] ?? previousNote,
      previousNote,
      dismissedNotes: conflictingNotes,
    },
    'place.setCuisine': { providerPlaceId, cuisine },
    'place.setClosed': { providerPlaceId, isClosed: isEnabled },
    'place.correct': {
      providerPlaceId,
      details: buildPlaceDetails({
        providerPlaceId: isEnabled ? otherPlaceId : providerPlaceId,
        name,
      }),
    },
    'place.delete': { providerPlaceIds },
    'list.create': { listId: newId, name, emoji: '🍜', isCollaborative: isEnabled },
    'list.update': { listId, name },
    'list.delete': { listId: pickId(privateLists, index) },
    'list.addEntries': { listId, providerPlaceIds },
    'list.removeEntries': { listId, providerPlaceIds },
    'list.moveEntries': {
      listId,
      targetListId: pickId(collection.lists, otherIndex),
      providerPlaceIds,
    },
    'visit.log': { visit: buildVisit(providerPlaceId, { id: newId, comment: text }), timeZone },
    'visit.update': { visitId, changes: { comment: text }, timeZone },
    'visit.delete': { visitId },
    'user.setDisplayName': { displayName: name },
  };
  return { type, ...fieldsByType[type] } as Edit;
}
