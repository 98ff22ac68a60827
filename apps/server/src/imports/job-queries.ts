import type { Coordinates } from '@restaurant-list/core/geo';
import type { ImportSummary } from '@restaurant-list/core/import-confirmation';
import {
  RUNNING_STATUSES,
  type ImportJob,
  type ImportKind,
  type UnfinishedImport,
} from '@restaurant-list/core/import-job';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { ImportJobRow } from './tables';

const MAX_UNFINISHED_IMPORT_COUNT = 20;
const INPUT_PREVIEW_LENGTH = 200;

export interface NewImportJob {
  userId: string;
  requestId: string;
  kind: ImportKind;
  input: string;
  timeZone: string;
  near?: Coordinates;
}

type JobKey = { userId: string } & ({ id: string } | { requestId: string });

class JobNotFoundError extends NotFoundError {
  constructor() {
    super('This import is no longer available');
  }
}

/** Returns undefined when the user already has a job with the same `requestId`. */
export async function insertJob(
  database: Database,
  { near, ...job }: NewImportJob,
  now: Date,
): Promise<ImportJob | undefined> {
  const row = await database
    .insertInto('importJobs')
    .values({ ...job, near: near && JSON.stringify(near), createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'requestId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && toImportJob(row);
}

export async function getJob(database: Database, key: JobKey): Promise<ImportJob> {
  return toImportJob(await selectJob(database, key).executeTakeFirstOrThrow(JobNotFoundError));
}

/** Like `getJob`, and locks the job until `transaction` ends. */
export async function lockJob(transaction: Database, key: JobKey): Promise<ImportJob> {
  const row = await selectJob(transaction, key)
    .forUpdate()
    .executeTakeFirstOrThrow(JobNotFoundError);
  return toImportJob(row);
}

export async function markJobDone(
  database: Database,
  id: string,
  summary: ImportSummary,
): Promise<void> {
  await database
    .updateTable('importJobs')
    .set({ status: 'done', summary: JSON.stringify(summary) })
    .where('id', '=', id)
    .execute();
}

/** Returns the newest jobs that are running or have something to review. */
export async function findUnfinishedJobs(
  database: Database,
  userId: string,
): Promise<UnfinishedImport[]> {
  const rows = await database
    .selectFrom('importJobs')
    .select(['id', 'kind', 'status', 'candidateCount', 'createdAt'])
    .select(sql<string>`left(input, ${INPUT_PREVIEW_LENGTH})`.as('input'))
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('status', 'in', RUNNING_STATUSES),
        eb('status', '=', 'review').and('candidateCount', '>', 0),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .limit(MAX_UNFINISHED_IMPORT_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function deleteJob(database: Database, userId: string, id: string): Promise<void> {
  await database
    .deleteFrom('importJobs')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteJobsCreatedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('importJobs').where('createdAt', '<', cutoff).execute();
}

/** Returns undefined unless the job had failed and was asking the device for a page. */
export async function reopenJob(
  database: Database,
  userId: string,
  id: string,
): Promise<ImportJob | undefined> {
  const row = await database
    .updateTable('importJobs')
    .set({ status: 'queued', error: null, errorCode: null })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('status', '=', 'failed')
    .where('devicePageUrl', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  return row && toImportJob(row);
}

function selectJob(database: Database, key: JobKey) {
  return database
    .selectFrom('importJobs')
    .selectAll()
    .where((eb) => eb.and(key));
}

function toImportJob(row: ImportJobRow): ImportJob {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
