import { toPlaceItem, type PlaceEntry, type PlaceItem } from '@restaurant-list/core/place-item';
import { getSearchDocument, searchItems } from '@restaurant-list/core/saved-search';
import { sortItems, type SortOrder } from '@restaurant-list/core/sort-order';
import { useEffect, useMemo } from 'react';
import { useValueWhileFocused } from '../map/use-value-while-focused';
import { useViewer } from './use-viewer';

const INDEXING_BATCH_SIZE = 250;

/** Returns an item for each of `entries`, and the sorted items that match `query`. */
export function usePlaceItems(entries: readonly PlaceEntry[], sortOrder: SortOrder, query: string) {
  const viewer = useViewer();
  const heldEntries = useValueWhileFocused(entries);
  const allItems = useMemo(
    () => heldEntries.map((entry) => toPlaceItem(entry, viewer)),
    [heldEntries, viewer],
  );
  const sortedItems = useMemo(() => sortItems(allItems, sortOrder), [allItems, sortOrder]);
  const matchingItems = useMemo(() => searchItems(sortedItems, query), [sortedItems, query]);
  useEffect(() => startIndexing(allItems), [allItems]);
  return { allItems, matchingItems };
}

/** Fills the search cache between frames, ahead of the first keystroke. Returns a cancel function. */
function startIndexing(items: PlaceItem[]): () => void {
  let timer = setTimeout(() => indexBatch(0));

  function indexBatch(startIndex: number) {
    const endIndex = startIndex + INDEXING_BATCH_SIZE;
    for (const { place } of items.slice(startIndex, endIndex)) getSearchDocument(place);
    if (endIndex < items.length) timer = setTimeout(() => indexBatch(endIndex));
  }

  return () => clearTimeout(timer);
}
