import type { Match } from './matches';
import { getRank } from './readings';
import type { ScoredReading } from './salience';
import { isOverlapping } from './tokens';
import { THRESHOLDS } from './weights';

const MAX_CANDIDATE_COUNT = 200;

/** One restaurant that the text names. */
export interface Selection extends ScoredReading {
  /** Undefined for "not found". */
  match: Match | undefined;
  isTicked: boolean;
}

/** Keeps the best reading of each restaurant, and returns them in text order. */
export function selectReadings(readings: ScoredReading[]): Selection[] {
  const ranking = readings
    .map(toSelection)
    .filter(({ match, isVenue }) => match ?? isVenue)
    .sort(
      (first, second) =>
        Number(second.isTicked) - Number(first.isTicked) ||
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

function toSelection(reading: ScoredReading): Selection {
  const {
    confidentMatch,
    salience,
    isVenue,
    matches: [best],
  } = reading;
  const isNearMatch = isVenue && best !== undefined && best.identity >= THRESHOLDS.shownIdentity;
  const isShown = isNearMatch || (confidentMatch && salience >= THRESHOLDS.shownSalience);
  return {
    ...reading,
    match: isShown ? best : undefined,
    isTicked: confidentMatch !== undefined && salience >= THRESHOLDS.tickedSalience,
  };
}

function getPriority({ salience, match, isTicked }: Selection): number {
  return match && isTicked ? getRank(match) + salience / 4 : salience;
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
  return !!match && !!sharedMatch && getRank(match) - getRank(sharedMatch) < THRESHOLDS.rivalMargin;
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
  const { mention, match, matches, coreferences, isTicked } = selection;
  // "Joe's Pizza" and "Joe's Coffee" share a stem, but each is the whole name of its own record.
  const isOwnRestaurant =
    isTicked &&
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
