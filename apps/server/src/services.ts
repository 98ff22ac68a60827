import type { PlaceSearch } from '@restaurant-list/core/place-search';
import type { AppleServices } from './apple/services';
import type { Mailer } from './auth/mailer';
import type { Clock } from './clock';
import type { DatabaseConnection } from './database/connection';
import type { RateLimiters } from './http/rate-limiter';
import type { Logger } from './logger';
import type { OutboundFetch } from './outbound/outbound-fetch';
import type { Settings } from './settings';

/** What an entry point passes to the server: real services in production, stand-ins elsewhere. */
export interface Services extends DatabaseConnection {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  placeSearch: PlaceSearch;
  outboundFetch: OutboundFetch;
  apple: AppleServices;
  /** A JavaScript module with the exports of parser-worker.ts. */
  parserWorkerUrl: URL;
}

/** Everything a feature can depend on. Each feature picks the members that it uses. */
export interface Context extends Services {
  rateLimiters: RateLimiters;
}
