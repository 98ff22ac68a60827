import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../../data/app-provider';
import { getActivityQueryOptions } from './activity-query';

export function useUnreadActivityCount(): number {
  const { data } = useInfiniteQuery(getActivityQueryOptions(useApi()));
  return data?.pages[0]?.unreadCount ?? 0;
}
