import { randomUUID } from 'node:crypto';
import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
  ResponseBodyV2DecodedPayload,
} from '@apple/app-store-server-library';
import { DAY_MS } from '@restaurant-list/core/time';
import type { AppStoreOptions } from '../../src/apple/services';
import type { Clock } from '../../src/clock';
import { generateCertificateChain } from './certificate-chain';

const APP_APPLE_ID = 1_234_567_890;
const PRODUCT_IDS = ['premium.monthly', 'premium.quarterly', 'premium.yearly'];

export interface Notification extends Pick<
  ResponseBodyV2DecodedPayload,
  'notificationType' | 'subtype'
> {
  transaction?: JWSTransactionDecodedPayload;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

export interface FakeAppStore {
  /** Makes the real verifier trust this store. */
  options: AppStoreOptions;
  /** Returns the first 30 days of a new sandbox subscription, unless `overrides` differ. */
  buildTransaction(overrides?: JWSTransactionDecodedPayload): JWSTransactionDecodedPayload;
  signTransaction(transaction: JWSTransactionDecodedPayload): Promise<string>;
  signNotification(notification: Notification): Promise<string>;
}

export async function createFakeAppStore(bundleId: string, clock: Clock): Promise<FakeAppStore> {
  const chain = await generateCertificateChain();
  const signPayload = (payload: object) =>
    chain.signPayload({ signedDate: clock.now().getTime(), ...payload });

  return {
    options: {
      bundleId,
      appAppleId: APP_APPLE_ID,
      productIds: PRODUCT_IDS,
      rootCertificates: [chain.rootCertificate],
      enableOnlineChecks: false,
    },

    buildTransaction: (overrides) => ({
      originalTransactionId: randomUUID(),
      transactionId: randomUUID(),
      bundleId,
      environment: 'Sandbox',
      type: 'Auto-Renewable Subscription',
      productId: PRODUCT_IDS[0],
      purchaseDate: clock.now().getTime(),
      expiresDate: clock.now().getTime() + 30 * DAY_MS,
      ...overrides,
    }),

    signTransaction: signPayload,

    async signNotification({ notificationType, subtype, transaction, renewalInfo }) {
      const environment = transaction?.environment ?? 'Sandbox';
      const signedData = transaction && {
        signedTransactionInfo: await signPayload(transaction),
        signedRenewalInfo: await signPayload({ environment, ...renewalInfo }),
      };
      return signPayload({
        notificationType,
        subtype,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: { appAppleId: APP_APPLE_ID, bundleId, environment, ...signedData },
      });
    },
  };
}
