import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { OFFLINE_MESSAGE } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'isPaused' | 'error' | 'refetch'>;
}

/** Fills a screen whose `query` has no data: it is offline, has failed or is loading. */
export function QueryStatus({ query }: QueryStatusProps) {
  if (query.isPaused) {
    return (
      <EmptyState
        glyph={WifiOff}
        title={OFFLINE_MESSAGE}
        message="This loads once you reconnect."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        glyph={CloudAlert}
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
      >
        <Button label="Try again" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}
