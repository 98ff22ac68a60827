import { ApiError } from '@restaurant-list/core/api-error';
import { useState } from 'react';
import { useSyncEngine, useSyncState } from '../../data/account-provider';
import type { SyncState } from '../../data/sync/sync-engine';
import { NoticeBar } from './notice-bar';

/** Most failures need no notice, because the cache is readable and the sync is retried. */
export function SyncFailureBar() {
  const { requestSync } = useSyncEngine();
  const message = useSyncState(getFailureMessage);
  const [dismissedMessage, setDismissedMessage] = useState<string>();
  if (!message || message === dismissedMessage) return null;

  return (
    <NoticeBar
      message={message}
      actionLabel="Sync"
      onAction={requestSync}
      onDismiss={() => setDismissedMessage(message)}
    />
  );
}

function getFailureMessage({ syncError, isDownloaded }: SyncState): string | undefined {
  if (syncError instanceof ApiError && syncError.code === 'update_required')
    return syncError.message;
  return syncError && !isDownloaded ? "Your saved places haven't loaded yet" : undefined;
}
