import { HEARTBEAT_INTERVAL_MS } from '@restaurant-list/core/live-updates';
import { SECOND_MS } from '@restaurant-list/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FakeWebSocket } from '../../../test/fake-web-socket';
import { IDLE_TIMEOUT_MS, POLL_INTERVAL_MS, startLiveConnection } from './live-connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function arrangeConnection() {
  const callbacks = {
    openSocket: vi.fn().mockImplementation(async () => new FakeWebSocket('ws://localhost/live')),
    onPoke: vi.fn(),
    onPoll: vi.fn(),
  };
  const stopConnection = startLiveConnection(callbacks);
  await vi.advanceTimersByTimeAsync(0);
  return { ...callbacks, stopConnection, socket: FakeWebSocket.getLatest() };
}

test('polling runs while the socket has delivered nothing', async () => {
  const { onPoll } = await arrangeConnection();
  await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(onPoll).toHaveBeenCalledTimes(2);
});

test('polling pauses while heartbeats arrive', async () => {
  const { socket, onPoll } = await arrangeConnection();
  for (let count = 0; count < 5; count++) {
    socket.receiveMessage({ type: 'heartbeat' });
    await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  }
  expect(onPoll).not.toHaveBeenCalled();
});

test('polling resumes when the socket closes', async () => {
  const { socket, onPoll } = await arrangeConnection();
  socket.receiveMessage({ type: 'heartbeat' });
  socket.close();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(onPoll).toHaveBeenCalledOnce();
});

test('a closed socket is reopened', async () => {
  const { socket, openSocket } = await arrangeConnection();
  socket.close();
  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('a socket that goes silent is replaced', async () => {
  const { socket, openSocket } = await arrangeConnection();
  socket.receiveMessage({ type: 'heartbeat' });
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + SECOND_MS);
  expect(socket.isClosed).toBe(true);
  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('a socket that cannot be created is retried', async () => {
  const { socket, openSocket } = await arrangeConnection();
  openSocket.mockRejectedValueOnce(new Error('The keychain is locked'));
  socket.close();
  await vi.advanceTimersByTimeAsync(3 * SECOND_MS);
  expect(openSocket).toHaveBeenCalledTimes(3);
});

test('stopping closes the socket and cancels every timer', async () => {
  const { socket, stopConnection } = await arrangeConnection();
  stopConnection();
  expect(socket.isClosed).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});
