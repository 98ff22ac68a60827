import { on, once } from 'node:events';
import { LIVE_UPDATES_PATH, type Poke } from '@restaurant-list/core/live-updates';
import { WebSocket } from 'ws';

/** Opens the live updates socket. Rejects with the HTTP status when the upgrade is refused. */
export async function openTestSocket(serverUrl: string, headers: Record<string, string>) {
  const socket = new WebSocket(serverUrl + LIVE_UPDATES_PATH, { headers });
  const frames: string[] = [];
  socket.on('message', (data) => frames.push(String(data)));
  const unreadFrames = on(socket, 'message');
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** Consumes messages up to the next poke, or the next one that names `listId`. */
  async function waitForPoke(listId?: string): Promise<Poke> {
    for (;;) {
      const [data] = (await unreadFrames.next()).value;
      const message = JSON.parse(String(data));
      if (message.type === 'poke' && (!listId || message.listIds.includes(listId))) return message;
    }
  }

  return { frames, closeCode, waitForPoke, close: () => socket.close() };
}

/** Opens a socket with the session of `user`, and waits until it is subscribed. */
export async function subscribeToUpdates(serverUrl: string, user: { token: string }) {
  const socket = await openTestSocket(serverUrl, { authorization: `Bearer ${user.token}` });
  await socket.waitForPoke();
  return socket;
}
