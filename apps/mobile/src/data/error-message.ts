import { ApiError } from '@restaurant-list/core/api-error';
import { NetworkError } from './api-client';
import { isOnline, OFFLINE_MESSAGE } from './connectivity';

/** Returns what to tell the user about a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (!(error instanceof NetworkError)) return 'Something went wrong. Try again.';
  return isOnline() ? "Can't reach Restaurant List right now" : OFFLINE_MESSAGE;
}
