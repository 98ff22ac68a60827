import getPort from 'get-port';
import { expect, test } from 'vitest';
import { generateTestDatabaseUrl } from '../../test/test-database';
import { connectDatabase } from './connection';

test('an unreachable server is reported with its address', async () => {
  const host = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  await expect(connectDatabase(`postgresql://app:password@${host}/app`)).rejects.toThrow(
    `Cannot reach PostgreSQL at ${host}.`,
  );
});

test('a refused login is reported with the setting to change', async () => {
  const url = new URL(generateTestDatabaseUrl());
  url.searchParams.set('user', 'restaurant_list_unknown_role');
  await expect(connectDatabase(url.href)).rejects.toThrow(/refused the login.*DATABASE_URL=/s);
});
