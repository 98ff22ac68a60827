import type { Cursor } from '@restaurant-list/core/sync';
import type { Chunk, ChunkedMap } from './chunked-map';
import { getSortedKeys, readJson, trySet, type KeyValueStore } from './key-value-store';

// A scope's keys are "SCOPE/cursor" and "SCOPE/TABLE/CHUNK_INDEX". MMKV has no transactions, so
// writes keep one invariant: no stored chunk is older than the stored cursor. A crash can leave
// newer chunks, and pulling from that cursor again repairs them.

export interface Scope {
  key: string;
  cursor: Cursor | undefined;
  tables: Record<string, { chunks: ReadonlyMap<number, Chunk<unknown>> }>;
}

export function loadCursor(store: KeyValueStore, scopeKey: string): Cursor | undefined {
  return readJson<Cursor>(store, `${scopeKey}/cursor`);
}

export function loadTable<Row>(
  store: KeyValueStore,
  tableKey: string,
  emptyTable: ChunkedMap<Row>,
): ChunkedMap<Row> {
  return emptyTable.withChunks((index) => readJson<Row[]>(store, `${tableKey}/${index}`));
}

/** Stores `scope`, which replaces `previous` in memory. Returns false when it does not fit. */
export function saveScope(
  store: KeyValueStore,
  scope: Scope,
  previous: Scope | undefined,
): boolean {
  const storedCursor = loadCursor(store, scope.key);
  // A download from version 0 names no deleted keys, so it cannot patch what another tab stored.
  const isIncremental =
    isAtOrAfter(scope.cursor, previous?.cursor) && previous?.cursor?.version !== 0;
  // Another tab may have stored a later version, or an eviction may have removed the scope.
  const canPatch = isIncremental && isAtOrAfter(storedCursor, previous?.cursor);
  if (!scope.cursor || (canPatch && isAtOrAfter(storedCursor, scope.cursor))) return true;
  if (!canPatch) removeScope(store, scope.key);

  for (const [tableName, { chunks }] of Object.entries(scope.tables)) {
    for (const [index, chunk] of chunks) {
      if (canPatch && chunk === previous?.tables[tableName]?.chunks.get(index)) continue;
      const rowsJson = JSON.stringify([...chunk.values()]);
      if (!trySet(store, `${scope.key}/${tableName}/${index}`, rowsJson)) return false;
    }
  }
  return trySet(store, `${scope.key}/cursor`, JSON.stringify(scope.cursor));
}

export function removeScope(store: KeyValueStore, scopeKey: string): void {
  store.remove(`${scopeKey}/cursor`);
  for (const key of getSortedKeys(store, `${scopeKey}/`)) store.remove(key);
}

export function getStoredScopeKeys(store: KeyValueStore): Set<string> {
  const keys = store.getAllKeys().filter((key) => key.includes('/'));
  return new Set(keys.map((key) => key.slice(0, key.indexOf('/'))));
}

function isAtOrAfter(cursor: Cursor | undefined, other: Cursor | undefined): boolean {
  if (!cursor || !other) return false;
  return cursor.generation === other.generation && cursor.version >= other.version;
}
