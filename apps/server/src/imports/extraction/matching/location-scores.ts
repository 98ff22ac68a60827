import { getDistanceMeters } from '@restaurant-list/core/geo';
import type { CatalogPlace } from '../../../catalog/catalog-place';
import { estimateCityRadiusMeters } from '../../../catalog/gazetteer';
import type { Locality } from '../text/localities';
import type { Mention } from '../text/mentions';
import type { ParsedText } from '../text/parsed-text';
import { findRegion } from '../text/regions';
import { LOCATION_WEIGHTS, THRESHOLDS } from '../weights';
import type { Landmark } from './landmarks';
import type { PlaceProfile } from './place-profile';

const MAX_TAG_DISTANCE_METERS = 1000;
const MIN_LOCALITY_RADIUS_METERS = 4000;
const MAX_LANDMARK_DISTANCE_METERS = 1500;
const HALF_DECAY_METERS = 2000;

export function scoreRegion(mention: Mention, profile: PlaceProfile, parsed: ParsedText): number {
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

/** A record far from where the text puts the restaurant is another branch, or a namesake. */
export function scoreOwnLandmarks(place: CatalogPlace, ownLandmarks: Landmark[]): number {
  const isNear = (landmark: Landmark) =>
    getDistanceMeters(landmark, place) <= MAX_LANDMARK_DISTANCE_METERS;
  return ownLandmarks.length === 0 || ownLandmarks.some(isNear)
    ? 0
    : LOCATION_WEIGHTS.farFromOwnLandmark;
}

export function scoreProximity(
  mention: Mention,
  profile: PlaceProfile,
  landmarks: Landmark[],
  parsed: ParsedText,
): number {
  const { place, areaKeys } = profile;
  const namedAreaCount = [...areaKeys, profile.address.streetWords.join('')].filter(
    (key) => Buffer.byteLength(key) > 3 && parsed.foldedText.includes(key),
  ).length;
  const localities = mention.locality ? [mention.locality] : parsed.localities;
  const landmarkDistanceMeters = Math.min(
    ...getRelevantLandmarks(mention, landmarks).map((landmark) =>
      getDistanceMeters(landmark, place),
    ),
  );
  const origin = mention.taggedPlace?.coordinates ?? parsed.near ?? parsed.regions[0] ?? place;
  return (
    (profile.key === mention.key ? LOCATION_WEIGHTS.exactName : 0) +
    LOCATION_WEIGHTS.namedArea * namedAreaCount +
    LOCATION_WEIGHTS.nearLocality *
      Math.max(0, ...localities.map((locality) => getCloseness(locality, place))) +
    LOCATION_WEIGHTS.nearLandmark *
      Math.max(0, 1 - landmarkDistanceMeters / MAX_LANDMARK_DISTANCE_METERS) +
    LOCATION_WEIGHTS.nearUser * applyDistanceDecay(getDistanceMeters(origin, place))
  );
}

/** In a list, the landmark that directly follows a name outranks those of the other names. */
function getRelevantLandmarks({ end }: Mention, landmarks: Landmark[]): Landmark[] {
  const adjacent = landmarks.filter(({ start }) => start > end && start - end <= ' in the '.length);
  return adjacent.length > 0 ? adjacent : landmarks;
}

/** Near 1 at the centre of a small district, and near 0 outside it or anywhere in a large city. */
function getCloseness({ city }: Locality, place: CatalogPlace): number {
  const distanceMeters = Math.max(
    getDistanceMeters(city, place),
    estimateCityRadiusMeters(city) / 3,
  );
  return applyDistanceDecay(distanceMeters);
}

function isInLocality({ place, areaKeys }: PlaceProfile, { key, city }: Locality): boolean {
  const radiusMeters = Math.max(MIN_LOCALITY_RADIUS_METERS, 2 * estimateCityRadiusMeters(city));
  return areaKeys.includes(key) || getDistanceMeters(city, place) <= radiusMeters;
}

function applyDistanceDecay(distanceMeters: number): number {
  return 1 / (1 + distanceMeters / HALF_DECAY_METERS);
}
