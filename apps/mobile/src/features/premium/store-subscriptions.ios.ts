import * as StoreKit from 'expo-iap';
import type { StoreTransaction, Subscriptions } from '../../data/subscriptions';
import { fetchOffers } from './store-kit-offers';

/** StoreKit 2 through expo-iap. */
export function createStoreSubscriptions(): Subscriptions {
  const productIds = process.env.EXPO_PUBLIC_PRODUCT_IDS?.split(',').map((id) => id.trim()) ?? [];
  let connection: Promise<unknown> | undefined;

  async function connectStore(): Promise<void> {
    try {
      await (connection ??= StoreKit.initConnection());
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function fetchActivePurchases(): Promise<StoreKit.Purchase[]> {
    await connectStore();
    const purchases = await StoreKit.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
    return purchases.filter(({ productId }) => productIds.includes(productId));
  }

  return {
    async getOffers() {
      await connectStore();
      return fetchOffers(productIds);
    },

    async purchase(productId, userId) {
      await connectStore();
      try {
        return { status: 'purchased', transaction: await requestSubscription(productId, userId) };
      } catch (error) {
        const { code } = error as StoreKit.ExpoPurchaseError;
        if (code === StoreKit.ErrorCode.UserCancelled) return { status: 'cancelled' };
        if (code === StoreKit.ErrorCode.DeferredPayment || code === StoreKit.ErrorCode.Pending) {
          return { status: 'pending' };
        }
        throw error;
      }
    },

    async restore() {
      await connectStore();
      try {
        await StoreKit.syncIOS();
      } catch (error) {
        // After a dismissed password prompt, the purchases already on the device still count.
        if (!StoreKit.isUserCancelledError(error)) throw error;
      }
      return (await fetchActivePurchases()).map(toStoreTransaction);
    },

    hasPremium: async () => (await fetchActivePurchases()).length > 0,

    observeTransactions(listener) {
      const reportPurchase = (purchase: StoreKit.Purchase) =>
        listener(toStoreTransaction(purchase));
      // Registered before connecting, which is when StoreKit delivers unfinished transactions.
      const subscription = StoreKit.purchaseUpdatedListener(reportPurchase);
      fetchActivePurchases()
        .then((purchases) => purchases.forEach(reportPurchase))
        .catch((error) => console.warn('Reading StoreKit entitlements failed', error));
      return () => subscription.remove();
    },

    async openManagement() {
      await connectStore();
      await StoreKit.showManageSubscriptionsIOS();
    },
  };
}

async function requestSubscription(productId: string, userId: string): Promise<StoreTransaction> {
  const result = await StoreKit.requestPurchase({
    type: 'subs',
    request: {
      apple: {
        sku: productId,
        appAccountToken: userId,
        andDangerouslyFinishTransactionAutomatically: false,
      },
    },
  });
  const purchase = Array.isArray(result) ? result[0] : result;
  if (!purchase) throw new Error(`StoreKit returned no transaction for ${productId}`);
  return toStoreTransaction(purchase);
}

function toStoreTransaction(purchase: StoreKit.Purchase): StoreTransaction {
  if (!purchase.purchaseToken) throw new Error(`Transaction ${purchase.id} has no purchaseToken`);
  return {
    signedTransaction: purchase.purchaseToken,
    // A failure is harmless: the transaction is either finished already or delivered again.
    finishTransaction: () =>
      StoreKit.finishTransaction({ purchase, isConsumable: false }).catch((error) =>
        console.warn('Finishing a StoreKit transaction failed', error),
      ),
  };
}
