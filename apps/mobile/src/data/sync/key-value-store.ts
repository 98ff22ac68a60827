/** The part of MMKV that the app uses. `set` throws when the storage is full. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

/** Does not validate, so `Value` must be the type that was stored. */
export function readJson<Value>(store: KeyValueStore, key: string): Value | undefined {
  const text = store.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export function getSortedKeys(store: KeyValueStore, prefix: string): string[] {
  return store
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .sort();
}

/**
 * Wraps `store` so that `set` never throws. When the storage is full it evicts `cacheStore`, which
 * shares the quota. If the value still does not fit, it stays in memory and `onOverflow` runs.
 */
export function createPriorityStore(
  store: KeyValueStore,
  cacheStore: KeyValueStore,
  onOverflow: () => void,
): KeyValueStore {
  const overflowValues = new Map<string, string>();
  return {
    getString: (key) => overflowValues.get(key) ?? store.getString(key),
    getAllKeys: () => [...new Set([...store.getAllKeys(), ...overflowValues.keys()])],
    set(key, value) {
      overflowValues.delete(key);
      if (trySet(store, key, value)) return;
      cacheStore.clearAll();
      if (trySet(store, key, value)) return;
      overflowValues.set(key, value);
      onOverflow();
    },
    remove(key) {
      overflowValues.delete(key);
      store.remove(key);
    },
    clearAll() {
      overflowValues.clear();
      store.clearAll();
    },
  };
}

/** Returns false when `value` does not fit. */
export function trySet(store: KeyValueStore, key: string, value: string): boolean {
  try {
    store.set(key, value);
    return true;
  } catch {
    return false;
  }
}
