import { EventEmitter } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS } from '@restaurant-list/core/live-updates';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../logger';
import { CLOSE_CODES, startHeartbeat } from './live-socket';
import { createSocketHub, MAX_SOCKETS_PER_USER } from './socket-hub';

const SESSION = { id: 'session', userId: 'user' };
const logger = createLogger('silent');

function createFakeSocket() {
  const methods = { send: vi.fn(), close: vi.fn(), ping: vi.fn(), terminate: vi.fn() };
  return Object.assign(new EventEmitter() as WebSocket, { OPEN: 1, readyState: 1, ...methods });
}

function encodePoke(listIds: string[]) {
  return JSON.stringify({ type: 'poke', listIds });
}

test('a burst of changes is merged into one poke', async () => {
  const hub = createSocketHub({ logger, loadListIds: async () => ['rome', 'paris', 'tokyo'] });
  const socket = createFakeSocket();
  hub.addSocket(socket, SESSION);
  await vi.waitFor(() => expect(socket.send).toHaveBeenCalledOnce());

  for (const listId of ['rome', 'paris', 'rome']) hub.pokeList(listId);

  await vi.waitFor(() =>
    expect(socket.send).toHaveBeenNthCalledWith(2, encodePoke(['rome', 'paris'])),
  );
});

test('every socket of a large audience is poked', async () => {
  const hub = createSocketHub({ logger, loadListIds: async () => ['rome'] });
  const sockets = Array.from({ length: 150 }, createFakeSocket);
  const getPokeCounts = () => new Set(sockets.map((socket) => socket.send.mock.calls.length));
  sockets.forEach((socket, index) =>
    hub.addSocket(socket, { ...SESSION, userId: `user-${index}` }),
  );
  await expect.poll(getPokeCounts).toEqual(new Set([1]));

  hub.pokeList('rome');

  await expect.poll(getPokeCounts, { timeout: 10_000 }).toEqual(new Set([2]));
});

test('a socket whose access check fails is closed', async () => {
  const hub = createSocketHub({ logger, loadListIds: () => Promise.reject(new Error('Timeout')) });
  const socket = createFakeSocket();
  hub.addSocket(socket, SESSION);
  await vi.waitFor(() => expect(socket.close).toHaveBeenCalledWith(CLOSE_CODES.internalError));
});

describe("a socket past the user's limit", () => {
  function arrangeFullHub() {
    const hub = createSocketHub({ logger, loadListIds: async () => [] });
    const sockets = Array.from({ length: MAX_SOCKETS_PER_USER }, createFakeSocket);
    for (const socket of sockets) hub.addSocket(socket, SESSION);
    return { hub, sockets, extraSocket: createFakeSocket() };
  }

  test('is closed', () => {
    const { hub, extraSocket } = arrangeFullHub();
    hub.addSocket(extraSocket, SESSION);
    expect(extraSocket.close).toHaveBeenCalledWith(CLOSE_CODES.tooManySockets);
  });

  test('is accepted once another has closed', () => {
    const { hub, sockets, extraSocket } = arrangeFullHub();
    sockets[0]?.emit('close');
    hub.addSocket(extraSocket, SESSION);
    expect(extraSocket.close).not.toHaveBeenCalled();
  });
});

describe('the heartbeat', () => {
  afterEach(() => vi.useRealTimers());

  test('terminates a socket that sends no pong', () => {
    vi.useFakeTimers();
    const socket = createFakeSocket();
    startHeartbeat(socket);
    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    expect(socket.terminate).toHaveBeenCalled();
  });

  test('continues on a socket that answers each ping', () => {
    vi.useFakeTimers();
    const socket = createFakeSocket();
    socket.ping.mockImplementation(() => socket.emit('pong'));
    startHeartbeat(socket);
    vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);
    expect(socket.send).toHaveBeenNthCalledWith(3, '{"type":"heartbeat"}');
  });
});
