import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { SetupError } from '../command';
import type { Tables } from './tables';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** For a pool that serves requests, where stuck queries would otherwise take every connection. */
export const REQUEST_TIMEOUTS: pg.PoolConfig = {
  lock_timeout: 5000,
  statement_timeout: 10_000,
  // Frees the locks of an instance that lost its network in the middle of a transaction.
  idle_in_transaction_session_timeout: 10_000,
  // Detects a silently dropped connection, which the driver then closes only in pipeline mode.
  query_timeout: 15_000,
  pipeline: true,
};

/** The query builder. A transaction is one too, so a query function accepts either. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for libraries and for LISTEN. `database.destroy()` ends it. */
  pool: pg.Pool;
}

const typeParsers = new pg.TypeOverrides();
// The default parser turns a calendar date into midnight in the server's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
// Versions and counts stay far below 2^53.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

/** Opens a pool on `databaseUrl`, or throws a SetupError whose `cause` is the driver's error. */
export async function connectDatabase(
  databaseUrl: string,
  timeouts?: pg.PoolConfig,
): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    ...timeouts,
  });
  // A lost connection rejects its query and leaves the pool. Unhandled, it would end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(database);
  } catch (cause) {
    await database.destroy();
    throw new SetupError(describeConnectionFailure(databaseUrl, cause), { cause });
  }

  return { database, pool };
}

function ignoreError(): void {}

function describeConnectionFailure(databaseUrl: string, cause: unknown): string {
  const host = new URL(databaseUrl).host || 'its local socket';
  const example = 'DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/restaurant_list';
  return cause instanceof pg.DatabaseError
    ? `PostgreSQL at ${host} refused the login: ${cause.message}.\nPut a valid one in .env: ${example}`
    : `Cannot reach PostgreSQL at ${host}.\nStart it, or put its address in .env: ${example}`;
}
