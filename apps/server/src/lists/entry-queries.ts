import type { ListEntry, ListRole } from '@restaurant-list/core/list';
import { toPlaceRef } from '@restaurant-list/core/place';
import { sql } from 'kysely';
import { equalsAny, upsertRows } from '../database/bulk-queries';
import type { Database } from '../database/connection';
import type { ScopeTransaction } from '../sync/scope-transaction';
import type { CollectionTables } from '../sync/tables';
import { writeEntryTombstones } from '../sync/tombstones';

export type EntryRow = Omit<CollectionTables['listEntries'], 'version'>;

export function toListEntry(row: EntryRow, viewerRole: ListRole): ListEntry {
  return {
    listId: row.listId,
    placeRef: toPlaceRef(row),
    addedBy: viewerRole === 'follower' ? null : row.addedBy,
    addedAt: row.addedAt.toISOString(),
  };
}

export function selectEntries(database: Database, listId: string) {
  return database.selectFrom('listEntries').selectAll().where('listId', '=', listId);
}

export function findEntries(
  database: Database,
  listId: string,
  providerPlaceIds: string[],
): Promise<EntryRow[]> {
  return selectEntries(database, listId)
    .where(equalsAny('providerPlaceId', providerPlaceIds))
    .execute();
}

/** The lists of `entries` must be locked. */
export async function writeEntries(
  transaction: ScopeTransaction,
  entries: EntryRow[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    version: transaction.incrementListVersion(entry.listId),
  }));
  await upsertRows(transaction.database, 'listEntries', ['listId', 'providerPlaceId'], rows);
}

/** The lists of `entries` must be locked. */
export async function deleteEntries(
  transaction: ScopeTransaction,
  entries: EntryRow[],
): Promise<void> {
  if (entries.length === 0) return;
  const listIds = entries.map((entry) => entry.listId);
  const providerPlaceIds = entries.map((entry) => entry.providerPlaceId);
  await sql`
    delete from list_entries
    where (list_id, provider_place_id)
      in (select * from unnest(${listIds}::uuid[], ${providerPlaceIds}::text[]))
  `.execute(transaction.database);
  await writeEntryTombstones(transaction, entries);
}
