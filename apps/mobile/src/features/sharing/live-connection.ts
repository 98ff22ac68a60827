import {
  HEARTBEAT_INTERVAL_MS,
  liveMessageSchema,
  type Poke,
} from '@restaurant-list/core/live-updates';
import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

interface LiveConnectionOptions {
  openSocket: () => Promise<WebSocket>;
  onPoke: (poke: Poke) => void;
  /** Runs on an interval for as long as no socket delivers messages. */
  onPoll: () => void;
}

/** Keeps a socket open, with polling as the fallback. Returns a function that stops both. */
export function startLiveConnection({
  openSocket,
  onPoke,
  onPoll,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  let isLive = false;
  let isStopped = false;
  let failureCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  async function connectSocket() {
    try {
      socket = await openSocket();
    } catch {
      return scheduleReconnect();
    }
    if (isStopped) return closeSocket();
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
    restartIdleTimer();
  }

  function handleMessage({ data }: MessageEvent<string>) {
    isLive = true;
    failureCount = 0;
    restartIdleTimer();
    // A newer server may send message types that this version does not know.
    const message = liveMessageSchema.safeParse(JSON.parse(data)).data;
    if (message?.type === 'poke') onPoke(message);
  }

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function scheduleReconnect() {
    closeSocket();
    if (isStopped) return;
    reconnectTimer = setTimeout(() => void connectSocket(), getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function closeSocket() {
    clearTimeout(idleTimer);
    isLive = false;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  const pollTimer = setInterval(() => {
    if (!isLive) onPoll();
  }, POLL_INTERVAL_MS);
  void connectSocket();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}

/** Exponential backoff with full jitter, so that a restarted server is not flooded. */
function getReconnectDelayMs(failureCount: number): number {
  return Math.random() * Math.min(MAX_RECONNECT_DELAY_MS, SECOND_MS * 2 ** failureCount);
}
