import type { Resolution } from '../matching/resolutions';
import { isStronglyCued, type Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { getStems } from '../text/stems';
import { classifyWord, getSpecificity } from '../text/word-classes';
import { CUE_WEIGHTS, THRESHOLDS, type Cue } from '../weights';

const NON_VENUE_CUES: Cue[] = ['author', 'headline', 'tagRun'];
const MIN_AFFIX_LENGTH = 3;
const FULL_NAME_HANDLE = /^@[a-z]+[._][a-z]+$/;

/**
 * True if the text alone shows that the mention is a venue, which makes it a "not found" candidate
 * when the catalog lacks it. Any candidate counts against the monthly cap, so a doubt means false.
 */
export function isVenueByCues(resolution: Resolution, parsed: ParsedText): boolean {
  const { mention, isArea } = resolution;
  const hasCue = (cue: Cue) => mention.cues.includes(cue);
  if (isArea || !isStronglyCued(mention)) return false;
  if (hasCue('tagged')) return true;
  if (hasCue('pin') || hasCue('beforeAddress')) return parsed.topic !== 'other';
  if (parsed.topic !== 'food' || NON_VENUE_CUES.some(hasCue)) return false;
  if (hasCue('handle')) return isVenueHandle(resolution, parsed);
  return (
    hasRareWord(mention) || hasCue('venueWord') || (hasCue('venueLead') && hasCue('multipleWords'))
  );
}

/** Most handles with none of these signs are people and brands. */
function isVenueHandle({ mention, coreferences }: Resolution, parsed: ParsedText): boolean {
  const hasOtherCue = mention.cues.some((cue) => cue !== 'handle' && CUE_WEIGHTS[cue] > 0);
  const hasFoodOrCityAffix = getStems(mention, parsed).some(
    (stem) => mention.key.length - stem.length >= MIN_AFFIX_LENGTH,
  );
  const isOnlyHandle = parsed.handleCount === 1 && !FULL_NAME_HANDLE.test(mention.text);
  return hasOtherCue || hasFoodOrCityAffix || isOnlyHandle || coreferences.length > 0;
}

function hasRareWord({ words }: Mention): boolean {
  return words.some(
    (word) => getSpecificity([word], classifyWord) >= THRESHOLDS.rareWordSpecificity,
  );
}
