import { loadToken } from '../../data/token-store';

/** React Native's constructor also takes headers, which the DOM typings omit. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

/** Sends the session token in a header, because proxies log URLs. */
export async function openSocket(url: string): Promise<WebSocket> {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  const token = await loadToken();
  return new NativeWebSocket(url, [], { headers: { authorization: `Bearer ${token}` } });
}
