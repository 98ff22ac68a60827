import type { EditOf, EditType } from '@restaurant-list/core/edit';
import { LISTED_PLACE, UNLISTED_PLACE, VISIT, type ResultsByRole, type Scenario } from './scenario';

interface EditCase<Type extends EditType> {
  buildFields: (scenario: Scenario) => Omit<EditOf<Type>, 'type'>;
  /** `applied`, or the code of the refusal. */
  expected: ResultsByRole<string>;
}

const APPLIES_TO_OWN_DATA = { others: 'applied', signedOut: 'unauthenticated' };
const OWNER_ONLY = { owner: 'applied', others: 'not_found', signedOut: 'unauthenticated' };

const { providerPlaceId } = LISTED_PLACE;
const providerPlaceIds = [providerPlaceId];
const noteChange = { providerPlaceId, note: 'Changed', previousNote: '' };

export const EDIT_CASES: { [Type in EditType]: EditCase<Type> } = {
  'place.save': {
    buildFields: () => ({ details: LISTED_PLACE, source: 'manual', note: 'Changed' }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'place.setNote': { buildFields: () => noteChange, expected: APPLIES_TO_OWN_DATA },
  'place.chooseNote': {
    buildFields: () => ({ ...noteChange, dismissedNotes: [] }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'place.setCuisine': {
    buildFields: () => ({ providerPlaceId, cuisine: 'bar' }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'place.setClosed': {
    buildFields: () => ({ providerPlaceId, isClosed: true }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'place.correct': {
    buildFields: () => ({ providerPlaceId, details: UNLISTED_PLACE }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'place.delete': { buildFields: () => ({ providerPlaceIds }), expected: APPLIES_TO_OWN_DATA },

  'list.create': {
    buildFields: ({ listId }) => ({ listId, name: 'Changed', emoji: '🍕', isCollaborative: false }),
    expected: { others: 'list_exists', signedOut: 'unauthenticated' },
  },
  'list.update': {
    buildFields: ({ listId }) => ({ listId, name: 'Changed' }),
    expected: OWNER_ONLY,
  },
  'list.delete': { buildFields: ({ listId }) => ({ listId }), expected: OWNER_ONLY },
  'list.addEntries': {
    buildFields: ({ listId }) => ({ listId, providerPlaceIds: [UNLISTED_PLACE.providerPlaceId] }),
    expected: { ...OWNER_ONLY, member: 'applied' },
  },
  'list.removeEntries': {
    buildFields: ({ listId }) => ({ listId, providerPlaceIds }),
    expected: { ...OWNER_ONLY, member: 'forbidden' },
  },
  'list.moveEntries': {
    buildFields: ({ listId, privateListId }) => ({
      listId,
      targetListId: privateListId,
      providerPlaceIds,
    }),
    expected: { ...OWNER_ONLY, member: 'forbidden' },
  },

  'visit.log': {
    buildFields: () => ({ visit: { ...VISIT, rating: 1 }, timeZone: 'UTC' }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'visit.update': {
    buildFields: () => ({ visitId: VISIT.id, changes: { rating: 1 }, timeZone: 'UTC' }),
    expected: APPLIES_TO_OWN_DATA,
  },
  'visit.delete': { buildFields: () => ({ visitId: VISIT.id }), expected: APPLIES_TO_OWN_DATA },

  'user.setDisplayName': {
    buildFields: () => ({ displayName: 'Changed' }),
    expected: APPLIES_TO_OWN_DATA,
  },
};
