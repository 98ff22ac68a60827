import { ApiError } from '@restaurant-list/core/api-error';
import type { EditOf } from '@restaurant-list/core/edit';
import { FUTURE_DATE_MESSAGE, isFutureDate, type Visit } from '@restaurant-list/core/visit';
import { equalsAny } from '../database/bulk-queries';
import { NotFoundError } from '../http/errors';
import { requirePlace } from '../places/place-queries';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { selectVisits, writeVisits } from './visit-queries';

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

function rejectFutureDate(date: string, now: Date, timeZone: string): void {
  if (isFutureDate(date, now, timeZone)) {
    throw new ApiError(400, 'future_date', FUTURE_DATE_MESSAGE);
  }
}
