import { lockLinkedList } from '../access/link-access';
import { findListRole, requireListRole } from '../access/list-access';
import type { Database } from '../database/connection';
import { notifyUserSockets } from '../sync/scope-notifications';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { checkSubscribedListLimit } from './limits';

/** Does nothing for a user who already has a role in the list. */
export async function followList(transaction: ScopeTransaction, shareToken: string): Promise<void> {
  const { database, userId, now } = transaction;
  const listId = await lockLinkedList(transaction, 'share', shareToken);
  if (await findListRole(database, userId, listId)) return;

  await checkSubscribedListLimit(database, userId);
  await database
    .insertInto('follows')
    .values({ listId, userId, since: now, lastSeenAt: now })
    .execute();
  await adjustFollowerCount(database, listId, 1);
  transaction.incrementUserVersion();
}

/** Does nothing for a user who does not follow the list. */
export async function unfollowList(transaction: ScopeTransaction, listId: string): Promise<void> {
  const { database, userId } = transaction;
  await transaction.lockLists([listId]);
  const { numDeletedRows } = await database
    .deleteFrom('follows')
    .where('listId', '=', listId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;

  await adjustFollowerCount(database, listId, -1);
  transaction.incrementUserVersion();
}

export async function removeAllFollowers(
  transaction: ScopeTransaction,
  listId: string,
): Promise<void> {
  await requireListRole(transaction, listId, ['owner']);
  const { numDeletedRows } = await transaction.database
    .deleteFrom('follows')
    .where('listId', '=', listId)
    .executeTakeFirstOrThrow();
  await adjustFollowerCount(transaction.database, listId, -Number(numDeletedRows));
  transaction.incrementListVersion(listId);
}

/** Notifies only the owner, so that one follow does not make every other follower sync. */
async function adjustFollowerCount(database: Database, listId: string, delta: number) {
  const { ownerId } = await database
    .updateTable('lists')
    .set((eb) => ({ followerCount: eb('followerCount', '+', delta) }))
    .where('id', '=', listId)
    .returning('ownerId')
    .executeTakeFirstOrThrow();
  await notifyUserSockets(database, ownerId);
}
