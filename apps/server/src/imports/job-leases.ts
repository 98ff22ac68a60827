// graphile-worker leaves a killed worker's job locked for four hours. So each running import has
// a short lease of its own, and a sweep queues it again when the lease expires.

import { RUNNING_STATUSES, type ImportJob } from '@restaurant-list/core/import-job';
import { sql, type Updateable } from 'kysely';
import type { Database } from '../database/connection';
import { enqueueJob } from '../jobs/job-queue';
import type { ImportJobRow, ImportTables } from './tables';
import { deleteUploads } from './upload-queries';

/** Screenshots have a worker pool of their own, so a burst of them delays no other import. */
export const SCREENSHOT_TASK_NAME = 'import_screenshots';
export const TEXT_TASK_NAME = 'import_text';

const MAX_ATTEMPT_COUNT = 3;
const ABANDONED_MESSAGE = "This import didn't finish — try again";

const NOW = sql<Date>`now()`;
const LEASE_EXPIRY = sql<Date>`now() + interval '8 seconds'`;
const DEADLINE = sql<Date>`now() + interval '50 seconds'`;

/** Time without a lease moves the deadline, so a job outlives an outage of every instance. */
const LEASE_RENEWAL = {
  leaseExpiresAt: LEASE_EXPIRY,
  deadline: sql<Date>`deadline + greatest(now() - lease_expires_at, interval '0')`,
};

export type Attempt = Pick<ImportJobRow, 'id' | 'attemptId'>;
export type JobChanges = Updateable<ImportTables['importJobs']>;

/** Starts the deadline of a job whose status is `queued`, and hands it to the workers. */
export async function scheduleJob(
  database: Database,
  job: Pick<ImportJob, 'id' | 'kind'>,
): Promise<void> {
  await updateRunningJobs(database)
    .set({ attemptCount: 0, leaseExpiresAt: LEASE_EXPIRY, deadline: DEADLINE })
    .where('id', '=', job.id)
    .execute();
  await enqueueImport(database, job);
}

/** Starts an attempt. Returns undefined when the job is not waiting for a worker. */
export function claimJob(database: Database, id: string): Promise<ImportJobRow | undefined> {
  return database
    .updateTable('importJobs')
    .set((eb) => ({
      ...LEASE_RENEWAL,
      status: 'reading',
      attemptId: sql`gen_random_uuid()`,
      attemptCount: eb('attemptCount', '+', 1),
    }))
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .returningAll()
    .executeTakeFirst();
}

export async function renewLease(database: Database, attempt: Attempt): Promise<void> {
  await updateAttempt(database, attempt).set(LEASE_RENEWAL).execute();
}

/** Makes the next sweep retry the job. */
export async function releaseLease(database: Database, attempt: Attempt): Promise<void> {
  await updateAttempt(database, attempt).set({ leaseExpiresAt: NOW }).execute();
}

export async function markMatching(database: Database, attempt: Attempt): Promise<void> {
  await updateAttempt(database, attempt).set({ status: 'matching' }).execute();
}

/** Stores the result and deletes the uploads. Returns false, with no write, for a stale attempt. */
export async function finishAttempt(
  transaction: Database,
  attempt: Attempt,
  changes: JobChanges,
): Promise<boolean> {
  const { numUpdatedRows } = await updateAttempt(transaction, attempt)
    .set({ devicePageUrl: null, ...changes })
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  await deleteUploads(transaction, attempt.id);
  return true;
}

/** Queues the jobs whose lease expired, and fails those that are out of time or attempts. */
export async function sweepJobs(database: Database): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Parallel sweeps could lock the same rows in opposite orders.
    await sql`select pg_advisory_xact_lock(hashtext('import_sweep'))`.execute(transaction);

    const expiredJobs = await updateRunningJobs(transaction)
      .set({ ...LEASE_RENEWAL, status: 'queued', attemptId: null })
      .where('leaseExpiresAt', '<', NOW)
      .returning(['id', 'kind'])
      .execute();
    for (const job of expiredJobs) await enqueueImport(transaction, job);

    const abandonedJobs = await updateRunningJobs(transaction)
      .set({ status: 'failed', error: ABANDONED_MESSAGE, devicePageUrl: null })
      .where((eb) =>
        eb.or([
          eb('deadline', '<', NOW),
          eb('status', '=', 'queued').and('attemptCount', '>=', MAX_ATTEMPT_COUNT),
        ]),
      )
      .returning('id')
      .execute();
    for (const { id } of abandonedJobs) await deleteUploads(transaction, id);
  });
}

function enqueueImport(
  database: Database,
  { id, kind }: Pick<ImportJob, 'id' | 'kind'>,
): Promise<void> {
  return enqueueJob(database, kind === 'screenshot' ? SCREENSHOT_TASK_NAME : TEXT_TASK_NAME, id);
}

function updateRunningJobs(database: Database) {
  return database.updateTable('importJobs').where('status', 'in', RUNNING_STATUSES);
}

function updateAttempt(database: Database, { id, attemptId }: Attempt) {
  return updateRunningJobs(database).where('id', '=', id).where('attemptId', '=', attemptId);
}
