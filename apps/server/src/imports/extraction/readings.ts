import { toNameKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { assignAddresses, findCoreferences } from './coreference';
import { scoreMatch, type Match } from './matches';
import type { Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import { createPlaceProfiles, type PlaceProfile } from './place-profile';
import { NAME_WEIGHTS, THRESHOLDS } from './weights';

const LANDMARK_ENDING =
  /(park|square|village|plaza|center|centre|avenue|street|heights|tower|terminal|museum|mall)[^aeiou]{0,3}$/;

/** A mention with the records that it may name. */
export interface Reading {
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

export function createReadings(
  placesByMention: Map<Mention, CatalogPlace[]>,
  parsed: ParsedText,
): Reading[] {
  const mentions = [...placesByMention.keys()];
  const coreferences = findCoreferences(mentions, parsed);
  const addressesByMention = assignAddresses(mentions, coreferences, parsed);

  const profilesById = createPlaceProfiles([...placesByMention.values()].flat(), parsed.classify);

  const areaKeys = new Set([
    ...[...profilesById.values()].flatMap((profile) => profile.areaKeys),
    ...parsed.localities
      .filter(({ usage, city }) => usage !== 'passing' || city.isDistrict)
      .map(({ key }) => key),
  ]);

  return [...placesByMention].map(([mention, places]) => {
    const profiles = [...new Set(places.flatMap(({ id }) => profilesById.get(id) ?? []))];
    const matches = profiles
      .flatMap(
        (profile) =>
          scoreMatch(mention, profile, addressesByMention.get(mention) ?? [], parsed) ?? [],
      )
      .filter(isPlausible)
      .sort((first, second) => getRank(second) - getRank(first));
    return {
      mention,
      coreferences: coreferences.get(mention) ?? [],
      matches,
      confidentMatch: findConfidentMatch(matches),
      isArea: isAreaName(mention, areaKeys) || isLandmark(mention, matches),
      containingNameCount: countContainingNames(mention, profiles),
    };
  });
}

export function getRank({ identity, proximity }: Match): number {
  return identity + proximity;
}

/** The same name is worth showing as an alternative even in another city. */
function isPlausible({ identity, nameScore }: Match): boolean {
  return identity >= THRESHOLDS.alternativeIdentity || nameScore === 0;
}

/** A partial name is not trusted when it fits several differently named records equally well. */
function findConfidentMatch([best, ...others]: Match[]): Match | undefined {
  if (!best) return undefined;
  const bestKey = toNameKey(best.place.name);
  const rivalKeys = others
    .filter(
      (other) =>
        best.nameScore < THRESHOLDS.partialName &&
        getRank(best) - getRank(other) < THRESHOLDS.rivalMargin,
    )
    .map((other) => toNameKey(other.place.name))
    .filter((key) => key !== bestKey);
  const identity = best.identity + NAME_WEIGHTS.rival * new Set(rivalKeys).size;
  return identity >= THRESHOLDS.confidentIdentity ? best : undefined;
}

function countContainingNames({ key }: Mention, profiles: PlaceProfile[]): number {
  const nameKeys = new Set(profiles.map(({ names }) => names[0]?.words.join('') ?? ''));
  return [...nameKeys].filter((nameKey) => nameKey.indexOf(key) > 'the'.length).length;
}

/** True for "Soho" and "#sohonyc". */
function isAreaName({ key }: Mention, areaKeys: Set<string>): boolean {
  return (
    areaKeys.has(key) ||
    [...key].some(
      (_letter, index) =>
        index > 3 && areaKeys.has(key.slice(0, index)) && areaKeys.has(key.slice(index)),
    )
  );
}

/** True for "Herald Square" and "@bryantparknyc", unless a restaurant has exactly that name. */
function isLandmark({ key }: Mention, matches: Match[]): boolean {
  return (
    LANDMARK_ENDING.test(key) &&
    !matches.some(
      ({ nameScore, addressAgreement }) => nameScore === 0 || addressAgreement === 'sameBuilding',
    )
  );
}
