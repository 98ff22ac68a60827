import { toNameKey } from '@restaurant-list/core/names';
import { isPartialWord, type Resolution } from '../matching/resolutions';
import { getCueScore, isStronglyCued, type Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { isOverlapping } from '../text/tokens';
import { SALIENCE_WEIGHTS, SPECIFICITY_WEIGHTS, THRESHOLDS, type Cue } from '../weights';
import { isVenueByCues } from './venue-cues';
import { findListedMentions } from './venue-lists';

const MAX_COUNTED_REPETITIONS = 2;
const MARKER_CUES: Cue[] = ['tagged', 'pin', 'handle', 'beforeAddress', 'heading', 'quoted'];
const PLACE_CUES: Cue[] = [...MARKER_CUES, 'venueLead', 'beforeLocality'];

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
    isVenue: isVenueByCues(resolution, parsed),
  }));
  const venues = ownScores.filter(({ confidentMatch, isVenue }) => confidentMatch ?? isVenue);
  const maxSalience = Math.max(...venues.map(({ salience }) => salience));
  const hasMarkedVenue = venues.some(
    ({ mention, salience }) => isMarked(mention) && salience >= THRESHOLDS.shownSalience,
  );
  const { listItems, proseNames } = findListedMentions(resolutions, hasMarkedVenue);

  return ownScores.map((resolution) => {
    const { mention, coreferences, isVenue, salience } = resolution;
    // Beside a venue that the author marked, unmarked names are mostly dishes and passing mentions.
    const isSecondary = hasMarkedVenue && ![mention, ...coreferences].some(isMarked);
    const gap = Math.max(0, Math.min(maxSalience, THRESHOLDS.certainSalience) - salience);
    const contextScore =
      listItems.has(mention) || proseNames.has(mention)
        ? SALIENCE_WEIGHTS.inVenueList
        : SALIENCE_WEIGHTS.gapToMostSalient * gap +
          (isSecondary ? SALIENCE_WEIGHTS.secondary : 0) +
          (isOffTopic(mention, parsed) ? SALIENCE_WEIGHTS.offTopic : 0);
    const isListedName =
      listItems.has(mention) &&
      mention.cues.includes('properName') &&
      !mention.cues.includes('headline');
    return {
      ...resolution,
      salience:
        salience + contextScore + (salience === maxSalience ? SALIENCE_WEIGHTS.mostSalient : 0),
      isVenue: isListedName || (isVenue && !isSecondary),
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

  const isIntroducedAsVenue = match.nameScore === 0 && mention.cues.includes('venueLead');
  // Everyday words seldom have both the capitals and the exact form of a name by chance: "Meat Up".
  const isExactName =
    mention.cues.includes('multipleWords') && toNameKey(match.place.name) === mention.key;
  return (
    textScore +
    Math.max(match.specificity, isExactName ? SPECIFICITY_WEIGHTS.minExactName : 0) +
    SALIENCE_WEIGHTS.nameScore * (match.nameScore - mention.boundaryScore) +
    (isPartialWord(resolution) ? SALIENCE_WEIGHTS.partialWord : 0) +
    SALIENCE_WEIGHTS.regionScore * match.regionScore +
    SALIENCE_WEIGHTS.containingNames *
      (isIntroducedAsVenue ? 0 : Math.log2(1 + containingNameCount)) +
    (match.addressAgreement === 'sameBuilding' ? SALIENCE_WEIGHTS.sameBuilding : 0) +
    (isLowerCase && /^\p{Ll}/u.test(mention.text) ? SALIENCE_WEIGHTS.inLowerCaseText : 0)
  );
}

/** Planets, brands and people share their names with restaurants. */
function isOffTopic({ cues }: Mention, { topic }: ParsedText): boolean {
  if (cues.includes('author')) return topic !== 'food';
  return topic === 'other' && !PLACE_CUES.some((cue) => cues.includes(cue));
}

function isMarked(mention: Mention): boolean {
  return isStronglyCued(mention) && MARKER_CUES.some((cue) => mention.cues.includes(cue));
}
