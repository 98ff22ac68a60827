import type { Edit } from '@restaurant-list/core/edit';
import type { Place } from '@restaurant-list/core/place';
import { mergePlaceSave, replaceNote } from '@restaurant-list/core/place-merge';
import type { Collection } from './collection';
import {
  addEntries,
  createList,
  deleteList,
  moveEntries,
  removeEntries,
  updateList,
} from './replay-list-edits';
import {
  correctSavedPlace,
  deletePlaces,
  setPlace,
  updateAuthoredEntries,
} from './replay-place-edits';

/**
 * Predicts what the server will do with `edit`. After a lost response or a crash, `collection`
 * already holds the result, so replaying an edit twice equals replaying it once.
 */
export function replayEdit(
  collection: Collection,
  { edit, createdAt }: { edit: Edit; createdAt: string },
): Collection {
  const { user, places, visits } = collection;
  switch (edit.type) {
    case 'place.save': {
      const savedPlace = places.get(edit.details.providerPlaceId);
      return setPlace(collection, mergePlaceSave(savedPlace, { ...edit, createdAt }));
    }
    case 'place.delete':
      return deletePlaces(collection, edit.providerPlaceIds);
    case 'list.create':
      return createList(collection, edit, createdAt);
    case 'list.update':
      return updateList(collection, edit);
    case 'list.delete':
      return deleteList(collection, edit.listId);
    case 'list.addEntries':
      return addEntries(collection, edit.listId, places.getMany(edit.providerPlaceIds), createdAt);
    case 'list.removeEntries':
      return removeEntries(collection, edit.listId, edit.providerPlaceIds);
    case 'list.moveEntries':
      return moveEntries(collection, edit, createdAt);
    case 'visit.log': {
      const canLog = places.has(edit.visit.providerPlaceId) && !visits.has(edit.visit.id);
      return canLog ? { ...collection, visits: visits.withRows([edit.visit]) } : collection;
    }
    case 'visit.update': {
      const visit = visits.get(edit.visitId);
      if (!visit) return collection;
      return { ...collection, visits: visits.withRows([{ ...visit, ...edit.changes }]) };
    }
    case 'visit.delete':
      return { ...collection, visits: visits.withoutKeys([edit.visitId]) };
    case 'user.setDisplayName':
      return { ...collection, user: { ...user, displayName: edit.displayName } };
    default: {
      const place = places.get(edit.providerPlaceId);
      return place ? replayPlaceEdit(collection, place, edit) : collection;
    }
  }
}

function replayPlaceEdit(
  collection: Collection,
  place: Place,
  edit: Extract<Edit, { providerPlaceId: string }>,
): Collection {
  switch (edit.type) {
    case 'place.setNote':
    case 'place.chooseNote':
      return setPlace(collection, replaceNote(place, edit));
    case 'place.setClosed':
      return setPlace(collection, { ...place, isClosed: edit.isClosed });
    case 'place.setCuisine': {
      const changedPlace = { ...place, cuisine: edit.cuisine };
      return setPlace(
        updateAuthoredEntries(collection, edit.providerPlaceId, changedPlace),
        changedPlace,
      );
    }
    case 'place.correct':
      return correctSavedPlace(collection, place, edit.details);
  }
}
