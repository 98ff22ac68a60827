import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  getLocalDatabaseUrl,
  openLocalDatabase,
  replaceDatabaseName,
} from '../src/database/local-database';
import { loadEnvironment } from '../src/environment';

export function generateTestDatabaseUrl() {
  const name = `restaurant_list_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getLocalDatabaseUrl(loadEnvironment()), name);
}

/** Opens a migrated database: `existingUrl`, or else a throwaway one that `close` drops. */
export async function openTestDatabase(existingUrl?: string) {
  const databaseUrl = existingUrl ?? generateTestDatabaseUrl();
  const connection = await openLocalDatabase(databaseUrl);
  return {
    databaseUrl,
    connection,
    close: async () => {
      await connection.database.destroy();
      if (!existingUrl) await dropDatabase(databaseUrl);
    },
  };
}
