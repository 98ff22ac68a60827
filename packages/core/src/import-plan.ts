import type { Candidate } from './candidate';
import {
  MAX_PLACES_PER_IMPORT,
  type ImportSummary,
  type Selection,
  type SkipReason,
} from './import-confirmation';
import type { PlaceDetails } from './place';
import { createPlaceIndex } from './place-index';

/** A selected candidate and the Place that it becomes or joins. */
export interface AcceptedCandidate {
  candidate: Candidate;
  place: PlaceDetails;
}

export interface ImportPlan extends Pick<ImportSummary, 'importedCount' | 'skipped'> {
  /** Includes duplicates, whose notes, tips and list entries are still added. */
  accepted: AcceptedCandidate[];
}

/** Decides the outcome of every candidate. `selections` defaults to the `selected` candidates. */
export function planImport(
  candidates: Candidate[],
  selections: Selection[] | undefined,
  savedPlaces: readonly PlaceDetails[],
): ImportPlan {
  const selectedPlaces = getSelectedPlaces(candidates, selections);
  const savedIds = new Set(savedPlaces.map(({ providerPlaceId }) => providerPlaceId));
  const placeIndex = createPlaceIndex(getExportedIds(candidates));
  for (const place of savedPlaces) placeIndex.addPlace(place);

  const plan: ImportPlan = { accepted: [], importedCount: 0, skipped: [] };
  for (const [index, candidate] of candidates.entries()) {
    const name = candidate.rawName;
    const place = selectedPlaces[index];
    const duplicate = place && placeIndex.findDuplicate(place);
    if (!place) {
      plan.skipped.push({ name, reason: getUnselectedReason(candidate) });
    } else if (duplicate) {
      const reason = savedIds.has(duplicate.providerPlaceId) ? 'alreadySaved' : 'repeated';
      plan.skipped.push({ name, reason });
      plan.accepted.push({ candidate, place: duplicate });
    } else if (plan.importedCount === MAX_PLACES_PER_IMPORT) {
      plan.skipped.push({ name, reason: 'overLimit' });
    } else {
      placeIndex.addPlace(place);
      plan.importedCount++;
      plan.accepted.push({ candidate, place });
    }
  }
  return plan;
}

function getUnselectedReason({ row, match, hasTimedOut }: Candidate): SkipReason {
  if (row?.skipReason) return row.skipReason;
  if (match) return 'notSelected';
  return hasTimedOut ? 'timedOut' : 'notFound';
}

function getSelectedPlaces(
  candidates: Candidate[],
  selections: Selection[] | undefined,
): (PlaceDetails | null)[] {
  if (!selections) return candidates.map(({ selected, match }) => (selected ? match : null));
  const selectionsByIndex = new Map(selections.map((selection) => [selection.index, selection]));
  return candidates.map(({ match }, index) => {
    const selection = selectionsByIndex.get(index);
    return selection ? (selection.place ?? match) : null;
  });
}

/** Places that the user kept apart before an export stay apart. */
function getExportedIds(candidates: Candidate[]): Set<string> {
  return new Set(
    candidates.flatMap(({ row, match }) => (row?.history && match ? [match.providerPlaceId] : [])),
  );
}
