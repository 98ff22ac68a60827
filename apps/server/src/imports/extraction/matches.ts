import { getDistanceMeters } from '@restaurant-list/core/geo';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { estimateCityRadiusMeters } from '../../catalog/gazetteer';
import { compareAddresses, type AddressAgreement, type StreetAddress } from './addresses';
import type { Locality } from './localities';
import type { Mention } from './mentions';
import { compareNames } from './name-comparison';
import type { ParsedText } from './parsed-text';
import { isOwnArea, type PlaceProfile } from './place-profile';
import { findRegion, REGION_RADIUS_METERS } from './regions';
import { ADDRESS_WEIGHTS, LOCATION_WEIGHTS, NAME_WEIGHTS } from './weights';

const MAX_TAG_DISTANCE_METERS = 1000;
const ADDRESS_AGREEMENTS = ['sameBuilding', 'sameStreet', 'different'] as const;

/** A record that a mention may name. */
export interface Match {
  mention: Mention;
  place: CatalogPlace;
  /** The evidence that, if the mention names a restaurant, it is this one. */
  identity: number;
  /** Orders the branches of one name. It does not count as evidence for the name. */
  proximity: number;
  nameScore: number;
  specificity: number;
  addressAgreement: AddressAgreement;
}

/** `ownAddresses` are those that the text gives for `mention`. */
export function scoreMatch(
  mention: Mention,
  profile: PlaceProfile,
  ownAddresses: StreetAddress[],
  parsed: ParsedText,
): Match {
  const { place } = profile;
  const name = compareWithBestName(mention, profile, parsed);
  const addressAgreement = getAddressAgreement(profile, ownAddresses, parsed);
  const nameScore = name.score + mention.boundaryScore;
  return {
    mention,
    place,
    identity:
      nameScore +
      NAME_WEIGHTS.specificityScale * name.specificity +
      ADDRESS_WEIGHTS[addressAgreement] +
      (addressAgreement === 'sameBuilding' ? 0 : scoreRegion(mention, place, parsed)),
    proximity: scoreProximity(mention, profile, parsed),
    nameScore,
    specificity: name.specificity,
    addressAgreement,
  };
}

function compareWithBestName({ key }: Mention, profile: PlaceProfile, parsed: ParsedText) {
  const isLocality = (word: string) => parsed.isLocality(word) || isOwnArea(profile, word);
  const short = compareNames(key, profile.shortName, isLocality);
  return profile.names
    .map((words) => compareNames(key, words, isLocality))
    .reduce((best, comparison) => (comparison.score >= best.score ? comparison : best), {
      ...short,
      score: short.score + NAME_WEIGHTS.shortName,
    });
}

/** Any address in the text can confirm a record, but only the mention's own can contradict it. */
function getAddressAgreement(
  { address }: PlaceProfile,
  ownAddresses: StreetAddress[],
  { addresses }: ParsedText,
): AddressAgreement {
  if (ownAddresses.length === 0) {
    const isInText = addresses.some((other) => compareAddresses(other, address) === 'sameBuilding');
    return isInText ? 'sameBuilding' : 'unknown';
  }
  const agreements = ownAddresses.map((other) => compareAddresses(other, address));
  return ADDRESS_AGREEMENTS.find((agreement) => agreements.includes(agreement)) ?? 'unknown';
}

function scoreRegion(mention: Mention, place: CatalogPlace, parsed: ParsedText): number {
  const { taggedPlace, locality } = mention;
  if (taggedPlace?.coordinates) {
    const isAtTag = getDistanceMeters(taggedPlace.coordinates, place) <= MAX_TAG_DISTANCE_METERS;
    return isAtTag ? LOCATION_WEIGHTS.atTaggedPosition : LOCATION_WEIGHTS.outsideRegions;
  }
  if (locality && getDistanceMeters(locality.city, place) <= REGION_RADIUS_METERS) return 0;

  const [mainRegion] = parsed.regions;
  if (!mainRegion) return 0;
  const share = (findRegion(parsed.regions, place)?.weight ?? 0) / mainRegion.weight;
  const otherLocalityScore = locality ? LOCATION_WEIGHTS.outsideOwnLocality : 0;
  return LOCATION_WEIGHTS.outsideRegions * (1 - share) + otherLocalityScore;
}

function scoreProximity(mention: Mention, profile: PlaceProfile, parsed: ParsedText): number {
  const { place, areaKeys } = profile;
  const namedAreaCount = areaKeys.filter((key) => parsed.foldedText.includes(key)).length;
  const localities = mention.locality ? [mention.locality] : parsed.localities;
  const origin = mention.taggedPlace?.coordinates ?? parsed.near ?? parsed.regions[0] ?? place;
  return (
    LOCATION_WEIGHTS.namedArea * namedAreaCount +
    LOCATION_WEIGHTS.nearLocality *
      Math.max(0, ...localities.map((locality) => getCloseness(locality, place))) +
    LOCATION_WEIGHTS.nearUser / (1 + getDistanceMeters(origin, place) / 3000)
  );
}

/** Near 1 at the centre of a small district, and near 0 outside it or anywhere in a large city. */
function getCloseness({ city }: Locality, place: CatalogPlace): number {
  const distanceMeters = Math.max(
    getDistanceMeters(city, place),
    estimateCityRadiusMeters(city) / 3,
  );
  return 1 / (1 + distanceMeters / 2000);
}
