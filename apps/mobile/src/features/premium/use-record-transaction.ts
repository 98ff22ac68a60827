import { ApiError } from '@restaurant-list/core/api-error';
import { userSchema, type Plan } from '@restaurant-list/core/user';
import { useSyncEngine } from '../../data/account-provider';
import { useApi } from '../../data/app-provider';
import type { StoreTransaction } from '../../data/subscriptions';

/**
 * Returns a function that sends a transaction to the server and resolves with the resulting plan.
 * A transaction that the server did not record stays unfinished, so the store delivers it again.
 */
export function useRecordTransaction(): (transaction: StoreTransaction) => Promise<Plan> {
  const api = useApi();
  const { syncNow } = useSyncEngine();

  return async function recordTransaction(transaction) {
    try {
      const { plan } = await api.requestJson({
        method: 'POST',
        path: '/subscriptions/verify',
        body: { signedTransaction: transaction.signedTransaction },
        schema: userSchema,
      });
      await Promise.all([transaction.finishTransaction(), syncNow()]);
      return plan;
    } catch (error) {
      const isRecordedForOtherUser =
        error instanceof ApiError && error.code === 'subscription_in_use';
      if (isRecordedForOtherUser) await transaction.finishTransaction();
      throw error;
    }
  };
}
