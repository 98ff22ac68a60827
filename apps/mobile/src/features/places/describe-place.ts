import { CUISINE_LABELS } from '@restaurant-list/core/cuisine';
import type { DisplayedPlace } from '@restaurant-list/core/place-item';
import { joinDetails } from '../../ui/format';

/** Returns a subtitle such as "Thai · Soho". */
export function describePlace({ isClosed, type, cuisine, neighbourhood }: DisplayedPlace): string {
  return joinDetails(isClosed && 'Closed', type || CUISINE_LABELS[cuisine], neighbourhood);
}

/** Returns "350 m", "1.2 km" or "48 km", with a non-breaking space. */
export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;

  const kilometers = roundedMeters / 1000;
  const maximumFractionDigits = kilometers < 10 ? 1 : 0;
  return `${kilometers.toLocaleString(undefined, { maximumFractionDigits })}\u00a0km`;
}
