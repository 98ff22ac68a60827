import type { KeyValueStore } from '../src/data/sync/key-value-store';

/** Stands in for a device's storage: several stores that share a quota, and that can crash. */
export function createMemoryStorage(quotaLength = Infinity) {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;
  let usedLength = 0;
  let writtenLength = 0;

  function writeValue(key: string, value: string | undefined) {
    if (remainingWriteCount-- <= 0) return;
    const nextUsedLength = usedLength - (values.get(key)?.length ?? 0) + (value?.length ?? 0);
    if (nextUsedLength > quotaLength) throw new Error('The storage quota is exceeded');
    usedLength = nextUsedLength;
    writtenLength += value?.length ?? 0;
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }

  function openStore(id: string): KeyValueStore {
    const prefix = `${id}\\`;
    const getStoredKeys = () => [...values.keys()].filter((key) => key.startsWith(prefix));
    return {
      getString: (key) => values.get(prefix + key),
      getAllKeys: () => getStoredKeys().map((key) => key.slice(prefix.length)),
      set: (key, value) => writeValue(prefix + key, value),
      remove: (key) => writeValue(prefix + key, undefined),
      clearAll: () => getStoredKeys().forEach((key) => writeValue(key, undefined)),
    };
  }

  return {
    openStore,
    getContent: () => [...values].join(),
    getWrittenLength: () => writtenLength,
    hasCrashed: () => remainingWriteCount < 0,
    /** Drops every write after the next `writeCount`, as if the process had been killed there. */
    crashAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    /** Lowers the quota to what is in use. */
    exhaustQuota() {
      quotaLength = usedLength;
    },
  };
}
