import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSyncEngine } from '../../data/account-provider';
import type { ApiRequest } from '../../data/api-client';
import { useApi } from '../../data/app-provider';
import { getErrorMessage } from '../../data/error-message';
import { showErrorToast } from '../../ui/toast';
import { refetchActivity } from '../activity/activity-query';

/** Sends a request that changes who can see a list. On success, the device holds the result. */
export function useSharingRequest(onSuccess?: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { syncNow } = useSyncEngine();
  return useMutation({
    async mutationFn(request: ApiRequest) {
      // The list or the display name may still be in the outbox.
      await syncNow();
      await api.requestText(request);
      await syncNow();
      void refetchActivity(queryClient);
    },
    onSuccess,
    onError: (error) => showErrorToast("That didn't work", getErrorMessage(error)),
  });
}
