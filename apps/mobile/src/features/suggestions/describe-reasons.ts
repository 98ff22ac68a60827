import type { Suggestion } from '@restaurant-list/core/suggestions';
import { joinDetails } from '../../ui/format';
import { formatDistance, type DistanceUnit } from '../location/format-distance';

// Slower than walking pace, because streets are longer than the straight line.
const WALKING_METERS_PER_MINUTE = 65;
const MAX_WALK_MINUTES = 30;

/** Returns why a place is suggested: "6 min walk · saved in March · also on Date nights". */
export function describeReasons(
  { place, distanceMeters, listNames, visitSummary }: Suggestion,
  now: Date,
  distanceUnit: DistanceUnit,
): string {
  const listPrefix = place.createdAt ? 'also on' : 'on';
  return joinDetails(
    describeTrip(distanceMeters, distanceUnit),
    visitSummary
      ? `you rated it ${visitSummary.averageRating.toFixed(1)}`
      : place.createdAt && `saved in ${formatMonth(new Date(place.createdAt), now)}`,
    listNames.length > 0 && `${listPrefix} ${listNames.slice(0, 2).join(' and ')}`,
  );
}

function describeTrip(distanceMeters: number, distanceUnit: DistanceUnit): string {
  const walkMinutes = Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
  return walkMinutes <= MAX_WALK_MINUTES
    ? `${walkMinutes} min walk`
    : `${formatDistance(distanceMeters, distanceUnit)} away`;
}

function formatMonth(date: Date, now: Date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en', { month: 'long', year });
}
