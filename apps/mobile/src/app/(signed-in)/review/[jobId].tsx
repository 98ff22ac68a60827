import { useLocalSearchParams } from 'expo-router';
import { ImportJobScreen } from '../../../features/imports/import-job-screen';

export default function ReviewRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ImportJobScreen key={jobId} jobId={jobId} />;
}
