import { SEARCH_TIMEOUT_MS } from '@restaurant-list/core/place-search';
import { SECOND_MS } from '@restaurant-list/core/time';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import {
  matchByName,
  NO_MATCH,
  type NameQuery,
  type NameSearchContext,
  type RowMatch,
} from './name-matching';

// Shorter than the job's own deadline, so that a slow search costs rows and not the import.
const TOTAL_TIMEOUT_MS = 30 * SECOND_MS;
const CONCURRENCY = 4;

const TIMED_OUT: RowMatch = { ...NO_MATCH, hasTimedOut: true };

/** Returns one match for each of `queries`, however long the searches take. */
export function matchAllByName(
  context: NameSearchContext,
  queries: NameQuery[],
): Promise<RowMatch[]> {
  const deadlineMs = performance.now() + TOTAL_TIMEOUT_MS;
  return pMap(
    queries,
    (query) => {
      const milliseconds = Math.min(SEARCH_TIMEOUT_MS, deadlineMs - performance.now());
      if (milliseconds <= 0) return TIMED_OUT;
      return pTimeout(matchByName(context, query), { milliseconds, fallback: () => TIMED_OUT });
    },
    { concurrency: CONCURRENCY },
  );
}
