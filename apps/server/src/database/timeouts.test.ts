import { sql } from 'kysely';
import type pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startDatabaseProxy } from '../../test/tcp-proxy';
import { openTestDatabase } from '../../test/test-database';
import { connectDatabase, REQUEST_TIMEOUTS } from './connection';

const { databaseUrl, close } = await openTestDatabase();
afterAll(close);

async function connectThroughProxy(overrides: pg.PoolConfig = {}) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const connection = await connectDatabase(proxy.databaseUrl, {
    ...REQUEST_TIMEOUTS,
    ...overrides,
  });
  onTestFinished(async () => {
    await connection.database.destroy();
    await proxy.stop();
  });
  return { ...connection, proxy };
}

test.each([
  ['lock_timeout', '5s'],
  ['statement_timeout', '10s'],
  ['idle_in_transaction_session_timeout', '10s'],
])('PostgreSQL applies a %s of %s', async (name, expected) => {
  const { database } = await connectThroughProxy();
  const { rows } = await sql`select current_setting(${name}) as value`.execute(database);
  expect(rows).toEqual([{ value: expected }]);
});

test('a silently dropped connection leaves the pool when its query times out', async () => {
  const { database, pool, proxy } = await connectThroughProxy({ query_timeout: 2000 });
  proxy.silenceConnections();

  await expect(sql`select 1`.execute(database)).rejects.toThrow('Query read timeout');

  await vi.waitFor(() => expect(pool.totalCount).toBe(0), { timeout: 5000 });
});
