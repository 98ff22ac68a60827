import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './sync/key-value-store';

export const cacheStore: KeyValueStore = createMMKV({ id: 'cache' });
