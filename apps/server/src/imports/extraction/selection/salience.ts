import type { Resolution } from '../matching/resolutions';
import { getCueScore, isStronglyCued, type Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { isOverlapping } from '../text/tokens';
import { classifyWord, getSpecificity } from '../text/word-classes';
import { SALIENCE_WEIGHTS, THRESHOLDS, type Cue } from '../weights';
import { findListedMentions } from './venue-lists';

const MAX_COUNTED_REPETITIONS = 2;
const MARKER_CUES: Cue[] = ['tagged', 'pin', 'handle', 'beforeAddress', 'heading', 'quoted'];

export interface ScoredResolution extends Resolution {
  /** The evidence that the text recommends a restaurant by this mention. */
  salience: number;
  /** True if the mention is a venue even when the catalog lacks it. */
  isVenue: boolean;
}

/** Scores each mention by its own cues and match, then against the rest of the text. */
export function scoreSalience(resolutions: Resolution[], parsed: ParsedText): ScoredResolution[] {
  const ownScores = resolutions.map((resolution) => ({
    ...resolution,
    salience: getOwnSalience(resolution, parsed),
  }));
  const maxSalience = Math.max(
    ...ownScores
      .filter(({ confidentMatch, mention }) => confidentMatch ?? isStronglyCued(mention))
      .map(({ salience }) => salience),
  );
  const hasMarkedVenue = ownScores.some(
    ({ mention, salience }) => isMarked(mention) && salience >= THRESHOLDS.selectedSalience,
  );
  const { listItems, proseNames } = findListedMentions(resolutions, hasMarkedVenue);

  return ownScores.map((resolution) => {
    const { mention, coreferences, isArea, salience } = resolution;
    // Beside a venue that the author marked, unmarked names are mostly dishes and passing mentions.
    const isSecondary = hasMarkedVenue && ![mention, ...coreferences].some(isMarked);
    const gap = Math.max(0, Math.min(maxSalience, THRESHOLDS.certainSalience) - salience);
    const contextScore =
      listItems.has(mention) || proseNames.has(mention)
        ? SALIENCE_WEIGHTS.inVenueList
        : SALIENCE_WEIGHTS.gapToMostSalient * gap + (isSecondary ? SALIENCE_WEIGHTS.secondary : 0);
    const isListedName = listItems.has(mention) && mention.cues.includes('properName');
    return {
      ...resolution,
      salience:
        salience + contextScore + (salience === maxSalience ? SALIENCE_WEIGHTS.mostSalient : 0),
      isVenue: !isArea && (isListedName || (isVenueByCues(mention, parsed) && !isSecondary)),
    };
  });
}

function getOwnSalience(resolution: Resolution, { isLowerCase }: ParsedText): number {
  const { mention, coreferences, confidentMatch: match, isArea, containingNameCount } = resolution;
  const repetitionCount = coreferences.filter((other) => !isOverlapping(other, mention)).length;
  const isRepeatedInHashtag = coreferences.some(({ cues }) => cues.includes('hashtag'));
  const textScore =
    getCueScore(mention) +
    SALIENCE_WEIGHTS.repetition * Math.min(MAX_COUNTED_REPETITIONS, repetitionCount) +
    (isRepeatedInHashtag ? SALIENCE_WEIGHTS.repeatedInHashtag : 0) +
    SALIENCE_WEIGHTS.boundaryScore * mention.boundaryScore +
    (isArea ? SALIENCE_WEIGHTS.area : 0);
  if (!match) return textScore;

  return (
    textScore +
    match.specificity +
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

function isVenueByCues(mention: Mention, { isAboutFood }: ParsedText): boolean {
  const hasCue = (cue: Cue) => mention.cues.includes(cue);
  if (!isStronglyCued(mention)) return false;
  if (hasCue('tagged') || hasCue('pin') || hasCue('beforeAddress')) return true;
  if (!isAboutFood || hasCue('author')) return false;

  // A phrase of everyday words is more likely a title: "Weekend in Paris".
  const hasRareWord = mention.words.some(
    (word) => getSpecificity([word], classifyWord) >= THRESHOLDS.rareWordSpecificity,
  );
  return hasRareWord || hasCue('venueWord') || (hasCue('venueLead') && hasCue('multipleWords'));
}
