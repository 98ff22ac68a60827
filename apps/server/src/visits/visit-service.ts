import { ApiError } from '@restaurant-list/core/api-error';
import type { EditOf } from '@restaurant-list/core/edit';
import { FUTURE_DATE_MESSAGE, isFutureDate, type Visit } from '@restaurant-list/core/visit';
import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { requirePlace } from '../places/place-queries';
import { equalsAny, upsertRows } from '../sync/bulk-queries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { writeUserTombstones } from '../sync/tombstones';

export function selectVisits(database: Database, userId: string) {
  return database
    .selectFrom('visits')
    .select(['id', 'providerPlaceId', 'date', 'rating', 'comment'])
    .where('userId', '=', userId);
}

/** Adds those of `visits` whose id the user does not have yet. Their places must be saved. */
export async function addVisits(transaction: ScopeTransaction, visits: Visit[]): Promise<void> {
  const newVisitsById = new Map(visits.map((visit) => [visit.id.toLowerCase(), visit]));
  const storedVisits = await selectVisits(transaction.database, transaction.userId)
    .where(equalsAny('id', [...newVisitsById.keys()]))
    .execute();
  for (const { id } of storedVisits) newVisitsById.delete(id);
  await writeVisits(transaction, [...newVisitsById.values()]);
}

export async function logVisit(
  transaction: ScopeTransaction,
  { visit, timeZone }: EditOf<'visit.log'>,
): Promise<void> {
  rejectFutureDate(visit.date, transaction.now, timeZone);
  await requirePlace(transaction, visit.providerPlaceId);
  await addVisits(transaction, [visit]);
}

export async function updateVisit(
  transaction: ScopeTransaction,
  { visitId, changes, timeZone }: EditOf<'visit.update'>,
): Promise<void> {
  const visit = await selectVisits(transaction.database, transaction.userId)
    .where('id', '=', visitId)
    .executeTakeFirstOrThrow(() => new NotFoundError('This visit was deleted'));
  // After travelling west, an unchanged date can be ahead of the device's.
  if (changes.date !== undefined && changes.date !== visit.date) {
    rejectFutureDate(changes.date, transaction.now, timeZone);
  }
  await writeVisits(transaction, [{ ...visit, ...changes }]);
}

export async function moveVisits(
  transaction: ScopeTransaction,
  sourcePlaceId: string,
  targetPlaceId: string,
): Promise<void> {
  const visits = await selectVisits(transaction.database, transaction.userId)
    .where('providerPlaceId', '=', sourcePlaceId)
    .execute();
  const movedVisits = visits.map((visit) => ({ ...visit, providerPlaceId: targetPlaceId }));
  await writeVisits(transaction, movedVisits);
}

export function deleteVisit(transaction: ScopeTransaction, visitId: string): Promise<void> {
  return deleteVisitsWhere(transaction, equalsAny('id', [visitId]));
}

export function deleteVisitsOfPlaces(
  transaction: ScopeTransaction,
  providerPlaceIds: string[],
): Promise<void> {
  return deleteVisitsWhere(transaction, equalsAny('providerPlaceId', providerPlaceIds));
}

function rejectFutureDate(date: string, now: Date, timeZone: string): void {
  if (isFutureDate(date, now, timeZone))
    throw new ApiError(400, 'future_date', FUTURE_DATE_MESSAGE);
}

async function writeVisits(transaction: ScopeTransaction, visits: Visit[]): Promise<void> {
  const rows = visits.map((visit) => ({
    ...visit,
    userId: transaction.userId,
    version: transaction.incrementUserVersion(),
  }));
  await upsertRows(transaction.database, 'visits', ['userId', 'id'], rows);
}

async function deleteVisitsWhere(
  transaction: ScopeTransaction,
  condition: Expression<SqlBool>,
): Promise<void> {
  const rows = await transaction.database
    .deleteFrom('visits')
    .where('userId', '=', transaction.userId)
    .where(condition)
    .returning('id')
    .execute();
  const deletedIds = rows.map((row) => row.id);
  await writeUserTombstones(transaction, 'visit', deletedIds);
}
