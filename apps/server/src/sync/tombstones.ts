import { upsertRows } from '../database/bulk-queries';
import type { ScopeTransaction } from './scope-transaction';
import type { CollectionTables } from './tables';

export async function writeUserTombstones(
  transaction: ScopeTransaction,
  kind: CollectionTables['userTombstones']['kind'],
  keys: string[],
): Promise<void> {
  const { database, userId } = transaction;
  const rows = keys.map((key) => ({
    userId,
    kind,
    key,
    version: transaction.incrementUserVersion(),
  }));
  await upsertRows(database, 'userTombstones', ['userId', 'kind', 'key'], rows);
}

export async function writeEntryTombstones(
  transaction: ScopeTransaction,
  entryKeys: { listId: string; providerPlaceId: string }[],
): Promise<void> {
  const rows = entryKeys.map(({ listId, providerPlaceId }) => ({
    listId,
    providerPlaceId,
    version: transaction.incrementListVersion(listId),
  }));
  await upsertRows(transaction.database, 'entryTombstones', ['listId', 'providerPlaceId'], rows);
}
