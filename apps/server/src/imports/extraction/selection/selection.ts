import type { Match } from '../matching/matches';
import { getRank } from '../matching/resolutions';
import { isOverlapping } from '../text/tokens';
import { THRESHOLDS } from '../weights';
import type { ScoredResolution } from './salience';

const MAX_CANDIDATE_COUNT = 200;

/** One restaurant that the text names. */
export interface Selection extends ScoredResolution {
  /** Undefined for "not found". */
  match: Match | undefined;
  isSelected: boolean;
}

/** Keeps the best resolution of each restaurant, and returns them in text order. */
export function selectResolutions(resolutions: ScoredResolution[]): Selection[] {
  const ranking = resolutions
    .map(toSelection)
    .filter(({ match, isVenue }) => match ?? isVenue)
    .sort(
      (first, second) =>
        Number(second.isSelected) - Number(first.isSelected) ||
        getPriority(second) - getPriority(first),
    );

  const selections: Selection[] = [];
  for (const selection of ranking) {
    if (!selections.some((earlier) => isDuplicate(selection, earlier))) selections.push(selection);
  }
  return selections
    .slice(0, MAX_CANDIDATE_COUNT)
    .sort((first, second) => first.mention.start - second.mention.start);
}

function toSelection(resolution: ScoredResolution): Selection {
  const {
    confidentMatch,
    salience,
    isVenue,
    matches: [best],
  } = resolution;
  const isNearMatch = isVenue && best !== undefined && best.identity >= THRESHOLDS.shownIdentity;
  const isShown = isNearMatch || (confidentMatch && salience >= THRESHOLDS.shownSalience);
  return {
    ...resolution,
    match: isShown ? best : undefined,
    isSelected: confidentMatch !== undefined && salience >= THRESHOLDS.selectedSalience,
  };
}

function getPriority({ salience, match, isSelected }: Selection): number {
  return match && isSelected ? getRank(match) + salience / 4 : salience;
}

function isDuplicate(selection: Selection, earlier: Selection): boolean {
  return (
    isOverlapping(selection.mention, earlier.mention) ||
    fitsEarlierRecord(selection, earlier) ||
    reusesEarlierAddress(selection, earlier) ||
    isOtherFormOfName(selection, earlier)
  );
}

function fitsEarlierRecord({ match, matches }: Selection, earlier: Selection): boolean {
  const sharedMatch = matches.find(({ place }) => place.id === earlier.match?.place.id);
  return (
    !!match && !!sharedMatch && getRank(match) - getRank(sharedMatch) < THRESHOLDS.ambiguityMargin
  );
}

/** An address confirms one restaurant, and not also a partial name in the same building. */
function reusesEarlierAddress({ match }: Selection, earlier: Selection): boolean {
  return (
    match?.addressAgreement === 'sameBuilding' &&
    match.nameScore < THRESHOLDS.partialName &&
    match.place.address === earlier.match?.place.address
  );
}

function isOtherFormOfName(selection: Selection, earlier: Selection): boolean {
  const { mention, match, matches, coreferences, isSelected } = selection;
  // "Joe's Pizza" and "Joe's Coffee" share a stem, but each is the whole name of its own record.
  const isOwnRestaurant =
    isSelected &&
    match?.nameScore === 0 &&
    !earlier.mention.key.includes(mention.key) &&
    !matches.some(
      ({ place, nameScore }) =>
        place.id === earlier.match?.place.id && nameScore >= THRESHOLDS.partialName,
    );
  const isCoreference =
    coreferences.includes(earlier.mention) ||
    earlier.coreferences.some((other) => isOverlapping(other, mention));
  return isCoreference && !isOwnRestaurant;
}
