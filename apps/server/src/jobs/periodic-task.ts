import type { Logger } from '../logger';
import type { BackgroundTask } from './job-queue';

interface PeriodicTaskOptions {
  taskName: string;
  intervalMs: number;
  runTask: () => Promise<unknown>;
}

/** Calls `runTask` every `intervalMs`, never twice at once. A failure is logged. */
export function startPeriodicTask(
  logger: Logger,
  { taskName, intervalMs, runTask }: PeriodicTaskOptions,
): BackgroundTask {
  let currentRun: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runTask()
      .catch((error: unknown) => logger.error({ err: error, taskName }, 'Periodic task failed'))
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
