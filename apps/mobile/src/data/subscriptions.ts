export interface Trial {
  unitCount: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  productId: string;
  /** The length of one term. */
  monthCount: number;
  price: number;
  /** `price` in the storefront's currency and format. */
  displayPrice: string;
  /** Undefined unless the product has a free trial and this store account is eligible for it. */
  trial?: Trial;
}

export interface StoreTransaction {
  /** The JWS that the server verifies. */
  signedTransaction: string;
  /** Until this is called, the store delivers the transaction again at every launch. */
  finishTransaction(): Promise<void>;
}

/** A `pending` purchase awaits a parent or a bank, and arrives through `observeTransactions`. */
export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'cancelled' | 'pending' };

/** The device's store. It reports purchases; only the server decides a user's plan. */
export interface Subscriptions {
  getOffers(): Promise<Offer[]>;
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Refreshes the store account's purchases, which may prompt for its password. */
  restore(): Promise<StoreTransaction[]>;
  /** Whether the store account has an active subscription, for whichever user. */
  hasPremium(): Promise<boolean>;
  /** Calls `listener` with current, unfinished and future transactions. Returns the unsubscriber. */
  observeTransactions(listener: (transaction: StoreTransaction) => void): () => void;
  openManagement(): Promise<void>;
}
