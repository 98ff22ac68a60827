import type { PlaceRef } from '@restaurant-list/core/place';
import type { PlaceItem } from '@restaurant-list/core/place-item';
import { PlaceSummary } from '../places/place-summary';
import { PlaceRow } from '../saved-search/place-row';
import { FloatingCard } from './floating-card';
import { useMarkerItems } from './use-marker-items';

export interface PlaceCardProps {
  places: readonly PlaceRef[];
  onOpenItem: (item: PlaceItem) => void;
}

/** Shows the selected marker's place, or a row for every place that shares its position. */
export function PlaceCard({ places, onOpenItem }: PlaceCardProps) {
  const items = useMarkerItems(places);
  const ItemView = items.length === 1 ? PlaceSummary : PlaceRow;
  return (
    <FloatingCard>
      {items.map((item) => (
        <ItemView key={item.place.providerPlaceId} item={item} onPress={() => onOpenItem(item)} />
      ))}
    </FloatingCard>
  );
}
