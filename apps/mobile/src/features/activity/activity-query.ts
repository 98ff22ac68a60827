import { activityPageSchema, type ActivityCursor } from '@restaurant-list/core/activity';
import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api-client';

const ACTIVITY_QUERY_KEY = ['activity'];

export function getActivityQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ACTIVITY_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api.requestJson({ path: '/activity', query: pageParam, schema: activityPageSchema }),
    initialPageParam: undefined as ActivityCursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export async function refetchActivity(queryClient: QueryClient): Promise<void> {
  // Invalidation alone reuses an initial request in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey: ACTIVITY_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY });
}
