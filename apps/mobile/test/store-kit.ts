import * as StoreKit from 'expo-iap';

export const STORE_PURCHASE = {
  id: '2000000001',
  productId: 'yearly',
  purchaseToken: 'signed-transaction',
};

function buildProduct(id: string, displayPrice: string, unitCount: number, unit: string) {
  return {
    id,
    platform: 'ios',
    type: 'subs',
    price: parseFloat(displayPrice),
    displayPrice,
    subscriptionGroupIdIOS: 'premium',
    subscriptionPeriodNumberIOS: String(unitCount),
    subscriptionPeriodUnitIOS: unit,
    subscriptionOffers: [
      { type: 'introductory', paymentMode: 'free-trial', period: { value: 2, unit: 'week' } },
    ],
  };
}

/** Resets a mocked expo-iap to three products and a store account that has bought nothing. */
export function resetStoreKit() {
  process.env.EXPO_PUBLIC_PRODUCT_IDS = 'monthly, quarterly, yearly';
  const storeKit = jest.mocked(StoreKit);
  storeKit.initConnection.mockResolvedValue(true);
  storeKit.fetchProducts.mockResolvedValue([
    buildProduct('monthly', '5 €', 1, 'month'),
    buildProduct('quarterly', '12 €', 3, 'month'),
    buildProduct('yearly', '30 €', 1, 'year'),
  ]);
  storeKit.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  storeKit.getAvailablePurchases.mockResolvedValue([]);
  storeKit.requestPurchase.mockResolvedValue(STORE_PURCHASE);
  storeKit.finishTransaction.mockResolvedValue();
  storeKit.purchaseUpdatedListener.mockReturnValue({ remove() {} });
}

/** Delivers a transaction outside a purchase call, as StoreKit does for an approval or a renewal. */
export function emitStorePurchase() {
  const [listener] = jest.mocked(StoreKit.purchaseUpdatedListener).mock.lastCall;
  listener(STORE_PURCHASE);
}
