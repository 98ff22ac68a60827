import type { SignInResponse } from '@restaurant-list/core/auth';
import { userSchema, type User } from '@restaurant-list/core/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineDeviceValue, DEVICE_STORE_ID } from './storage';
import { subscribeToOtherTabs } from './tabs';
import { saveToken } from './token-store';

export const storedSessionUser = defineDeviceValue('sessionUser', userSchema);

export interface Session {
  /** The user as of sign-in, or undefined when signed out. */
  user: User | undefined;
  startSession: (response: SignInResponse) => Promise<void>;
  /** Leaves the account's cache and outbox on the device, for the same user's next sign-in. */
  endSession: () => Promise<void>;
}

export function createSessionStore(): StoreApi<Session> {
  const store = createStore<Session>((setState) => ({
    user: storedSessionUser.load(),
    async startSession({ token, user }) {
      await saveToken(token);
      storedSessionUser.save(user);
      setState({ user });
    },
    async endSession() {
      storedSessionUser.remove();
      setState({ user: undefined });
      await saveToken(null);
    },
  }));
  // Tabs share one cookie, so they sign in and out together.
  subscribeToOtherTabs(DEVICE_STORE_ID, () => {
    const user = storedSessionUser.load();
    if (user?.id !== store.getState().user?.id) store.setState({ user });
  });
  return store;
}
