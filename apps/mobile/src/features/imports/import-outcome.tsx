import { IMPORT_CAP_CODE, type ImportJob } from '@restaurant-list/core/import-job';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useScreenshotImport } from './use-screenshot-import';

/** Explains a job that has ended with nothing to review, and offers the next step. */
export function ImportOutcome({ job: { kind, status, error, errorCode } }: { job: ImportJob }) {
  const title = error ?? 'No restaurants found';

  if (status === 'done') {
    return (
      <EmptyState glyph={CircleCheck} title="These places are on your map">
        <Button label="Go to the map" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  if (errorCode === IMPORT_CAP_CODE) {
    return (
      <EmptyState glyph={Sparkles} title={title}>
        <Button label="See Premium" onPress={() => router.replace('/paywall')} />
      </EmptyState>
    );
  }
  if (kind === 'mapList') {
    return (
      <EmptyState glyph={CircleAlert} title="Couldn't import" message={title}>
        <Button label="Back to Import" onPress={() => router.dismissTo('/import')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      glyph={error ? CircleAlert : SearchX}
      title={title}
      message="A screenshot that shows the restaurant's name usually works. This didn't count as an import."
    >
      <ScreenshotButton />
      <Button label="Search by name" variant="plain" onPress={() => router.replace('/add')} />
    </EmptyState>
  );
}

function ScreenshotButton() {
  const { chooseScreenshots, isUploading } = useScreenshotImport((path) => router.replace(path));
  return <Button label="Choose screenshots" isLoading={isUploading} onPress={chooseScreenshots} />;
}
