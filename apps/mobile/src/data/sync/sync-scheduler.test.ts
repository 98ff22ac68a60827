import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSyncScheduler, INITIAL_RETRY_DELAY_MS, POLL_INTERVAL_MS } from './sync-scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('requests during a sync share one later run', async () => {
  const sync = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const { requestSync } = createSyncScheduler(sync);
  requestSync();
  await vi.advanceTimersByTimeAsync(50);
  requestSync();
  requestSync();
  await vi.advanceTimersByTimeAsync(49);
  expect(sync).toHaveBeenCalledTimes(1);

  await vi.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(2);
});

test('it polls from start until stop', async () => {
  const sync = vi.fn(async () => {});
  const stop = createSyncScheduler(sync).start();
  await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  stop();
  await vi.runAllTimersAsync();

  expect(sync).toHaveBeenCalledTimes(3);
});

test('a failure is retried sooner than the next poll', async () => {
  const sync = vi.fn(async () => {}).mockRejectedValueOnce(new Error('No response'));
  createSyncScheduler(sync).start();
  await vi.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

  expect(sync).toHaveBeenCalledTimes(2);
});

test('retries slow down in a long outage but never stop', async () => {
  const sync = vi.fn(() => Promise.reject(new Error('No response')));
  createSyncScheduler(sync).start();
  await vi.advanceTimersByTimeAsync(100 * POLL_INTERVAL_MS);
  sync.mockClear();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(sync.mock.calls.length).toBeOneOf([1, 2]);
});
