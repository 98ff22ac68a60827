import type { Candidate } from '@restaurant-list/core/candidate';
import { toDestination, type ImportSummary } from '@restaurant-list/core/import-confirmation';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { ListPicker } from '../lists/list-picker';
import { CandidateRow } from './candidate-row';
import { MatchPicker } from './match-picker';
import { useImportConfirmation } from './use-import-confirmation';
import { useReviewDraft } from './use-review-draft';

/** From this many candidates, such as an article's, the header can select or clear them all. */
const MIN_BULK_SELECTION_COUNT = 5;

export function CandidateReview({ job }: { job: ImportJob }) {
  const { candidates, selections, toggleCandidate, setAllSelected, setMatch } = useReviewDraft(job);
  const [candidateToChange, setCandidateToChange] = useState<Candidate>();
  const [listId, setListId] = useState<string | null>(null);
  const confirmation = useImportConfirmation(job.id);
  const { requestSync } = useSyncEngine();
  // Reaching review has changed the monthly counter in the cached user.
  useEffect(() => requestSync(), [requestSync]);

  const hasSelection = selections.length > 0;

  function addPlaces() {
    // Success unmounts this screen, which would cancel a callback passed to `mutate`.
    confirmation
      .mutateAsync({ selections, destination: toDestination(listId) })
      .then(showOnMap, (error) => showErrorToast("Couldn't add places", getErrorMessage(error)));
  }

  return (
    <Screen
      title="Review"
      headerActions={
        candidates.length >= MIN_BULK_SELECTION_COUNT && (
          <Button
            label={hasSelection ? 'Untick all' : 'Tick all'}
            variant="plain"
            onPress={() => setAllSelected(!hasSelection)}
          />
        )
      }
      footer={
        <Button
          label={hasSelection ? `Add ${formatCount(selections.length, 'place')}` : 'Add places'}
          isDisabled={!hasSelection}
          isLoading={confirmation.isPending}
          onPress={addPlaces}
        />
      }
    >
      <ScrollContent>
        <Section title={`Found ${formatCount(candidates.length, 'restaurant')}`}>
          {candidates.map((candidate, index) => (
            <CandidateRow
              key={index}
              candidate={candidate}
              onToggle={() => toggleCandidate(candidate)}
              onChangeMatch={() => setCandidateToChange(candidate)}
            />
          ))}
        </Section>
        <ListPicker listId={listId} onChange={setListId} />
      </ScrollContent>
      {candidateToChange && (
        <MatchPicker
          candidate={candidateToChange}
          near={candidates.find(({ selected }) => selected)?.match ?? undefined}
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

function showOnMap({ importedCount }: ImportSummary): void {
  showSuccessToast(
    importedCount > 0 ? `Added ${formatCount(importedCount, 'place')}` : 'Already on your map',
  );
  router.dismissTo('/');
}
