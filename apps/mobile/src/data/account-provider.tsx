import type { User } from '@restaurant-list/core/user';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createAccountSync, type AccountSync } from './account-sync';
import { useApi } from './app-provider';
import type { SyncState } from './sync/sync-engine';

const AccountContext = createContext<AccountSync | null>(null);

/** Holds and syncs the data of `user`. Mount it with the user's id as its key. */
export function AccountProvider({ user, children }: { user: User; children: ReactNode }) {
  const api = useApi();
  const [accountSync] = useState(() => createAccountSync(user, api));
  useEffect(() => accountSync.start(), [accountSync]);
  return <AccountContext value={accountSync}>{children}</AccountContext>;
}

/** The result and its functions keep their identity for the whole session. */
export function useSyncEngine(): AccountSync {
  const accountSync = use(AccountContext);
  if (!accountSync) throw new Error('useSyncEngine requires an AccountProvider ancestor');
  return accountSync;
}

/** `select` must return a part of the state or a primitive, never a new object. */
export function useSyncState<Selection>(select: (state: SyncState) => Selection): Selection {
  return useStore(useSyncEngine().store, select);
}
