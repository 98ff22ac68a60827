import { lockLinkedList } from '../access/link-access';
import { findListRole, requireListRole } from '../access/list-access';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { unfollowList } from './follows';
import { checkMemberLimit, checkSubscribedListLimit } from './limits';
import { replaceToken } from './links';

/** Does nothing for the owner or a member. A follower becomes a member instead. */
export async function joinList(transaction: ScopeTransaction, inviteToken: string): Promise<void> {
  const { database, userId, now } = transaction;
  const listId = await lockLinkedList(transaction, 'invite', inviteToken);
  const role = await findListRole(database, userId, listId);
  if (role === 'owner' || role === 'member') return;
  if (role === 'follower') await unfollowList(transaction, listId);

  await checkSubscribedListLimit(database, userId);
  await checkMemberLimit(database, listId);
  await database
    .insertInto('listMembers')
    .values({ listId, userId, since: now, lastSeenAt: now })
    .execute();
  transaction.incrementUserVersion();
  transaction.incrementListVersion(listId);
}

export async function leaveList(transaction: ScopeTransaction, listId: string): Promise<void> {
  await requireListRole(transaction, listId, ['member']);
  await deleteMember(transaction, listId, transaction.userId);
}

/** Also replaces the invite token, which the member could otherwise use to join again. */
export async function removeMember(
  transaction: ScopeTransaction,
  listId: string,
  memberId: string,
): Promise<void> {
  await requireListRole(transaction, listId, ['owner']);
  await deleteMember(transaction, listId, memberId);
  await replaceToken(transaction, listId, 'invite');
}

async function deleteMember(transaction: ScopeTransaction, listId: string, memberId: string) {
  await transaction.database
    .deleteFrom('listMembers')
    .where('listId', '=', listId)
    .where('userId', '=', memberId)
    .execute();
  transaction.incrementListVersion(listId);
}
