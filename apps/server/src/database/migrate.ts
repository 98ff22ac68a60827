import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { DatabaseConnection } from './connection';
import * as accounts from './migrations/001-accounts';
import * as catalog from './migrations/002-catalog';
import * as collection from './migrations/003-collection';
import * as imports from './migrations/004-imports';
import * as billing from './migrations/005-billing';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-catalog': catalog,
  '003-collection': collection,
  '004-imports': imports,
  '005-billing': billing,
};

/** Applies our migrations and the job queue's. Instances that start together take turns. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<void> {
  await database.connection().execute(async (lockConnection) => {
    await sql`select pg_advisory_lock(hashtext('migrations'))`.execute(lockConnection);
    try {
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
      const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
      const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
      if (error) throw new Error('Database migration failed', { cause: error });
    } finally {
      await sql`select pg_advisory_unlock(hashtext('migrations'))`.execute(lockConnection);
    }
  });
}
