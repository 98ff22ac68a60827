import type { ActivityItem } from '@restaurant-list/core/activity';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useApi } from '../../data/app-provider';
import { refetchActivity } from './activity-query';
import { useUnreadActivityCount } from './use-unread-activity-count';

/**
 * Marks `items` as seen while the screen has focus, which clears the badge. Returns the ids of
 * those that were unread, so that their rows stay highlighted until the screen loses focus.
 */
export function useMarkActivitySeen(items: ActivityItem[]): string[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const [newlySeenIds, setNewlySeenIds] = useState<string[]>([]);
  const hasUnreadItems = useUnreadActivityCount() > 0;
  const newestAddedAt = items[0]?.addedAt;

  const { mutate: markSeen } = useMutation({
    mutationFn: (until: string) =>
      api.requestText({ method: 'POST', path: '/activity/seen', body: { until } }),
    onMutate() {
      const unreadIds = items.filter((item) => item.isUnread).map((item) => item.id);
      setNewlySeenIds((ids) => [...ids, ...unreadIds]);
    },
    onSuccess: () => refetchActivity(queryClient),
  });

  useFocusEffect(
    useCallback(() => {
      if (hasUnreadItems && newestAddedAt) markSeen(newestAddedAt);
    }, [hasUnreadItems, newestAddedAt, markSeen]),
  );
  useFocusEffect(
    useCallback(() => {
      return () => setNewlySeenIds([]);
    }, []),
  );
  return newlySeenIds;
}
