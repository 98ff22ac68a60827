import { DAY_MS, HOUR_MS, SECOND_MS } from '@restaurant-list/core/time';
import type { Api } from '../http/api';
import { deleteFailedQueueJobs, startWorkerPool, type BackgroundTask } from '../jobs/job-queue';
import { startPeriodicTask } from '../jobs/periodic-task';
import type { Context } from '../services';
import { createFileParser } from './files/file-parser';
import { SCREENSHOT_TASK_NAME, sweepJobs, TEXT_TASK_NAME } from './job-leases';
import { deleteJobsCreatedBefore } from './job-queries';
import { runImportJob } from './run-import-job';
import { createScreenshotReader } from './screenshots/screenshot-reader';

// Text imports mostly wait for the network or the database. Screenshots need a core each.
const TEXT_CONCURRENCY = 16;
const SCREENSHOT_CONCURRENCY = 2;

const JOB_RETENTION_MS = 30 * DAY_MS;

/** Runs import jobs in this process from when the server is ready until it closes. */
export function registerImportWorkers(api: Api, context: Context): void {
  const { database, logger } = context;
  const screenshotReader = createScreenshotReader();
  const fileParser = createFileParser(context.parserWorkerUrl);
  const runJob = (id: string) => runImportJob({ ...context, screenshotReader, fileParser }, id);
  const tasks: BackgroundTask[] = [];

  api.addHook('onReady', async () => {
    tasks.push(
      await startWorkerPool(context, {
        taskName: TEXT_TASK_NAME,
        concurrency: TEXT_CONCURRENCY,
        runJob,
      }),
      await startWorkerPool(context, {
        taskName: SCREENSHOT_TASK_NAME,
        concurrency: SCREENSHOT_CONCURRENCY,
        runJob,
      }),
      startPeriodicTask(logger, {
        taskName: 'sweep_imports',
        intervalMs: SECOND_MS,
        runTask: () => sweepJobs(database),
      }),
      startPeriodicTask(logger, {
        taskName: 'delete_old_imports',
        intervalMs: HOUR_MS,
        runTask: () => deleteOldJobs(context),
      }),
    );
  });

  api.addHook('onClose', async () => {
    await Promise.all(tasks.map((task) => task.stop()));
    await Promise.all([screenshotReader.close(), fileParser.close()]);
  });
}

export async function deleteOldJobs({
  database,
  pool,
  clock,
}: Pick<Context, 'database' | 'pool' | 'clock'>): Promise<void> {
  await deleteJobsCreatedBefore(database, new Date(clock.now().getTime() - JOB_RETENTION_MS));
  await deleteFailedQueueJobs(pool);
}
