import { ApiError } from '@restaurant-list/core/api-error';
import { isMagicImport } from '@restaurant-list/core/import-job';
import { removeUnstorableCharacters } from '@restaurant-list/core/text';
import { SECOND_MS } from '@restaurant-list/core/time';
import type { Database } from '../database/connection';
import { startPeriodicTask } from '../jobs/periodic-task';
import type { Context } from '../services';
import { runScopeTransaction } from '../sync/scope-transaction';
import { countMagicImport } from './import-cap';
import { ImportError, UnreadablePostError } from './import-error';
import {
  claimJob,
  finishAttempt,
  markMatching,
  releaseLease,
  renewLease,
  type Attempt,
} from './job-leases';
import { matchSource, readSource, type MatchResult, type SourceReaders } from './pipeline';
import type { ImportJobRow } from './tables';
import { findUploads } from './upload-queries';

const LEASE_RENEWAL_INTERVAL_MS = 2 * SECOND_MS;

/** Makes one attempt at a job. After an unexpected error, the sweep schedules the next. */
export async function runImportJob(context: Context & SourceReaders, id: string): Promise<void> {
  const { database, logger } = context;
  const job = await claimJob(database, id);
  if (!job) return;

  const leaseRenewal = startPeriodicTask(logger, {
    taskName: 'renew_import_lease',
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    runTask: () => renewLease(database, job),
  });
  try {
    const source = await readSource(context, job, await findUploads(database, id));
    await markMatching(database, job);
    const result = await matchSource(context, source, job.near ?? undefined);
    await commitReview(context, job, result);
  } catch (error) {
    if (error instanceof ImportError || error instanceof ApiError) {
      await commitFailure(database, job, error);
    } else {
      logger.error({ err: error, jobId: id }, 'Import attempt failed');
      await releaseLease(database, job);
    }
  } finally {
    await leaseRenewal.stop();
  }
}

/** The status and the monthly counter change in one transaction, so an import counts once. */
async function commitReview(
  context: Pick<Context, 'database' | 'clock'>,
  job: ImportJobRow,
  { candidates, mapSource, sourceUrl }: MatchResult,
): Promise<void> {
  await runScopeTransaction(context, job.userId, async (transaction) => {
    const isCurrentAttempt = await finishAttempt(transaction.database, job, {
      status: 'review',
      candidates: toStorableJson(candidates),
      mapSource: mapSource && toStorableJson(mapSource),
      sourceUrl,
    });
    if (isCurrentAttempt && isMagicImport(job.kind) && candidates.length > 0) {
      await countMagicImport(transaction, job.timeZone);
    }
  });
}

async function commitFailure(
  database: Database,
  attempt: Attempt,
  error: ImportError | ApiError,
): Promise<void> {
  await database.transaction().execute((transaction) =>
    finishAttempt(transaction, attempt, {
      status: 'failed',
      error: removeUnstorableCharacters(error.message),
      errorCode: error instanceof ApiError ? error.code : null,
      devicePageUrl: error instanceof UnreadablePostError ? error.devicePageUrl : null,
    }),
  );
}

/** Pages and files can contain NUL, and truncating text can split a surrogate pair. */
function toStorableJson(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'string' ? removeUnstorableCharacters(member) : member,
  );
}
