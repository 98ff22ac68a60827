import type { Candidate } from '@restaurant-list/core/candidate';
import { toCatalogDetails } from '../../../catalog/catalog-place';
import { getExcerpt } from '../text/excerpt';
import type { ParsedText } from '../text/parsed-text';
import { findRegion } from '../text/regions';
import type { Selection } from './selection';

const MAX_ALTERNATIVE_COUNT = 10;

export function toCandidate(
  selection: Selection,
  parsed: ParsedText,
  hasTimedOut: boolean,
): Candidate {
  const { mention, match, matches, isSelected } = selection;
  return {
    rawName: mention.text,
    cityHint: getCityHint(selection, parsed),
    match: match ? toCatalogDetails(match.place) : null,
    selected: isSelected,
    alternatives: matches
      .filter((other) => other !== match)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ place }) => toCatalogDetails(place)),
    excerpt: mention.taggedPlace?.excerpt ?? chooseExcerpt(selection, parsed),
    hasTimedOut,
  };
}

function getCityHint({ mention }: Selection, { localities, regions }: ParsedText): string | null {
  const locality =
    mention.locality ?? localities.find(({ city }) => findRegion(regions, city) === regions[0]);
  return locality?.city.name ?? null;
}

/** Of the sentences that name the restaurant, the one with the most prose is the best tip. */
function chooseExcerpt({ mention, coreferences }: Selection, { text }: ParsedText): string {
  const countProseWords = (excerpt: string) => excerpt.match(/ \p{Ll}|\p{Lo}/gu)?.length ?? 0;
  return coreferences
    .filter(({ cues }) => !cues.includes('hashtag'))
    .map((other) => getExcerpt(text, other))
    .reduce(
      (best, excerpt) => (countProseWords(excerpt) > countProseWords(best) ? excerpt : best),
      getExcerpt(text, mention),
    );
}
