import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../../../test/test-database';
import { createLogger } from '../../logger';
import {
  HEALTH_CHECK_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  startNotificationListener,
} from './notification-listener';

test('a connection that stops answering without an error is replaced', async () => {
  const { databaseUrl, close } = await openTestDatabase();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'] });
  const connectSpy = vi.spyOn(pg.Client.prototype, 'connect');
  const onListening = vi.fn();
  const listener = startNotificationListener({
    databaseUrl,
    channel: 'changes',
    logger: createLogger('silent'),
    onNotification: vi.fn(),
    onListening,
  });
  onTestFinished(async () => {
    await listener.stop();
    await close();
  });
  await vi.waitUntil(() => onListening.mock.calls.length === 1, { timeout: 10_000 });

  // A paused socket reads no response, like one whose packets are lost.
  const [client] = connectSpy.mock.contexts as [pg.Client];
  client.connection.stream.pause();
  vi.advanceTimersByTime(HEALTH_CHECK_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  vi.useRealTimers();

  await vi.waitFor(() => expect(onListening).toHaveBeenCalledTimes(2), { timeout: 20_000 });
});
