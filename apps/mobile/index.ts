import { start } from './src/start';
import { getApiUrl } from './src/data/api-url';
import { enableOfflineLaunch } from './src/data/offline-launch';
import { createPlaceSearch } from './src/data/place-search';
import { requestAppleCredential } from './src/features/auth/apple-credential';
import { createStoreSubscriptions } from './src/features/premium/store-subscriptions';

enableOfflineLaunch();
start({
  apiUrl: getApiUrl(),
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
  createPlaceSearch,
  subscriptions: createStoreSubscriptions(),
  requestAppleCredential,
});
