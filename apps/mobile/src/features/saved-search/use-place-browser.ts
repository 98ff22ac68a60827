import type { PlaceEntry } from '@restaurant-list/core/place-item';
import { useMemo, useState } from 'react';
import { usePlaceItems } from './use-place-items';
import { useSelection } from './use-selection';
import { useSortOrder } from './use-sort-order';

export type PlaceBrowserState = ReturnType<typeof usePlaceBrowser>;

/** The search, sort, map and selection state that a screen shares with its PlaceBrowser. */
export function usePlaceBrowser(entries: readonly PlaceEntry[], { startsSelecting = false } = {}) {
  const [query, setQuery] = useState('');
  const [isMapRequested, setIsMapRequested] = useState(false);
  const sortControl = useSortOrder('places');
  const selection = useSelection(startsSelecting);
  const { selectedIds } = selection;
  const { allItems, matchingItems } = usePlaceItems(entries, sortControl.sortOrder, query);
  const selectedItems = useMemo(
    () => selectedIds && allItems.filter(({ place }) => selectedIds.has(place.providerPlaceId)),
    [allItems, selectedIds],
  );
  return {
    query,
    setQuery,
    isMapRequested,
    setIsMapRequested,
    sortControl,
    selection,
    allItems,
    matchingItems,
    selectedItems,
  };
}
