import { isRunningStatus } from '@restaurant-list/core/import-job';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { MapListReview } from '../map-import/map-list-review';
import { CandidateReview } from './candidate-review';
import { ImportOutcome } from './import-outcome';
import { ImportProgress } from './import-progress';
import { useImportJob } from './use-import-job';

export function ImportJobScreen({ jobId }: { jobId: string }) {
  const jobQuery = useImportJob(jobId);
  const job = jobQuery.data;

  if (job?.kind === 'mapList' && (job.status === 'review' || job.status === 'done')) {
    return <MapListReview job={job} />;
  }
  if (job?.status === 'review' && job.candidates.length > 0) return <CandidateReview job={job} />;
  return (
    <Screen title="Import">
      <JobStatus jobQuery={jobQuery} />
    </Screen>
  );
}

function JobStatus({ jobQuery }: { jobQuery: ReturnType<typeof useImportJob> }) {
  const isOnline = useIsOnline();
  const { data: job, error, refetch } = jobQuery;
  const status = job?.status ?? 'queued';

  if (!isRunningStatus(status)) return job && <ImportOutcome job={job} />;
  if (!isOnline) {
    return (
      <EmptyState
        glyph={WifiOff}
        title={OFFLINE_MESSAGE}
        message="This import will be here when you reconnect."
      />
    );
  }
  if (error) {
    return (
      <EmptyState glyph={CircleAlert} title={getErrorMessage(error)}>
        <Button label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  return <ImportProgress kind={job?.kind ?? 'social'} status={status} />;
}
