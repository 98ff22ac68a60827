import { editSchema } from '@restaurant-list/core/edit';
import type { List, ListEntry } from '@restaurant-list/core/list';
import type { Place } from '@restaurant-list/core/place';
import { syncRequestSchema, type SyncResponse } from '@restaurant-list/core/sync';
import type { User } from '@restaurant-list/core/user';
import type { Visit } from '@restaurant-list/core/visit';
import {
  getEntries,
  NO_ENTRIES,
  NO_PLACES,
  NO_VISITS,
  type Collection,
} from '../src/data/sync/collection';
import { replayEdit } from '../src/data/sync/replay-edit';

interface InitialData {
  user: User;
  places?: Place[];
  visits?: Visit[];
  lists?: List[];
  entries?: ListEntry[];
}

const FULL_DOWNLOAD = {
  baseVersion: 0,
  cursor: { generation: 'test', version: 1 },
  deletedProviderPlaceIds: [],
};

/** Stands in for `POST /sync`: accepts every edit and returns the whole collection. */
export function createSyncHandler({
  user,
  places = [],
  visits = [],
  lists = [],
  entries = [],
}: InitialData) {
  let collection: Collection = {
    user,
    lists,
    places: NO_PLACES.withRows(places),
    visits: NO_VISITS.withRows(visits),
    entriesByListId: new Map(
      lists.map(({ id }) => [
        id,
        NO_ENTRIES.withRows(entries.filter((entry) => entry.listId === id)),
      ]),
    ),
  };

  return function handleSync({ body }: { body: unknown }): SyncResponse {
    const { mutations } = syncRequestSchema.parse(body);
    for (const { edit, createdAt } of mutations) {
      collection = replayEdit(collection, { edit: editSchema.parse(edit), createdAt });
    }
    return {
      outcomes: mutations.map(({ id }) => ({ mutationId: id, status: 'applied' })),
      user: collection.user,
      lists: [...collection.lists],
      userChanges: {
        ...FULL_DOWNLOAD,
        places: [...collection.places.values()],
        visits: [...collection.visits.values()],
        deletedVisitIds: [],
      },
      listChanges: collection.lists.map(({ id }) => ({
        ...FULL_DOWNLOAD,
        listId: id,
        entries: [...getEntries(collection, id).values()],
      })),
      hasMore: false,
    };
  };
}
