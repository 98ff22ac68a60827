import type { Candidate } from '@restaurant-list/core/candidate';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { planImport } from '@restaurant-list/core/import-plan';
import type { MapSource } from '@restaurant-list/core/map-source';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useMemo, useState } from 'react';
import { usePlaces } from '../../data/collection-hooks';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { showErrorToast } from '../../ui/toast';
import { MatchPicker } from '../imports/match-picker';
import { useImportConfirmation } from '../imports/use-import-confirmation';
import { useReviewDraft } from '../imports/use-review-draft';
import { DestinationPicker, useDestinationChoice } from './destination-picker';
import { GroupedList, type Group } from './grouped-list';
import { PreviewHeader } from './preview-header';
import { PreviewRow } from './preview-row';

export function PreviewScreen({ job, source }: { job: ImportJob; source: MapSource }) {
  const { candidates, selections, toggleCandidate, setAllSelected, setMatch } = useReviewDraft(job);
  const [candidateToChange, setCandidateToChange] = useState<Candidate>();
  const choice = useDestinationChoice(source.lists);
  const confirmation = useImportConfirmation(job.id);
  const savedPlaces = usePlaces();
  const plan = useMemo(
    () => planImport(candidates, undefined, savedPlaces),
    [candidates, savedPlaces],
  );
  const groups = useMemo(
    () => groupCandidates(candidates, job.candidates),
    [candidates, job.candidates],
  );
  const hasSelection = plan.accepted.length > 0;
  const isAllSelected = candidates.every(({ selected, match }) => selected || !match);
  const placeCount = candidates.filter(({ row }) => !row?.skipReason).length;
  const isSinglePlace = source.lists.length === 0 && placeCount === 1;

  function importPlaces() {
    confirmation.mutate(
      { selections, destination: choice.destination },
      { onError: (error) => showErrorToast("Couldn't import", getErrorMessage(error)) },
    );
  }

  if (confirmation.isPending) return <SavingScreen progress={confirmation.progress} />;
  return (
    <Screen
      title={isSinglePlace ? 'Save this place?' : 'Review'}
      headerActions={
        placeCount > 1 && (
          <Button
            label={isAllSelected ? 'Untick all' : 'Tick all'}
            variant="plain"
            onPress={() => setAllSelected(!isAllSelected)}
          />
        )
      }
      footer={
        <Button
          label={
            plan.importedCount > 0 ? `Import ${formatCount(plan.importedCount, 'place')}` : 'Import'
          }
          isDisabled={!hasSelection}
          onPress={importPlaces}
        />
      }
    >
      <GroupedList
        header={
          !isSinglePlace && (
            <>
              <PreviewHeader source={source} placeCount={placeCount} plan={plan} />
              {placeCount > 0 && <DestinationPicker choice={choice} />}
            </>
          )
        }
        footer={isSinglePlace && <DestinationPicker choice={choice} />}
        groups={isSinglePlace ? [{ items: candidates }] : groups}
        renderItem={(candidate) => (
          <PreviewRow
            candidate={candidate}
            onToggle={() => toggleCandidate(candidate)}
            onChangeMatch={() => setCandidateToChange(candidate)}
          />
        )}
      />
      {candidateToChange && (
        <MatchPicker
          candidate={candidateToChange}
          onPick={(place) => {
            setMatch(candidateToChange, place);
            setCandidateToChange(undefined);
          }}
          onClose={() => setCandidateToChange(undefined)}
        />
      )}
    </Screen>
  );
}

function SavingScreen({ progress }: { progress: number }) {
  return (
    <Screen title="Review">
      <EmptyState glyph={MapPinned} title="Saving your places">
        <ProgressBar label="Saving your places" progress={progress} />
      </EmptyState>
    </Screen>
  );
}

/** Groups by `selected` in `originals`, so that a row does not move when the user selects it. */
function groupCandidates(candidates: Candidate[], originals: Candidate[]): Group<Candidate>[] {
  const isCertain = (index: number) => originals[index]?.selected === true;
  return [
    {
      title: 'To check',
      items: candidates.filter(({ row }, index) => !row?.skipReason && !isCertain(index)),
    },
    { title: 'Ready', items: candidates.filter((_, index) => isCertain(index)) },
    { title: 'Skipped', items: candidates.filter(({ row }) => row?.skipReason) },
  ];
}
