import type { PlaceEntry } from '@restaurant-list/core/place-item';
import { useMemo } from 'react';
import { usePlaces } from '../../data/collection-hooks';
import { useValueWhileFocused } from '../map/use-value-while-focused';

/** Returns every saved place in the shape of a list entry. */
export function useSavedEntries(): PlaceEntry[] {
  const places = useValueWhileFocused(usePlaces());
  return useMemo(
    () => places.map((place) => ({ placeRef: place, addedAt: place.createdAt, addedBy: null })),
    [places],
  );
}
