import { syncResponseSchema, type SyncRequest } from '@restaurant-list/core/sync';
import type { User } from '@restaurant-list/core/user';
import { randomUUID } from 'expo-crypto';
import { showErrorToast } from '../ui/toast';
import type { ApiClient } from './api-client';
import { cacheStore } from './cache-store';
import { subscribeToConnectivity } from './connectivity';
import { subscribeToForeground } from './foreground';
import { storedSessionUser } from './session';
import { getAccountStoreId, openStore } from './storage';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';
import { createSyncScheduler } from './sync/sync-scheduler';
import { runExclusively, subscribeToOtherTabs } from './tabs';

export interface AccountSync extends Pick<
  SyncEngine,
  'store' | 'submitEdit' | 'undoEdit' | 'endUndo' | 'discardRefusedText'
> {
  /** Syncs in the background. */
  requestSync: () => void;
  /** Resolves once the server has every edit and the device is current. Ends a pending undo. */
  syncNow: () => Promise<void>;
  /** Keeps syncing until the returned function is called. */
  start: () => () => void;
}

/** Connects the sync engine to this device's storage, network and lifecycle. */
export function createAccountSync(user: User, api: ApiClient): AccountSync {
  async function sendRequest(body: SyncRequest) {
    requireSession();
    const response = await api.requestJson({
      method: 'POST',
      path: '/sync',
      body,
      schema: syncResponseSchema,
    });
    requireSession();
    return response;
  }

  // A late request would use the next account's session, and a late response would undo the wipe.
  function requireSession(): void {
    if (storedSessionUser.load()?.id !== user.id) throw new Error('The session has ended');
  }

  const accountStoreId = getAccountStoreId(user.id);
  const engine = createSyncEngine({
    user,
    accountStore: openStore(accountStoreId),
    cacheStore,
    sendRequest,
    getTimeMs: () => Date.now(),
    generateId: randomUUID,
    onRefusal: (reason) => showErrorToast('Change not saved', reason),
  });
  const scheduler = createSyncScheduler(() => runExclusively(engine.sync));
  const { requestSync } = scheduler;

  return {
    ...engine,
    requestSync,

    submitEdit(edit) {
      engine.submitEdit(edit);
      requestSync();
    },

    endUndo() {
      engine.endUndo();
      requestSync();
    },

    syncNow() {
      engine.endUndo();
      return scheduler.runSync();
    },

    start() {
      const stopFunctions = [
        scheduler.start(),
        subscribeToConnectivity((isOnline) => isOnline && requestSync()),
        subscribeToForeground((isInForeground) => isInForeground && requestSync()),
        subscribeToOtherTabs(accountStoreId, engine.reloadOutbox),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
