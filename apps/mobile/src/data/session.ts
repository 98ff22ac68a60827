import type { SignInResponse } from '@restaurant-list/core/auth';
import { userSchema, type User } from '@restaurant-list/core/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineDeviceValue } from './storage';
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
  return createStore((setState) => ({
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
}
