import { useMutation } from '@tanstack/react-query';
import { isOnline, OFFLINE_MESSAGE } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import type { Subscriptions } from '../../data/subscriptions';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useRecordTransaction } from './use-record-transaction';

export function useRestore(subscriptions: Subscriptions) {
  const recordTransaction = useRecordTransaction();
  return useMutation({
    mutationFn: async () => Promise.all((await subscriptions.restore()).map(recordTransaction)),
    onSuccess(plans) {
      if (plans.includes('premium')) showSuccessToast('Purchases restored');
      else showErrorToast('Nothing to restore', 'No active subscription was found');
    },
    onError(error) {
      showErrorToast("Couldn't restore", isOnline() ? getErrorMessage(error) : OFFLINE_MESSAGE);
    },
  });
}
