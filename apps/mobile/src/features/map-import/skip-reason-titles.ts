import type { SkipReason } from '@restaurant-list/core/import-confirmation';

export const SKIP_REASON_TITLES: Record<SkipReason, string> = {
  overLimit: 'Left for the next import',
  timedOut: 'Search took too long',
  notFound: 'Not found',
  notSelected: 'Not ticked',
  notAPlace: 'Not a place',
  unreadableFile: 'Not a file of places',
  repeated: 'Listed more than once',
  alreadySaved: 'Already saved',
};
