import { randomUUID } from 'node:crypto';
import { signInResponseSchema } from '@restaurant-list/core/auth';
import { DAY_MS } from '@restaurant-list/core/time';
import getPort from 'get-port';
import { createFakeApple } from '../dev/apple/fake-apple';
import { sampleMapLists } from '../dev/sample-map-lists';
import { samplePosts } from '../dev/sample-posts';
import { createSampleFetch } from '../dev/sample-site';
import { createPlaceSearch } from '../src/catalog/place-search';
import type { Environment } from '../src/environment';
import { startListening } from '../src/http/listener';
import { serveWebApp } from '../src/http/web-app';
import { createLogger } from '../src/logger';
import { createServer } from '../src/server';
import type { Services } from '../src/services';
import { parseSettings } from '../src/settings';
import { createFakeClock } from './fake-clock';
import { createFakeMailer } from './fake-mailer';
import { setPremiumUntil } from './seed-user';
import { createSessionClient, createTestClient } from './test-client';
import { openTestDatabase } from './test-database';

export interface TestServerOptions {
  /** An existing database, such as another instance's. The default is a throwaway one. */
  databaseUrl?: string;
  environment?: Environment;
  services?: Partial<Services>;
  webAppDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the real server on loopback, with stand-ins for everything outside it. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { databaseUrl, connection, close } = await openTestDatabase(options.databaseUrl);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    PORT: String(port),
    SECRET_KEY: 'test-secret-key-of-32-characters',
    MAP_STYLE_URL: `${url}/missing-map-style.json`,
    // Every test user signs in from one address.
    RATE_LIMIT_SCALE: '10000',
    ...options.environment,
  });
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const apple = await createFakeApple(clock);

  const server = await createServer({
    ...connection,
    settings,
    clock,
    mailer,
    logger: createLogger('error'),
    placeSearch: createPlaceSearch(connection),
    outboundFetch: createSampleFetch(
      [samplePosts, sampleMapLists],
      async () => new Response(null, { status: 404 }),
    ),
    apple: apple.services,
    parserWorkerUrl: new URL('../dev/parser-worker.js', import.meta.url),
    ...options.services,
  });
  apple.registerRoutes(server);
  if (options.webAppDirectory) await serveWebApp(server, options.webAppDirectory);
  await startListening(server, settings);
  const anonymous = createTestClient(url);

  return {
    ...connection,
    url,
    databaseUrl,
    clock,
    mailer,
    apple,
    anonymous,

    /** Signs in by email code, and returns a client that sends the session's token. */
    async signIn(email = generateEmail()) {
      await anonymous.post('/auth/otp/request', { email });
      const response = await anonymous.post('/auth/otp', {
        email,
        code: mailer.getLatestCode(email),
      });
      const { token, user } = signInResponseSchema.parse(response.body);
      return { id: user.id, email, token, ...createSessionClient(url, token) };
    },

    grantPremium: (userId: string, durationMs = 30 * DAY_MS) =>
      setPremiumUntil(connection.database, userId, new Date(clock.now().getTime() + durationMs)),

    async stop() {
      await server.close();
      await close();
    },
  };
}
