import { SECOND_MS } from '@restaurant-list/core/time';
import { Logger as QueueLogger, makeWorkerUtils, run } from 'graphile-worker';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import type { Context } from '../services';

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
export function startWorkerPool(
  { pool, logger }: Pick<Context, 'pool' | 'logger'>,
  { taskName, concurrency, runJob }: WorkerPoolOptions,
): Promise<BackgroundTask> {
  return run({
    pgPool: pool,
    concurrency,
    taskList: { [taskName]: (payload) => runJob(z.string().parse(payload)) },
    parsedCronItems: [],
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    preset: { plugins: [replaceExitedWorkers] },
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
