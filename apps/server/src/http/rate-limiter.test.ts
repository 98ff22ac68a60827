import { expect, onTestFinished, test } from 'vitest';
import { createTestClient } from '../../test/test-client';
import { generateEmail, startTestServer, type TestServer } from '../../test/test-server';
import type { Environment } from '../environment';

/** Starts a server that sends one sign-in mail for each client network. */
async function startLimitedServer(environment: Environment = {}, databaseUrl?: string) {
  const server = await startTestServer({
    databaseUrl,
    environment: { RATE_LIMIT_SCALE: '0.001', ...environment },
  });
  onTestFinished(() => server.stop());
  return server;
}

async function requestCode(server: TestServer, forwardedFor = '192.0.2.1') {
  const client = createTestClient(server.url, { 'x-forwarded-for': forwardedFor });
  return (await client.post('/auth/otp/request', { email: generateEmail() })).status;
}

test('instances share a limit', async () => {
  const firstServer = await startLimitedServer();
  const secondServer = await startLimitedServer({}, firstServer.databaseUrl);
  expect(await requestCode(firstServer)).toBe(204);
  expect(await requestCode(secondServer)).toBe(429);
});

test('X-Forwarded-For is ignored by default', async () => {
  const server = await startLimitedServer();
  expect(await requestCode(server, '192.0.2.1')).toBe(204);
  expect(await requestCode(server, '192.0.2.2')).toBe(429);
});

test('X-Forwarded-For is ignored from an address outside TRUSTED_PROXIES', async () => {
  const server = await startLimitedServer({ TRUSTED_PROXIES: '203.0.113.0/24' });
  expect(await requestCode(server, '192.0.2.1')).toBe(204);
  expect(await requestCode(server, '192.0.2.2')).toBe(429);
});

test('each client behind a trusted proxy has its own limit', async () => {
  const server = await startLimitedServer({ TRUSTED_PROXIES: '203.0.113.0/24, 127.0.0.1' });
  expect(await requestCode(server, '192.0.2.1')).toBe(204);
  expect(await requestCode(server, '192.0.2.2')).toBe(204);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  const server = await startLimitedServer({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await requestCode(server, '192.0.2.1')).toBe(204);
  expect(await requestCode(server, '198.51.100.7, 192.0.2.1')).toBe(429);
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  const server = await startLimitedServer({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await requestCode(server, '2001:db8::1')).toBe(204);
  expect(await requestCode(server, '2001:db8::2')).toBe(429);
});
