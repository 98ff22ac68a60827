import { importSummarySchema, type Confirmation } from '@restaurant-list/core/import-confirmation';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useApi } from '../../data/app-provider';
import { getJobQueryKey, UNFINISHED_IMPORTS_QUERY_KEY } from './query-keys';

/** The fraction of the work that is done when each step starts. */
const PROGRESS = { sendingEdits: 0.1, saving: 0.3, downloading: 0.7 };

/** Confirms a job of any kind, and resolves with its summary once the new places are on the device. */
export function useImportConfirmation(jobId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { syncNow, requestSync } = useSyncEngine();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    async mutationFn(confirmation: Confirmation) {
      setProgress(PROGRESS.sendingEdits);
      // The destination can be a list that is still in the outbox.
      await syncNow();
      setProgress(PROGRESS.saving);
      const summary = await api.requestJson({
        method: 'POST',
        path: `/imports/${jobId}/confirm`,
        body: confirmation,
        schema: importSummarySchema,
      });
      setProgress(PROGRESS.downloading);
      // The places are saved by now, so a failed download is not a failed import.
      await syncNow().catch(() => requestSync());
      return summary;
    },
    onSuccess(summary) {
      queryClient.setQueryData<ImportJob>(
        getJobQueryKey(jobId),
        (job) => job && { ...job, status: 'done', summary },
      );
      void queryClient.invalidateQueries({ queryKey: UNFINISHED_IMPORTS_QUERY_KEY });
    },
  });
  return { ...mutation, progress };
}
