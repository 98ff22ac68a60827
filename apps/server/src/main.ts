import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createAppleServices } from './apple/services';
import { createSmtpMailer } from './auth/smtp-mailer';
import { loadGazetteer } from './catalog/gazetteer';
import { getLoadHint } from './catalog/load-hint';
import { createPlaceSearch } from './catalog/place-search';
import { systemClock } from './clock';
import { runCommand } from './command';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { loadEnvironment } from './environment';
import { startListening } from './http/listener';
import { serveWebApp } from './http/web-app';
import { createLogger } from './logger';
import { createOutboundFetch } from './outbound/outbound-fetch';
import { createServer } from './server';
import { parseProductionSettings } from './settings';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

await runCommand(async () => {
  const environment = loadEnvironment();
  const settings = parseProductionSettings(environment);
  const logger = createLogger('info');
  const connection = await connectDatabase(settings.databaseUrl);
  await migrateDatabase(connection);
  // Otherwise the first search would wait for it.
  await loadGazetteer();

  const server = await createServer({
    ...connection,
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    placeSearch: createPlaceSearch(connection),
    outboundFetch: createOutboundFetch(),
    apple: await createAppleServices(environment),
  });
  await serveWebApp(server, WEB_APP_DIRECTORY);
  await startListening(server, settings);

  closeWithGrace({ logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an uncaught error');
    await server.close();
    await connection.database.destroy();
  });

  const loadHint = await getLoadHint(connection.database);
  if (loadHint) logger.warn(loadHint);
});
