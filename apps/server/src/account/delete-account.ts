import type { AccountDeletion } from '@restaurant-list/core/account-deletion';
import { listIdentities } from '../apple/identities';
import { revokeAppleAccess, type RefreshTokenContext } from '../apple/refresh-tokens';
import { deleteChallenge } from '../auth/challenges';
import { detachUserFromLists } from '../lists/list-service';
import type { Context } from '../services';
import { notifyUserSockets } from '../sync/scope-notifications';
import { runScopeTransaction } from '../sync/scope-transaction';
import { deleteUser } from './users';

export type AccountContext = RefreshTokenContext & Pick<Context, 'database'>;

export async function deleteAccount(
  context: AccountContext,
  userId: string,
): Promise<AccountDeletion> {
  const deletedIdentities = await runScopeTransaction(context, userId, async (transaction) => {
    const { database } = transaction;
    const identities = await listIdentities(database, userId);
    await detachUserFromLists(transaction);
    const { email } = await deleteUser(database, userId);
    if (email !== null) await deleteChallenge(database, email);
    await notifyUserSockets(database, userId);
    return identities;
  });

  // After the commit, so that an outage at Apple cannot block the deletion.
  const revocations = await Promise.all(
    deletedIdentities.map((identity) => revokeAppleAccess(context, identity)),
  );
  return { hasRemainingAppleAccess: revocations.includes(false) };
}
