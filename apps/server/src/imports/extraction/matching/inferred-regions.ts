import { toNameKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../../../catalog/catalog-place';
import type { Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { mergeRegions, type Region } from '../text/regions';
import { getSpecificity } from '../text/word-classes';
import { REGION_WEIGHTS, THRESHOLDS } from '../weights';

/** When the text names no city, the restaurants that it names vote for the regions that have them. */
export function inferRegions(
  placesByMention: Map<Mention, CatalogPlace[]>,
  parsed: ParsedText,
): Region[] {
  if (parsed.localities.length > 0) return parsed.regions;

  const votesByKey = new Map<string, Region[]>();
  for (const [{ key, words, cues }, places] of placesByMention) {
    const isName = cues.includes('properName') || cues.includes('handle');
    if (!isName || getSpecificity(words, parsed.classify) < THRESHOLDS.votingSpecificity) continue;
    const regions = mergeRegions(
      places
        .filter(({ name }) => toNameKey(name) === key)
        .map(({ lat, lng }) => ({ lat, lng, weight: 1 })),
    );
    votesByKey.set(
      key,
      regions.map((region) => ({ ...region, weight: REGION_WEIGHTS.restaurant })),
    );
  }
  // One name alone may have a namesake anywhere.
  const sharedRegions = mergeRegions([...votesByKey.values()].flat()).filter(
    ({ weight }) => weight > REGION_WEIGHTS.restaurant,
  );
  return mergeRegions([...parsed.regions, ...sharedRegions]);
}
