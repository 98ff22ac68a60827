import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps } from 'react';
import { useHasSynced } from '../../data/collection-hooks';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';

/** An EmptyState that waits for the first download, before which emptiness is unknown. */
export function CollectionEmptyState(props: ComponentProps<typeof EmptyState>) {
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  if (hasSynced) return <EmptyState {...props} />;

  return isOnline ? (
    <LoadingState />
  ) : (
    <EmptyState
      glyph={CloudOff}
      title={OFFLINE_MESSAGE}
      message="Reconnect to bring your places to this device."
    />
  );
}
