import { ApiError } from '@restaurant-list/core/api-error';
import { SECOND_MS } from '@restaurant-list/core/time';
import { z } from 'zod';
import type { ApiClient } from './api-client';
import { subscribeToConnectivity } from './connectivity';
import { storedSessionUser } from './session';
import { defineDeviceValue } from './storage';

const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

// Only the server can clear a browser's HttpOnly cookie, so an offline sign-out is finished later.
const storedIsRevocationPending = defineDeviceValue('isRevocationPending', z.boolean());

/** Ends the session on the server. A failure is left for `retryPendingRevocation`. */
export async function revokeSession(api: ApiClient): Promise<void> {
  try {
    await api.requestText({
      method: 'DELETE',
      path: '/auth/session',
      timeoutMs: REVOCATION_TIMEOUT_MS,
    });
    storedIsRevocationPending.save(false);
  } catch (error) {
    const hasAlreadyEnded = error instanceof ApiError && error.code === 'unauthenticated';
    storedIsRevocationPending.save(!hasAlreadyEnded);
  }
}

/** Retries now and on each reconnection, until the returned function is called. */
export function retryPendingRevocation(api: ApiClient): () => void {
  function revokeIfPending() {
    if (storedIsRevocationPending.load() && !storedSessionUser.load()) void revokeSession(api);
  }
  revokeIfPending();
  return subscribeToConnectivity(revokeIfPending);
}
