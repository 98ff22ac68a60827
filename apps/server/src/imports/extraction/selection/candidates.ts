import type { Candidate } from '@restaurant-list/core/candidate';
import { maxBy } from 'es-toolkit';
import { toCatalogDetails } from '../../../catalog/catalog-place';
import { countProseWords, findProseSentence, getExcerpt } from '../text/excerpt';
import type { Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { findRegion } from '../text/regions';
import type { Selection } from './selection';

const MAX_ALTERNATIVE_COUNT = 10;

export function toCandidates(
  selections: Selection[],
  parsed: ParsedText,
  timedOutMentions: Set<Mention>,
): Candidate[] {
  return selections.map((selection) => {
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
      excerpt: mention.taggedPlace?.excerpt ?? chooseExcerpt(selection, selections, parsed.text),
      hasTimedOut: timedOutMentions.has(mention),
    };
  });
}

function getCityHint({ mention }: Selection, { localities, regions }: ParsedText): string | null {
  const locality =
    mention.locality ?? localities.find(({ city }) => findRegion(regions, city) === regions[0]);
  return locality?.city.name ?? null;
}

/** The best tip is the sentence with the most prose around the name, or else the one that follows. */
function chooseExcerpt(selection: Selection, selections: Selection[], text: string): string {
  const { mention, coreferences } = selection;
  const sentences = [mention, ...coreferences.filter(({ cues }) => !cues.includes('hashtag'))].map(
    (name) => {
      const excerpt = getExcerpt(text, name);
      return { excerpt, wordCount: countProseWords(excerpt.replace(mention.text, '')) };
    },
  );
  const best = maxBy(sentences, ({ wordCount }) => wordCount);
  if (best?.wordCount) return best.excerpt;
  return findProseSentence(getPassage(selection, selections, text)) ?? getExcerpt(text, mention);
}

/** The part of `text` that is about `selection` and no other restaurant. */
function getPassage({ mention }: Selection, selections: Selection[], text: string): string {
  const isHeading = mention.cues.includes('heading');
  if (selections.length === 1 && !isHeading) return text;

  const next = selections.find((other) => other.mention.start > mention.start);
  const section = text.slice(mention.end, next && text.lastIndexOf('\n', next.mention.start) + 1);
  return isHeading ? section : (section.split(/\n\s*\n/)[0] ?? '');
}
