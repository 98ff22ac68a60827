/** Runs `operation` while no other tab runs one. */
export async function runExclusively(operation: () => Promise<void>): Promise<void> {
  // Plain HTTP has no Web Locks. Tabs may then send one edit twice, which its receipt absorbs.
  await (window.isSecureContext ? navigator.locks.request('sync', operation) : operation());
}

/** Calls `listener` when another tab writes to the MMKV instance `storeId`. */
export function subscribeToOtherTabs(storeId: string, listener: () => void): () => void {
  function handleStorageEvent({ key }: StorageEvent) {
    if (key?.startsWith(storeId)) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
