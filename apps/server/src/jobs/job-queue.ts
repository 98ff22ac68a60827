import { SECOND_MS } from '@restaurant-list/core/time';
import { Logger as QueueLogger, makeWorkerUtils, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import type { Context } from '../services';
import { startPeriodicTask } from './periodic-task';

// NOTIFY starts a job at once. Polling only covers a lost notification.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** By default, one worker that loses the database shuts its whole pool down. */
const replaceExitedWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceExitedWorkers',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

export interface BackgroundTask {
  /** Resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

interface WorkerPoolOptions {
  taskName: string;
  concurrency: number;
  runJob: (id: string) => Promise<void>;
}

/** Queues `id` for a single run, or keeps its position when it is already waiting. */
export async function enqueueJob(database: Database, taskName: string, id: string): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${taskName}, to_json(${id}::text),
      max_attempts := 1, job_key := ${id}, job_key_mode := 'preserve_run_at'
    )
  `.execute(database);
}

/** Each pool holds one database connection for LISTEN. */
export async function startWorkerPool(
  context: Pick<Context, 'pool' | 'logger'>,
  options: WorkerPoolOptions,
): Promise<BackgroundTask> {
  let runner: Runner | undefined;

  // A runner shuts down when it loses the database while recording a job's result.
  async function startRunnerIfStopped(): Promise<void> {
    if (runner) return;
    runner = await startRunner(context, options);
    runner.events.once('pool:gracefulShutdown', () => (runner = undefined));
  }

  await startRunnerIfStopped();
  const supervisor = startPeriodicTask(context.logger, {
    taskName: `restart_${options.taskName}`,
    intervalMs: SECOND_MS,
    runTask: startRunnerIfStopped,
  });
  return {
    async stop() {
      await supervisor.stop();
      await runner?.stop();
    },
  };
}

function startRunner(
  { pool, logger }: Pick<Context, 'pool' | 'logger'>,
  { taskName, concurrency, runJob }: WorkerPoolOptions,
): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency,
    taskList: { [taskName]: (payload) => runJob(z.string().parse(payload)) },
    parsedCronItems: [],
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    preset: {
      plugins: [replaceExitedWorkers],
      // Without batching, a failure to record a result is an unhandled rejection.
      worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
    },
    logger: new QueueLogger(() => (level, message) => {
      if (String(level) === 'error') logger.error({ taskName }, message);
    }),
  });
}

/** The queue keeps the row of each run that threw or whose process was killed. */
export async function deleteFailedQueueJobs(pool: Context['pool']): Promise<void> {
  const queue = await makeWorkerUtils({ pgPool: pool });
  try {
    await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await queue.release();
  }
}
