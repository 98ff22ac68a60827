import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';

export const POLL_INTERVAL_MS = MINUTE_MS;
export const INITIAL_RETRY_DELAY_MS = SECOND_MS;

export interface SyncScheduler {
  /** Settles with a run that starts after this call. Calls that wait together share one run. */
  runSync: () => Promise<void>;
  /** Like `runSync`, for callers that do not need the result. */
  requestSync: () => void;
  /** Syncs now, then on a timer, until the returned function is called. */
  start: () => () => void;
}

/** Runs `sync` one call at a time, and retries a failure without limit. */
export function createSyncScheduler(sync: () => Promise<void>): SyncScheduler {
  let latestRun = Promise.resolve();
  let waitingRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isStarted = false;

  function runSync(): Promise<void> {
    if (waitingRun) return waitingRun;
    waitingRun = latestRun.then(() => {
      waitingRun = undefined;
      return sync();
    });
    latestRun = waitingRun.then(schedulePoll, scheduleRetry);
    return waitingRun;
  }

  function requestSync(): void {
    // `scheduleRetry` handles the rejection.
    void runSync();
  }

  function schedulePoll(): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    setTimer(POLL_INTERVAL_MS);
  }

  function scheduleRetry(): void {
    // The jitter spreads out the devices that saw the same outage.
    setTimer(retryDelayMs * (1 - Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, POLL_INTERVAL_MS);
  }

  function setTimer(delayMs: number): void {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(requestSync, delayMs);
  }

  function start(): () => void {
    isStarted = true;
    requestSync();
    return () => {
      isStarted = false;
      clearTimeout(timer);
    };
  }

  return { runSync, requestSync, start };
}
