import { createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';
import { showErrorToast } from '../ui/toast';
import { cacheStore } from './cache-store';
import { createPriorityStore, readJson, type KeyValueStore } from './sync/key-value-store';

export const DEVICE_STORE_ID = 'device';

const storesById = new Map<string, KeyValueStore>();

export function getAccountStoreId(userId: string): string {
  return `account-${userId}`;
}

export function openStore(id: string): KeyValueStore {
  const store =
    storesById.get(id) ?? createPriorityStore(createMMKV({ id }), cacheStore, showStorageFullToast);
  storesById.set(id, store);
  return store;
}

function showStorageFullToast(): void {
  showErrorToast('Storage is full', 'Keep the app open until your changes sync');
}

/** Removes the account's cache, outbox and values from the device. */
export function eraseAccountStorage(userId: string): void {
  cacheStore.clearAll();
  openStore(getAccountStoreId(userId)).clearAll();
}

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
  return defineValue(openStore(DEVICE_STORE_ID), key, schema);
}

/** Declares a value that each account has on this device, until it signs out. */
export function defineAccountValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): (userId: string) => StoredValue<Value> {
  return (userId) => defineValue(openStore(getAccountStoreId(userId)), key, schema);
}

function defineValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    load: () => schema.safeParse(readJson(store, key)).data,
    save: (value) => store.set(key, JSON.stringify(value)),
    remove: () => store.remove(key),
  };
}
