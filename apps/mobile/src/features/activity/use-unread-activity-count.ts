import { useActivityQuery } from './use-activity-query';

export function useUnreadActivityCount(): number {
  const { data } = useActivityQuery();
  return data?.pages[0]?.unreadCount ?? 0;
}
