import { ApiError } from '@restaurant-list/core/api-error';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { NetworkError } from '../../data/api-client';
import { useServices } from '../../data/app-provider';
import { useRecordTransaction } from './use-record-transaction';

// With TanStack Query's backoff this is about eight minutes. After that, the next launch retries.
const MAX_RETRY_COUNT = 20;

/** Records renewals, approved purchases, and purchases that a crash or an outage interrupted. */
export function TransactionListener() {
  const { subscriptions } = useServices();
  const { mutate: recordTransaction } = useMutation({
    mutationFn: useRecordTransaction(),
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(
    () => subscriptions?.observeTransactions(recordTransaction),
    [subscriptions, recordTransaction],
  );
  return null;
}

function isTransientError(error: Error): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.statusCode >= 500);
}
