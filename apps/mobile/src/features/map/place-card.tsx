import type { PlaceRef } from '@restaurant-list/core/place';
import { FloatingCard } from './floating-card';
import { PlaceSummaryRow } from './place-summary-row';

/** Shows the selected marker's place, or every place that shares its position. */
export function PlaceCard({ places }: { places: readonly PlaceRef[] }) {
  return (
    <FloatingCard>
      {places.map((place) => (
        <PlaceSummaryRow key={place.providerPlaceId} placeRef={place} />
      ))}
    </FloatingCard>
  );
}
