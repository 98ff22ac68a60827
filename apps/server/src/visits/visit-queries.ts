import type { Visit } from '@restaurant-list/core/visit';
import type { Expression, SqlBool } from 'kysely';
import { equalsAny, upsertRows } from '../database/bulk-queries';
import type { Database } from '../database/connection';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { writeUserTombstones } from '../sync/tombstones';

export function selectVisits(database: Database, userId: string) {
  return database
    .selectFrom('visits')
    .select(['id', 'providerPlaceId', 'date', 'rating', 'comment'])
    .where('userId', '=', userId);
}

export async function writeVisits(transaction: ScopeTransaction, visits: Visit[]): Promise<void> {
  const rows = visits.map((visit) => ({
    ...visit,
    userId: transaction.userId,
    version: transaction.incrementUserVersion(),
  }));
  await upsertRows(transaction.database, 'visits', ['userId', 'id'], rows);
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
