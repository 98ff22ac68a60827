import type { PlaceRef } from '@restaurant-list/core/place';
import { toPlaceItem, type PlaceItem } from '@restaurant-list/core/place-item';
import { sortItems } from '@restaurant-list/core/sort-order';
import { useMemo } from 'react';
import { useViewer } from '../saved-search/use-viewer';

/** Returns an item for each of `places`: nearest first, or by name without a location. */
export function useMarkerItems(places: readonly PlaceRef[]): PlaceItem[] {
  const viewer = useViewer();
  return useMemo(() => {
    const items = places.map((placeRef) =>
      toPlaceItem({ placeRef, addedAt: '', addedBy: null }, viewer),
    );
    return sortItems(items, 'distance');
  }, [places, viewer]);
}
