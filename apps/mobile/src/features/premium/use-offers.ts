import { SECOND_MS } from '@restaurant-list/core/time';
import { useQuery } from '@tanstack/react-query';
import type { Subscriptions } from '../../data/subscriptions';

const OFFERS_TIMEOUT_MS = 15 * SECOND_MS;

/** Loads the store's offers, longest term first. */
export function useOffers(subscriptions: Subscriptions) {
  return useQuery({
    queryKey: ['store', 'offers'],
    queryFn: () => applyTimeout(subscriptions.getOffers(), OFFERS_TIMEOUT_MS),
    select: (offers) => [...offers].sort((left, right) => right.monthCount - left.monthCount),
    // A purchase ends trial eligibility, so a reopened Paywall must not show cached offers.
    gcTime: 0,
    // Apple's payment sheet takes the focus from the app, and the offers must not change under it.
    refetchOnWindowFocus: false,
  });
}

function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
