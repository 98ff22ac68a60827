import { activityPageSchema, type ActivityCursor } from '@restaurant-list/core/activity';
import { SECOND_MS } from '@restaurant-list/core/time';
import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api-client';

const ACTIVITY_QUERY_KEY = ['activity'];
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export function getActivityQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ACTIVITY_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api.requestJson({ path: '/activity', query: pageParam, schema: activityPageSchema }),
    initialPageParam: undefined as ActivityCursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A poke is not repeated, so a failed refetch must retry by itself.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

export async function refetchActivity(queryClient: QueryClient): Promise<void> {
  // Invalidation alone reuses an initial request in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey: ACTIVITY_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY });
}
