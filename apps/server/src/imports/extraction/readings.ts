import { toNameKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { assignAddresses, findCoreferences } from './coreference';
import { scoreMatch, type Match } from './matches';
import type { Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import { createPlaceProfile, type PlaceProfile } from './place-profile';
import { NAME_WEIGHTS, THRESHOLDS } from './weights';

/** A mention with the records that it may name. */
export interface Reading {
  mention: Mention;
  coreferences: Mention[];
  /** Best first. */
  matches: Match[];
  /** The first of `matches`, if the evidence for it is sufficient. */
  confidentMatch: Match | undefined;
}

export function createReadings(
  placesByMention: Map<Mention, CatalogPlace[]>,
  parsed: ParsedText,
): Reading[] {
  const mentions = [...placesByMention.keys()];
  const coreferences = findCoreferences(mentions, parsed);
  const addressesByMention = assignAddresses(mentions, coreferences, parsed);

  const profiles = new Map<string, PlaceProfile>();
  function getProfile(place: CatalogPlace): PlaceProfile {
    const profile = profiles.get(place.id) ?? createPlaceProfile(place);
    profiles.set(place.id, profile);
    return profile;
  }

  return [...placesByMention].map(([mention, places]) => {
    const matches = [...new Set(places.map(getProfile))]
      .map((profile) => scoreMatch(mention, profile, addressesByMention.get(mention) ?? [], parsed))
      .filter(isPlausible)
      .sort((first, second) => getRank(second) - getRank(first));
    return {
      mention,
      coreferences: coreferences.get(mention) ?? [],
      matches,
      confidentMatch: findConfidentMatch(matches),
    };
  });
}

export function getRank({ identity, proximity }: Match): number {
  return identity + proximity;
}

/** The same name is worth showing as an alternative even in another city. */
function isPlausible({ identity, nameScore, specificity }: Match): boolean {
  return specificity > 0 && (identity >= THRESHOLDS.alternativeIdentity || nameScore === 0);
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
