import { DAY_MS } from '@restaurant-list/core/time';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { ApiClient } from '../src/data/api-client';
import { storedSessionUser } from '../src/data/session';
import { defineDeviceValue } from '../src/data/storage';
import type { Offer, StoreTransaction, Subscriptions } from '../src/data/subscriptions';
import { showSuccessToast } from '../src/ui/toast';

const TRIAL_WEEK_COUNT = 2;
const OFFERS: Offer[] = [
  { productId: 'premium.monthly', monthCount: 1, price: 4.99, displayPrice: '$4.99' },
  { productId: 'premium.quarterly', monthCount: 3, price: 11.99, displayPrice: '$11.99' },
  { productId: 'premium.yearly', monthCount: 12, price: 34.99, displayPrice: '$34.99' },
];

const purchaseSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
});
type Purchase = z.infer<typeof purchaseSchema>;

/** A store that charges nothing. The dev server signs its transactions for the real verifier. */
export function createFakeSubscriptions(devApi: ApiClient): Subscriptions {
  async function signPurchase(purchase: Purchase): Promise<StoreTransaction> {
    const signedTransaction = await devApi.requestText({
      method: 'POST',
      path: '/dev/apple/transactions',
      body: purchase,
    });
    return { signedTransaction, finishTransaction: () => Promise.resolve() };
  }

  return {
    getOffers: () => Promise.resolve(listOffers()),

    async purchase(productId, userId) {
      const offer = listOffers().find((candidate) => candidate.productId === productId);
      if (!offer) throw new Error(`Unknown productId ${productId}`);
      const dayCount = offer.trial ? TRIAL_WEEK_COUNT * 7 : offer.monthCount * 30;
      const purchase = {
        originalTransactionId: randomUUID(),
        productId,
        appAccountToken: userId,
        purchaseDate: Date.now(),
        expiresDate: Date.now() + dayCount * DAY_MS,
      };
      getStoredPurchase().save(purchase);
      return { status: 'purchased', transaction: await signPurchase(purchase) };
    },

    restore: () => Promise.all(listActivePurchases().map(signPurchase)),

    hasPremium: () => Promise.resolve(listActivePurchases().length > 0),

    observeTransactions(listener) {
      for (const purchase of listActivePurchases())
        signPurchase(purchase).then(listener, console.warn);
      return () => {};
    },

    openManagement() {
      showSuccessToast('Dev purchases never renew');
      return Promise.resolve();
    },
  };
}

/** Each user has a store account of their own, so that every new account can try the trial. */
function getStoredPurchase() {
  return defineDeviceValue(`devStorePurchase.${storedSessionUser.load()?.id}`, purchaseSchema);
}

function listOffers(): Offer[] {
  if (getStoredPurchase().load()) return OFFERS;
  return OFFERS.map((offer) => ({
    ...offer,
    trial: { unitCount: TRIAL_WEEK_COUNT, unit: 'week' },
  }));
}

function listActivePurchases(): Purchase[] {
  const purchase = getStoredPurchase().load();
  return purchase && purchase.expiresDate > Date.now() ? [purchase] : [];
}
