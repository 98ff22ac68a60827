import type { Coordinates } from '@restaurant-list/core/geo';
import type { CatalogPlace } from '../../../catalog/catalog-place';
import type { Database } from '../../../database/connection';
import { isStronglyCued, type Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { getStems, getWordOffsets, MIN_STEM_BYTES } from '../text/stems';
import { CUE_WEIGHTS } from '../weights';
import { lookUpPlaces, type Lookup } from './place-lookup';

const MAX_REGION_COUNT = 3;
const MAX_HOUSE_NUMBER_COUNT = 60;
/** A strongly cued name is also looked up by this many letters, in case its end differs. */
const SHORT_PREFIX_LENGTH = 4;

/** Returns the records that each mention may name. */
export async function retrievePlaces(
  database: Database,
  mentions: Mention[],
  parsed: ParsedText,
): Promise<Map<Mention, CatalogPlace[]>> {
  const plans = new Map<string, { lookup: Lookup; mentions: Mention[] }>();
  for (const mention of mentions) {
    for (const lookup of planLookups(mention, parsed)) {
      const id = JSON.stringify(lookup);
      plans.set(id, { lookup, mentions: [...(plans.get(id)?.mentions ?? []), mention] });
    }
  }

  const houseNumbers = new Set(parsed.addresses.flatMap((address) => address.houseNumbers));
  const results = await lookUpPlaces(
    database,
    [...plans.values()].map(({ lookup }) => lookup),
    [...houseNumbers].slice(0, MAX_HOUSE_NUMBER_COUNT),
  );

  const placesByMention = new Map(mentions.map((mention) => [mention, [] as CatalogPlace[]]));
  for (const [index, plan] of [...plans.values()].entries()) {
    for (const mention of plan.mentions) {
      placesByMention.get(mention)?.push(...(results[index] ?? []));
    }
  }
  return placesByMention;
}

/** The positions around which `mention` is looked up, most likely first. */
export function getSearchCenters(mention: Mention, { regions, near }: ParsedText): Coordinates[] {
  const ownPosition = mention.taggedPlace?.coordinates ?? mention.locality?.city;
  const isNearOutranked = regions.length > MAX_REGION_COUNT;
  return [ownPosition, ...regions.slice(0, MAX_REGION_COUNT), isNearOutranked ? near : undefined]
    .filter((position) => position !== undefined)
    .map(({ lat, lng }) => ({ lat, lng }));
}

function planLookups(mention: Mention, parsed: ParsedText): Lookup[] {
  const { prefixes, exactKeys } = getLookupKeys(mention, parsed);
  const centers = getSearchCenters(mention, parsed);
  const regionalLookups = centers.flatMap((center) => [
    // Without its last "s", "joes" also finds "Joe".
    ...prefixes.map((prefix) => ({
      key: prefix.replace(/(?<=....)s$/, ''),
      isPrefix: true,
      center,
    })),
    ...exactKeys.map((key) => ({ key, isPrefix: false, center })),
  ]);
  if (centers.length === 0) {
    return getStems(mention, parsed).map((key) => ({ key, isPrefix: false }));
  }

  const isName = prefixes.length > 0 && !mention.cues.includes('hashtag');
  return isName ? [...regionalLookups, { key: mention.key, isPrefix: false }] : regionalLookups;
}

/** The better cued a mention is, the more loosely it is looked up. */
function getLookupKeys(mention: Mention, parsed: ParsedText) {
  const { key, cues } = mention;
  if (!cues.some((cue) => CUE_WEIGHTS[cue] > 0)) return { prefixes: [], exactKeys: [key] };

  const stems = getStems(mention, parsed);
  const isHandle = cues.includes('handle');
  if (!isHandle && !isStronglyCued(mention)) return { prefixes: stems, exactKeys: [] };

  const leadingParts = getWordOffsets(mention)
    .map((offset) => key.slice(0, offset))
    .filter((part) => Buffer.byteLength(part) >= MIN_STEM_BYTES);
  const shortPrefixes = stems.map((stem) => [...stem].slice(0, SHORT_PREFIX_LENGTH).join(''));
  // A handle may end in an abbreviation that only the record explains, such as "ldn".
  const withoutSuffix = isHandle ? leadingParts.slice(2).slice(-3, -2) : [];
  return { prefixes: [...stems, ...shortPrefixes, ...withoutSuffix], exactKeys: leadingParts };
}
