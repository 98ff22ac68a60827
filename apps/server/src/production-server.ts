import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@restaurant-list/core/time';
import closeWithGrace from 'close-with-grace';
import { createAppleServices } from './apple/services';
import { startCredentialCleanup } from './auth/credential-cleanup';
import { createSmtpMailer } from './auth/smtp-mailer';
import { loadGazetteer } from './catalog/gazetteer';
import { getLoadHint } from './catalog/load-hint';
import { createPlaceSearch } from './catalog/place-search';
import { systemClock } from './clock';
import { connectDatabase, REQUEST_TIMEOUTS } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { loadEnvironment } from './environment';
import { startListening } from './http/listener';
import { shutDownServer } from './http/shutdown';
import { serveWebApp } from './http/web-app';
import { createLogger } from './logger';
import { createServer } from './server';
import type { Services } from './services';
import { parseProductionSettings } from './settings';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
/** Below the 30 seconds after which container platforms send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Migrates, then serves the API and the browser app and runs jobs until the process is signalled. */
export async function startProductionServer({
  outboundFetch,
}: Pick<Services, 'outboundFetch'>): Promise<void> {
  const environment = loadEnvironment();
  const settings = parseProductionSettings(environment);
  const logger = createLogger(settings.logLevel);
  await migrateWithoutTimeouts(settings.databaseUrl);
  // Otherwise the first search would wait for it.
  await loadGazetteer();

  const connection = await connectDatabase(settings.databaseUrl, REQUEST_TIMEOUTS);
  const services: Services = {
    ...connection,
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    placeSearch: createPlaceSearch(connection),
    outboundFetch,
    apple: await createAppleServices(environment),
    parserWorkerUrl: new URL('parser-worker.js', import.meta.url),
  };
  const server = await createServer(services);
  await serveWebApp(server, WEB_APP_DIRECTORY);
  await startListening(server, settings);
  const credentialCleanup = startCredentialCleanup(services);

  closeWithGrace({ logger, delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await Promise.all([shutDownServer(server), credentialCleanup.stop()]);
    await connection.database.destroy();
  });

  // The server has no TLS of its own, so HTTPS implies a proxy.
  if (settings.publicUrl.startsWith('https:') && !settings.trustedProxies) {
    logger.warn("TRUSTED_PROXIES is unset, so all clients share the proxy's rate limits");
  }
  const loadHint = await getLoadHint(connection.database);
  if (loadHint) logger.warn(loadHint);
}

/** A migration, or the wait for another instance's, can take longer than any request may. */
async function migrateWithoutTimeouts(databaseUrl: string): Promise<void> {
  const connection = await connectDatabase(databaseUrl);
  await migrateDatabase(connection);
  await connection.database.destroy();
}
