import { ApiError } from '@restaurant-list/core/api-error';
import type { Confirmation, ImportSummary } from '@restaurant-list/core/import-confirmation';
import type { ImportJob } from '@restaurant-list/core/import-job';
import { planImport, type AcceptedCandidate } from '@restaurant-list/core/import-plan';
import type { PlaceSave } from '@restaurant-list/core/place-merge';
import { isFutureDate, type Visit } from '@restaurant-list/core/visit';
import { findAllPlaces } from '../../places/place-queries';
import { savePlaces } from '../../places/place-service';
import type { ScopeTransaction } from '../../sync/scope-transaction';
import { addVisits } from '../../visits/visit-service';
import { lockJob, markJobDone } from '../job-queries';
import { addToDestination } from './destination-lists';

// An exported visit may have been logged in any time zone, and this one reaches each date first.
const EASTERNMOST_TIME_ZONE = 'Etc/GMT-14';

/** Saves the selected candidates of a job of any kind. A repeat returns the first summary. */
export async function confirmImport(
  transaction: ScopeTransaction,
  jobId: string,
  { selections, destination }: Confirmation,
): Promise<ImportSummary> {
  const { database, userId, now } = transaction;
  const job = await lockJob(database, { userId, id: jobId });
  if (job.summary) return job.summary;
  if (job.status !== 'review') {
    throw new ApiError(409, 'import_not_in_review', 'This import has no places to add');
  }
  if (selections?.some(({ index }) => index >= job.candidates.length)) {
    throw new ApiError(400, 'invalid_request', `Each index must be below ${job.candidates.length}`);
  }

  const savedPlaces = await findAllPlaces(database, userId);
  const { accepted, importedCount, skipped } = planImport(job.candidates, selections, savedPlaces);
  const saves = accepted.map((acceptedCandidate) => toPlaceSave(acceptedCandidate, job, now));
  await savePlaces(transaction, saves);
  await addVisits(transaction, getExportedVisits(accepted, now));
  const sourceLists = job.mapSource?.lists ?? [];
  const listOutcome = await addToDestination(transaction, destination, sourceLists, accepted);

  const summary = { importedCount, skippedCount: skipped.length, skipped, ...listOutcome };
  await markJobDone(database, jobId, summary);
  return summary;
}

function toPlaceSave(
  { candidate: { excerpt, row }, place }: AcceptedCandidate,
  { kind, sourceUrl }: ImportJob,
  now: Date,
): PlaceSave {
  return {
    details: place,
    source: kind === 'mapList' ? 'mapImport' : kind,
    createdAt: row?.savedAt && new Date(row.savedAt) < now ? row.savedAt : now.toISOString(),
    note: row?.note,
    tips: excerpt || sourceUrl ? [{ text: excerpt, url: sourceUrl }] : [],
    ...row?.history,
  };
}

/** Visits keep their exported ids, so a repeated import adds none twice. */
function getExportedVisits(accepted: AcceptedCandidate[], now: Date): Visit[] {
  return accepted
    .flatMap(({ candidate, place: { providerPlaceId } }) =>
      (candidate.row?.history?.visits ?? []).map((visit) => ({ ...visit, providerPlaceId })),
    )
    .filter(({ date }) => !isFutureDate(date, now, EASTERNMOST_TIME_ZONE));
}
