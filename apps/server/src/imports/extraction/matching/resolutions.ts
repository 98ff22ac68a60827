import { getDistanceMeters } from '@restaurant-list/core/geo';
import { toNameKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../../../catalog/catalog-place';
import { assignToVenues, findCoreferences } from '../text/coreference';
import { getCueScore, type Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { REGION_RADIUS_METERS } from '../text/regions';
import { NAME_WEIGHTS, THRESHOLDS } from '../weights';
import { collectAreaKeys, isAreaMention } from './area-mentions';
import { inferRegions } from './inferred-regions';
import { locateLandmark } from './landmarks';
import { scoreMatch, type LocationHints, type Match } from './matches';
import { createProfileCache, type PlaceProfile } from './place-profile';

/** A mention with the records that it may name. */
export interface Resolution {
  mention: Mention;
  coreferences: Mention[];
  /** Best first. */
  matches: Match[];
  /** The first of `matches`, if the evidence for it is sufficient. */
  confidentMatch: Match | undefined;
  /** True if the mention is the name of a district, by the gazetteer or by the records in it. */
  isArea: boolean;
  /** How many names have the mention after their first word, as many do for a dish or a landmark. */
  containingNameCount: number;
}

/** Returns a function that scores a mention's records in `placesByMention`, and `extraPlaces`. */
export function createMentionResolver(
  placesByMention: Map<Mention, CatalogPlace[]>,
  parsedText: ParsedText,
): (mention: Mention, extraPlaces?: CatalogPlace[]) => Resolution {
  const parsed = { ...parsedText, regions: inferRegions(placesByMention, parsedText) };
  const getProfile = createProfileCache(parsed.classify);
  const getProfiles = (places: CatalogPlace[]) => [...new Set(places.map(getProfile))];
  const landmarks = [...placesByMention].flatMap(
    ([mention, places]) => locateLandmark(mention, getProfiles(places)) ?? [],
  );
  const areaKeys = collectAreaKeys([...placesByMention.values()].flat(), parsed);

  const coreferences = findCoreferences([...placesByMention.keys()], parsed);
  const addressesByMention = assignToVenues(parsed.addresses, coreferences, parsed);
  const statedLandmarks = landmarks.filter(({ isStated }) => isStated);
  const landmarksByMention = assignToVenues(statedLandmarks, coreferences, parsed);

  return (mention, extraPlaces = []) => {
    const profiles = getProfiles([...(placesByMention.get(mention) ?? []), ...extraPlaces]);
    const hints: LocationHints = {
      ownAddresses: addressesByMention.get(mention) ?? [],
      ownLandmarks: landmarksByMention.get(mention) ?? [],
      landmarks: landmarks.filter(({ key }) => key !== mention.key),
    };
    const matches = profiles
      .flatMap((profile) => scoreMatch(mention, profile, hints, parsed) ?? [])
      .sort((first, second) => getRank(second) - getRank(first));
    return {
      mention,
      coreferences: coreferences.get(mention) ?? [],
      matches,
      confidentMatch: findConfidentMatch(matches),
      isArea: isAreaMention(mention, matches, areaKeys, landmarks),
      containingNameCount: countContainingNames(mention, profiles),
    };
  };
}

export function getRank({ identity, proximity }: Match): number {
  return identity + proximity;
}

/** True for one capitalised word with no other sign, such as "Handmade" for "Handmade Dumpling". */
export function isPartialWord({ mention, confidentMatch: match }: Resolution): boolean {
  return (
    match !== undefined &&
    match.nameScore - mention.boundaryScore < THRESHOLDS.sameName &&
    mention.words.length === 1 &&
    mention.cues.includes('properName') &&
    getCueScore(mention) < THRESHOLDS.strongCue
  );
}

/** A partial name is not trusted when it fits several differently named records equally well. */
function findConfidentMatch([best, ...others]: Match[]): Match | undefined {
  if (!best || others.some((other) => isEquallyDistantNamesake(best, other))) return undefined;
  const bestKey = toNameKey(best.place.name);
  const competingKeys = others
    .filter(
      (other) =>
        best.nameScore < THRESHOLDS.partialName &&
        getRank(best) - getRank(other) < THRESHOLDS.ambiguityMargin,
    )
    .map((other) => toNameKey(other.place.name))
    .filter((key) => key !== bestKey);
  const identity = best.identity + NAME_WEIGHTS.competingName * new Set(competingKeys).size;
  return identity >= THRESHOLDS.confidentIdentity ? best : undefined;
}

function countContainingNames({ key }: Mention, profiles: PlaceProfile[]): number {
  const nameKeys = new Set(profiles.map((profile) => profile.key));
  return [...nameKeys].filter((nameKey) => nameKey.indexOf(key) > 'the'.length).length;
}

/** Outside the expected region, nothing chooses between namesakes in different cities. */
function isEquallyDistantNamesake(best: Match, other: Match): boolean {
  return (
    best.regionScore < 0 &&
    other.identity >= best.identity &&
    getDistanceMeters(best.place, other.place) > REGION_RADIUS_METERS
  );
}
