import { sql } from 'kysely';
import pg from 'pg';
import { equalsAny } from '../database/bulk-queries';
import type { Database } from '../database/connection';
import { UnauthenticatedError } from '../http/errors';
import type { Context } from '../services';
import { selectScopeNotification } from './scope-notifications';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** A scope stays locked until commit, so the order of its versions is the order of commits. */
export interface ScopeTransaction {
  database: Database;
  userId: string;
  now: Date;
  /** Locks those of `listIds` that exist, and returns their ids. */
  lockLists(listIds: string[]): Promise<string[]>;
  /** Returns the version for one changed row. The commit notifies the user's devices. */
  incrementUserVersion(): number;
  /** Returns the version for one changed row of a locked list. The commit notifies its viewers. */
  incrementListVersion(listId: string): number;
}

/**
 * Runs `operation` in a transaction that holds the lock of `userId`. Every write to synced data
 * goes through here. A deadlock repeats `operation`, so it must have no effects outside PostgreSQL.
 */
export async function runScopeTransaction<Result>(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  userId: string,
  operation: (transaction: ScopeTransaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database
        .transaction()
        .execute((database) => runWithLocks({ database, clock }, userId, operation));
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function runWithLocks<Result>(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  userId: string,
  operation: (transaction: ScopeTransaction) => Promise<Result>,
): Promise<Result> {
  const user = await database
    .selectFrom('users')
    .select('version')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new UnauthenticatedError());
  const now = clock.now();
  let userVersion = user.version;
  const lockedListVersions = new Map<string, number>();
  const changedListVersions = new Map<string, number>();

  const result = await operation({
    database,
    userId,
    now,
    async lockLists(listIds) {
      const lists = await database
        .selectFrom('lists')
        .select(['id', 'version'])
        .where(equalsAny('id', listIds))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      for (const { id, version } of lists) lockedListVersions.set(id, version);
      return lists.map((list) => list.id);
    },
    incrementUserVersion: () => ++userVersion,
    incrementListVersion(listId) {
      const id = listId.toLowerCase();
      const version = changedListVersions.get(id) ?? lockedListVersions.get(id);
      if (version === undefined) throw new Error(`List ${id} must be locked before it changes`);
      changedListVersions.set(id, version + 1);
      return version + 1;
    },
  });

  if (userVersion !== user.version) {
    await sql`
      with saved as (update users set version = ${userVersion} where id = ${userId})
      ${selectScopeNotification('user', userId)}
    `.execute(database);
  }
  for (const [listId, version] of changedListVersions) {
    await sql`
      with saved as (update lists set version = ${version}, updated_at = ${now} where id = ${listId})
      ${selectScopeNotification('list', listId)}
    `.execute(database);
  }
  return result;
}
