import { CUISINE_LABELS } from '@restaurant-list/core/cuisine';
import type { DisplayedPlace } from '@restaurant-list/core/place-item';
import { joinDetails } from '../../ui/format';

/** Returns a subtitle such as "Thai · Soho". It omits the cuisine `other`, so it can be empty. */
export function describePlace({ isClosed, type, cuisine, neighbourhood }: DisplayedPlace): string {
  const cuisineLabel = cuisine !== 'other' && CUISINE_LABELS[cuisine];
  return joinDetails(isClosed && 'Closed', type || cuisineLabel, neighbourhood);
}
