import type { PlaceEntry } from '@restaurant-list/core/place-item';
import { useMemo } from 'react';
import { useEntriesByListId } from '../../data/collection-hooks';
import { useSavedEntries } from '../saved-search/use-saved-entries';

/** Returns the saved places that the list does not hold. */
export function useAddableEntries(listId: string): PlaceEntry[] {
  const savedEntries = useSavedEntries();
  const listEntries = useEntriesByListId().get(listId);
  return useMemo(
    () => savedEntries.filter(({ placeRef }) => !listEntries?.has(placeRef.providerPlaceId)),
    [savedEntries, listEntries],
  );
}
