import type { ListEntry } from '@restaurant-list/core/list';
import type { Cursor } from '@restaurant-list/core/sync';
import type { User } from '@restaurant-list/core/user';
import type { ChunkedMap } from './chunked-map';
import { getEntries, NO_ENTRIES, NO_PLACES, NO_VISITS } from './collection';
import { readJson, trySet, type KeyValueStore } from './key-value-store';
import { createEmptyReplica, type Replica } from './replica';
import {
  getStoredScopeKeys,
  loadCursor,
  loadTable,
  removeScope,
  saveScope,
  type Scope,
} from './scope-cache';

/** Rows load without validation, so increment this when their shape or chunking changes. */
const FORMAT_VERSION = 1;
const HEADER_KEY = 'header';

type Header = Pick<Replica, 'user' | 'lists' | 'isDownloaded'> & { formatVersion: number };

export interface ReplicaCache {
  /** Erases a cache that is another account's, outdated or unreadable. */
  load(user: User): Replica;
  /** Stores what differs from `previous`. A scope that does not fit stays in memory only. */
  save(replica: Replica, previous: Replica): void;
}

export function createReplicaCache(store: KeyValueStore): ReplicaCache {
  // Retrying one would serialize all of it after every change.
  const oversizedScopeKeys = new Set<string>();

  return {
    load(user) {
      const replica = tryLoadReplica(store, user.id);
      if (!replica) store.clearAll();
      return replica ?? createEmptyReplica(user);
    },

    save(replica, previous) {
      const scopes = getScopesByKey(replica);
      for (const key of getStoredScopeKeys(store)) {
        if (!scopes.has(key)) removeScope(store, key);
      }
      const { user, lists, isDownloaded } = replica;
      const header: Header = { formatVersion: FORMAT_VERSION, user, lists, isDownloaded };
      trySet(store, HEADER_KEY, JSON.stringify(header));

      const previousScopes = getScopesByKey(previous);
      for (const [key, scope] of scopes) {
        if (oversizedScopeKeys.has(key) || saveScope(store, scope, previousScopes.get(key)))
          continue;
        oversizedScopeKeys.add(key);
        removeScope(store, key);
      }
    },
  };
}

function getScopesByKey(replica: Replica): Map<string, Scope> {
  const { user, places, visits, lists, userCursor, listCursors } = replica;
  const scopes: Scope[] = [
    { key: `user:${user.id}`, cursor: userCursor, tables: { places, visits } },
    ...lists.map(({ id }) => ({
      key: `list:${id}`,
      cursor: listCursors[id],
      tables: { entries: getEntries(replica, id) },
    })),
  ];
  return new Map(scopes.map((scope) => [scope.key, scope]));
}

function tryLoadReplica(store: KeyValueStore, userId: string): Replica | undefined {
  try {
    const header = readJson<Header>(store, HEADER_KEY);
    const isUsable = header?.formatVersion === FORMAT_VERSION && header.user.id === userId;
    return isUsable ? loadReplica(store, header) : undefined;
  } catch {
    return undefined;
  }
}

function loadReplica(store: KeyValueStore, { user, lists, isDownloaded }: Header): Replica {
  const listCursors: Record<string, Cursor> = {};
  const entriesByListId = new Map<string, ChunkedMap<ListEntry>>();
  for (const { id } of lists) {
    const cursor = loadCursor(store, `list:${id}`);
    if (!cursor) continue;
    listCursors[id] = cursor;
    entriesByListId.set(id, loadTable(store, `list:${id}/entries`, NO_ENTRIES));
  }
  const replica = { ...createEmptyReplica(user), lists, listCursors, entriesByListId };

  const userCursor = loadCursor(store, `user:${user.id}`);
  if (!userCursor) return replica;
  return {
    ...replica,
    userCursor,
    isDownloaded,
    places: loadTable(store, `user:${user.id}/places`, NO_PLACES),
    visits: loadTable(store, `user:${user.id}/visits`, NO_VISITS),
  };
}
