import { candidateSchema, type Candidate } from '@restaurant-list/core/candidate';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { useState } from 'react';
import { z } from 'zod';
import { useUser } from '../../data/collection-hooks';
import { defineAccountValue } from '../../data/storage';

const draftSchema = z.object({ jobId: z.string(), candidates: z.array(candidateSchema) });

// Only the latest edited review is stored. An older one reopens with the server's matches.
const storedDraft = defineAccountValue('reviewDraft', draftSchema);

/** Holds the job's candidates with the user's ticks and corrections, also across a restart. */
export function useReviewDraft(job: ImportJob): [Candidate[], (candidates: Candidate[]) => void] {
  const userId = useUser().id;
  const [candidates, setCandidates] = useState(() => {
    const draft = storedDraft(userId).load();
    return draft?.jobId === job.id ? draft.candidates : job.candidates;
  });

  function saveCandidates(nextCandidates: Candidate[]) {
    setCandidates(nextCandidates);
    storedDraft(userId).save({ jobId: job.id, candidates: nextCandidates });
  }
  return [candidates, saveCandidates];
}
