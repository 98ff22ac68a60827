import type { ImportKind, RunningStatus } from '@restaurant-list/core/import-job';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';

const READING_TITLES: Record<ImportKind, string> = {
  social: 'Reading the post…',
  screenshot: 'Reading your screenshots…',
  mapList: 'Reading the list…',
};

export function ImportProgress({ kind, status }: { kind: ImportKind; status: RunningStatus }) {
  const { title, progress } = {
    queued: { title: 'Getting started…', progress: 0.15 },
    reading: { title: READING_TITLES[kind], progress: 0.5 },
    matching: { title: 'Finding the restaurants…', progress: 0.85 },
  }[status];
  return (
    <EmptyState glyph={Sparkles} title={title} message="You can leave and come back from Import.">
      <ProgressBar label="Import progress" progress={progress} />
    </EmptyState>
  );
}
