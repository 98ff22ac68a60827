import { getCueScore, isStronglyCued, type Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import type { Reading } from './readings';
import { isOverlapping } from './tokens';
import { SALIENCE_WEIGHTS, THRESHOLDS, type Cue } from './weights';

const LIST_CUES: Cue[] = ['heading', 'listItem'];
const MIN_LIST_MATCH_COUNT = 2;
const MIN_LIST_MATCH_SHARE = 0.35;
const MAX_COUNTED_REPETITIONS = 2;

export interface ScoredReading extends Reading {
  /** The evidence that the text recommends a restaurant by this mention. */
  salience: number;
  /** True if the mention is a venue even when the catalog lacks it. */
  isVenue: boolean;
}

/** Scores each reading by its own cues and match, then against the rest of the text. */
export function scoreSalience(readings: Reading[], parsed: ParsedText): ScoredReading[] {
  const venueListCues = LIST_CUES.filter((cue) => isVenueList(readings, cue));
  const subjects = readings.filter(isSubject).map(({ mention }) => mention);
  const isLowerCaseText = !parsed.phrases.some(
    ({ first }) =>
      first.kind === 'word' &&
      first.casing === 'title' &&
      first.separator === ' ' &&
      first.key.length > 2,
  );

  return readings.map((reading) => {
    const { mention, coreferences } = reading;
    const isListed =
      mention.boundaryScore === 0 && venueListCues.some((cue) => mention.cues.includes(cue));
    const isOvershadowed =
      subjects.length > 0 && !isListed && ![mention, ...coreferences].some(isMarked);
    const salience =
      getOwnSalience(reading) +
      (isListed ? SALIENCE_WEIGHTS.inVenueList : 0) +
      (isOvershadowed ? SALIENCE_WEIGHTS.overshadowed : 0) +
      (isLowerCaseText && /^\p{Ll}/u.test(mention.text) ? SALIENCE_WEIGHTS.inLowerCaseText : 0);
    const isVenue =
      (isListed && mention.cues.includes('properName')) ||
      (isStronglyCued(mention) && !isOvershadowed);
    return { ...reading, salience, isVenue };
  });
}

function getOwnSalience({ mention, coreferences, matches: [match] }: Reading): number {
  const repetitionCount = coreferences.filter((other) => !isOverlapping(other, mention)).length;
  const textScore =
    getCueScore(mention) +
    SALIENCE_WEIGHTS.repetition * Math.min(MAX_COUNTED_REPETITIONS, repetitionCount);
  if (!match) return textScore + mention.boundaryScore;

  const addressScore =
    match.addressAgreement === 'sameBuilding' ? SALIENCE_WEIGHTS.sameBuilding : 0;
  return textScore + match.specificity + match.nameScore + addressScore;
}

/** A venue that the author marked. Unmarked names beside it are mostly dishes and asides. */
function isSubject({ mention, confidentMatch }: Reading): boolean {
  return (
    isMarked(mention) &&
    (confidentMatch !== undefined || getCueScore(mention) >= THRESHOLDS.tickedSalience)
  );
}

function isMarked(mention: Mention): boolean {
  const markers: Cue[] = ['tagged', 'pin', 'handle', 'beforeAddress', 'heading'];
  return isStronglyCued(mention) && markers.some((cue) => mention.cues.includes(cue));
}

/** Tells a list of restaurants from a list of dishes by how many of its items the catalog has. */
function isVenueList(readings: Reading[], cue: Cue): boolean {
  const items = readings.filter(
    ({ mention }) => mention.cues.includes(cue) && !mention.cues.includes('handle'),
  );
  const matchedIds = items.flatMap(({ confidentMatch: match }) =>
    match && match.specificity + match.nameScore >= THRESHOLDS.listedSpecificity
      ? [match.place.id]
      : [],
  );
  const matchCount = new Set(matchedIds).size;
  const itemCount = new Set(items.map(({ mention }) => mention.start)).size;
  return matchCount >= MIN_LIST_MATCH_COUNT && matchCount / itemCount >= MIN_LIST_MATCH_SHARE;
}
