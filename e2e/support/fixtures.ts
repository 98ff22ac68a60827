import { fileURLToPath } from 'node:url';
import { expect, test as base } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../apps/server/test/test-server';
import { collectBrowserErrors } from './browser-errors';
import { signIn } from './sign-in';
import { startTileServer } from './tile-server';

export { expect };

const DEV_APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev/dist', import.meta.url));

interface TestFixtures {
  /** Uncaught errors and content security policy violations. Any entry fails the test. */
  browserErrors: string[];
  /** A new account that is signed in on `page`, with an API client for arranging its data. */
  user: TestUser;
}

interface WorkerFixtures {
  webAppDirectory: string;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  webAppDirectory: [DEV_APP_DIRECTORY, { scope: 'worker', option: true }],
  server: [
    async ({ webAppDirectory }, use) => {
      const tileServer = await startTileServer();
      const server = await startTestServer({
        webAppDirectory,
        environment: { MAP_STYLE_URL: tileServer.styleUrl },
      });
      await use(server);
      await server.stop();
      tileServer.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  browserErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      await collectBrowserErrors(context, errors);
      await use(errors);
      expect(errors, 'uncaught errors and policy violations').toEqual([]);
    },
    { auto: true },
  ],
  user: async ({ page, server }, use) => {
    await page.goto('/');
    await use(await signIn(page, server));
  },
});
