import { parseLoadArguments } from './catalog/loading/load-arguments';
import { runLoad } from './catalog/loading/load-command';
import { runCommand } from './command';
import { getLocalDatabaseUrl, openLocalDatabase } from './database/local-database';
import { loadEnvironment } from './environment';

await runCommand(async () => {
  const environment = loadEnvironment();
  const request = await parseLoadArguments(process.argv.slice(2), environment);
  const databaseUrl = getLocalDatabaseUrl(environment);
  const connection = await openLocalDatabase(databaseUrl);
  await runLoad(connection.database, request, console.log);
  await connection.database.destroy();
});
