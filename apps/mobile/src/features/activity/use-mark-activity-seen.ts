import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApi } from '../../data/app-provider';
import { getActivityQueryOptions, refetchActivity } from './activity-query';
import { useUnreadActivityCount } from './use-unread-activity-count';

/**
 * Marks the items up to `newestAddedAt` as seen while the screen has focus. The badge clears at
 * once; the rows keep their unread dots until the next refetch, at the latest on blur.
 */
export function useMarkActivitySeen(newestAddedAt: string | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const hasUnreadItems = useUnreadActivityCount() > 0;

  const { mutate: markSeen } = useMutation({
    mutationFn: (until: string) =>
      api.requestText({ method: 'POST', path: '/activity/seen', body: { until } }),
    onSuccess: () =>
      queryClient.setQueryData(
        getActivityQueryOptions(api).queryKey,
        (data) =>
          data && { ...data, pages: data.pages.map((page) => ({ ...page, unreadCount: 0 })) },
      ),
  });

  useFocusEffect(
    useCallback(() => {
      if (hasUnreadItems && newestAddedAt) markSeen(newestAddedAt);
    }, [hasUnreadItems, newestAddedAt, markSeen]),
  );
  useFocusEffect(
    useCallback(() => {
      return () => void refetchActivity(queryClient);
    }, [queryClient]),
  );
}
