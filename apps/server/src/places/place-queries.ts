import type { Place } from '@restaurant-list/core/place';
import type { Selectable } from 'kysely';
import { equalsAny, upsertRows } from '../database/bulk-queries';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { ScopeTransaction } from '../sync/scope-transaction';
import type { CollectionTables } from '../sync/tables';
import { writeUserTombstones } from '../sync/tombstones';

export class PlaceNotFoundError extends NotFoundError {
  constructor() {
    super('This place is no longer saved');
  }
}

export function toPlace(row: Selectable<CollectionTables['places']>): Place {
  const { ownerId, version, pageWeight, createdAt, ...fields } = row;
  return { ...fields, createdAt: createdAt.toISOString() };
}

export function selectPlaces(database: Database, userId: string) {
  return database.selectFrom('places').selectAll().where('ownerId', '=', userId);
}

export async function findAllPlaces(database: Database, userId: string): Promise<Place[]> {
  const rows = await selectPlaces(database, userId)
    .orderBy('createdAt')
    .orderBy('version')
    .execute();
  return rows.map(toPlace);
}

export async function findPlaces(
  database: Database,
  userId: string,
  providerPlaceIds: string[],
): Promise<Place[]> {
  const rows = await selectPlaces(database, userId)
    .where(equalsAny('providerPlaceId', providerPlaceIds))
    .execute();
  return rows.map(toPlace);
}

export async function requirePlace(
  { database, userId }: ScopeTransaction,
  providerPlaceId: string,
): Promise<Place> {
  const [place] = await findPlaces(database, userId, [providerPlaceId]);
  if (!place) throw new PlaceNotFoundError();
  return place;
}

export async function writePlaces(transaction: ScopeTransaction, places: Place[]): Promise<void> {
  const rows = places.map((place) => ({
    ...place,
    ownerId: transaction.userId,
    createdAt: new Date(place.createdAt),
    version: transaction.incrementUserVersion(),
  }));
  await upsertRows(transaction.database, 'places', ['ownerId', 'providerPlaceId'], rows);
}

export async function deletePlaceRows(
  transaction: ScopeTransaction,
  providerPlaceIds: string[],
): Promise<void> {
  const rows = await transaction.database
    .deleteFrom('places')
    .where('ownerId', '=', transaction.userId)
    .where(equalsAny('providerPlaceId', providerPlaceIds))
    .returning('providerPlaceId')
    .execute();
  const deletedIds = rows.map((row) => row.providerPlaceId);
  await writeUserTombstones(transaction, 'place', deletedIds);
}
