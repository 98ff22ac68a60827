import { expect, onTestFinished, test } from 'vitest';
import { generateTestDatabaseUrl } from '../../test/test-database';
import { connectDatabase } from './connection';
import { createDatabaseIfMissing, dropDatabase } from './local-database';
import { migrateDatabase } from './migrate';

async function migrateAndReadUsers(databaseUrl: string) {
  const connection = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(connection);
    return await connection.database.selectFrom('users').selectAll().execute();
  } finally {
    await connection.database.destroy();
  }
}

test('instances that migrate an empty database together can each use it', async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const results = await Promise.all([1, 2, 3].map(() => migrateAndReadUsers(databaseUrl)));

  expect(results).toEqual([[], [], []]);
});
