import { expect, onTestFinished, test, vi } from 'vitest';
import { startDatabaseProxy } from '../../test/tcp-proxy';
import { openTestDatabase } from '../../test/test-database';
import { connectDatabase } from '../database/connection';
import { enqueueJob, startWorkerPool } from './job-queue';

const WAIT_OPTIONS = { timeout: 20_000 };

test('a pool that loses the database while completing a job runs later jobs', async () => {
  const { databaseUrl, connection, close } = await openTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const { pool, database } = await connectDatabase(proxy.databaseUrl);
  const logger = { error: vi.fn() };
  const runJob = vi.fn().mockImplementationOnce(async () => proxy.cutConnections());
  const workerPool = await startWorkerPool(
    { pool, logger },
    { taskName: 'task', concurrency: 1, runJob },
  );
  onTestFinished(async () => {
    await workerPool.stop();
    await database.destroy();
    await Promise.all([proxy.stop(), close()]);
  });

  await enqueueJob(connection.database, 'task', 'first');
  await expect
    .poll(() => logger.error.mock.calls.join(), WAIT_OPTIONS)
    .toContain('Failed to complete');
  proxy.restoreConnections();
  await enqueueJob(connection.database, 'task', 'second');

  await expect.poll(() => runJob.mock.calls.flat(), WAIT_OPTIONS).toEqual(['first', 'second']);
});
