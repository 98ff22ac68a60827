import type { SourceList } from '@restaurant-list/core/map-source';
import type { Place } from '@restaurant-list/core/place';
import type { Visit } from '@restaurant-list/core/visit';
import { EDITOR_ROLES, selectListAccess } from '../access/list-access';
import { equalsAny } from '../database/bulk-queries';
import type { Database } from '../database/connection';
import { findAllPlaces } from '../places/place-queries';
import { selectVisits } from '../visits/visit-queries';

export interface OwnRecords {
  places: Place[];
  visits: Visit[];
  /** The lists that the user owns or is a member of. */
  lists: (SourceList & { id: string })[];
  entries: { listId: string; providerPlaceId: string }[];
}

/** Reads in one snapshot, so that a concurrent edit cannot leave the export inconsistent. */
export function findOwnRecords(database: Database, userId: string): Promise<OwnRecords> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const places = await findAllPlaces(snapshot, userId);
      const visits = await selectVisits(snapshot, userId).orderBy('date').orderBy('id').execute();
      const lists = await snapshot
        .selectFrom(selectListAccess(userId))
        .innerJoin('lists', 'lists.id', 'access.listId')
        .select(['id', 'name', 'emoji'])
        .where('role', 'in', EDITOR_ROLES)
        .orderBy('id')
        .execute();
      const listIds = lists.map(({ id }) => id);
      const entries = await snapshot
        .selectFrom('listEntries')
        .select(['listId', 'providerPlaceId'])
        .where(equalsAny('listId', listIds))
        .orderBy('listId')
        .execute();
      return { places, visits, lists, entries };
    });
}
