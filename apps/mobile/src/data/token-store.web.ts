// A browser keeps the session in an HttpOnly cookie, so scripts never store the token.

export function loadToken(): Promise<string | null> {
  return Promise.resolve(null);
}

export function saveToken(): Promise<void> {
  return Promise.resolve();
}
