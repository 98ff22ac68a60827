import type { Coordinates } from '@restaurant-list/core/geo';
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

export async function getJob(
  database: Database,
  key: { userId: string } & ({ id: string } | { requestId: string }),
): Promise<ImportJob> {
  const row = await database
    .selectFrom('importJobs')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(() => new NotFoundError('This import is no longer here'));
  return toImportJob(row);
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

export async function insertUploads(
  database: Database,
  jobId: string,
  uploads: Buffer[],
): Promise<void> {
  for (const [position, bytes] of uploads.entries()) {
    await database.insertInto('importUploads').values({ jobId, position, bytes }).execute();
  }
}

export async function findUploads(database: Database, jobId: string): Promise<Buffer[]> {
  const rows = await database
    .selectFrom('importUploads')
    .select('bytes')
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return rows.map((row) => row.bytes);
}

export async function deleteUploads(database: Database, jobId: string): Promise<void> {
  await database.deleteFrom('importUploads').where('jobId', '=', jobId).execute();
}

function toImportJob(row: ImportJobRow): ImportJob {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
