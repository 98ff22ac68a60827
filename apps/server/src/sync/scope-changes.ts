import type { List } from '@restaurant-list/core/list';
import type { ListChanges, UserChanges } from '@restaurant-list/core/sync';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectEntries, toListEntry } from '../lists/entry-queries';
import { selectPlaces, toPlace } from '../places/place-queries';
import { selectVisits } from '../visits/visit-queries';
import { isInRange, limitRange, type VersionRange } from './version-range';

export async function readUserChanges(
  database: Database,
  userId: string,
  missingRange: VersionRange,
  maxWeight: number,
): Promise<{ changes: UserChanges; weight: number }> {
  const needsTombstones = sql.lit(missingRange.baseVersion > 0);
  const { range, weight } = await limitRange(database, missingRange, maxWeight, [
    sql`select version, page_weight as weight from places where owner_id = ${userId}`,
    sql`select version, 1 from visits where user_id = ${userId}`,
    sql`select version, 1 from user_tombstones where user_id = ${userId} and ${needsTombstones}`,
  ]);

  const places = await selectPlaces(database, userId)
    .where(isInRange(range))
    .orderBy('version')
    .execute();
  const visits = await selectVisits(database, userId)
    .where(isInRange(range))
    .orderBy('version')
    .execute();
  const tombstones = await database
    .selectFrom('userTombstones')
    .select(['kind', 'key'])
    .where('userId', '=', userId)
    .where(isInRange(range))
    .where(needsTombstones)
    .execute();
  const getDeletedKeys = (kind: 'place' | 'visit') =>
    tombstones.filter((tombstone) => tombstone.kind === kind).map((tombstone) => tombstone.key);

  const changes = {
    ...range,
    places: places.map(toPlace),
    visits,
    deletedProviderPlaceIds: getDeletedKeys('place'),
    deletedVisitIds: getDeletedKeys('visit'),
  };
  return { changes, weight };
}

export async function readListChanges(
  database: Database,
  { id: listId, role }: List,
  missingRange: VersionRange,
  maxWeight: number,
): Promise<{ changes: ListChanges; weight: number }> {
  const needsTombstones = sql.lit(missingRange.baseVersion > 0);
  const { range, weight } = await limitRange(database, missingRange, maxWeight, [
    sql`select version, 1 as weight from list_entries where list_id = ${listId}`,
    sql`select version, 1 from entry_tombstones where list_id = ${listId} and ${needsTombstones}`,
  ]);

  const entries = await selectEntries(database, listId)
    .where(isInRange(range))
    .orderBy('version')
    .execute();
  const tombstones = await database
    .selectFrom('entryTombstones')
    .select('providerPlaceId')
    .where('listId', '=', listId)
    .where(isInRange(range))
    .where(needsTombstones)
    .execute();

  const changes = {
    ...range,
    listId,
    entries: entries.map((entry) => toListEntry(entry, role)),
    deletedProviderPlaceIds: tombstones.map((tombstone) => tombstone.providerPlaceId),
  };
  return { changes, weight };
}
