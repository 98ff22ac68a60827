import { ApiError } from '@restaurant-list/core/api-error';

export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (!error) return undefined;
  return error instanceof ApiError && error.statusCode < 500
    ? error.message
    : "Can't sign in right now";
}
