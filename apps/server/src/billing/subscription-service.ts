import type { Database } from '../database/connection';
import type { Context } from '../services';
import { runScopeTransaction } from '../sync/scope-transaction';
import type { StoreTransaction, SubscriptionUpdate } from './app-store-verifier';
import { applyUpdate, createSubscription, type Subscription } from './subscription';
import {
  isExistingUser,
  lockSubscription,
  saveSubscription,
  updatePremiumUntil,
} from './subscription-queries';

/**
 * Records `update`, recomputes the affected plans, and returns the id of the one user whom the
 * subscription serves. A subscription with no user goes to `claimantId`. Safe to repeat.
 */
export async function recordSubscriptionUpdate(
  context: Pick<Context, 'database' | 'clock'>,
  update: SubscriptionUpdate,
  claimantId: string | null = null,
): Promise<string | null> {
  const { storeTransaction } = update;
  const { previousUserId, userId } = await context.database
    .transaction()
    .execute(async (database) => {
      const stored = await lockSubscription(database, createSubscription(storeTransaction));
      const buyerId = await findLatestBuyerId(database, stored, storeTransaction);
      const userId = buyerId ?? stored.userId ?? claimantId;
      await saveSubscription(database, { ...applyUpdate(stored, update), userId });
      return { previousUserId: stored.userId, userId };
    });

  if (previousUserId && previousUserId !== userId) await refreshPlan(context, previousUserId);
  if (userId) await refreshPlan(context, userId);
  return userId;
}

/** An Apple Account that subscribes again keeps its subscription id, whichever user pays. */
async function findLatestBuyerId(
  database: Database,
  stored: Subscription,
  { appAccountToken, purchaseDate }: StoreTransaction,
): Promise<string | undefined> {
  if (!appAccountToken || purchaseDate < stored.purchasedAt) return undefined;
  return (await isExistingUser(database, appAccountToken)) ? appAccountToken : undefined;
}

function refreshPlan(context: Pick<Context, 'database' | 'clock'>, userId: string): Promise<void> {
  return runScopeTransaction(context, userId, async (transaction) => {
    await updatePremiumUntil(transaction.database, userId);
    transaction.incrementUserVersion();
  });
}
