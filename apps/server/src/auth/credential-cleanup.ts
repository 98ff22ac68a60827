import { MINUTE_MS } from '@restaurant-list/core/time';
import type { BackgroundTask } from '../jobs/job-queue';
import { startPeriodicTask } from '../jobs/periodic-task';
import type { Services } from '../services';
import { deleteExpiredChallenges } from './challenges';
import { deleteExpiredSessions } from './sessions';

export const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired sign-in codes and sessions. Several instances can run it at once. */
export function startCredentialCleanup({
  database,
  clock,
  logger,
}: Pick<Services, 'database' | 'clock' | 'logger'>): BackgroundTask {
  return startPeriodicTask(logger, {
    taskName: 'delete_expired_credentials',
    intervalMs: CLEANUP_INTERVAL_MS,
    async runTask() {
      await deleteExpiredChallenges(database, clock.now());
      await deleteExpiredSessions(database, clock.now());
    },
  });
}
