import type { ListChanges, SyncRequest, SyncResponse } from '@restaurant-list/core/sync';
import { getUser } from '../account/users';
import type { Database } from '../database/connection';
import { findVisibleLists } from '../lists/list-queries';
import { readListChanges, readUserChanges } from './scope-changes';
import { getMissingRange } from './version-range';

/** The most rows in one response, which is then about 1 MB. */
export const PAGE_WEIGHT = 2500;

type Pull = Omit<SyncResponse, 'outcomes'>;

/** Reads the manifest and one page of what the request's cursors lack, from one snapshot. */
export function pullChanges(database: Database, request: SyncRequest, now: Date): Promise<Pull> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, request, now));
}

async function readPage(
  database: Database,
  { userId, userCursor, listCursors }: SyncRequest,
  now: Date,
): Promise<Pull> {
  const user = await getUser(database, userId, now);
  const { epoch, userVersion } = await database
    .selectFrom(['syncEpoch', 'users'])
    .select(['epoch', 'version as userVersion'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const visibleLists = await findVisibleLists(database, userId);

  const userRange = getMissingRange(userCursor, { generation: epoch, version: userVersion });
  const userPage = userRange && (await readUserChanges(database, userId, userRange, PAGE_WEIGHT));
  let remainingWeight = PAGE_WEIGHT - (userPage?.weight ?? 0);

  const listChanges: ListChanges[] = [];
  for (const { list, version } of visibleLists) {
    if (remainingWeight <= 0) break;
    const range = getMissingRange(listCursors[list.id], {
      generation: `${epoch}:${list.role}`,
      version,
    });
    if (!range) continue;
    const { changes, weight } = await readListChanges(database, list, range, remainingWeight);
    listChanges.push(changes);
    remainingWeight -= weight;
  }

  return {
    user,
    lists: visibleLists.map(({ list }) => list),
    userChanges: userPage?.changes ?? null,
    listChanges,
    hasMore: remainingWeight <= 0,
  };
}
