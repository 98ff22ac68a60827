import type { ImportJob } from '@restaurant-list/core/import-job';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../navigation/back-button';
import { PreviewScreen } from './preview-screen';
import { SummaryScreen } from './summary-screen';

/** Shows a map list or file job from status `review` on. */
export function MapListReview({ job }: { job: ImportJob }) {
  if (job.summary) return <SummaryScreen summary={job.summary} />;
  if (job.mapSource && job.candidates.length > 0) {
    return <PreviewScreen job={job} source={job.mapSource} />;
  }
  return (
    <Screen title="Review">
      <EmptyState glyph={MapPinOff} title="No places to import" message="This list is empty.">
        <Button label="Try another" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
