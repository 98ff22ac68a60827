import { isRunningStatus } from '@restaurant-list/core/import-job';
import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../../data/api-client';
import { useApi } from '../../data/app-provider';
import { fetchImportJob } from './import-requests';
import { getJobQueryKey } from './query-keys';

const POLL_STEP_MS = 150;
const MAX_POLL_INTERVAL_MS = 750;
const MAX_RETRY_COUNT = 3;

/** Polls while the job runs: quickly at first, because a caption takes a fraction of a second. */
export function useImportJob(jobId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getJobQueryKey(jobId),
    queryFn: () => fetchImportJob(api, jobId),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
    refetchInterval: ({ state: { data, error, dataUpdateCount } }) =>
      data && !error && isRunningStatus(data.status)
        ? Math.min(dataUpdateCount * POLL_STEP_MS, MAX_POLL_INTERVAL_MS)
        : false,
    refetchOnWindowFocus: false,
  });
}
