import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '@restaurant-list/core/api-error';
import { z } from 'zod';
import type { AppStoreOptions } from '../apple/services';

const epochDateSchema = z.number().pipe(z.coerce.date());

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  purchaseDate: epochDateSchema,
  expiresDate: epochDateSchema,
  revocationDate: epochDateSchema.optional(),
  signedDate: epochDateSchema,
  /** The id of the user who was signed in at purchase. Purchases outside the app have none. */
  appAccountToken: z.guid().toLowerCase().optional().catch(undefined),
});
export type StoreTransaction = z.infer<typeof transactionSchema>;

const renewalInfoSchema = z.object({
  gracePeriodExpiresDate: epochDateSchema.optional(),
  signedDate: epochDateSchema,
});
export type RenewalInfo = z.infer<typeof renewalInfoSchema>;

export interface SubscriptionUpdate {
  storeTransaction: StoreTransaction;
  renewalInfo?: RenewalInfo;
}

/**
 * Both methods throw an ApiError unless Apple signed the data for this app, and return undefined
 * when the data is not about a Premium product.
 */
export interface AppStoreVerifier {
  verifyTransaction(signedTransaction: string): Promise<SubscriptionUpdate | undefined>;
  verifyNotification(signedPayload: string): Promise<SubscriptionUpdate | undefined>;
}

export function createAppStoreVerifier({
  rootCertificates,
  enableOnlineChecks,
  bundleId,
  appAppleId,
  productIds,
}: AppStoreOptions): AppStoreVerifier {
  // App Review and TestFlight buy in the sandbox with the production build. The library's other
  // environments skip the signature check, so they must never be added.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  async function decodeUpdate(
    verifier: SignedDataVerifier,
    signedTransaction: string,
    signedRenewalInfo?: string,
  ): Promise<SubscriptionUpdate | undefined> {
    const payload = await verifier.verifyAndDecodeTransaction(signedTransaction);
    if (!payload.productId || !productIds.includes(payload.productId)) return undefined;
    const storeTransaction = transactionSchema.parse(payload);
    if (signedRenewalInfo === undefined) return { storeTransaction };

    const renewalPayload = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return { storeTransaction, renewalInfo: renewalInfoSchema.parse(renewalPayload) };
  }

  return {
    verifyTransaction: (signedTransaction) =>
      tryVerifiers(verifiers, (verifier) => decodeUpdate(verifier, signedTransaction)),

    verifyNotification: (signedPayload) =>
      tryVerifiers(verifiers, async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return undefined;
        return decodeUpdate(verifier, data.signedTransactionInfo, data.signedRenewalInfo);
      }),
  };
}

/** Returns the result of `verifyData` for the first of `verifiers` that accepts the data. */
async function tryVerifiers<Result>(
  verifiers: SignedDataVerifier[],
  verifyData: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  for (const verifier of verifiers) {
    try {
      return await verifyData(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new ApiError(503, 'apple_unavailable', "Can't reach the App Store right now");
      }
    }
  }
  throw new ApiError(400, 'invalid_transaction', "The App Store didn't confirm this purchase");
}
