import type { PlaceRef } from '@restaurant-list/core/place';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useHasSynced, usePlacesById } from '../../data/collection-hooks';

/** On returning to the screen, calls `onPlacesAdded` with the places saved while it was covered. */
export function useAddedPlacesEffect(onPlacesAdded: (places: PlaceRef[]) => void): void {
  const isFocused = useIsFocused();
  const hasSynced = useHasSynced();
  const placesById = usePlacesById();
  const placesAtBlur = useRef<typeof placesById>(undefined);

  const handleFocusChange = useEffectEvent((hasFocus: boolean) => {
    const knownPlaces = placesAtBlur.current;
    placesAtBlur.current = !hasFocus && hasSynced ? placesById : undefined;
    if (!hasFocus || !knownPlaces) return;

    const addedPlaces = [...placesById.values()].filter(
      (place) => !knownPlaces.has(place.providerPlaceId),
    );
    if (addedPlaces.length > 0) onPlacesAdded(addedPlaces);
  });
  useEffect(() => handleFocusChange(isFocused), [isFocused]);
}
