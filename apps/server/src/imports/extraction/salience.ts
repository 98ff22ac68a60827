import { getCueScore, isStronglyCued, type Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import type { Reading } from './readings';
import { isOverlapping } from './tokens';
import { SALIENCE_WEIGHTS, THRESHOLDS, type Cue } from './weights';
import { classifyWord, getSpecificity } from './word-classes';

/** Each kind of list, with the share of its items that must match for it to list restaurants. */
const LIST_MATCH_SHARES: [Cue, number][] = [
  ['heading', 0.25],
  ['listItem', 0.35],
  ['properName', 0.5],
];
const MIN_LIST_MATCH_COUNT = 2;
const MAX_COUNTED_REPETITIONS = 2;
const MARKER_CUES: Cue[] = ['tagged', 'pin', 'handle', 'beforeAddress', 'heading', 'quoted'];

export interface ScoredReading extends Reading {
  /** The evidence that the text recommends a restaurant by this mention. */
  salience: number;
  /** True if the mention is a venue even when the catalog lacks it. */
  isVenue: boolean;
}

/** Scores each reading by its own cues and match, then against the rest of the text. */
export function scoreSalience(readings: Reading[], parsed: ParsedText): ScoredReading[] {
  const ownScores = readings.map((reading) => ({
    ...reading,
    salience: getOwnSalience(reading, parsed),
  }));
  const topSalience = Math.max(
    ...ownScores
      .filter(({ confidentMatch, mention }) => confidentMatch ?? isStronglyCued(mention))
      .map(({ salience }) => salience),
  );
  // Beside a venue that the author marked, unmarked names are mostly dishes and asides.
  const hasMarkedVenue = ownScores.some(
    ({ mention, salience }) => isMarked(mention) && salience >= THRESHOLDS.tickedSalience,
  );

  const minMatchCount = MIN_LIST_MATCH_COUNT + (hasMarkedVenue ? 1 : 0);
  const venueListCues = LIST_MATCH_SHARES.filter(([cue, share]) =>
    isVenueList(readings, cue, share, cue === 'heading' ? MIN_LIST_MATCH_COUNT : minMatchCount),
  ).map(([cue]) => cue);

  return ownScores.map((reading) => {
    const { mention, coreferences, isArea } = reading;
    const listCues =
      mention.boundaryScore === 0 ? venueListCues.filter((cue) => mention.cues.includes(cue)) : [];
    const isListItem = listCues.some((cue) => cue !== 'properName');
    const isListed = isListItem || (listCues.length > 0 && !hasMarkedVenue);
    const isOvershadowed = hasMarkedVenue && ![mention, ...coreferences].some(isMarked);
    const salience =
      reading.salience +
      (isListed
        ? SALIENCE_WEIGHTS.inVenueList
        : SALIENCE_WEIGHTS.gapToMostSalient * Math.max(0, topSalience - reading.salience)) +
      (isOvershadowed && !isListed ? SALIENCE_WEIGHTS.overshadowed : 0) +
      (reading.salience === topSalience ? SALIENCE_WEIGHTS.mostSalient : 0);
    const isListedName = isListItem && mention.cues.includes('properName');
    const isVenue = !isArea && (isListedName || (isVenueByCues(mention) && !isOvershadowed));
    return { ...reading, salience, isVenue };
  });
}

function getOwnSalience(reading: Reading, { isLowerCase }: ParsedText): number {
  const { mention, coreferences, confidentMatch: match, isArea, containingNameCount } = reading;
  const repetitionCount = coreferences.filter((other) => !isOverlapping(other, mention)).length;
  const isEchoedInTag = coreferences.some(({ cues }) => cues.includes('hashtag'));
  const textScore =
    getCueScore(mention) +
    SALIENCE_WEIGHTS.repetition * Math.min(MAX_COUNTED_REPETITIONS, repetitionCount) +
    (isEchoedInTag ? SALIENCE_WEIGHTS.echoInTag : 0) +
    SALIENCE_WEIGHTS.boundaryScore * mention.boundaryScore +
    (isArea ? SALIENCE_WEIGHTS.area : 0);
  if (!match) return textScore;

  return (
    textScore +
    SALIENCE_WEIGHTS.specificity * match.specificity +
    SALIENCE_WEIGHTS.nameScore * (match.nameScore - mention.boundaryScore) +
    SALIENCE_WEIGHTS.regionScore * match.regionScore +
    SALIENCE_WEIGHTS.containingNames * Math.log2(1 + containingNameCount) +
    (match.addressAgreement === 'sameBuilding' ? SALIENCE_WEIGHTS.sameBuilding : 0) +
    (isLowerCase && /^\p{Ll}/u.test(mention.text) ? SALIENCE_WEIGHTS.inLowerCaseText : 0)
  );
}

function isMarked(mention: Mention): boolean {
  return isStronglyCued(mention) && MARKER_CUES.some((cue) => mention.cues.includes(cue));
}

/** Without a marker, a phrase of everyday words is more likely a title: "Weekend in Paris". */
function isVenueByCues(mention: Mention): boolean {
  const hasCue = (cue: Cue) => mention.cues.includes(cue);
  if (!isStronglyCued(mention) || (hasCue('author') && !hasCue('pin'))) return false;
  return (
    (isMarked(mention) && !hasCue('heading')) ||
    hasCue('venueWord') ||
    (hasCue('venueLead') && hasCue('multipleWords')) ||
    mention.words.some(
      (word) => getSpecificity([word], classifyWord) >= THRESHOLDS.rareWordSpecificity,
    )
  );
}

/** Tells a list of restaurants from a list of dishes by how many of its items the catalog has. */
function isVenueList(
  readings: Reading[],
  cue: Cue,
  minMatchShare: number,
  minMatchCount: number,
): boolean {
  const items = readings.filter(
    ({ mention: { cues, boundaryScore }, isArea }) =>
      cues.includes(cue) && !cues.includes('handle') && boundaryScore === 0 && !isArea,
  );
  const matchedIds = items.flatMap(({ confidentMatch: match }) =>
    match && match.specificity + 2 * match.nameScore >= THRESHOLDS.listedSpecificity
      ? [match.place.id]
      : [],
  );
  const matchCount = new Set(matchedIds).size;
  const itemCount = new Set(items.map(({ mention }) => mention.start)).size;
  return matchCount >= minMatchCount && matchCount / itemCount >= minMatchShare;
}
