import type { List, ListEntry } from '@restaurant-list/core/list';
import type { Place } from '@restaurant-list/core/place';
import { getPlan } from '@restaurant-list/core/plan';
import type { Plan, User } from '@restaurant-list/core/user';
import type { Visit } from '@restaurant-list/core/visit';
import { useSyncState } from './account-provider';
import { getEntries, NO_ENTRIES, type Collection } from './sync/collection';

// Results include unsent edits, and keep their identity until their content changes.

export function useUser(): User {
  return useSyncState(({ collection }) => collection.user);
}

/** Derived from `premiumUntil`, so a subscription also expires offline. */
export function usePlan(): Plan {
  return useSyncState(({ collection }) => getPlan(collection.user.premiumUntil, new Date()));
}

export function usePlacesById(): Collection['places'] {
  return useSyncState(({ collection }) => collection.places);
}

/** In no particular order. */
export function usePlaces(): readonly Place[] {
  return usePlacesById().values();
}

export function usePlace(providerPlaceId: string): Place | undefined {
  return useSyncState(({ collection }) => collection.places.get(providerPlaceId));
}

/** In no particular order. */
export function useVisits(): readonly Visit[] {
  return useSyncState(({ collection }) => collection.visits).values();
}

/** Owned, joined and followed lists, oldest first. */
export function useLists(): readonly List[] {
  return useSyncState(({ collection }) => collection.lists);
}

export function useList(listId: string | null): List | undefined {
  return useSyncState(({ collection }) => collection.lists.find((list) => list.id === listId));
}

/** In no particular order. */
export function useEntries(listId: string | null): readonly ListEntry[] {
  return useSyncState(({ collection }) =>
    listId ? getEntries(collection, listId) : NO_ENTRIES,
  ).values();
}

export function useEntriesByListId(): Collection['entriesByListId'] {
  return useSyncState(({ collection }) => collection.entriesByListId);
}

/** False until the first download ends or fails. Until then, missing data may still arrive. */
export function useHasSynced(): boolean {
  return useSyncState((state) => state.isDownloaded || state.syncError !== undefined);
}
