import { start } from '../src/start';
import { appleCredentialSchema } from '@restaurant-list/core/apple-sign-in';
import { createApiClient } from '../src/data/api-client';
import { getApiUrl } from '../src/data/api-url';
import { createPlaceSearch } from '../src/data/place-search';
import { createFakeSubscriptions } from './fake-subscriptions';

const apiUrl = getApiUrl();
// The dev server's stand-in routes need no session.
const devApi = createApiClient({
  apiUrl,
  loadToken: () => Promise.resolve(null),
  onSessionExpired() {},
});

start({
  apiUrl,
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  createPlaceSearch,
  subscriptions: createFakeSubscriptions(devApi),
  requestAppleCredential: () =>
    devApi.requestJson({
      method: 'POST',
      path: '/dev/apple/credentials',
      schema: appleCredentialSchema,
    }),
});
