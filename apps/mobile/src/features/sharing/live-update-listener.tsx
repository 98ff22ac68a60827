import { LIVE_UPDATES_PATH } from '@restaurant-list/core/live-updates';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useServices } from '../../data/app-provider';
import { useIsOnline } from '../../data/connectivity';
import { useIsInForeground } from '../../data/foreground';
import { refetchActivity } from '../activity/activity-query';
import { startLiveConnection } from './live-connection';
import { openSocket } from './open-socket';

/** Keeps lists and Activity current while the app is online and in the foreground. */
export function LiveUpdateListener() {
  const { apiUrl } = useServices();
  const { requestSync } = useSyncEngine();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;

    return startLiveConnection({
      openSocket: () => openSocket(apiUrl.replace(/^http/, 'ws') + LIVE_UPDATES_PATH),
      onPoke({ listIds }) {
        requestSync();
        if (listIds.length > 0) void refetchActivity(queryClient);
      },
      onPoll() {
        requestSync();
        void refetchActivity(queryClient);
      },
    });
  }, [isOnline, isInForeground, apiUrl, requestSync, queryClient]);

  return null;
}
