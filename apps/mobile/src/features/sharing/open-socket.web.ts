/** The browser attaches the session cookie. */
export function openSocket(url: string): Promise<WebSocket> {
  return Promise.resolve(new WebSocket(url));
}
