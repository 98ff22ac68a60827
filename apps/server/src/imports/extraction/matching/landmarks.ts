import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { meanBy } from 'es-toolkit';
import type { Mention } from '../text/mentions';
import type { Span } from '../text/tokens';
import { classifyWord } from '../text/word-classes';
import { MAX_PLACES_PER_LOOKUP } from './place-lookup';
import type { PlaceProfile } from './place-profile';

const LANDMARK_RADIUS_METERS = 800;
const MIN_NAME_COUNT = 3;
const MIN_CLUSTER_SHARE = 0.6;

/** A square, station, market or quarter that the text names. */
export interface Landmark extends Coordinates, Span {
  key: string;
  /** True if the text gives it as a location: "in Covent Garden". */
  isStated: boolean;
}

/**
 * Locates `mention` by the records that are named after it, such as "Covent Garden Grind" and
 * "Dishoom Covent Garden". Returns undefined if they are scattered, as those named after a dish are.
 */
export function locateLandmark(mention: Mention, profiles: PlaceProfile[]): Landmark | undefined {
  const { key, start, end } = mention;
  const isStated = mention.cues.includes('localityLead');
  if (classifyWord(key) !== 'distinctive') return undefined;

  const stem = key.replace(/(?<=.)district$/, '');
  const namesakes = profiles.filter((profile) => isNamedAfter(profile, stem));
  // A full lookup keeps the records nearest to its centre, which would look like a cluster.
  if (namesakes.length >= MAX_PLACES_PER_LOOKUP && !isStated) return undefined;

  const [cluster = []] = namesakes
    .map((center) =>
      namesakes.filter(
        ({ place }) => getDistanceMeters(center.place, place) <= LANDMARK_RADIUS_METERS,
      ),
    )
    .sort((first, second) => second.length - first.length);
  const nameCount = new Set(cluster.map((profile) => profile.key)).size;
  if (nameCount < MIN_NAME_COUNT || cluster.length < MIN_CLUSTER_SHARE * namesakes.length) {
    return undefined;
  }

  const lat = meanBy(cluster, ({ place }) => place.lat);
  const lng = meanBy(cluster, ({ place }) => place.lng);
  return { key, start, end, isStated, lat, lng };
}

function isNamedAfter({ key, names }: PlaceProfile, stem: string): boolean {
  const words = names[0]?.words ?? [];
  return key !== stem && words.some((_, index) => words.slice(index).join('').startsWith(stem));
}
