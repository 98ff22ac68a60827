import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createMalformedText } from '../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { createTestClient } from '../../test/test-client';
import { startTestServer } from '../../test/test-server';

const PAGE = '<title>Restaurant List</title>';
const SCRIPT_PATH = `/entry-${'0a'.repeat(16)}.js`;
const FILES = {
  '/index.html': PAGE,
  '/service-worker.js': '',
  [SCRIPT_PATH]: 'start();',
  [`${SCRIPT_PATH}.br`]: brotliCompressSync('start();'),
};

const webAppDirectory = await mkdtemp(join(tmpdir(), 'web-app-'));
for (const [path, content] of Object.entries(FILES)) {
  await writeFile(join(webAppDirectory, path), content);
}
const server = await startTestServer({
  webAppDirectory,
  environment: { MAP_STYLE_URL: 'http://tiles.example/styles/light' },
});
const browser = createTestClient(server.url, { accept: 'text/html', 'accept-encoding': 'br' });

afterAll(async () => {
  await server.stop();
  await rm(webAppDirectory, { recursive: true });
});

async function getHeader(path: string, name: string) {
  return (await browser.get(path)).headers.get(name);
}

test("a screen's path returns the app's page", async () => {
  expect((await browser.get('/s/token')).body).toBe(PAGE);
});

test('a script is sent precompressed', async () => {
  expect(await getHeader(SCRIPT_PATH, 'content-encoding')).toBe('br');
});

test('no path causes a server error', async () => {
  const property = fc.asyncProperty(
    createMalformedText(['index.html/', '%2e%2e%2f']),
    async (path) => {
      expect((await browser.get(`/${path.slice(0, 1000)}`)).status).toBeLessThan(500);
    },
  );
  await fc.assert(property, getRunParameters());
});

describe('caching', () => {
  test('a file with a content hash is cached for a year', async () => {
    expect(await getHeader(SCRIPT_PATH, 'cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  test.each(['/', '/s/token', '/service-worker.js'])('%s is revalidated', async (path) => {
    expect(await getHeader(path, 'cache-control')).toBe('no-cache');
  });

  test("a response with a user's data is not stored", async () => {
    const user = await server.signIn();
    expect((await user.get('/me')).headers.get('cache-control')).toBe('no-store');
  });
});

describe('the content security policy', () => {
  async function getDirectives() {
    return (await getHeader('/s/token', 'content-security-policy'))?.split(';');
  }

  test("allows only the server's own script files", async () => {
    expect(await getDirectives()).toContain("script-src 'self'");
  });

  test('forbids framing', async () => {
    expect(await getDirectives()).toContain("frame-ancestors 'none'");
  });

  test('allows a tile provider on plain HTTP', async () => {
    expect(await getDirectives()).toContainEqual(
      expect.stringMatching(/^connect-src .* http:\/\/tiles\.example$/),
    );
  });
});
