import { getDistanceMeters } from '@restaurant-list/core/geo';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { estimateCityRadiusMeters } from '../../catalog/gazetteer';
import { compareAddresses, type AddressAgreement, type StreetAddress } from './addresses';
import type { Locality } from './localities';
import type { Mention } from './mentions';
import { compareNames } from './name-comparison';
import type { ParsedText } from './parsed-text';
import type { PlaceProfile } from './place-profile';
import { findRegion } from './regions';
import { ADDRESS_WEIGHTS, LOCATION_WEIGHTS, NAME_WEIGHTS, THRESHOLDS } from './weights';
import { classifyWord } from './word-classes';

const MAX_TAG_DISTANCE_METERS = 1000;
const MIN_LOCALITY_RADIUS_METERS = 4000;
const MIN_REST_BYTES = 6;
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
  regionScore: number;
  addressAgreement: AddressAgreement;
}

/** `ownAddresses` are those that the text gives for `mention`. */
export function scoreMatch(
  mention: Mention,
  profile: PlaceProfile,
  ownAddresses: StreetAddress[],
  parsed: ParsedText,
): Match | undefined {
  const { place } = profile;
  const name = compareWithBestName(mention, profile);
  if (name.specificity === 0 || name.score < THRESHOLDS.comparableName) return undefined;

  const addressAgreement = getAddressAgreement(profile, ownAddresses, parsed);
  const regionScore =
    addressAgreement === 'sameBuilding' ? 0 : scoreRegion(mention, profile, parsed);
  const nameScore = name.score + mention.boundaryScore;
  return {
    mention,
    place,
    identity:
      nameScore +
      (isRestOfNameInText(mention, profile, parsed) ? NAME_WEIGHTS.restInText : 0) +
      NAME_WEIGHTS.specificityScale * name.specificity +
      ADDRESS_WEIGHTS[addressAgreement] +
      regionScore,
    regionScore,
    proximity: scoreProximity(mention, profile, parsed),
    nameScore,
    specificity: name.specificity,
    addressAgreement,
  };
}

function compareWithBestName({ key }: Mention, { names, classify }: PlaceProfile) {
  let best = { score: -Infinity, specificity: 0 };
  for (const name of names) {
    const { score, specificity } = compareNames(key, name.words, classify);
    if (score + name.score > best.score) best = { score: score + name.score, specificity };
  }
  return best;
}

/** True for "Cipriani Downtown" when the mention is "Cipriani" and the text says "downtown". */
function isRestOfNameInText(
  { key }: Mention,
  { names, classify }: PlaceProfile,
  parsed: ParsedText,
): boolean {
  const [leadingWords = [], ...laterRuns] = compareNames(
    key,
    names[0]?.words ?? [],
    classify,
  ).extraRuns;
  const rest = laterRuns.flat().filter((word) => classify(word) !== 'filler');
  const restKey = rest.join('');
  return (
    leadingWords.length === 0 &&
    Buffer.byteLength(restKey) >= MIN_REST_BYTES &&
    rest.some((word) => classifyWord(word) === 'distinctive') &&
    parsed.foldedText.includes(restKey)
  );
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

function scoreRegion(mention: Mention, profile: PlaceProfile, parsed: ParsedText): number {
  const { place } = profile;
  const { taggedPlace, locality } = mention;
  if (taggedPlace?.coordinates) {
    const isAtTag = getDistanceMeters(taggedPlace.coordinates, place) <= MAX_TAG_DISTANCE_METERS;
    return isAtTag ? LOCATION_WEIGHTS.atTaggedPosition : LOCATION_WEIGHTS.outsideRegions;
  }
  if (locality && isInLocality(profile, locality)) return LOCATION_WEIGHTS.insideOwnLocality;

  const [mainRegion] = parsed.regions;
  if (!mainRegion) return 0;
  const share = (findRegion(parsed.regions, place)?.weight ?? 0) / mainRegion.weight;
  const maxPenalty =
    parsed.localities.length > 0 ? LOCATION_WEIGHTS.outsideRegions : LOCATION_WEIGHTS.farFromUser;
  const suffixScore = mention.cues.includes('localitySuffix') ? LOCATION_WEIGHTS.localitySuffix : 0;
  const otherLocalityScore = locality ? LOCATION_WEIGHTS.outsideOwnLocality : 0;
  return (
    maxPenalty * Math.max(0, 1 - share / THRESHOLDS.regionShare) + suffixScore + otherLocalityScore
  );
}

function scoreProximity(mention: Mention, profile: PlaceProfile, parsed: ParsedText): number {
  const { place, areaKeys } = profile;
  const namedAreaCount = [...areaKeys, profile.address.streetWords.join('')].filter(
    (key) => Buffer.byteLength(key) > 3 && parsed.foldedText.includes(key),
  ).length;
  const localities = mention.locality ? [mention.locality] : parsed.localities;
  const origin = mention.taggedPlace?.coordinates ?? parsed.near ?? parsed.regions[0] ?? place;
  return (
    (profile.names[0]?.words.join('') === mention.key ? LOCATION_WEIGHTS.exactName : 0) +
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

function isInLocality({ place, areaKeys }: PlaceProfile, { key, city }: Locality): boolean {
  const radiusMeters = Math.max(MIN_LOCALITY_RADIUS_METERS, 2 * estimateCityRadiusMeters(city));
  return areaKeys.includes(key) || getDistanceMeters(city, place) <= radiusMeters;
}
