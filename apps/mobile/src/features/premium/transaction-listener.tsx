import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefusal } from '../../data/api-client';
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
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
  });

  useEffect(
    () => subscriptions?.observeTransactions(recordTransaction),
    [subscriptions, recordTransaction],
  );
  return null;
}
