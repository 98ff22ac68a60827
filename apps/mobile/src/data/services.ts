import type { AppleCredential } from '@restaurant-list/core/apple-sign-in';
import type { PlaceSearch } from '@restaurant-list/core/place-search';
import type { ApiClient } from './api-client';
import type { Subscriptions } from './subscriptions';

/** What an entry point passes to the app: real services in production, stand-ins elsewhere. */
export interface Services {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  legalUrls: { terms?: string; privacy?: string };
  createPlaceSearch: (api: ApiClient) => PlaceSearch;
  /** Null on a platform where Premium is not sold. */
  subscriptions: Subscriptions | null;
  /** Shows Apple's sign-in sheet, on iOS only. Resolves with null when the user cancels. */
  requestAppleCredential: () => Promise<AppleCredential | null>;
}
