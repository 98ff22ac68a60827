import closeWithGrace from 'close-with-grace';
import { getLoadHint } from '../src/catalog/load-hint';
import { createPlaceSearch } from '../src/catalog/place-search';
import { systemClock } from '../src/clock';
import { runCommand } from '../src/command';
import { getLocalDatabaseUrl, openLocalDatabase } from '../src/database/local-database';
import { loadEnvironment } from '../src/environment';
import { startListening } from '../src/http/listener';
import { createLogger } from '../src/logger';
import { createOutboundFetch } from '../src/outbound/outbound-fetch';
import { createServer } from '../src/server';
import { parseSettings } from '../src/settings';
import { createFakeApple } from './apple/fake-apple';
import { proxyToMetro, startMetro } from './metro';
import { sampleMapLists } from './sample-map-lists';
import { loadSamplePlaces } from './sample-places/load-sample-places';
import { samplePosts } from './sample-posts';
import { createSampleFetch } from './sample-site';
import { terminalMailer } from './terminal-mailer';

const SAMPLE_SITES = [samplePosts, sampleMapLists];

await runCommand(async () => {
  const environment = loadEnvironment();
  const settings = parseSettings({
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    SECRET_KEY: 'development-key-that-is-not-a-secret',
    ...environment,
    DATABASE_URL: getLocalDatabaseUrl(environment),
  });
  const connection = await openLocalDatabase(settings.databaseUrl);
  const [metroUrl] = await Promise.all([
    startMetro(settings.publicUrl),
    loadSamplePlaces(connection),
  ]);

  const apple = await createFakeApple(systemClock);
  const server = await createServer({
    ...connection,
    settings,
    logger: createLogger('warn'),
    clock: systemClock,
    mailer: terminalMailer,
    placeSearch: createPlaceSearch(connection),
    outboundFetch: createSampleFetch(SAMPLE_SITES, createOutboundFetch()),
    apple: apple.services,
    parserWorkerUrl: new URL('parser-worker.js', import.meta.url),
  });
  apple.registerRoutes(server);
  await proxyToMetro(server, metroUrl);
  await startListening(server, settings);

  closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  printInstructions(settings.publicUrl, await getLoadHint(connection.database));
});

function printInstructions(appUrl: string, loadHint: string | undefined): void {
  console.log('\nSamples to paste into Import:');
  for (const { description, input } of SAMPLE_SITES.flatMap((site) => site.samples)) {
    console.log(`\n  ${description}\n  ${input}`);
  }
  if (loadHint) console.log(`\n${loadHint}`);
  console.log(`\nRestaurant List is running at ${appUrl}`);
  console.log('Sign in with any email address; the code appears here. Ctrl-C stops everything.\n');
}
