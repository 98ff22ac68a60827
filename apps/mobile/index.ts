import { start } from './src/start';
import { getApiUrl } from './src/data/api-url';
import { requestAppleCredential } from './src/features/auth/apple-credential';
import { createStoreSubscriptions } from './src/features/premium/store-subscriptions';

start({
  apiUrl: getApiUrl(),
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
  subscriptions: createStoreSubscriptions(),
  requestAppleCredential,
});
