import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './sync/key-value-store';

const IS_LATIN_1 = true;

const storage = createMMKV({ id: 'cache' });

/** Compresses values, because browsers allow about 5 MB and 10,000 places take more as JSON. */
export const cacheStore: KeyValueStore = {
  getString(key) {
    const compressed = storage.getString(key);
    return compressed && strFromU8(inflateSync(strToU8(compressed, IS_LATIN_1)));
  },
  set: (key, value) =>
    storage.set(key, strFromU8(deflateSync(strToU8(value), { level: 1 }), IS_LATIN_1)),
  getAllKeys: () => storage.getAllKeys(),
  remove: (key) => storage.remove(key),
  clearAll: () => storage.clearAll(),
};
