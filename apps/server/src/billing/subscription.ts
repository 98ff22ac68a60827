import type { RenewalInfo, StoreTransaction, SubscriptionUpdate } from './app-store-verifier';
import type { BillingTables } from './tables';

export type Subscription = BillingTables['subscriptions'];

export function createSubscription(storeTransaction: StoreTransaction): Subscription {
  return {
    ...toTransactionColumns(storeTransaction),
    userId: null,
    gracePeriodExpiresAt: null,
    renewalInfoSignedAt: null,
  };
}

/**
 * Keeps the latest transaction and the latest renewal info. The result does not depend on the
 * order of updates or on repeats, so neither a notification's type nor its id is needed.
 */
export function applyUpdate(
  subscription: Subscription,
  { storeTransaction, renewalInfo }: SubscriptionUpdate,
): Subscription {
  return applyRenewalInfo(applyTransaction(subscription, storeTransaction), renewalInfo);
}

function applyTransaction(
  subscription: Subscription,
  storeTransaction: StoreTransaction,
): Subscription {
  // A refund or an extension signs the same purchase again.
  const ordering =
    storeTransaction.purchaseDate.getTime() - subscription.purchasedAt.getTime() ||
    storeTransaction.signedDate.getTime() - subscription.transactionSignedAt.getTime();
  return ordering > 0
    ? { ...subscription, ...toTransactionColumns(storeTransaction) }
    : subscription;
}

function applyRenewalInfo(subscription: Subscription, renewalInfo?: RenewalInfo): Subscription {
  if (!renewalInfo) return subscription;
  const { renewalInfoSignedAt } = subscription;
  if (renewalInfoSignedAt && renewalInfoSignedAt >= renewalInfo.signedDate) return subscription;
  return {
    ...subscription,
    gracePeriodExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null,
    renewalInfoSignedAt: renewalInfo.signedDate,
  };
}

function toTransactionColumns(storeTransaction: StoreTransaction) {
  return {
    originalTransactionId: storeTransaction.originalTransactionId,
    purchasedAt: storeTransaction.purchaseDate,
    expiresAt: storeTransaction.expiresDate,
    isRevoked: storeTransaction.revocationDate !== undefined,
    transactionSignedAt: storeTransaction.signedDate,
  };
}
