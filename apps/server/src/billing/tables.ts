export interface BillingTables {
  /** One row for each App Store subscription, describing its latest transaction. */
  subscriptions: {
    originalTransactionId: string;
    /** Null until an account claims the subscription, and after that account is deleted. */
    userId: string | null;
    purchasedAt: Date;
    expiresAt: Date;
    isRevoked: boolean;
    transactionSignedAt: Date;
    gracePeriodExpiresAt: Date | null;
    renewalInfoSignedAt: Date | null;
  };
}
