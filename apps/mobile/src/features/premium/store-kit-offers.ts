import * as StoreKit from 'expo-iap';
import type { Offer, Trial } from '../../data/subscriptions';

export async function fetchOffers(productIds: string[]): Promise<Offer[]> {
  const products: StoreKit.ProductOrSubscription[] =
    (await StoreKit.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
  return Promise.all(
    products
      .filter((product) => product.platform === 'ios' && product.type === 'subs')
      .map(buildOffer),
  );
}

async function buildOffer(product: StoreKit.ProductSubscriptionIOS): Promise<Offer> {
  const monthsPerUnit = product.subscriptionPeriodUnitIOS === 'year' ? 12 : 1;
  return {
    productId: product.id,
    monthCount: Number(product.subscriptionPeriodNumberIOS) * monthsPerUnit,
    price: Number(product.price),
    displayPrice: product.displayPrice,
    trial: await findEligibleTrial(product),
  };
}

/** A product lists its trial for everyone, including those who have already used it. */
async function findEligibleTrial({
  subscriptionOffers,
  subscriptionGroupIdIOS: groupId,
}: StoreKit.ProductSubscriptionIOS): Promise<Trial | undefined> {
  const period = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  if (!period || period.unit === 'unknown' || !groupId) return undefined;

  const isEligible = await StoreKit.isEligibleForIntroOfferIOS(groupId);
  return isEligible ? { unitCount: period.value, unit: period.unit } : undefined;
}
