import type { Coordinates } from '@restaurant-list/core/geo';
import type { CatalogPlace } from '../../catalog/catalog-place';
import type { Database } from '../../database/connection';
import { getCueScore, isStronglyCued, type Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import { lookUpPlaces, type Lookup } from './place-lookup';
import { getStems, getWordOffsets } from './stems';
import { BOUNDARY_WEIGHTS } from './weights';

const MAX_REGION_COUNT = 3;
const MAX_HOUSE_NUMBER_COUNT = 60;
/** A strongly cued name is also looked up by this many letters, in case its end differs. */
const SHORT_PREFIX_LENGTH = 5;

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
    for (const mention of plan.mentions)
      placesByMention.get(mention)?.push(...(results[index] ?? []));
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

/** The better cued a mention is, the more loosely it is looked up. */
function planLookups(mention: Mention, parsed: ParsedText): Lookup[] {
  const { key, cues } = mention;
  const isWholeName = mention.boundaryScore > BOUNDARY_WEIGHTS.none && getCueScore(mention) > 0;
  const prefixes = isWholeName ? getStems(mention, parsed) : [];
  const exactKeys = isWholeName ? [] : [key];
  if (isStronglyCued(mention)) {
    prefixes.push(...prefixes.map((stem) => [...stem].slice(0, SHORT_PREFIX_LENGTH).join('')));
    exactKeys.push(
      ...getWordOffsets(mention)
        .filter((offset) => offset > 2)
        .map((offset) => key.slice(0, offset)),
    );
  }

  const centers = getSearchCenters(mention, parsed);
  const worldwideKeys =
    centers.length === 0 ? [key, ...prefixes] : prefixes.slice(0, cues.includes('hashtag') ? 0 : 1);
  return [
    ...centers.flatMap((center) => [
      ...prefixes.map((stem) => ({ key: stem.replace(/(?<=....)s$/, ''), isPrefix: true, center })),
      ...exactKeys.map((exactKey) => ({ key: exactKey, isPrefix: false, center })),
    ]),
    ...worldwideKeys.map((worldwideKey) => ({ key: worldwideKey, isPrefix: false })),
  ];
}
