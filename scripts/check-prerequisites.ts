import { runCommand } from '../apps/server/src/command';
import { openTestDatabase } from '../apps/server/test/test-database';
import { getChromiumLaunchOptions } from './chromium';

// Fails once with the fix, instead of once in every test.
await runCommand(async () => {
  getChromiumLaunchOptions();
  const testDatabase = await openTestDatabase();
  await testDatabase.close();
});
