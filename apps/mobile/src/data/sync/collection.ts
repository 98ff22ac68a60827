import type { List, ListEntry } from '@restaurant-list/core/list';
import type { Place } from '@restaurant-list/core/place';
import type { User } from '@restaurant-list/core/user';
import type { Visit } from '@restaurant-list/core/visit';
import { ChunkedMap } from './chunked-map';

/** Everything that one account has on a device. A part that does not change keeps its identity. */
export interface Collection {
  user: User;
  /** By `providerPlaceId`. */
  places: ChunkedMap<Place>;
  /** By `id`. */
  visits: ChunkedMap<Visit>;
  lists: readonly List[];
  /** Each list's entries by `providerPlaceId`. An empty list may be absent. */
  entriesByListId: ReadonlyMap<string, ChunkedMap<ListEntry>>;
}

export const NO_PLACES = new ChunkedMap<Place>((place) => place.providerPlaceId);
export const NO_VISITS = new ChunkedMap<Visit>((visit) => visit.id);
export const NO_ENTRIES = new ChunkedMap<ListEntry>((entry) => entry.placeRef.providerPlaceId);

export function getEntries(collection: Collection, listId: string): ChunkedMap<ListEntry> {
  return collection.entriesByListId.get(listId) ?? NO_ENTRIES;
}
