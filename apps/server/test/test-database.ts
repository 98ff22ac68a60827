import { randomBytes } from 'node:crypto';
import { connectDatabase } from '../src/database/connection';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '../src/database/local-database';
import { migrateDatabase } from '../src/database/migrate';
import { loadEnvironment } from '../src/environment';

export function generateTestDatabaseUrl() {
  const name = `restaurant_list_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getLocalDatabaseUrl(loadEnvironment()), name);
}

/** Opens a migrated database: `existingUrl`, or else a throwaway one that `close` drops. */
export async function openTestDatabase(existingUrl?: string) {
  const databaseUrl = existingUrl ?? generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const connection = await connectDatabase(databaseUrl);
  await migrateDatabase(connection);
  return {
    databaseUrl,
    connection,
    close: async () => {
      await connection.database.destroy();
      if (!existingUrl) await dropDatabase(databaseUrl);
    },
  };
}
