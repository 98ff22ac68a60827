import { parseLoadArguments } from './catalog/loading/load-arguments';
import { runLoad } from './catalog/loading/load-command';
import { runCommand } from './command';
import { connectDatabase } from './database/connection';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './database/local-database';
import { migrateDatabase } from './database/migrate';
import { loadEnvironment } from './environment';

await runCommand(async () => {
  const environment = loadEnvironment();
  const request = await parseLoadArguments(process.argv.slice(2), environment);
  const databaseUrl = getLocalDatabaseUrl(environment);
  await createDatabaseIfMissing(databaseUrl);
  const connection = await connectDatabase(databaseUrl);
  await migrateDatabase(connection);
  await runLoad(connection.database, request, console.log);
  await connection.database.destroy();
});
