import { appleCredentialSchema } from '@restaurant-list/core/apple-sign-in';
import { z } from 'zod';
import type { AppleServices } from '../../src/apple/services';
import type { Clock } from '../../src/clock';
import type { Api } from '../../src/http/api';
import { createFakeAppStore, type FakeAppStore } from './fake-app-store';
import { createFakeAppleId, type FakeAppleId } from './fake-apple-id';

const IOS_APP = { teamId: 'DEVTEAM000', bundleId: 'com.example.restaurantlist' };
const APPLE_ACCOUNT_CLAIMS = {
  sub: 'dev-apple-account',
  email: 'apple@example.com',
  email_verified: true,
};

export interface FakeApple {
  services: AppleServices;
  appStore: FakeAppStore;
  appleId: FakeAppleId;
  /** Adds the routes that the app's dev entry calls. */
  registerRoutes(server: Api): void;
}

export async function createFakeApple(clock: Clock): Promise<FakeApple> {
  const appStore = await createFakeAppStore(IOS_APP.bundleId, clock);
  const appleId = createFakeAppleId(IOS_APP, clock);

  return {
    services: { appStore: appStore.options, signIn: appleId.options, iosApp: IOS_APP },
    appStore,
    appleId,

    registerRoutes(server) {
      server.post(
        '/dev/apple/transactions',
        { schema: { hide: true, body: z.looseObject({}), response: { 200: z.string() } } },
        (request) => appStore.signTransaction(appStore.buildTransaction(request.body)),
      );

      server.post(
        '/dev/apple/credentials',
        { schema: { hide: true, response: { 200: appleCredentialSchema } } },
        () => appleId.createCredential(APPLE_ACCOUNT_CLAIMS),
      );
    },
  };
}
