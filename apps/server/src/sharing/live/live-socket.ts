import { HEARTBEAT_INTERVAL_MS, type LiveMessage } from '@restaurant-list/core/live-updates';
import type { WebSocket } from '@fastify/websocket';

export const CLOSE_CODES = { internalError: 1011, tooManySockets: 1013, sessionEnded: 4401 };

export function sendMessage(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** Sends heartbeats on `socket`, and terminates it when a ping gets no pong within one interval. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}
