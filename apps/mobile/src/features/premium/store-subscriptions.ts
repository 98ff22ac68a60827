import type { Subscriptions } from '../../data/subscriptions';

/** Premium is sold on iOS only, so Android and browsers have no store. */
export function createStoreSubscriptions(): Subscriptions | null {
  return null;
}
