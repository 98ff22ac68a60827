import { createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';

const deviceStorage = createMMKV({ id: 'device' });

export interface StoredValue<Value> {
  /** Returns undefined when nothing valid is stored. */
  load(): Value | undefined;
  save(value: Value): void;
  remove(): void;
}

/** Declares a value that belongs to the device rather than to an account. */
export function defineDeviceValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    load: () => schema.safeParse(JSON.parse(deviceStorage.getString(key) ?? 'null')).data,
    save: (value) => deviceStorage.set(key, JSON.stringify(value)),
    remove: () => void deviceStorage.remove(key),
  };
}
