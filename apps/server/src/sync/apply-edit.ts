import type { Edit } from '@restaurant-list/core/edit';
import { replaceNote } from '@restaurant-list/core/place-merge';
import { setDisplayName } from '../account/users';
import { addSavedPlacesToList, moveEntries, removeEntries } from '../lists/entry-service';
import { createList, deleteList, updateList } from '../lists/list-service';
import {
  correctSavedPlace,
  deletePlaces,
  savePlaces,
  setCuisine,
  updatePrivateFields,
} from '../places/place-service';
import { deleteVisit } from '../visits/visit-queries';
import { logVisit, updateVisit } from '../visits/visit-service';
import type { ScopeTransaction } from './scope-transaction';

/** Applies an edit that the user made at `createdAt`, or throws an ApiError to refuse it. */
export function applyEdit(
  transaction: ScopeTransaction,
  edit: Edit,
  createdAt: string,
): Promise<unknown> {
  switch (edit.type) {
    case 'place.save':
      return savePlaces(transaction, [{ ...edit, createdAt }]);
    case 'place.setNote':
    case 'place.chooseNote':
      return updatePrivateFields(transaction, edit.providerPlaceId, (place) =>
        replaceNote(place, edit),
      );
    case 'place.setClosed': {
      const { providerPlaceId, isClosed } = edit;
      return updatePrivateFields(transaction, providerPlaceId, (place) => ({ ...place, isClosed }));
    }
    case 'place.setCuisine':
      return setCuisine(transaction, edit);
    case 'place.correct':
      return correctSavedPlace(transaction, edit);
    case 'place.delete':
      return deletePlaces(transaction, edit.providerPlaceIds);
    case 'list.create':
      return createList(transaction, edit);
    case 'list.update':
      return updateList(transaction, edit);
    case 'list.delete':
      return deleteList(transaction, edit.listId);
    case 'list.addEntries':
      return addSavedPlacesToList(transaction, edit);
    case 'list.removeEntries':
      return removeEntries(transaction, edit.listId, edit.providerPlaceIds);
    case 'list.moveEntries':
      return moveEntries(transaction, edit);
    case 'visit.log':
      return logVisit(transaction, edit);
    case 'visit.update':
      return updateVisit(transaction, edit);
    case 'visit.delete':
      return deleteVisit(transaction, edit.visitId);
    case 'user.setDisplayName':
      return setDisplayName(transaction, edit.displayName);
  }
}
