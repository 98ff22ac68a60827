import { randomUUID } from 'node:crypto';
import { isMagicImport, type ImportJob } from '@restaurant-list/core/import-job';
import { getUser } from '../account/users';
import type { Database } from '../database/connection';
import type { Context } from '../services';
import { assertBelowImportCap } from './import-cap';
import { scheduleJob } from './job-leases';
import { getJob, insertJob, reopenJob, type NewImportJob } from './job-queries';
import { insertUploads } from './upload-queries';

interface NewImport extends Omit<NewImportJob, 'requestId'> {
  requestId?: string;
  uploads?: Buffer[];
}

/** Stores and queues a job in one transaction. A repeated `requestId` returns the first job. */
export function startImport(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  { requestId = randomUUID(), uploads = [], ...newJob }: NewImport,
): Promise<ImportJob> {
  const { userId, kind, timeZone } = newJob;
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const user = await getUser(transaction, userId, now);
    const job = await insertJob(transaction, { ...newJob, requestId }, now);
    if (!job) return getJob(transaction, { userId, requestId });

    if (isMagicImport(kind)) assertBelowImportCap(user, now, timeZone);
    await insertUploads(transaction, job.id, uploads);
    await scheduleJob(transaction, job);
    return job;
  });
}

/** Runs a failed job again on `html`, the page at its `devicePageUrl`. Other jobs are unchanged. */
export function submitDevicePage(
  database: Database,
  { userId, id }: Pick<ImportJob, 'userId' | 'id'>,
  html: string,
): Promise<ImportJob> {
  return database.transaction().execute(async (transaction) => {
    const job = await reopenJob(transaction, userId, id);
    if (!job) return getJob(transaction, { userId, id });

    await insertUploads(transaction, id, [Buffer.from(html)]);
    await scheduleJob(transaction, job);
    return job;
  });
}
