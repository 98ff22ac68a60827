import { replaceMatch, type Candidate } from '@restaurant-list/core/candidate';
import type { Selection } from '@restaurant-list/core/import-confirmation';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { placeDetailsSchema, type PlaceDetails } from '@restaurant-list/core/place';
import { useState } from 'react';
import { z } from 'zod';
import { useUser } from '../../data/collection-hooks';
import { defineAccountValue } from '../../data/storage';

const changeSchema = z.object({
  index: z.int(),
  selected: z.boolean(),
  /** Null when the user kept the server's match. */
  place: placeDetailsSchema.nullable(),
});
type Change = z.infer<typeof changeSchema>;

// Only the latest edited review is stored. An older one reopens with the server's matches.
const storedDraft = defineAccountValue(
  'reviewDraft',
  z.object({ jobId: z.string(), changes: z.array(changeSchema) }),
);

interface ReviewDraft {
  candidates: Candidate[];
  /** The selected candidates, as the confirmation request takes them. */
  selections: Selection[];
  toggleCandidate: (candidate: Candidate) => void;
  setAllSelected: (isSelected: boolean) => void;
  setMatch: (candidate: Candidate, place: PlaceDetails) => void;
}

/** The job's candidates with the user's selections and corrections, which survive a restart. */
export function useReviewDraft(job: ImportJob): ReviewDraft {
  const userId = useUser().id;
  const [candidates, setCandidates] = useState(() => {
    const draft = storedDraft(userId).load();
    return draft?.jobId === job.id ? applyChanges(job.candidates, draft.changes) : job.candidates;
  });

  function saveCandidates(nextCandidates: Candidate[]) {
    setCandidates(nextCandidates);
    storedDraft(userId).save({
      jobId: job.id,
      changes: getChanges(job.candidates, nextCandidates),
    });
  }
  function replaceCandidate(previous: Candidate, next: Candidate) {
    saveCandidates(candidates.map((candidate) => (candidate === previous ? next : candidate)));
  }

  return {
    candidates,
    selections: getSelections(job.candidates, candidates),
    toggleCandidate: (candidate) =>
      replaceCandidate(candidate, { ...candidate, selected: !candidate.selected }),
    setAllSelected: (isSelected) =>
      saveCandidates(
        candidates.map((candidate) => ({
          ...candidate,
          selected: isSelected && candidate.match !== null,
        })),
      ),
    setMatch: (candidate, place) => replaceCandidate(candidate, replaceMatch(candidate, place)),
  };
}

/** Only a corrected match is sent back, which keeps the request for a long list small. */
function getSelections(originals: Candidate[], candidates: Candidate[]): Selection[] {
  return candidates.flatMap(({ selected, match }, index) => {
    if (!selected || !match) return [];
    return { index, place: match === originals[index]?.match ? undefined : match };
  });
}

function getChanges(originals: Candidate[], candidates: Candidate[]): Change[] {
  return candidates.flatMap(({ selected, match }, index) => {
    const place = match === originals[index]?.match ? null : match;
    return place || selected !== originals[index]?.selected ? [{ index, selected, place }] : [];
  });
}

function applyChanges(originals: Candidate[], changes: Change[]): Candidate[] {
  const changesByIndex = new Map(changes.map((change) => [change.index, change]));
  return originals.map((candidate, index) => {
    const change = changesByIndex.get(index);
    if (!change) return candidate;
    const { place, selected } = change;
    return { ...(place ? replaceMatch(candidate, place) : candidate), selected };
  });
}
